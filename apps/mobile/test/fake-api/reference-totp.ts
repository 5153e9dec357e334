import { createHmac } from 'node:crypto';
import { base32nopad } from '@scure/base';

export const TOTP_STEP_MS = 30_000;

/** RFC 6238 on Node's HMAC. It shares no code with the app's generator. */
export function computeReferenceTotp(totpSeed: string, timeMs: number): string {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(timeMs / TOTP_STEP_MS)));
  const digest = createHmac('sha1', base32nopad.decode(totpSeed)).update(counter).digest();
  const truncatedDigest = digest.readUInt32BE(digest.readUInt8(19) & 0x0f) & 0x7fffffff;
  return String(truncatedDigest % 1_000_000).padStart(6, '0');
}
