import { hex } from '@scure/base';
import type { DeviceServices, SqlDatabase } from '../device/device-services';
import { EncryptedDatabase } from './encrypted-database';
import { migrateDatabase } from './migrations';
import { DEFAULT_SETTINGS, EMPTY_DATA } from './records';
import { SECURE_STORE_KEYS } from './secure-store-keys';

async function openMigratedDatabase(device: DeviceServices): Promise<SqlDatabase> {
  const database = await device.openDatabase();
  await migrateDatabase(database);
  return database;
}

/** Deletes the keys first, so that an interruption leaves nothing readable. */
export async function eraseDevice(device: DeviceServices): Promise<void> {
  for (const key of Object.values(SECURE_STORE_KEYS)) await device.secureStore.deleteItem(key);
  await device.deleteDatabase();
  for (const fileName of await device.files.list()) await device.files.delete(fileName);
}

export async function createDatabase(
  device: DeviceServices,
  hasFreshStartNotice: boolean,
): Promise<EncryptedDatabase> {
  const key = device.crypto.getRandomBytes(32);
  await device.secureStore.setItem(SECURE_STORE_KEYS.databaseKey, hex.encode(key));
  const database = new EncryptedDatabase(
    await openMigratedDatabase(device),
    await device.crypto.createCipher(key),
  );
  await database.writeChanges(EMPTY_DATA, {
    ...EMPTY_DATA,
    settings: { ...DEFAULT_SETTINGS, hasFreshStartNotice },
  });
  return database;
}

/**
 * Opens the stored data. A restore can bring back the database without its key, and an iOS reinstall
 * keeps the keys without the database; both start again from nothing. A read failure erases nothing.
 */
export async function openDatabase(device: DeviceServices): Promise<EncryptedDatabase> {
  const database = await openMigratedDatabase(device);
  const key = await device.secureStore.getItem(SECURE_STORE_KEYS.databaseKey);
  const hasRecords = (await database.query('SELECT id FROM documents LIMIT 1')).length > 0;
  if (key && hasRecords)
    return new EncryptedDatabase(database, await device.crypto.createCipher(hex.decode(key)));

  const hasPin = (await device.secureStore.getItem(SECURE_STORE_KEYS.pin)) !== null;
  await eraseDevice(device);
  return createDatabase(device, hasRecords || hasPin);
}
