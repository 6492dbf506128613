import { Q } from '@nozbe/watermelondb';

import type { DecodeError } from '../domain/syncPayload';
import { runWriter, type Database } from './database';
import { getRows, getRowsByIds } from './reads';
import { writeBatch, type RowWrite } from './writeBatch';

const METADATA_TABLE = 'sync_metadata';
const METADATA_ROW_ID = 'metadata';
/** A row named with this prefix and a record id holds the `DecodeStatus` of that record's server version. */
const DECODE_STATUS_PREFIX = 'decodeStatus.';

/** It is stored with the records that it describes, so a restored device backup is consistent in itself. */
export interface SyncMetadata {
  /** The account that the token and the change tags belong to; null before the first sync. */
  accountId: string | null;
  token: string | null;
  /** The step that must precede the next fetch. `prepare` is followed by `reset`. */
  setupStep: 'prepare' | 'reset' | null;
  /** True from the user's erasure of the cloud data until sync is turned on again. */
  isErased: boolean;
  /** The `DECODER_VERSION` that failed to decode a record since the last reset, or null. */
  failedDecoderVersion: string | null;
}

export type DecodeStatus = DecodeError | 'valid';

const INITIAL_METADATA: SyncMetadata = {
  accountId: null,
  token: null,
  setupStep: 'prepare',
  isErased: false,
  failedDecoderVersion: null,
};

async function getStoredMetadata(database: Database): Promise<SyncMetadata | null> {
  const [row] = await getRowsByIds(database, METADATA_TABLE, [METADATA_ROW_ID]);
  return row ? (JSON.parse(row.value as string) as SyncMetadata) : null;
}

export async function getSyncMetadata(database: Database): Promise<SyncMetadata> {
  return { ...INITIAL_METADATA, ...(await getStoredMetadata(database)) };
}

/** Returns the write that applies `changes`, or none if they change nothing. Must be called inside `runWriter`. */
export async function getMetadataWrites(
  database: Database,
  changes: Partial<SyncMetadata>,
): Promise<RowWrite[]> {
  const stored = await getStoredMetadata(database);
  const value = JSON.stringify({ ...INITIAL_METADATA, ...stored, ...changes });
  if (value === JSON.stringify(stored)) {
    return [];
  }
  return [{ table: METADATA_TABLE, row: { id: METADATA_ROW_ID, value }, isNew: stored === null }];
}

export function updateSyncMetadata(database: Database, changes: Partial<SyncMetadata>): Promise<void> {
  return runWriter(database, async () =>
    writeBatch(database, { changes: [], origin: 'remote' }, await getMetadataWrites(database, changes)),
  );
}

export function toDecodeStatusWrite(recordId: string, status: DecodeStatus, isNew: boolean): RowWrite {
  return { table: METADATA_TABLE, row: { id: DECODE_STATUS_PREFIX + recordId, value: status }, isNew };
}

/** Returns the status by record id. A record that has never failed to decode is absent. */
export async function getDecodeStatuses(
  database: Database,
  recordIds: readonly string[],
): Promise<Map<string, DecodeStatus>> {
  const rowIds = recordIds.map((recordId) => DECODE_STATUS_PREFIX + recordId);
  const rows = await getRowsByIds(database, METADATA_TABLE, rowIds);
  return new Map(rows.map((row) => [row.id.slice(DECODE_STATUS_PREFIX.length), row.value as DecodeStatus]));
}

export function getDecodeErrorCount(database: Database, error: DecodeError): Promise<number> {
  return database.watermelon.get(METADATA_TABLE).query(Q.where('value', error)).fetchCount();
}

/** Clears the token and the decode errors, which the full fetch that follows will find again. */
export function finishSyncReset(database: Database): Promise<void> {
  return runWriter(database, async () => {
    const rows = await getRows(
      database,
      METADATA_TABLE,
      Q.where('value', Q.oneOf(['invalid', 'newerFormat'])),
    );
    await writeBatch(database, { changes: [], origin: 'remote' }, [
      ...rows.map((row) => toDecodeStatusWrite(row.id.slice(DECODE_STATUS_PREFIX.length), 'valid', false)),
      ...(await getMetadataWrites(database, { token: null, setupStep: null, failedDecoderVersion: null })),
    ]);
  });
}
