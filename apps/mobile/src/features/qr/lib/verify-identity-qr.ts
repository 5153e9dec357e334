import { verifyClaim169 } from './claim169';
import type { Jwk, QrVerificationResult } from './qr-verification-types';
import { verifySecureQr } from './secure-qr';

export type { IdentityFields, Jwk, QrStatus, QrVerificationResult } from './qr-verification-types';

const MAX_PAYLOAD_LENGTH = 8000;
const SECURE_QR_PATTERN = /^\d+$/;
/** The root elements of the XML codes on cards that predate the Secure QR. */
const LEGACY_XML_PATTERN = /^\s*(<\?xml[^>]*>\s*)?<(PrintLetterBarcodeData|QPDB|QDA|QDB)\s/;

/**
 * Verifies a scanned Claim 169 code or a printed card's Secure QR offline. Never throws.
 * Pass `qrPayload` untrimmed: the space is a Base45 digit.
 */
export function verifyIdentityQr(
  qrPayload: string,
  trustedKeys: Jwk[],
  currentTime: Date,
): QrVerificationResult {
  if (qrPayload.length > MAX_PAYLOAD_LENGTH) return { status: 'unsupportedFormat' };
  if (LEGACY_XML_PATTERN.test(qrPayload)) return { status: 'unverifiable' };

  try {
    return SECURE_QR_PATTERN.test(qrPayload)
      ? verifySecureQr(qrPayload, trustedKeys)
      : verifyClaim169(qrPayload, trustedKeys, currentTime);
  } catch {
    // Every decoding layer reports malformed input by throwing.
    return { status: 'unsupportedFormat' };
  }
}
