import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/api-types';
import { SegmentedControl } from '../../../shared/components/segmented-control';
import type { Profile } from '../../../shared/storage/records';

export type Preset = Schemas['DisclosurePreset'];

const PRESETS: Preset[] = ['full', 'nameAndPhoto', 'ageOver18'];

/** Proves who the holder is without a birth date or an address. */
export const DEFAULT_PRESET: Preset = 'nameAndPhoto';

export function getAvailablePresets(profile: Profile): Preset[] {
  return PRESETS.filter((preset) => profile.qrCodes[preset]);
}

interface PresetSelectorProps {
  profile: Profile;
  value: Preset;
  onChange: (preset: Preset) => void;
}

export function PresetSelector({ profile, value, onChange }: PresetSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('qr.theyWillSee')}
      options={getAvailablePresets(profile)}
      getOptionLabel={(preset) => t(`qr.presets.${preset}`)}
      value={value}
      onChange={onChange}
    />
  );
}
