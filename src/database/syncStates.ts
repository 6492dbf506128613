import type { RecordType } from '../domain/records';
import type { Database } from './database';
import { getRowsByIds } from './reads';
import type { Row } from './rows';
import type { RowWrite } from './writeBatch';

export const SYNC_STATES_TABLE = 'sync_states';

/** Every stored record has exactly one sync state. */
export interface SyncState {
  recordType: RecordType;
  recordId: string;
  /** Identifies the server version that this device last saw; null if there is none. */
  changeTag: string | null;
  pending: boolean;
}

export function decodeSyncState(row: Row): SyncState {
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
