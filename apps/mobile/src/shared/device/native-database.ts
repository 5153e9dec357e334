import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDatabase } from './device-services';

const DATABASE_NAME = 'mohar.db';

// expo-sqlite refuses to delete a database while any connection to it is open, so there is only one.
let connection: SQLiteDatabase | undefined;

export async function openNativeDatabase(): Promise<SqlDatabase> {
  const database = (connection ??= await openDatabaseAsync(DATABASE_NAME));
  // Without secure_delete, a deleted row stays in the file until its page is reused.
  await database.execAsync('PRAGMA secure_delete = ON');
  return {
    query: (sql) => database.getAllAsync(sql),
    runTransaction: (statements) =>
      database.withTransactionAsync(async () => {
        for (const { sql, parameters = [] } of statements) await database.runAsync(sql, parameters);
      }),
  };
}

export async function deleteNativeDatabase(): Promise<void> {
  // Deleting a missing file throws, and opening creates it, so a repeated call succeeds too.
  await (connection ?? (await openDatabaseAsync(DATABASE_NAME))).closeAsync();
  connection = undefined;
  await deleteDatabaseAsync(DATABASE_NAME);
}
