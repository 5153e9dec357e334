import type { Schemas } from '../../../shared/api/api-types';
import type { Profile } from '../../../shared/storage/records';

export type Preset = Schemas['DisclosurePreset'];

export const PRESETS = ['full', 'nameAndPhoto', 'ageOver18'] as const satisfies Preset[];

/** Proves who the holder is without a birth date or an address. */
export const DEFAULT_PRESET: Preset = 'nameAndPhoto';

export function getAvailablePresets(profile: Profile): Preset[] {
  return PRESETS.filter((preset) => profile.qrCodes[preset]);
}
