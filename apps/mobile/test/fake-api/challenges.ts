import type { Schemas } from '../../src/shared/api/api-types';
import { TEST_JPEG_BASE64 } from '../qr-fixtures';
import { CAPTCHA_ANSWER, OTP, type Resident } from './records';
import type { FakeRegistrations } from './registrations';
import { ServerError } from './server-error';

const CHALLENGE_LIFETIME_MS = 10 * 60_000;
const SEND_COOLDOWN_MS = 30_000;
const BLOCK_MS = 30 * 60_000;
const MAX_FAILURE_COUNT = 3;
const GUEST_TOTP_PURPOSES: Schemas['Purpose'][] = ['document', 'ekyc', 'reprint', 'addressLetter'];

/** Whom a challenge is bound to: a resident, or the name and contact of a retrieval. */
export interface Subject {
  key: string;
  destinationMasked: string;
  resident?: Resident;
  hasToken: boolean;
}

interface StoredChallenge {
  purpose: Schemas['Purpose'];
  subjectKey: string;
  channel: Schemas['Channel'];
  /** For channel `totp`, the code that it last accepted. */
  code: string | undefined;
  expiryMs: number;
  completion?: { parameters: string; result: unknown };
}

/** Captchas and one-time codes, with the rules under "One-time codes" in docs/api.md. */
export class FakeChallenges {
  private captchaCount = 0;
  private readonly openCaptchaIds = new Set<string>();
  private readonly challenges = new Map<string, StoredChallenge>();
  private readonly cooldownEndTimes = new Map<string, number>();
  private readonly failureCounters = new Map<string, { failureCount: number; blockEndMs: number }>();

  constructor(
    private readonly getTimeMs: () => number,
    private readonly registrations: FakeRegistrations,
  ) {}

  createCaptcha(): Schemas['Captcha'] {
    const captchaId = `captcha-${++this.captchaCount}`;
    this.openCaptchaIds.add(captchaId);
    return { captchaId, image: `data:image/jpeg;base64,${TEST_JPEG_BASE64}` };
  }

  isCaptchaOpen(captchaId: string): boolean {
    return this.openCaptchaIds.has(captchaId);
  }

  consumeCaptcha(solution: Schemas['CaptchaSolution'] | undefined): void {
    if (!solution || !this.openCaptchaIds.delete(solution.id) || solution.answer !== CAPTCHA_ANSWER)
      throw new ServerError('invalid_captcha');
  }

  createChallenge(
    { purpose, channel = 'sms' }: Schemas['ChallengeRequest'],
    subject: Subject,
  ): Schemas['Challenge'] {
    const isTotpAllowed = subject.hasToken ? purpose !== 'register' : GUEST_TOTP_PURPOSES.includes(purpose);
    if (channel === 'totp' && !isTotpAllowed) throw new ServerError('totp_not_allowed');
    const challengeId = `challenge-${this.challenges.size + 1}`;
    this.challenges.set(challengeId, {
      purpose,
      channel,
      subjectKey: subject.key,
      code: channel === 'sms' ? OTP : undefined,
      expiryMs: this.getTimeMs() + CHALLENGE_LIFETIME_MS,
    });
    return this.sendCode(challengeId, subject);
  }

  sendCode(challengeId: string, subject: Subject): Schemas['Challenge'] {
    const challenge = this.getChallenge(challengeId, subject);
    const currentTimeMs = this.getTimeMs();
    const cooldownKey = `${subject.key}/${challenge.purpose}/${challenge.channel}`;
    const cooldownMs = (this.cooldownEndTimes.get(cooldownKey) ?? 0) - currentTimeMs;
    const hasCooldown = challenge.channel === 'sms' || !subject.hasToken;
    if (hasCooldown && cooldownMs > 0) throw new ServerError('rate_limited', cooldownMs);

    this.cooldownEndTimes.set(cooldownKey, currentTimeMs + SEND_COOLDOWN_MS);
    challenge.expiryMs = currentTimeMs + CHALLENGE_LIFETIME_MS;
    return {
      challengeId,
      destinationMasked: subject.destinationMasked,
      expiresAt: new Date(challenge.expiryMs).toISOString(),
      resendAt: new Date(currentTimeMs + SEND_COOLDOWN_MS).toISOString(),
    };
  }

  /** Runs `action` once for a correct code. An identical request gets the first result again. */
  redeemCode<Result>(
    purpose: Schemas['Purpose'],
    subject: Subject,
    { otp, ...request }: Pick<Schemas['Credentials'], 'challengeId' | 'otp'>,
    action: () => Result,
  ): Result {
    const challenge = this.getChallenge(request.challengeId, subject);
    if (challenge.purpose !== purpose) throw new ServerError('invalid_otp');
    this.checkCode(challenge, subject, otp);

    const parameters = JSON.stringify(request);
    challenge.completion ??= { parameters, result: action() };
    if (challenge.completion.parameters !== parameters) throw new ServerError('otp_expired');
    return challenge.completion.result as Result;
  }

  private getChallenge(challengeId: string, subject: Subject): StoredChallenge {
    const challenge = this.challenges.get(challengeId);
    if (!challenge || challenge.expiryMs <= this.getTimeMs()) throw new ServerError('otp_expired');
    if (challenge.subjectKey !== subject.key) throw new ServerError('invalid_otp');
    const blockMs = (this.failureCounters.get(getCounterKey(subject))?.blockEndMs ?? 0) - this.getTimeMs();
    if (blockMs > 0) throw new ServerError('otp_blocked', blockMs);
    return challenge;
  }

  private checkCode(challenge: StoredChallenge, subject: Subject, otp: string): void {
    const { resident, hasToken } = subject;
    const counterKey = getCounterKey(subject);
    const isCorrect =
      otp === challenge.code ||
      (challenge.channel === 'totp' && resident && this.registrations.consumeTotp(resident, otp, hasToken));
    if (isCorrect) {
      challenge.code = otp;
      this.failureCounters.delete(counterKey);
      return;
    }

    const failureCount = (this.failureCounters.get(counterKey)?.failureCount ?? 0) + 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      this.failureCounters.set(counterKey, { failureCount, blockEndMs: 0 });
      throw new ServerError('invalid_otp');
    }
    this.failureCounters.set(counterKey, { failureCount: 0, blockEndMs: this.getTimeMs() + BLOCK_MS });
    throw new ServerError('otp_blocked', BLOCK_MS);
  }
}

/** A registered phone has its own counter. */
function getCounterKey({ key, hasToken }: Subject): string {
  return `${key}/${hasToken ? 'holder' : 'guest'}`;
}
