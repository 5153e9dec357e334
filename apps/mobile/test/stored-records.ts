import type { Schemas } from '../src/shared/api/api-types';
import type { Profile, ServiceRequest } from '../src/shared/storage/records';
import type { FakeBackend } from './fake-api/backend';
import { RESIDENTS, type Resident } from './fake-api/records';

/** Registers `resident` with `backend`, and returns the record that the phone would store. */
export function buildProfileRecord(backend: FakeBackend, resident: Resident): Profile {
  const { profile, ...credentials } = backend.registerResident(resident);
  const currentTime = new Date().toISOString();
  return {
    ...profile,
    ...credentials,
    id: `profile-of-${credentials.registrationId}`,
    identityNumber: resident.identityNumber,
    colorIndex: 0,
    createdAt: currentTime,
    lastSyncedAt: currentTime,
  };
}

/** Submits a request to `backend`, and returns the record that the phone would store. */
export function buildRequestRecord({ authority }: FakeBackend, type: Schemas['ServiceType']): ServiceRequest {
  const report = authority.submitRequest(authority.getResident(RESIDENTS.meera.identityNumber), type);
  return { ...report, id: `request-${report.requestNumber}`, submittedAt: new Date().toISOString() };
}
