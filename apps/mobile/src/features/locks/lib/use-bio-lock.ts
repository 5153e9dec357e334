import type { Schemas } from '../../../shared/api/api-types';
import { useIsBefore } from '../../../shared/lib/use-clock';
import { usePhoneTimeMs } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';

export interface BioLockState {
  bioLock: Schemas['BioLock'];
  relockTimeMs: number;
}

/** A temporary unlock ends on the phone's clock, with no request; the next refresh confirms it. */
export function useBioLock({ bioLock, bioTempUntil }: Profile): BioLockState {
  const relockTimeMs = usePhoneTimeMs(bioTempUntil);
  const hasExpired = !useIsBefore(relockTimeMs);
  return { bioLock: bioLock === 'tempUnlocked' && hasExpired ? 'locked' : bioLock, relockTimeMs };
}
