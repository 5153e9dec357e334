import { AxiosError } from 'axios';
import { saveShareFile } from '../../src/features/files/lib/share-files';
import type { Schemas } from '../../src/shared/api/api-types';
import { createI18n } from '../../src/shared/i18n/i18n';
import { launchRuntime, type AppDependencies, type Runtime } from '../../src/shared/runtime/runtime';
import { LocalStore } from '../../src/shared/storage/local-store';
import { PinStore } from '../../src/shared/storage/pin-store';
import type {
  Profile,
  ServiceRequest,
  Settings,
  ShareFile,
  StoredData,
} from '../../src/shared/storage/records';
import { API_URL } from '../fake-api/fake-api';
import { RESIDENTS, type Resident } from '../fake-api/records';
import { TEST_QR_JWK } from '../qr-fixtures';
import { buildProfileRecord, buildRequestRecord } from '../stored-records';
import { phone, server } from './environment';

// The seed functions write what an earlier launch would have left, so call them before a launch.

export const PIN = '2580';

export function getDependencies(): AppDependencies {
  return {
    device: phone.device,
    apiUrl: API_URL,
    initialTrustedKeys: [TEST_QR_JWK],
    httpAdapter: (config) =>
      phone.isOnline
        ? server.adapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  };
}

/** Launches the app's logic without its screens. */
export function startRuntime(): Promise<Runtime> {
  return launchRuntime(getDependencies(), createI18n());
}

/** Reads what the next launch would find. */
export async function readStoredData(): Promise<StoredData> {
  return (await LocalStore.open(phone.device)).getData();
}

async function seedData(getChanges: (data: StoredData) => Partial<StoredData>): Promise<void> {
  await (await LocalStore.open(phone.device)).update(getChanges);
}

export function seedSettings(patch: Partial<Settings>): Promise<void> {
  return seedData(({ settings }) => ({ settings: { ...settings, ...patch } }));
}

/** Registers `resident` on the server and the phone, under `PIN`. `locks` applies to both. */
export async function seedProfile(
  resident: Resident = RESIDENTS.meera,
  locks: Partial<Pick<Profile, 'numberLock' | 'bioLock'>> = {},
  patch: Partial<Profile> = {},
): Promise<Profile> {
  Object.assign(server.authority.getResident(resident.identityNumber), locks);
  const profile = { ...buildProfileRecord(server, resident), ...patch };
  await seedData(({ profiles }) => ({ profiles: [...profiles, profile] }));
  const pinStore = await PinStore.open(phone.device);
  if (!pinStore.state.getState().record) await pinStore.setPin(PIN);
  return profile;
}

/** Submits one request of each of `types` on the server, and stores them on the phone. */
export async function seedRequests(
  types: Schemas['ServiceType'][],
  patch: Partial<ServiceRequest> = {},
): Promise<ServiceRequest[]> {
  const records = types.map((type) => ({ ...buildRequestRecord(server, type), ...patch }));
  await seedData(({ requests }) => ({ requests: [...requests, ...records] }));
  return records;
}

export async function seedShareFile(profileId?: string): Promise<ShareFile> {
  const content = Uint8Array.of(1, 2, 3);
  return saveShareFile(await startRuntime(), { kind: 'ekyc', profileId, content, shareCode: 'AB12' });
}
