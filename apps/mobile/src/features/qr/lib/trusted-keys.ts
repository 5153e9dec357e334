import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { base64urlnopad } from '@scure/base';
import { PKCS1_SHA256 } from 'micro-rsa-dsa-dh/rsa.js';
import type { Jwk } from './qr-verification-types';

const ED25519_SIGNATURE_BYTE_COUNT = 64;

export interface SignedMessage {
  message: Uint8Array;
  signature: Uint8Array;
}

/** Returns the Ed25519 public keys in `jwks`, without malformed keys and keys of other types. */
export function getEd25519PublicKeys(jwks: Jwk[]): Uint8Array[] {
  return jwks.flatMap(({ kty, crv, x }) => {
    if (kty !== 'OKP' || crv !== 'Ed25519' || !x) return [];
    try {
      const publicKey = base64urlnopad.decode(x);
      return ed25519.utils.isValidPublicKey(publicKey, false) ? [publicKey] : [];
    } catch {
      return [];
    }
  });
}

/** Applies the strict rules of RFC 8032, which the issuer's signatures satisfy, instead of ZIP 215. */
export function verifyEd25519Signature(
  { message, signature }: SignedMessage,
  publicKey: Uint8Array,
): boolean {
  return (
    signature.length === ED25519_SIGNATURE_BYTE_COUNT &&
    ed25519.verify(signature, message, publicKey, { zip215: false })
  );
}

/** Verifies a PKCS#1 v1.5 SHA-256 signature. A malformed `jwk`, or one of another type, verifies nothing. */
export function verifyRsaSignature({ message, signature }: SignedMessage, { kty, n, e }: Jwk): boolean {
  if (kty !== 'RSA' || !n || !e) return false;
  try {
    return PKCS1_SHA256.verify({ n: decodeJwkInteger(n), e: decodeJwkInteger(e) }, message, signature);
  } catch {
    return false;
  }
}

function decodeJwkInteger(base64Url: string): bigint {
  return bytesToNumberBE(base64urlnopad.decode(base64Url));
}
