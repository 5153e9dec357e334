import { ApiError, getErrorCode, isTransientError } from '../../../shared/lib/app-error';
import type { Runtime } from '../../../shared/runtime/runtime';
import type { Profile } from '../../../shared/storage/records';
import { generateTotp, getTotpStep } from '../../totp/lib/totp';
import type { CodeAction } from './code-action';

/**
 * Confirms one action with the holder's own TOTP. After a transient failure the next call reuses the
 * challenge, which is the server's idempotency key, so a retry never repeats the action.
 */
export class TotpConfirmation {
  private readonly runtime: Runtime;
  private actionKey: string | undefined;
  private challengeId: string | undefined;
  /** The step of an attempt whose result is unknown. The server recognises only an identical retry. */
  private unansweredStep: number | undefined;

  constructor(runtime: Runtime) {
    this.runtime = runtime;
  }

  async confirm(holder: Profile, action: CodeAction): Promise<void> {
    const { key, request, submit } = action;
    if (key !== this.actionKey) this.reset();
    this.actionKey = key;

    const { api, store } = this.runtime;
    // This response corrects the clock offset, so the step is computed after it.
    this.challengeId ??= (await api.createChallenge({ ...request, channel: 'totp' }, holder)).challengeId;
    const currentStep = getTotpStep(Date.now() + store.getData().settings.clockOffsetMs);
    const step = this.unansweredStep ?? currentStep;

    try {
      await submit({ challengeId: this.challengeId, otp: generateTotp(holder.totpSeed, step) });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'offline') throw error;
      this.unansweredStep = error instanceof ApiError ? undefined : step;
      // The unanswered attempt never arrived, and its code is now too old.
      if (errorCode === 'invalid_otp' && step !== currentStep) return this.confirm(holder, action);
      if (!isTransientError(error)) this.challengeId = undefined;
      if (errorCode === 'totp_consumed') await this.saveConsumedStep(holder, step);
      throw error;
    }
    this.reset();
    await this.saveConsumedStep(holder, step);
  }

  /** Reports whether an attempt at `action` failed in a way that leaves its effect unknown. */
  isUnresolved({ key }: CodeAction): boolean {
    return key === this.actionKey && this.challengeId !== undefined;
  }

  private reset(): void {
    this.challengeId = undefined;
    this.unansweredStep = undefined;
  }

  /** The step only drives a countdown, so a failure to store it must not fail a completed action. */
  private saveConsumedStep(holder: Profile, consumedTotpStep: number): Promise<void> {
    return this.runtime.store.updateProfile(holder.id, { consumedTotpStep }).catch(() => undefined);
  }
}
