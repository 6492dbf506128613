import { Database, Model, Q, type AppSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { fromPromise, toPromise, type ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

import type { OpenOptions } from '../services/DatabaseFile';

export const DATABASE_NAME = 'colorblocks';

const PROBE_ROW_COUNT = 100;

interface AdapterOptions extends OpenOptions {
  /** The file's `user_version` before the open; 0 for a new database. */
  storedVersion: number;
  writeHooks?: WriteHooks;
}

export interface WriteHooks {
  /** Each batch starts after this has resolved. It must not reject. */
  waitUntilWritable(): Promise<void>;
  onCommit(operations: BatchOperation[]): void;
}

/** The open found no usable database and created an empty one in its place. */
export class DatabaseResetError extends Error {}

/** Returns a query that reads the first rows of each table and yields `ok`. */
function createProbeSql(schema: AppSchema): string {
  const conditions = Object.keys(schema.tables).map(
    (table) => `(select count(*) from (select id from "${table}" not indexed limit ${PROBE_ROW_COUNT})) >= 0`,
  );
  return `select 'ok' as status where ${conditions.join(' and ')}`;
}

/** Tests the result, because on iOS a query that finds corruption resolves with the rows read so far. */
async function verifyDatabase(adapter: SQLiteAdapter, shouldCheckIntegrity: boolean): Promise<void> {
  const sql = shouldCheckIntegrity ? 'pragma quick_check(1)' : createProbeSql(adapter.schema);
  const table = Object.keys(adapter.schema.tables)[0]!;
  const modelClass = class extends Model {
    static override table = table;
  };
  const database = new Database({ adapter, modelClasses: [modelClass] });
  const [row = {}] = await database.get(table).query(Q.unsafeSqlQuery(sql)).unsafeFetchRaw();
  if (Object.values(row)[0] !== 'ok') {
    throw new Error(`Verification of ${DATABASE_NAME}.db returned ${JSON.stringify(row)}; expected ok`);
  }
}

/** Runs `writeHooks` around each batch. The app writes through `batch` only. */
class HookedAdapter extends SQLiteAdapter {
  writeHooks: WriteHooks | undefined;

  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    fromPromise(this.executeBatch(operations), callback);
  }

  private async executeBatch(operations: BatchOperation[]): Promise<void> {
    await this.writeHooks?.waitUntilWritable();
    await toPromise<void>((callback) => super.batch(operations, callback));
    this.writeHooks?.onCommit(operations);
  }
}

/** Rejects if the database is corrupt, or if the open erased it. */
export async function openAdapter(options: AdapterOptions): Promise<SQLiteAdapter> {
  const { schema, migrations, shouldCheckIntegrity, storedVersion, writeHooks } = options;
  let hasRunSetup = false;
  const unsafeSql: AppSchema['unsafeSql'] = (sql, kind) => {
    hasRunSetup ||= kind === 'setup';
    return schema.unsafeSql?.(sql, kind) ?? sql;
  };
  const adapter = new HookedAdapter({
    schema: { ...schema, unsafeSql },
    migrations,
    dbName: DATABASE_NAME,
    jsi: false,
  });
  adapter.writeHooks = writeHooks;
  await adapter.initializingPromise;
  if (hasRunSetup && storedVersion > 0) {
    throw new DatabaseResetError(
      `WatermelonDB reset ${DATABASE_NAME}.db, whose user_version was ${storedVersion}`,
    );
  }
  await verifyDatabase(adapter, shouldCheckIntegrity);
  return adapter;
}

function runBatch(adapter: SQLiteAdapter, operations: BatchOperation[]): Promise<void> {
  return toPromise<void>((callback) => adapter.batch(operations, callback));
}

/** Applies `operations`, also to a database that already contains their rows. */
export async function replayBatch(adapter: SQLiteAdapter, operations: BatchOperation[]): Promise<void> {
  const deletions = operations
    .filter((operation) => operation[0] === 'create')
    .map(([, table, row]): BatchOperation => ['destroyPermanently', table, row.id]);
  await runBatch(adapter, deletions);
  await runBatch(adapter, operations);
}
