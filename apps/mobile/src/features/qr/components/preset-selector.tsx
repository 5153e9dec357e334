import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../shared/components/segmented-control';
import type { Profile } from '../../../shared/storage/records';
import { getAvailablePresets, type Preset } from '../lib/disclosure-presets';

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
