import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { DeviceServices, SqlDatabase } from '../src/shared/device/device-services';

export const DATABASE_KEY = 'database';
export const SECURE_STORE_PREFIX = 'secure-store/';
export const FILE_PREFIX = 'files/';

/** What a fake phone keeps across restarts: `localStorage` in the preview, a `Map` in tests. */
export interface FakeStorage {
  get: (key: string) => string | null | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
  keys: () => Iterable<string>;
}

function queryRows<Row>(database: Database, sql: string): Row[] {
  const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql);
  return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row);
}

/** Runs real SQLite, and saves the whole file after each transaction. */
async function openDatabase(storage: FakeStorage): Promise<SqlDatabase> {
  const savedFile = storage.get(DATABASE_KEY);
  const database = new (await initSqlJs()).Database(savedFile ? base64.decode(savedFile) : undefined);
  return {
    query: async (sql) => queryRows(database, sql),
    runTransaction: async (statements) => {
      database.run('BEGIN');
      try {
        for (const { sql, parameters } of statements) database.run(sql, parameters);
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      database.run('COMMIT');
      storage.set(DATABASE_KEY, base64.encode(database.export()));
    },
  };
}

/** A phone with no biometric sensor, whose brightness, capture blocking and share sheet do nothing. */
export function createFakeDevice(storage: FakeStorage): DeviceServices {
  return {
    openDatabase: () => openDatabase(storage),
    deleteDatabase: async () => storage.delete(DATABASE_KEY),
    secureStore: {
      getItem: async (key) => storage.get(SECURE_STORE_PREFIX + key) ?? null,
      setItem: async (key, value) => storage.set(SECURE_STORE_PREFIX + key, value),
      deleteItem: async (key) => storage.delete(SECURE_STORE_PREFIX + key),
    },
    crypto: {
      getRandomBytes: randomBytes,
      createCipher: async (key) => ({
        encrypt: async (plaintext) => managedNonce(gcm)(key).encrypt(plaintext),
        decrypt: async (sealedData) => managedNonce(gcm)(key).decrypt(sealedData),
      }),
    },
    files: {
      list: async () =>
        [...storage.keys()]
          .filter((key) => key.startsWith(FILE_PREFIX))
          .map((key) => key.slice(FILE_PREFIX.length)),
      write: async (fileName, content) => storage.set(FILE_PREFIX + fileName, base64.encode(content)),
      delete: async (fileName) => storage.delete(FILE_PREFIX + fileName),
      share: async () => undefined,
    },
    deletePickedImage: async () => undefined,
    saveAudio: async (content) => `data:audio/wav;base64,${base64.encode(content)}`,
    biometrics: { isAvailable: async () => false, authenticate: async () => false },
    raiseBrightness: async () => async () => undefined,
    setCaptureBlocked: async () => undefined,
    openSettings: async () => undefined,
  };
}
