import { z } from 'zod/v3';
import type { Catalogue } from '../i18n/catalogues';
import { isValidEnrolmentId, isValidIdentityNumber, isValidVirtualId } from './identity-number';

/** A schema's error message is a key of the catalogue's `validation` section. */
export type ValidationKey = keyof Catalogue['validation'];
export type FieldSchema = z.ZodType<string>;

const MOBILE_NUMBER = /^(?:\+91|0{0,2}91)?0?([6-9]\d{9})$/;
const CONTACT = /^([6-9]\d{9}|[A-Za-z0-9._+-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+)$/;

// A slip prints `ddMMyyyy` where the ID holds `yyyyMMdd`. No month is 20, so the two cannot be confused.
const ENROLMENT_ID_IN_SLIP_ORDER = /^(\d{14})(\d{2})(\d{2})(20\d{2})(\d{6})$/;

const requiredText = z
  .string()
  .trim()
  .min(1, 'required' satisfies ValidationKey);

function createPatternSchema(
  pattern: RegExp,
  error: ValidationKey,
  normalize = (value: string): string => value,
): FieldSchema {
  return requiredText.transform(normalize).refine((value) => pattern.test(value), error);
}

function normalizeIdentifier(identifier: string): string {
  return identifier.replace(ENROLMENT_ID_IN_SLIP_ORDER, '$1$4$3$2$5');
}

function normalizeContact(contact: string): string {
  return MOBILE_NUMBER.exec(contact.replaceAll('-', ''))?.[1] ?? contact;
}

/** Base32 has no 0, 1 or 8, so each can only be a misread O, I or B. */
function normalizeRequestNumber(requestNumber: string): string {
  return requestNumber.replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B');
}

function createIdentifierSchema(lengthPattern: RegExp, lengthError: ValidationKey): FieldSchema {
  return createPatternSchema(lengthPattern, lengthError, normalizeIdentifier).refine(
    (value) => isValidIdentityNumber(value) || isValidVirtualId(value) || isValidEnrolmentId(value),
    'invalidNumber' satisfies ValidationKey,
  );
}

export const FIELD_SCHEMAS = {
  identityNumber: createIdentifierSchema(/^\d{12}$/, 'identityNumberLength'),
  virtualId: createIdentifierSchema(/^\d{16}$/, 'virtualIdLength'),
  identityNumberOrVirtualId: createIdentifierSchema(/^(\d{12}|\d{16})$/, 'numberOrVirtualIdLength'),
  anyIdentifier: createIdentifierSchema(/^(\d{12}|\d{16}|\d{28})$/, 'anyIdentifierLength'),
  requiredText,
  optionalText: z.string().trim(),
  contact: createPatternSchema(CONTACT, 'invalidContact', normalizeContact),
  pinCode: createPatternSchema(/^[1-9]\d{5}$/, 'invalidPinCode'),
  shareCode: createPatternSchema(/^[A-Za-z0-9]{4}$/, 'invalidShareCode'),
  captchaAnswer: createPatternSchema(/^\d{6}$/, 'invalidCaptcha'),
  requestNumber: createPatternSchema(/^[A-Z2-7]{16}$/, 'invalidRequestNumber', normalizeRequestNumber),
} satisfies Record<string, FieldSchema>;
