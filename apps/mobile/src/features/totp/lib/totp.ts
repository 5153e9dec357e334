import { TOTP } from 'otpauth';

export const TOTP_PERIOD_MS = 30_000;

export function getTotpStep(serverTimeMs: number): number {
  return Math.floor(serverTimeMs / TOTP_PERIOD_MS);
}

/** RFC 6238 with HMAC-SHA1 and six digits. `totpSeed` is Base32. */
export function generateTotp(totpSeed: string, step: number): string {
  return new TOTP({ secret: totpSeed, algorithm: 'SHA1', digits: 6, period: TOTP_PERIOD_MS / 1000 }).generate(
    { timestamp: step * TOTP_PERIOD_MS },
  );
}
