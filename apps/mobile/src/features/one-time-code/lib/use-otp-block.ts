import { ApiError } from '../../../shared/lib/app-error';
import { useIsBefore } from '../../../shared/lib/use-clock';
import { useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';

const DEFAULT_BLOCK_SECONDS = 30 * 60;

export interface OtpBlock {
  isBlocked: boolean;
  endTimeMs: number;
  /** Stores the block when `error` is `otp_blocked`, and reports whether it was. */
  recordBlock: (error: unknown) => Promise<boolean>;
}

/** The block of one form after three wrong codes. It is stored, so it survives a restart. */
export function useOtpBlock(formKey: string): OtpBlock {
  const { store } = useRuntime();
  const endTimeMs = useStoredData((data) => data.settings.otpBlockEndTimes[formKey] ?? 0);

  async function recordBlock(error: unknown): Promise<boolean> {
    if (!(error instanceof ApiError) || error.code !== 'otp_blocked') return false;
    const activeBlocks = Object.entries(store.getData().settings.otpBlockEndTimes).filter(
      ([, endTime]) => endTime > Date.now(),
    );
    const blockMs = (error.retryAfterSeconds ?? DEFAULT_BLOCK_SECONDS) * 1000;
    await store.updateSettings({
      otpBlockEndTimes: { ...Object.fromEntries(activeBlocks), [formKey]: Date.now() + blockMs },
    });
    return true;
  }

  return { isBlocked: useIsBefore(endTimeMs), endTimeMs, recordBlock };
}
