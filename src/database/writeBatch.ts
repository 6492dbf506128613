import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import type { Database, DatabaseChange } from './database';
import { encodeRecord, TABLE_BY_RECORD_TYPE, type Row } from './rows';

export interface RowWrite {
  table: string;
  row: Row;
  isNew: boolean;
}

function toBatchOperation({ table, row, isNew }: RowWrite): BatchOperation {
  return [isNew ? 'create' : 'update', table, { ...row, _status: 'synced', _changed: '' }];
}

/**
 * Stores the changed records and `syncRows` in one transaction, then notifies the listeners.
 * Must be called inside `runWriter`. It passes rows to the adapter instead of models, because a
 * cached model keeps the rejected values after a failed batch.
 */
export async function writeBatch(
  database: Database,
  change: DatabaseChange,
  syncRows: readonly RowWrite[],
): Promise<void> {
  const recordRows = change.changes.map(({ before, after }) => ({
    table: TABLE_BY_RECORD_TYPE[after.type],
    row: encodeRecord(after),
    isNew: before === null,
  }));
  await database.watermelon.adapter.batch([...recordRows, ...syncRows].map(toBatchOperation));

  if (change.changes.some(({ after }) => after.type === 'series')) {
    database.segmentSpans = null;
  }
  if (change.changes.length > 0) {
    for (const listener of [...database.listeners]) {
      try {
        listener(change);
      } catch (error) {
        // The batch is committed, so a listener error must not be reported as a failed write.
        console.warn('Database change listener failed', error);
      }
    }
  }
}
