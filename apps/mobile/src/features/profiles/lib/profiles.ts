import type { Runtime } from '../../../shared/runtime/runtime';
import { useStoredData } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';

export const MAX_PROFILE_COUNT = 3;

export function useProfiles(): Profile[] {
  return useStoredData((data) => data.profiles);
}

export function useProfile(profileId: string | undefined): Profile | undefined {
  return useProfiles().find(({ id }) => id === profileId);
}

export function useActiveProfile(): Profile | undefined {
  return useStoredData(
    ({ profiles, settings }) => profiles.find(({ id }) => id === settings.activeProfileId) ?? profiles[0],
  );
}

export async function activateProfile({ store }: Runtime, activeProfileId: string): Promise<void> {
  if (store.getData().settings.activeProfileId !== activeProfileId)
    await store.updateSettings({ activeProfileId });
}

export function findProfileByIdentifier(
  profiles: Profile[],
  residentIdentifier: string,
): Profile | undefined {
  return profiles.find(({ identityNumber, virtualId }) =>
    [identityNumber, virtualId].includes(residentIdentifier),
  );
}

export function getPhotoUri(profile: Profile): string {
  return `data:image/jpeg;base64,${profile.photo}`;
}

/** The first word of `name` that is not an initial. */
export function getShortName(name: string): string {
  return name.split(/[\s.]+/).find((word) => word.length > 2) ?? name;
}
