import { Q } from '@nozbe/watermelondb';

import { groupBy, splitIntoChunks } from '../domain/collections';
import type { AnyRecord, RecordOfType, RecordType } from '../domain/records';
import type { Database } from './database';
import { DECODER_BY_RECORD_TYPE, TABLE_BY_RECORD_TYPE, type Row } from './rows';

const MAX_IDS_PER_QUERY = 500;

/** Reads raw rows. Models are not used: WatermelonDB caches each one for the life of the process. */
export function getRows(database: Database, table: string, ...clauses: Q.Clause[]): Promise<Row[]> {
  return database.watermelon
    .get(table)
    .query(...clauses)
    .unsafeFetchRaw();
}

export async function getRowsByIds(
  database: Database,
  table: string,
  ids: readonly string[],
): Promise<Row[]> {
  const pages = await Promise.all(
    splitIntoChunks(ids, MAX_IDS_PER_QUERY).map((chunk) =>
      getRows(database, table, Q.where('id', Q.oneOf(chunk))),
    ),
  );
  return pages.flat();
}

/** Returns the stored records of `type` that match `clauses`, including tombstones. */
export async function getRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  ...clauses: Q.Clause[]
): Promise<RecordOfType<Type>[]> {
  const rows = await getRows(database, TABLE_BY_RECORD_TYPE[type], ...clauses);
  return rows.map(DECODER_BY_RECORD_TYPE[type]);
}

/** Returns the stored record, which may be a tombstone, or null. */
export async function getRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): Promise<RecordOfType<Type> | null> {
  const [record] = await getRecords(database, type, Q.where('id', id));
  return record ?? null;
}

/** Returns the stored version of each of `keys` by id. Ids that are not stored are absent. */
export async function getStoredVersions(
  database: Database,
  keys: readonly Pick<AnyRecord, 'type' | 'id'>[],
): Promise<Map<string, AnyRecord>> {
  const recordById = new Map<string, AnyRecord>();
  for (const [type, typeKeys] of groupBy(keys, (key) => key.type)) {
    const ids = typeKeys.map((key) => key.id);
    for (const row of await getRowsByIds(database, TABLE_BY_RECORD_TYPE[type], ids)) {
      recordById.set(row.id, DECODER_BY_RECORD_TYPE[type](row));
    }
  }
  return recordById;
}
