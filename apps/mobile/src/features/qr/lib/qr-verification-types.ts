import type { components } from '../../../shared/api/schema.gen';

export type Jwk = components['schemas']['Jwk'];

export type QrStatus = 'valid' | 'tampered' | 'expired' | 'unverifiable' | 'unsupportedFormat';

/** The fields that a verified code discloses. A field that the code omits is undefined. */
export interface IdentityFields {
  source: 'claim169' | 'printedCard';
  name?: string;
  /** `YYYY-MM-DD` or `YYYY`. */
  dob?: string;
  gender?: 'M' | 'F' | 'T';
  address?: string;
  /** `XXXXXXXX1234`. */
  maskedNumber?: string;
  /** A JPEG or PNG data URI. */
  photo?: string;
  isOver18?: boolean;
  issuedAt?: Date;
}

export type QrVerificationResult =
  | { status: 'valid'; identityFields: IdentityFields }
  | { status: Exclude<QrStatus, 'valid'>; identityFields?: undefined };
