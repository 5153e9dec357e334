import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '../device/device-services';
import { AppError } from '../lib/app-error';
import type { EncryptedDatabase } from './encrypted-database';
import { createDatabase, eraseDevice, openDatabase } from './open-database';
import { patchRecord, type Profile, type Settings, type StoredData } from './records';

export async function runStorageOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('storage', 'storage operation failed', { cause });
  }
}

/** Holds the stored data in memory. A change is visible only after its transaction commits. */
export class LocalStore {
  readonly state: StoreApi<StoredData>;
  private readonly device: DeviceServices;
  private readonly enqueue = pLimit(1);
  private database: EncryptedDatabase;

  private constructor(device: DeviceServices, database: EncryptedDatabase, data: StoredData) {
    this.device = device;
    this.database = database;
    this.state = createStore(() => data);
  }

  static async open(device: DeviceServices): Promise<LocalStore> {
    const database = await openDatabase(device);
    return new LocalStore(device, database, await database.readData());
  }

  getData(): StoredData {
    return this.state.getState();
  }

  /** Applies the result of `getChanges` atomically. Updates run one at a time, each on the latest data. */
  update(
    getChanges: (data: StoredData) => Partial<StoredData> | Promise<Partial<StoredData>>,
  ): Promise<void> {
    return this.runExclusive(async () => {
      const previous = this.getData();
      const next = { ...previous, ...(await getChanges(previous)) };
      await this.database.writeChanges(previous, next);
      this.state.setState(next);
    });
  }

  updateSettings(patch: Partial<Settings>): Promise<void> {
    return this.update(({ settings }) => ({ settings: { ...settings, ...patch } }));
  }

  updateProfile(profileId: string, patch: Partial<Profile>): Promise<void> {
    return this.update(({ profiles }) => ({ profiles: patchRecord(profiles, profileId, patch) }));
  }

  /** Deletes the database, the keys and the files, then starts an empty database under a new key. */
  erase(): Promise<void> {
    return this.runExclusive(async () => {
      await eraseDevice(this.device);
      this.database = await createDatabase(this.device, false);
      this.state.setState(await this.database.readData());
    });
  }

  private runExclusive(operation: () => Promise<void>): Promise<void> {
    return this.enqueue(() => runStorageOperation(operation));
  }
}
