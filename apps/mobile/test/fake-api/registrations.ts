import { createHash } from 'node:crypto';
import { base32nopad } from '@scure/base';
import type { Schemas } from '../../src/shared/api/api-types';
import type { Resident } from './records';
import { computeReferenceTotp, TOTP_STEP_MS } from './reference-totp';
import { ServerError } from './server-error';

const TOKEN_LIFETIME_MS = 15 * 60_000;

export interface Registration {
  registrationId: string;
  deviceSecret: string;
  resident: Resident;
  seedVersion: number;
  /** The seed that the phone held at its last refresh. It is valid until the current seed is used. */
  previousSeedVersion?: number;
  isRevoked: boolean;
}

export function computeMobileHmac({ mobile }: Resident): string {
  return createHash('sha256').update(mobile).digest('hex');
}

export function getTotpSeed({ registrationId }: Registration, seedVersion: number): string {
  return base32nopad.encode(createHash('sha1').update(`${registrationId}/${seedVersion}`).digest());
}

/** Registrations, their identity tokens and their TOTP seeds. */
export class FakeRegistrations {
  private readonly registrations: Registration[] = [];
  private readonly tokens = new Map<string, { registration: Registration; expiryMs: number }>();
  private readonly consumedSteps = new Set<string>();

  constructor(private readonly getTimeMs: () => number) {}

  findActive({ identityNumber }: Resident): Registration | undefined {
    return this.registrations.find(
      ({ resident, isRevoked }) => resident.identityNumber === identityNumber && !isRevoked,
    );
  }

  /** Revokes the resident's previous registration. */
  createRegistration(resident: Resident): Registration {
    const previousRegistration = this.findActive(resident);
    if (previousRegistration) previousRegistration.isRevoked = true;
    const serial = this.registrations.length + 1;
    const registration = {
      resident,
      registrationId: `registration-${serial}`,
      deviceSecret: `device-secret-${serial}`,
      seedVersion: 1,
      isRevoked: false,
    };
    this.registrations.push(registration);
    return registration;
  }

  createSession({ registrationId, deviceSecret }: Schemas['SessionRequest']): Schemas['Session'] {
    const registration = this.registrations.find((stored) => stored.registrationId === registrationId);
    if (!registration || registration.isRevoked) throw new ServerError('registration_revoked');
    if (registration.deviceSecret !== deviceSecret) throw new ServerError('invalid_token');
    const identityToken = `token-${this.tokens.size + 1}`;
    this.tokens.set(identityToken, { registration, expiryMs: this.getTimeMs() + TOKEN_LIFETIME_MS });
    return { identityToken };
  }

  /** Also checks that the token belongs to `resident`, when one is given. */
  authenticate(identityToken: string | undefined, resident?: Resident): Registration {
    const session = this.tokens.get(identityToken ?? '');
    if (!session || session.expiryMs <= this.getTimeMs()) throw new ServerError('invalid_token');
    if (session.registration.isRevoked) throw new ServerError('registration_revoked');
    if (resident && session.registration.resident !== resident) throw new ServerError('invalid_token');
    return session.registration;
  }

  rotateSeed(registration: Registration, { deviceSecret, seedVersion }: Schemas['RefreshRequest']): void {
    if (registration.deviceSecret !== deviceSecret) throw new ServerError('invalid_token');
    const isKnownSeed = [registration.seedVersion, registration.previousSeedVersion].includes(seedVersion);
    registration.previousSeedVersion = isKnownSeed ? seedVersion : undefined;
    registration.seedVersion += 1;
  }

  /** Reports whether `otp` is the TOTP of the current or an adjacent step, and consumes that step. */
  consumeTotp(resident: Resident, otp: string, hasToken: boolean): boolean {
    const registration = this.findActive(resident);
    if (!registration) return false;
    const { seedVersion, previousSeedVersion } = registration;
    if (this.consumeStep(getTotpSeed(registration, seedVersion), otp)) {
      registration.previousSeedVersion = undefined;
      return true;
    }
    if (!hasToken || previousSeedVersion === undefined) return false;
    return this.consumeStep(getTotpSeed(registration, previousSeedVersion), otp);
  }

  private consumeStep(totpSeed: string, otp: string): boolean {
    const currentStep = Math.floor(this.getTimeMs() / TOTP_STEP_MS);
    const step = [currentStep, currentStep - 1, currentStep + 1].find(
      (candidate) => computeReferenceTotp(totpSeed, candidate * TOTP_STEP_MS) === otp,
    );
    if (step === undefined) return false;
    if (this.consumedSteps.has(`${totpSeed}/${step}`)) throw new ServerError('totp_consumed');
    this.consumedSteps.add(`${totpSeed}/${step}`);
    return true;
  }
}
