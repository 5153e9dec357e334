import { useRef, useState } from 'react';
import type { Schemas } from '../../../shared/api/api-types';
import { getErrorCode, isTransientError } from '../../../shared/lib/app-error';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';
import type { Code, CodeAction } from './code-action';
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
  /** A typed code whose action may have been applied, because its attempt got no definite answer. */
  const unresolvedAttempt = useRef<{ key: string; code: Code }>(undefined);

  async function submitTypedCode({ key, submit }: CodeAction, code: Code): Promise<void> {
    try {
      await submit(code);
      unresolvedAttempt.current = undefined;
      setChallenge(undefined);
    } catch (error) {
      if (getErrorCode(error) !== 'offline')
        unresolvedAttempt.current = isTransientError(error) ? { key, code } : undefined;
      throw error;
    }
  }

  /** A new challenge is a new idempotency key, so an unresolved attempt at `action` is repeated instead. */
  function resumeOrStart(action: CodeAction, start: () => Promise<void>): Promise<void> {
    if (unresolvedAttempt.current?.key === action.key)
      return submitTypedCode(action, unresolvedAttempt.current.code);
    if (holder && totpConfirmation.isUnresolved(action)) return totpConfirmation.confirm(holder, action);
    return start();
  }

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
      runStep(() =>
        resumeOrStart(action, async () =>
          setChallenge({ ...action, ...(await api.createChallenge(action.request, holder)) }),
        ),
      ),
    confirmWithTotp: (action) =>
      runStep(() => {
        if (!holder) throw new Error(`confirmWithTotp needs a holder: formName=${formName}`);
        return resumeOrStart(action, () => totpConfirmation.confirm(holder, action));
      }),
    submitCode: (activeChallenge, otp) =>
      runStep(() => submitTypedCode(activeChallenge, { challengeId: activeChallenge.challengeId, otp })),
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
