import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../shared/lib/app-error';
import type { Action } from '../../../shared/lib/use-action';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToast, useToastAction } from '../../../shared/runtime/use-toast';
import type { Profile } from '../../../shared/storage/records';
import type { CodeAction } from '../../one-time-code/lib/code-action';
import { changeLock, fetchVirtualId, type LockChange, type LockPurpose } from './lock-actions';

const SUCCESS_KEYS = {
  lockNumber: 'locks.numberLocked',
  unlockNumber: 'locks.numberUnlocked',
  enableBiometricLock: 'locks.states.locked',
  unlockBiometrics: 'locks.states.tempUnlocked',
  disableBiometricLock: 'locks.states.disabled',
} as const;

interface LockChanges {
  /** The change that awaits its code. */
  pending: { change: LockChange; action: CodeAction } | undefined;
  start: Action<[LockPurpose]>;
  cancel: () => void;
}

export function useLockChanges(profile: Profile): LockChanges {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  const isUnlockRequested = useLocalSearchParams<{ action?: string }>().action === 'unlockNumber';
  const [change, setChange] = useState<LockChange | undefined>(
    isUnlockRequested ? { purpose: 'unlockNumber' } : undefined,
  );

  const start = useToastAction(async (purpose: LockPurpose) => {
    if (!runtime.session.getState().isOnline)
      throw new AppError('offline', `purpose=${purpose} needs a network`);
    // Locking shows the current virtual ID first, because it replaces the number afterwards.
    setChange(
      purpose === 'lockNumber'
        ? { purpose, virtualId: await fetchVirtualId(runtime, profile, false) }
        : { purpose },
    );
  });

  function buildAction(lockChange: LockChange): CodeAction {
    return {
      key: JSON.stringify(lockChange),
      request: { purpose: lockChange.purpose, residentIdentifier: profile.identityNumber },
      submit: async (code) => {
        await changeLock(runtime, profile, lockChange, code);
        setChange(undefined);
        showSuccess(t(SUCCESS_KEYS[lockChange.purpose]));
      },
    };
  }

  return {
    pending: change && { change, action: buildAction(change) },
    start,
    cancel: () => setChange(undefined),
  };
}
