import type { Schemas } from '../../../shared/api/api-types';
import type { Runtime } from '../../../shared/runtime/runtime';
import type { Profile } from '../../../shared/storage/records';
import type { Code } from '../../one-time-code/lib/code-action';

/** Every form has all of these values; its definition selects the ones that it shows and validates. */
export interface FormValues {
  residentIdentifier: string;
  name: string;
  contact: string;
  identifierType: Schemas['IdentifierType'];
  addressLine1: string;
  addressLine2: string;
  addressLine3: string;
  pinCode: string;
  shareCode: string;
  isMasked: boolean;
  regenerate: boolean;
  channel: Schemas['Channel'];
  captchaAnswer: string;
}

export type FieldName = keyof FormValues;
export type IdentifierKind = 'identityNumber' | 'virtualId' | 'identityNumberOrVirtualId' | 'anyIdentifier';

export interface Submission {
  runtime: Runtime;
  /** Absent for a guest or a helper. */
  holder: Profile | undefined;
  values: FormValues;
}

interface FormLayout {
  /** Absent when the form names no resident by number. */
  identifierKind?: IdentifierKind;
  fieldNames: FieldName[];
  hasReview?: boolean;
  /** Whether the server accepts a TOTP for these values without the holder's token. */
  acceptsGuestTotp?: (values: FormValues) => boolean;
  /** Throws an `AppError` to stop the form before any request. */
  checkPrecondition?: (submission: Submission) => void;
}

interface CodeForm<Outcome> extends FormLayout {
  purpose: Schemas['Purpose'];
  submit: (submission: Submission, code: Code) => Promise<Outcome>;
}

interface CaptchaOnlyForm<Outcome> extends FormLayout {
  purpose?: undefined;
  submit: (submission: Submission, captcha: Schemas['CaptchaSolution'] | undefined) => Promise<Outcome>;
}

export type FormDefinition<Outcome> = CodeForm<Outcome> | CaptchaOnlyForm<Outcome>;

export function getAddressLines({ addressLine1, addressLine2, addressLine3 }: FormValues): string[] {
  return [addressLine1, addressLine2, addressLine3].map((line) => line.trim()).filter(Boolean);
}
