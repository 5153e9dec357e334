import type { Schemas } from '../../src/shared/api/api-types';
import { buildQrCodes, TEST_QR_KEY } from '../qr-fixtures';
import { FakeAuthority } from './authority';
import { FakeChallenges } from './challenges';
import { FakeEventServer } from './event-server';
import type { Resident } from './records';
import { computeMobileHmac, FakeRegistrations, getTotpSeed, type Registration } from './registrations';

/** The state behind the routes. */
export class FakeBackend {
  /** Server time minus phone time. */
  clockOffsetMs = 0;
  signingKey = TEST_QR_KEY;
  trustedKeys: Schemas['Jwk'][] = [TEST_QR_KEY.jwk];

  readonly getTimeMs = (): number => Date.now() + this.clockOffsetMs;
  readonly authority = new FakeAuthority(this.getTimeMs);
  readonly registrations = new FakeRegistrations(this.getTimeMs);
  readonly challenges = new FakeChallenges(this.getTimeMs, this.registrations);
  readonly events = new FakeEventServer(this.authority);

  registerResident({ identityNumber }: Resident): Schemas['Registration'] {
    const resident = this.authority.getResident(identityNumber);
    const registration = this.registrations.createRegistration(resident);
    const { registrationId, deviceSecret } = registration;
    return {
      ...this.buildProfileRefresh(registration),
      mobileHmac: computeMobileHmac(resident),
      registrationId,
      deviceSecret,
    };
  }

  buildProfileRefresh(registration: Registration): Schemas['ProfileRefresh'] {
    const { resident, seedVersion } = registration;
    return {
      profile: this.authority.getProfile(resident),
      totpSeed: getTotpSeed(registration, seedVersion),
      seedVersion,
      qrCodes: buildQrCodes(resident, { signingKey: this.signingKey, issuedAt: new Date(this.getTimeMs()) }),
    };
  }
}
