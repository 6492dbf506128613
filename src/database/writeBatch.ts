import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import type { RecordChange } from '../domain/records';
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

/** The operations hold rows instead of models, because a cached model keeps the rejected values after a failed batch. */
export function encodeOperations(
  changes: readonly RecordChange[],
  syncRows: readonly RowWrite[],
): BatchOperation[] {
  const recordRows = changes.map(({ before, after }) => ({
    table: TABLE_BY_RECORD_TYPE[after.type],
    row: encodeRecord(after),
    isNew: before === null,
  }));
  return [...recordRows, ...syncRows].map(toBatchOperation);
}

/** Runs the `operations` that encode `change` in one transaction, then notifies the listeners. */
export async function executeBatch(
  database: Database,
  change: DatabaseChange,
  operations: BatchOperation[],
): Promise<void> {
  await database.watermelon.adapter.batch(operations);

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

/** Stores the changed records and `syncRows` in one transaction. Must be called inside `runWriter`. */
export function writeBatch(
  database: Database,
  change: DatabaseChange,
  syncRows: readonly RowWrite[],
): Promise<void> {
  return executeBatch(database, change, encodeOperations(change.changes, syncRows));
}
