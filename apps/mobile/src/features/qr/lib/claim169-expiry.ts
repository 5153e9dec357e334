import { decodeClaim169Claims } from './claim169-claims';
import { decodeClaim169Envelope } from './claim169-envelope';

/**
 * Returns the expiry of the holder's own stored code, or undefined if it has none or is malformed.
 * The signature is not verified: pass a scanned code to `verifyIdentityQr` instead.
 */
export function getQrExpiry(qrPayload: string): Date | undefined {
  try {
    return decodeClaim169Claims(decodeClaim169Envelope(qrPayload).encodedClaims).expiresAt;
  } catch {
    return undefined;
  }
}
