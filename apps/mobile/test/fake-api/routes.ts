import type { CentreQuery, Schemas } from '../../src/shared/api/api-types';
import type { FakeBackend } from './backend';
import type { Subject } from './challenges';
import { CAPTCHA_ANSWER, CENTRES, type Resident } from './records';
import { computeMobileHmac } from './registrations';
import { ServerError } from './server-error';

const SERVICE_TYPES: string[] = ['document', 'ekyc', 'reprint', 'addressLetter', 'addressUpdate'];
const BIOMETRIC_PURPOSES: Record<Schemas['BiometricLockAction'], Schemas['Purpose']> = {
  enable: 'enableBiometricLock',
  temporaryUnlock: 'unlockBiometrics',
  disable: 'disableBiometricLock',
};

export interface RouteRequest<Input = never> {
  /** The JSON body, or the query of a GET. */
  input: Input;
  pathParameter: string;
  token: string | undefined;
}

type SchemaRequest<Name extends keyof Schemas> = RouteRequest<Schemas[Name]>;

/** A binary response. Its content is readable text, so that a test can tell which file the app saved. */
export class FileResponse {
  constructor(
    readonly content: string,
    readonly requestNumber?: string,
  ) {}
}

/** Keys are `METHOD /path`, with `{}` for the path parameter. */
export function createRoutes(backend: FakeBackend): Record<string, (request: RouteRequest) => unknown> {
  const { authority, challenges, registrations } = backend;

  function getSubject({ input, token }: SchemaRequest<'ResendRequest'>): Subject {
    const { residentIdentifier, name, contact } = input;
    if (contact && !residentIdentifier) {
      const destinationMasked = contact.replace(/^\d{6}(?=\d{4}$)/, 'XXXXXX').replace(/(?<=^.).*@/, 'XXXX@');
      return { key: `${name}/${contact}`, destinationMasked, hasToken: false };
    }
    const resident = authority.getResident(residentIdentifier);
    if (token) registrations.authenticate(token, resident);
    return {
      key: resident.identityNumber,
      destinationMasked: resident.mobileMasked,
      resident,
      hasToken: token !== undefined,
    };
  }

  function redeemCode<Result>(
    purpose: Schemas['Purpose'],
    request: SchemaRequest<'Credentials'>,
    action: (resident: Resident) => Result,
  ): Result {
    const resident = authority.getResident(request.input.residentIdentifier);
    return challenges.redeemCode(purpose, getSubject(request), request.input, () => action(resident));
  }

  function authenticateHolder({ input, token }: SchemaRequest<'HistoryRequest'>) {
    return registrations.authenticate(token, authority.getResident(input.residentIdentifier));
  }

  function runService(request: SchemaRequest<'ServiceRequest'>): Schemas['ServiceReceipt'] | FileResponse {
    const type = request.pathParameter as Schemas['ServiceType'];
    const { residentIdentifier, addressLines, pinCode, shareCode } = request.input;
    const isDownload = type === 'document' || type === 'ekyc';
    if ((isDownload && !shareCode) || (type === 'addressUpdate' && !(addressLines && pinCode)))
      throw new ServerError('invalid_request');
    return redeemCode(type, request, (resident) => {
      authority.checkUnlocked(residentIdentifier);
      const newAddress = addressLines && [...addressLines, pinCode].join(', ');
      const { requestNumber, status } = authority.submitRequest(resident, type, newAddress);
      return isDownload ? new FileResponse(`${type}:${shareCode}`, requestNumber) : { requestNumber, status };
    });
  }

  function verifyResident({ input, token }: SchemaRequest<'VerificationRequest'>): Schemas['Verification'] {
    const resident = authority.findResident(input.residentIdentifier);
    if (token) registrations.authenticate(token, resident);
    else challenges.consumeCaptcha(input.captcha);
    if (!resident) return { status: 'notFound' };
    if (resident.isDeactivated) return { status: 'deactivated' };
    return {
      status: 'active',
      ageBand: '30-39',
      state: 'Kerala',
      mobileMasked: resident.mobileMasked,
      contactMatches: input.contact ? [resident.mobile, resident.email].includes(input.contact) : undefined,
    };
  }

  function getVirtualId(request: SchemaRequest<'VirtualIdRequest'>): Schemas['VirtualIdResult'] {
    const { challengeId = '', otp = '', regenerate } = request.input;
    function readVirtualId(resident: Resident): Schemas['VirtualIdResult'] {
      if (regenerate) authority.regenerateVirtualId(resident);
      return { virtualId: resident.virtualId };
    }
    return request.token
      ? readVirtualId(authenticateHolder(request).resident)
      : redeemCode('virtualId', { ...request, input: { ...request.input, challengeId, otp } }, readVirtualId);
  }

  function searchCentres({ input }: RouteRequest<CentreQuery>): Schemas['CentreList'] {
    const { lat = 0, lon = 0, pin, name = '' } = input;
    const getDistance = (centre: Schemas['Centre']): number =>
      pin ? Math.abs(Number(centre.pin) - Number(pin)) : Math.hypot(centre.lat - lat, centre.lon - lon);
    return CENTRES.filter((centre) => centre.name.toLowerCase().includes(name.toLowerCase())).sort(
      (left, right) => getDistance(left) - getDistance(right),
    );
  }

  return {
    'GET /healthz': (): Schemas['Health'] => ({ status: 'ok' }),
    'GET /keys': (): Schemas['JwkSet'] => ({ keys: backend.trustedKeys }),
    'GET /centres': searchCentres,
    'GET /captcha': () => challenges.createCaptcha(),
    'GET /captcha/{}/audio': ({ pathParameter }) => {
      if (!challenges.isCaptchaOpen(pathParameter)) throw new ServerError('not_found');
      return new FileResponse(CAPTCHA_ANSWER);
    },
    'POST /otp': (request: SchemaRequest<'ChallengeRequest'>) => {
      const { purpose, captcha, residentIdentifier } = request.input;
      if (!request.token) challenges.consumeCaptcha(captcha);
      const subject = getSubject(request);
      if (SERVICE_TYPES.includes(purpose)) authority.checkUnlocked(residentIdentifier);
      return challenges.createChallenge(request.input, subject);
    },
    'POST /otp/{}/resend': (request: SchemaRequest<'ResendRequest'>) =>
      challenges.sendCode(request.pathParameter, getSubject(request)),
    'POST /service/{}': runService,
    'POST /verify': verifyResident,
    'POST /retrieve': (request: SchemaRequest<'RetrievalRequest'>): Schemas['RetrievalReceipt'] => {
      const subject = getSubject(request);
      const { destinationMasked } = subject;
      return challenges.redeemCode('retrieve', subject, request.input, () => ({ destinationMasked }));
    },
    'GET /status/{}': ({ pathParameter }) => {
      const report = authority.findReport(pathParameter);
      if (!report) throw new ServerError('request_not_found');
      return report;
    },
    'POST /profile/register': (request: SchemaRequest<'RegistrationRequest'>) =>
      redeemCode('register', request, (resident) => {
        const { expectedMobileHmac } = request.input;
        if (expectedMobileHmac && expectedMobileHmac !== computeMobileHmac(resident))
          throw new ServerError('mobile_mismatch');
        return backend.registerResident(resident);
      }),
    'POST /session': ({ input }: SchemaRequest<'SessionRequest'>) => registrations.createSession(input),
    'POST /profile/refresh': (request: SchemaRequest<'RefreshRequest'>) => {
      const registration = authenticateHolder(request);
      registrations.rotateSeed(registration, request.input);
      return backend.buildProfileRefresh(registration);
    },
    'DELETE /profile': ({ token }) => {
      registrations.authenticate(token).isRevoked = true;
    },
    'POST /virtual-id': getVirtualId,
    'POST /lock': (request: SchemaRequest<'LockRequest'>) =>
      redeemCode('lockNumber', request, (resident) => {
        if (request.input.virtualId !== resident.virtualId) throw new ServerError('invalid_virtual_id');
        return authority.changeNumberLock(resident, 'locked');
      }),
    'POST /unlock': (request: SchemaRequest<'Credentials'>) =>
      redeemCode('unlockNumber', request, (resident) => authority.changeNumberLock(resident, 'unlocked')),
    'POST /biometric-lock': (request: SchemaRequest<'BiometricLockRequest'>) =>
      redeemCode(BIOMETRIC_PURPOSES[request.input.action], request, (resident) =>
        authority.changeBiometricLock(resident, request.input.action),
      ),
    'POST /authentication-history': (request: SchemaRequest<'HistoryRequest'>) => {
      authenticateHolder(request);
      return authority.authentications;
    },
    'POST /share': (request: SchemaRequest<'ShareRequest'>) => {
      const { residentIdentifier, kind, shareCode } = request.input;
      authenticateHolder(request);
      authority.checkUnlocked(residentIdentifier);
      return new FileResponse(`${kind}:${shareCode}`);
    },
  };
}
