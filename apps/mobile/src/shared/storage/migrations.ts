import type { SqlDatabase } from '../device/device-services';

/** Entry `index` upgrades `user_version` from `index` to `index + 1`. Never edit a released entry. */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE documents (id TEXT PRIMARY KEY, payload BLOB NOT NULL)',
    'CREATE TABLE profiles (id TEXT PRIMARY KEY, payload BLOB NOT NULL)',
    'CREATE TABLE service_requests (id TEXT PRIMARY KEY, payload BLOB NOT NULL)',
    'CREATE TABLE share_files (id TEXT PRIMARY KEY, payload BLOB NOT NULL)',
  ],
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version=${storedVersion} is newer than supported version ${MIGRATIONS.length}`);
  }
  if (storedVersion === MIGRATIONS.length) return;
  const statements = [
    ...MIGRATIONS.slice(storedVersion).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await database.runTransaction(statements.map((sql) => ({ sql })));
}
