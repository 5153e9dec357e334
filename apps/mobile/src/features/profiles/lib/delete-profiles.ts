import type { Runtime } from '../../../shared/runtime/runtime';
import type { Profile } from '../../../shared/storage/records';
import { purgeShareFiles } from '../../files/lib/purge-share-files';

/** Tries once and does not wait: the phone is wiped whether or not the server can be reached. */
export function revokeRegistrations({ api }: Runtime, profiles: Profile[]): void {
  void Promise.allSettled(profiles.map((profile) => api.revokeRegistration(profile)));
}

/** Deletes `deletedProfiles` with their requests and files, and the PIN with the last profile. */
export async function deleteProfiles(runtime: Runtime, deletedProfiles: Profile[]): Promise<void> {
  const { store, pinStore, queryClient } = runtime;
  const isRetained = (profileId: string | undefined): boolean =>
    !deletedProfiles.some(({ id }) => id === profileId);

  await store.update(({ profiles, requests, shareFiles }) => ({
    profiles: profiles.filter(({ id }) => isRetained(id)),
    requests: requests.filter(({ profileId }) => isRetained(profileId)),
    shareFiles: shareFiles.filter(({ profileId }) => isRetained(profileId)),
  }));
  revokeRegistrations(runtime, deletedProfiles);
  queryClient.removeQueries({ type: 'inactive' });
  if (store.getData().profiles.length === 0) await pinStore.clearPin();
  await purgeShareFiles(runtime);
}
