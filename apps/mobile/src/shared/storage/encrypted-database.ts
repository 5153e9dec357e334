import type { Cipher, SqlDatabase, SqlStatement } from '../device/device-services';
import { EMPTY_DATA, type StoredData } from './records';

const COLLECTION_TABLES = {
  profiles: 'profiles',
  requests: 'service_requests',
  shareFiles: 'share_files',
} as const;
const COLLECTION_NAMES = ['profiles', 'requests', 'shareFiles'] as const;
const DOCUMENT_NAMES = ['settings', 'centreCache'] as const;

/** Stores each record as one encrypted JSON payload. Only random record IDs are in clear. */
export class EncryptedDatabase {
  private readonly database: SqlDatabase;
  private readonly cipher: Cipher;

  constructor(database: SqlDatabase, cipher: Cipher) {
    this.database = database;
    this.cipher = cipher;
  }

  async readData(): Promise<StoredData> {
    const documents = Object.fromEntries(await this.readTable('documents'));
    const collections = await Promise.all(
      COLLECTION_NAMES.map(async (name) => {
        const rows = await this.readTable(COLLECTION_TABLES[name]);
        return [name, rows.map(([, record]) => record)];
      }),
    );
    return { ...EMPTY_DATA, ...documents, ...Object.fromEntries(collections) };
  }

  /** Writes the records of `next` that differ by reference from `previous`, in one transaction. */
  async writeChanges(previous: StoredData, next: StoredData): Promise<void> {
    const changedDocuments = DOCUMENT_NAMES.filter((name) => previous[name] !== next[name]);
    const statements = await Promise.all([
      ...changedDocuments.map((name) => this.buildWrite('documents', name, next[name])),
      ...COLLECTION_NAMES.flatMap((name) =>
        this.buildCollectionWrites(COLLECTION_TABLES[name], previous[name], next[name]),
      ),
    ]);
    if (statements.length > 0) await this.database.runTransaction(statements);
  }

  private async readTable(table: string): Promise<[string, unknown][]> {
    const rows = await this.database.query<{ id: string; payload: Uint8Array }>(
      `SELECT id, payload FROM ${table} ORDER BY rowid`,
    );
    return Promise.all(
      rows.map(async ({ id, payload }) => [
        id,
        JSON.parse(new TextDecoder().decode(await this.cipher.decrypt(payload))),
      ]),
    );
  }

  private buildCollectionWrites(
    table: string,
    previous: { id: string }[],
    next: { id: string }[],
  ): Promise<SqlStatement>[] {
    const previousRecords = new Set(previous);
    const nextIds = new Set(next.map(({ id }) => id));
    return [
      ...previous.filter(({ id }) => !nextIds.has(id)).map(({ id }) => this.buildWrite(table, id, undefined)),
      ...next
        .filter((record) => !previousRecords.has(record))
        .map((record) => this.buildWrite(table, record.id, record)),
    ];
  }

  /** An undefined `record` deletes the row. */
  private async buildWrite(table: string, id: string, record: object | undefined): Promise<SqlStatement> {
    if (!record) return { sql: `DELETE FROM ${table} WHERE id = ?`, parameters: [id] };
    const payload = await this.cipher.encrypt(new TextEncoder().encode(JSON.stringify(record)));
    return {
      sql: `INSERT INTO ${table} (id, payload) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET payload = excluded.payload`,
      parameters: [id, payload],
    };
  }
}
