import { numberToVarBytesBE } from '@noble/curves/utils.js';
import { Buffer } from 'buffer/';
import { inflateBounded } from './bounded-inflate';
import type { Jwk, QrVerificationResult } from './qr-verification-types';
import { FIELD_DELIMITER, readSecureQrFields } from './secure-qr-fields';
import { verifyRsaSignature } from './trusted-keys';

const SIGNATURE_BYTE_COUNT = 256;
const CONTACT_INDICATOR_PATTERN = /^[0-3]$/;
const VERSION_PATTERN = /^V\d+$/;
const KNOWN_VERSIONS = ['V2', 'V3', 'V4', 'V5'];

/**
 * Verifies the Secure QR of a printed card, and reads its fields only afterwards. Throws if it is malformed.
 * The format has no key ID, so a modified code is `unverifiable`, never `tampered`.
 */
export function verifySecureQr(decimalDigits: string, trustedKeys: Jwk[]): QrVerificationResult {
  // Hermes limits a BigInt to 65,536 bits; the longest accepted payload, 8,000 digits, needs 26,576.
  const data = inflateBounded(numberToVarBytesBE(BigInt(decimalDigits)));

  // The first version of the format has no version field, and starts with the contact indicator.
  const firstField = Buffer.from(data).toString('latin1', 0, data.indexOf(FIELD_DELIMITER));
  const hasVersion = VERSION_PATTERN.test(firstField);
  if (!hasVersion && !CONTACT_INDICATOR_PATTERN.test(firstField)) return { status: 'unsupportedFormat' };
  if (hasVersion && !KNOWN_VERSIONS.includes(firstField)) return { status: 'unverifiable' };
  if (data.length <= SIGNATURE_BYTE_COUNT) return { status: 'unsupportedFormat' };

  const message = data.subarray(0, -SIGNATURE_BYTE_COUNT);
  const signature = data.subarray(-SIGNATURE_BYTE_COUNT);
  if (!trustedKeys.some((jwk) => verifyRsaSignature({ message, signature }, jwk))) {
    return { status: 'unverifiable' };
  }
  return { status: 'valid', identityFields: readSecureQrFields(message, hasVersion) };
}
