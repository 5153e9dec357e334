import { base32nopad } from '@scure/base';
import type { Schemas } from '../../src/shared/api/api-types';
import { appendCheckDigit, RESIDENTS, type Resident } from './records';
import { ServerError } from './server-error';

const TEMPORARY_UNLOCK_MS = 10 * 60_000;

interface StoredRequest {
  report: Schemas['StatusReport'];
  resident: Resident;
  newAddress: string | undefined;
}

/** The resident records, locks and requests. */
export class FakeAuthority {
  authentications: Schemas['AuthenticationList'] = [];
  onStatusChange?: (report: Schemas['StatusReport']) => void;
  private readonly residents = Object.values(RESIDENTS).map((resident) => ({ ...resident }));
  private readonly requests = new Map<string, StoredRequest>();

  constructor(private readonly getTimeMs: () => number) {}

  findResident(identifier: string | undefined): Resident | undefined {
    return this.residents.find(({ identityNumber, virtualId, enrolmentId }) =>
      [identityNumber, virtualId, enrolmentId].includes(identifier ?? ''),
    );
  }

  getResident(identifier: string | undefined): Resident {
    const resident = this.findResident(identifier);
    if (!resident) throw new ServerError('number_not_found');
    if (resident.isDeactivated) throw new ServerError('number_deactivated');
    return resident;
  }

  /** A locked number is served by its virtual ID only. */
  checkUnlocked(identifier: string | undefined): void {
    const { numberLock, virtualId } = this.getResident(identifier);
    if (numberLock === 'locked' && identifier !== virtualId) throw new ServerError('number_locked');
  }

  getProfile(resident: Resident): Schemas['Profile'] {
    if (resident.bioTempUntil && Date.parse(resident.bioTempUntil) <= this.getTimeMs())
      Object.assign(resident, { bioLock: 'locked', bioTempUntil: undefined });
    const { identityNumber, virtualId, enrolmentId, mobile, email, isDeactivated, ...profile } = resident;
    return profile;
  }

  regenerateVirtualId(resident: Resident): void {
    resident.virtualId = appendCheckDigit(String(Number(resident.virtualId.slice(0, -1)) + 1_000_000));
  }

  changeNumberLock(resident: Resident, numberLock: Schemas['NumberLock']): Schemas['NumberLockResult'] {
    if (resident.numberLock === numberLock) throw new ServerError('invalid_lock_transition');
    resident.numberLock = numberLock;
    return { numberLock };
  }

  changeBiometricLock(
    resident: Resident,
    action: Schemas['BiometricLockAction'],
  ): Schemas['BiometricLockResult'] {
    const { bioLock } = this.getProfile(resident);
    const relockTime = new Date(this.getTimeMs() + TEMPORARY_UNLOCK_MS).toISOString();
    const transitions: Record<typeof action, Schemas['BiometricLockResult'] | false> = {
      enable: bioLock === 'disabled' && { bioLock: 'locked' },
      temporaryUnlock: bioLock === 'locked' && { bioLock: 'tempUnlocked', bioTempUntil: relockTime },
      disable: bioLock !== 'disabled' && { bioLock: 'disabled' },
    };
    const result = transitions[action];
    if (!result) throw new ServerError('invalid_lock_transition');
    Object.assign(resident, { bioTempUntil: undefined }, result);
    return result;
  }

  submitRequest(
    resident: Resident,
    type: Schemas['ServiceType'],
    newAddress?: string,
  ): Schemas['StatusReport'] {
    const serial = new TextEncoder().encode(`R${String(this.requests.size).padStart(9, '0')}`);
    const status = type === 'document' || type === 'ekyc' ? 'completed' : 'submitted';
    const report: Schemas['StatusReport'] = {
      requestNumber: base32nopad.encode(serial),
      type,
      status,
      history: [{ status, changedAt: new Date(this.getTimeMs()).toISOString() }],
    };
    this.requests.set(report.requestNumber, { report, resident, newAddress });
    return report;
  }

  findReport(requestNumber: string): Schemas['StatusReport'] | undefined {
    return this.requests.get(requestNumber)?.report;
  }

  listReports(): Schemas['StatusReport'][] {
    return [...this.requests.values()].map(({ report }) => report);
  }

  setStatus(
    requestNumber: string,
    status: Schemas['RequestStatus'],
    rejectionReason?: Schemas['RejectionReason'],
  ): void {
    const request = this.requests.get(requestNumber);
    if (!request) throw new Error(`requestNumber=${requestNumber} was not submitted`);
    const history = [
      ...request.report.history,
      { status, changedAt: new Date(this.getTimeMs()).toISOString() },
    ];
    request.report = { ...request.report, status, history, rejectionReason };
    if (status === 'completed' && request.newAddress) request.resident.address = request.newAddress;
    this.onStatusChange?.(request.report);
  }
}
