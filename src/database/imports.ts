import type { ProgressListener } from '../domain/backup/progress';
import { isRetracted, RETRACTED_UPDATED_AT, type AnyRecord, type RecordChange } from '../domain/records';
import { commit } from './commit';
import type { Database } from './database';
import { getSyncStates } from './syncStates';

// The cloud can already hold a record that a restore inserts here. Neither the restore nor its undo may replace that copy.

function isMissing(stored: AnyRecord | null): boolean {
  return stored === null || isRetracted(stored);
}

/** Like `commit`, but a record that is missing here keeps its `updatedAt`, so that sync prefers later versions. */
export async function commitImport(
  database: Database,
  records: readonly AnyRecord[],
  nowMs: number,
  onProgress?: ProgressListener,
): Promise<RecordChange[]> {
  const changes = await commit(database, records, nowMs, {
    keepsUpdatedAt: (_recordId, stored) => isMissing(stored),
    onProgress,
  });
  const importChanges = changes.map(({ before, after }) => ({
    before,
    after,
    isImported: isMissing(before),
  }));
  listImportedIds(importChanges).forEach((id) => database.exclusiveImportIds.add(id));
  return importChanges;
}

function listImportedIds(changes: readonly RecordChange[]): string[] {
  return changes.filter(({ isImported }) => isImported).map(({ after }) => after.id);
}

/** Returns true if sync has found that the cloud held one of the records that `changes` imported. */
export function hasSharedImport(database: Database, changes: readonly RecordChange[]): boolean {
  return listImportedIds(changes).some((id) => !database.exclusiveImportIds.has(id));
}

/** Stores `revertedRecords`, which undo `changes`. An imported record that was never uploaded is retracted. */
export async function commitUndo(
  database: Database,
  changes: readonly RecordChange[],
  revertedRecords: readonly AnyRecord[],
  nowMs: number,
): Promise<RecordChange[]> {
  const importStateById = await getSyncStates(database, listImportedIds(changes));
  const shouldRetract = (recordId: string) => importStateById.get(recordId)?.changeTag === null;
  const records = revertedRecords.map((record) =>
    shouldRetract(record.id) ? { ...record, updatedAt: RETRACTED_UPDATED_AT } : record,
  );
  return commit(database, records, nowMs, { keepsUpdatedAt: shouldRetract });
}
