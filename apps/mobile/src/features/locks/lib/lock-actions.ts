import type { Schemas } from '../../../shared/api/api-types';
import { getErrorCode } from '../../../shared/lib/app-error';
import type { Runtime } from '../../../shared/runtime/runtime';
import type { Profile } from '../../../shared/storage/records';
import type { Code } from '../../one-time-code/lib/code-action';
import { refreshProfile } from '../../profiles/lib/refresh-profile';

const BIOMETRIC_ACTIONS = {
  enableBiometricLock: 'enable',
  unlockBiometrics: 'temporaryUnlock',
  disableBiometricLock: 'disable',
} satisfies Partial<Record<Schemas['Purpose'], Schemas['BiometricLockAction']>>;

export type LockChange =
  | { purpose: 'lockNumber'; virtualId: string }
  | { purpose: 'unlockNumber' }
  | { purpose: keyof typeof BIOMETRIC_ACTIONS };

export type LockPurpose = LockChange['purpose'];

async function sendLockChange(
  { api }: Runtime,
  profile: Profile,
  change: LockChange,
  code: Code,
): Promise<Partial<Profile>> {
  const credentials = { residentIdentifier: profile.identityNumber, ...code };
  if (change.purpose === 'lockNumber')
    return api.lockNumber({ ...credentials, virtualId: change.virtualId }, profile);
  if (change.purpose === 'unlockNumber') return api.unlockNumber(credentials, profile);
  const { bioLock, bioTempUntil } = await api.changeBiometricLock(
    { ...credentials, action: BIOMETRIC_ACTIONS[change.purpose] },
    profile,
  );
  return { bioLock, bioTempUntil };
}

export async function changeLock(
  runtime: Runtime,
  profile: Profile,
  change: LockChange,
  code: Code,
): Promise<void> {
  try {
    await runtime.store.updateProfile(profile.id, await sendLockChange(runtime, profile, change, code));
  } catch (error) {
    // The lock was changed elsewhere, so the stored state is out of date.
    if (getErrorCode(error) === 'invalid_lock_transition') await refreshProfile(runtime, profile);
    throw error;
  }
}

export async function fetchVirtualId(
  { api, store }: Runtime,
  profile: Profile,
  regenerate: boolean,
): Promise<string> {
  const { virtualId } = await api.getVirtualId(
    { residentIdentifier: profile.identityNumber, regenerate },
    profile,
  );
  await store.updateProfile(profile.id, { virtualId });
  return virtualId;
}
