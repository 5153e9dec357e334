import { useState } from 'react';
import type { Schemas } from '../../../shared/api/api-types';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';
import type { CodeAction } from './code-action';
import { TotpConfirmation } from './totp-confirmation';
import { useOtpBlock, type OtpBlock } from './use-otp-block';

export type ActiveChallenge = CodeAction & Schemas['Challenge'];

export interface CodeFlow {
  /** Present while the user has a code to type. */
  challenge: ActiveChallenge | undefined;
  block: OtpBlock;
  startChallenge: (action: CodeAction) => Promise<void>;
  confirmWithTotp: (action: CodeAction) => Promise<void>;
  submitCode: (challenge: ActiveChallenge, otp: string) => Promise<void>;
  resendCode: (challenge: ActiveChallenge) => Promise<void>;
  cancelChallenge: () => void;
}

/** The one-time-code steps that every service form and lock shares. */
export function useCodeFlow(formName: string, holder: Profile | undefined): CodeFlow {
  const runtime = useRuntime();
  const { api } = runtime;
  const [challenge, setChallenge] = useState<ActiveChallenge>();
  const [totpConfirmation] = useState(() => new TotpConfirmation(runtime));
  const block = useOtpBlock(formName, holder?.id);

  async function runStep(step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      if (await block.recordBlock(error)) setChallenge(undefined);
      throw error;
    }
  }

  return {
    challenge,
    block,
    startChallenge: (action) =>
      runStep(async () => {
        // A new challenge is a new idempotency key, so it would repeat an action that may have been applied.
        if (holder && totpConfirmation.isUnresolved(action)) return totpConfirmation.confirm(holder, action);
        setChallenge({ ...action, ...(await api.createChallenge(action.request, holder)) });
      }),
    confirmWithTotp: (action) =>
      runStep(() => {
        if (!holder) throw new Error(`confirmWithTotp needs a holder: formName=${formName}`);
        return totpConfirmation.confirm(holder, action);
      }),
    submitCode: ({ challengeId, submit }, otp) =>
      runStep(async () => {
        await submit({ challengeId, otp });
        setChallenge(undefined);
      }),
    resendCode: (activeChallenge) =>
      runStep(async () => {
        const { residentIdentifier, name, contact } = activeChallenge.request;
        const renewal = await api.resendChallenge(
          activeChallenge.challengeId,
          { residentIdentifier, name, contact },
          holder,
        );
        setChallenge((current) => current && { ...current, ...renewal });
      }),
    cancelChallenge: () => setChallenge(undefined),
  };
}
