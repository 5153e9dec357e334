import { ApiError } from '../../../shared/lib/app-error';
import { useIsBefore } from '../../../shared/lib/use-clock';
import { useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';

const BLOCK_SECONDS = 30 * 60;

export interface OtpBlock {
  isBlocked: boolean;
  endTimeMs: number;
  /** Stores the block when `error` is `otp_blocked`, and reports whether it was. */
  recordBlock: (error: unknown) => Promise<boolean>;
}

/** The block of one form after three wrong codes. It is stored, so it survives a restart. */
export function useOtpBlock(formName: string, profileId: string | undefined): OtpBlock {
  const { store } = useRuntime();
  const formKey = `${formName}:${profileId ?? 'guest'}`;
  const endTimeMs = useStoredData((data) => data.settings.otpBlockEndTimes[formKey] ?? 0);

  async function recordBlock(error: unknown): Promise<boolean> {
    if (!(error instanceof ApiError) || error.code !== 'otp_blocked') return false;
    const activeBlocks = Object.entries(store.getData().settings.otpBlockEndTimes).filter(
      ([, endTime]) => endTime > Date.now(),
    );
    const serverBlockSeconds = error.retryAfterSeconds ?? BLOCK_SECONDS;
    // A guest form serves every resident, so one resident's daily limit must not block it for a day.
    const blockMs = (profileId ? serverBlockSeconds : Math.min(serverBlockSeconds, BLOCK_SECONDS)) * 1000;
    await store.updateSettings({
      otpBlockEndTimes: { ...Object.fromEntries(activeBlocks), [formKey]: Date.now() + blockMs },
    });
    return true;
  }

  return { isBlocked: useIsBefore(endTimeMs), endTimeMs, recordBlock };
}
