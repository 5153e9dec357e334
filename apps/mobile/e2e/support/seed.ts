import type { Page } from '@playwright/test';
import { createFakeDevice } from '../../dev/fake-device';
import type { LanguageCode } from '../../src/shared/i18n/languages';
import { LocalStore } from '../../src/shared/storage/local-store';
import { PinStore, type PinRecord } from '../../src/shared/storage/pin-store';
import type { Profile, Settings, StoredData } from '../../src/shared/storage/records';
import { SECURE_STORE_KEYS } from '../../src/shared/storage/secure-store-keys';
import type { DevServer } from './dev-server';
import { MEERA } from './residents';

export const PIN = '2580';

/** What the phone holds before its first launch in a test. */
export interface Seed extends Partial<Pick<StoredData, 'requests' | 'shareFiles' | 'centreCache'>> {
  /** Each number is registered with the real server, and its profile gets the ID `getProfileId(index)`. */
  identityNumbers?: string[];
  /** Changes the fields of every profile. */
  patchProfile?: (profile: Profile) => Partial<Profile>;
  settings?: Partial<Settings>;
  /** Changes the stored PIN record. Null removes it. */
  pinRecord?: Partial<PinRecord> | null;
}

export const HOLDER: Seed = { identityNumbers: [MEERA.identityNumber] };

export function getProfileId(index: number) {
  return `profile-${index}`;
}

async function registerProfiles(server: DevServer, { identityNumbers = [], patchProfile }: Seed) {
  const profiles: Profile[] = [];
  // Residents can share a mobile, so each reads its OTP before the next one is sent.
  for (const [index, identityNumber] of identityNumbers.entries()) {
    const { profile: fields, ...credentials } = await server.registerResident(identityNumber);
    const createdAt = new Date().toISOString();
    const localFields = { id: getProfileId(index), colorIndex: index, createdAt, lastSyncedAt: createdAt };
    const profile = { ...fields, ...credentials, ...localFields, identityNumber };
    profiles.push({ ...profile, ...patchProfile?.(profile) });
  }
  return profiles;
}

/** Writes `seed` through the app's own storage code, and returns the `localStorage` entries of that phone. */
export async function buildStorageEntries(server: DevServer, language: LanguageCode, seed: Seed) {
  const { requests = [], shareFiles = [], centreCache, pinRecord } = seed;
  const storage = new Map([['api-url', server.apiUrl]]);
  const device = createFakeDevice(storage);
  const profiles = await registerProfiles(server, seed);
  const store = await LocalStore.open(device);
  await store.update(() => ({ profiles, requests, shareFiles, centreCache }));
  await store.updateSettings({ language, ...seed.settings });
  for (const { localPath } of shareFiles) await device.files.write(localPath, new Uint8Array());
  if (profiles.length > 0 && pinRecord !== null) {
    const pinStore = await PinStore.open(device);
    await pinStore.setPin(PIN);
    const record = { ...pinStore.state.getState().record, ...pinRecord };
    await device.secureStore.setItem(SECURE_STORE_KEYS.pin, JSON.stringify(record));
  }
  return [...storage];
}

/** Decrypts a copy of what the app in `page` has stored. */
export async function readStoredData(page: Page) {
  const storage = new Map<string, string>(await page.evaluate(() => Object.entries(localStorage)));
  return (await LocalStore.open(createFakeDevice(storage))).getData();
}
