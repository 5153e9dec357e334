import type { Runtime } from '../../../shared/runtime/runtime';
import { patchRecord, type Profile, type ServiceRequest } from '../../../shared/storage/records';

export function isProfileRefreshDue(request: ServiceRequest): boolean {
  return (
    request.type === 'addressUpdate' &&
    request.status === 'completed' &&
    request.profileId !== undefined &&
    !request.isAppliedToProfile
  );
}

/** Fetches the current record, QR codes and TOTP seed. The stored seed stays valid if the response is lost. */
export async function refreshProfile({ api, store }: Runtime, profile: Profile): Promise<void> {
  const { id, identityNumber, deviceSecret, seedVersion } = profile;
  const dueRequestIds = store
    .getData()
    .requests.filter((request) => request.profileId === id && isProfileRefreshDue(request))
    .map((request) => request.id);
  const { profile: fields, ...credentials } = await api.refreshProfile(
    { residentIdentifier: identityNumber, deviceSecret, seedVersion },
    profile,
  );

  await store.update(({ profiles, requests }) => ({
    profiles: patchRecord(profiles, id, {
      bioTempUntil: undefined,
      // The server consumes a step for one seed only.
      consumedTotpStep: undefined,
      ...fields,
      ...credentials,
      lastSyncedAt: new Date().toISOString(),
    }),
    requests: requests.map((request) =>
      dueRequestIds.includes(request.id) ? { ...request, isAppliedToProfile: true } : request,
    ),
  }));
}
