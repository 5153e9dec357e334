import type { Schemas } from '../../../shared/api/api-types';

export type Code = Pick<Schemas['Credentials'], 'challengeId' | 'otp'>;

/** An action that needs a one-time code: how to challenge for it, and how to run it. */
export interface CodeAction {
  /** Equal keys mean the same action with the same input, so the later call is a retry. */
  key: string;
  request: Schemas['ChallengeRequest'];
  submit: (code: Code) => Promise<void>;
}
