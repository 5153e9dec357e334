import { type Claim169Claims, decodeClaim169Claims } from './claim169-claims';
import { decodeClaim169Envelope } from './claim169-envelope';
import type { Jwk, QrVerificationResult } from './qr-verification-types';
import { getEd25519PublicKeys, verifyEd25519Signature } from './trusted-keys';

const EDDSA_ALGORITHM = -8;
const NOT_BEFORE_LEEWAY_MS = 10 * 60 * 1000;

/** Verifies a MOSIP Claim 169 code, and reads its claims only afterwards. Throws if it is malformed. */
export function verifyClaim169(
  qrPayload: string,
  trustedKeys: Jwk[],
  currentTime: Date,
): QrVerificationResult {
  const envelope = decodeClaim169Envelope(qrPayload);
  const hasKeyId = envelope.keyId !== undefined;
  const publicKeys = getEd25519PublicKeys(
    hasKeyId ? trustedKeys.filter(({ kid }) => kid === envelope.keyId) : trustedKeys,
  );

  const isVerified =
    envelope.algorithm === EDDSA_ALGORITHM &&
    publicKeys.some((publicKey) => verifyEd25519Signature(envelope, publicKey));
  if (!isVerified) {
    // Without a trusted kid, a modified code cannot be distinguished from one by an unknown signer.
    return { status: hasKeyId && publicKeys.length > 0 ? 'tampered' : 'unverifiable' };
  }

  const claims = decodeClaim169Claims(envelope.encodedClaims);
  if (!isWithinValidityPeriod(claims, currentTime)) return { status: 'expired' };
  return { status: 'valid', identityFields: claims.identityFields };
}

/** The issued-at claim is not a lower bound: a phone whose clock is behind must accept a fresh code. */
function isWithinValidityPeriod({ notBefore, expiresAt }: Claim169Claims, currentTime: Date): boolean {
  const startMs = notBefore ? notBefore.getTime() - NOT_BEFORE_LEEWAY_MS : -Infinity;
  const endMs = expiresAt ? expiresAt.getTime() : Infinity;
  return startMs <= currentTime.getTime() && currentTime.getTime() < endMs;
}
