import { Q } from '@nozbe/watermelondb';

import type { RecordType } from '../domain/records';
import { runWriter, type Database } from './database';
import { getRows, getRowsByIds } from './reads';
import type { Row } from './rows';
import { writeBatch, type RowWrite } from './writeBatch';

const SYNC_STATES_TABLE = 'sync_states';
const RESET_PAGE_SIZE = 500;

/** Every stored record has exactly one sync state. */
export interface SyncState {
  recordType: RecordType;
  recordId: string;
  /** Identifies the server version that this device last saw; null if there is none. */
  changeTag: string | null;
  pending: boolean;
}

function decodeSyncState(row: Row): SyncState {
  return {
    recordType: row.record_type as RecordType,
    recordId: row.id,
    changeTag: row.change_tag as string | null,
    pending: Boolean(row.pending),
  };
}

export function toSyncStateWrite(state: SyncState, isNew: boolean): RowWrite {
  const row = {
    id: state.recordId,
    record_type: state.recordType,
    change_tag: state.changeTag,
    pending: state.pending,
  };
  return { table: SYNC_STATES_TABLE, row, isNew };
}

export async function getSyncStates(
  database: Database,
  recordIds: readonly string[],
): Promise<Map<string, SyncState>> {
  const rows = await getRowsByIds(database, SYNC_STATES_TABLE, recordIds);
  return new Map(rows.map((row) => [row.id, decodeSyncState(row)]));
}

export function getPendingCount(database: Database): Promise<number> {
  return database.watermelon.get(SYNC_STATES_TABLE).query(Q.where('pending', true)).fetchCount();
}

/** Returns a page in the order of the `pending` index. Sorting would read every pending row for each page. */
export async function getPendingStates(
  database: Database,
  offset: number,
  limit: number,
): Promise<SyncState[]> {
  const rows = await getRows(
    database,
    SYNC_STATES_TABLE,
    Q.where('pending', true),
    Q.skip(offset),
    Q.take(limit),
  );
  return rows.map(decodeSyncState);
}

/**
 * Clears the change tag and sets the pending flag of one page of records whose ids follow `afterId`.
 * Returns the `afterId` of the next page, or null after the last page.
 */
export function resetSyncStatePage(database: Database, afterId: string): Promise<string | null> {
  return runWriter(database, async () => {
    const clauses = [Q.where('id', Q.gt(afterId)), Q.sortBy('id'), Q.take(RESET_PAGE_SIZE)];
    const states = (await getRows(database, SYNC_STATES_TABLE, ...clauses)).map(decodeSyncState);
    const writes = states
      .filter((state) => state.changeTag !== null || !state.pending)
      .map((state) => toSyncStateWrite({ ...state, changeTag: null, pending: true }, false));
    await writeBatch(database, { changes: [], origin: 'remote' }, writes);
    return states[RESET_PAGE_SIZE - 1]?.recordId ?? null;
  });
}
