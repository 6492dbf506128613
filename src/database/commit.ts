import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import { PAGE_SIZE, type ProgressListener } from '../domain/backup/progress';
import { indexById, splitIntoChunks } from '../domain/collections';
import { yieldToEventLoop } from '../domain/eventLoop';
import { hasEqualContent, type AnyRecord, type RecordChange } from '../domain/records';
import type { Database } from './database';
import { getStoredVersions } from './reads';
import { getSyncStates, toSyncStateWrite } from './syncStates';
import { encodeOperations, executeBatch, type RowWrite } from './writeBatch';

interface CommitOptions {
  /** A record for which it returns true is stored with its own `updatedAt`. */
  keepsUpdatedAt?(recordId: string, stored: AnyRecord | null): boolean;
  /** Reaches 1 before the transaction starts. */
  onProgress?: ProgressListener;
}

async function getChanges(
  database: Database,
  records: readonly AnyRecord[],
  nowMs: number,
  { keepsUpdatedAt }: CommitOptions,
): Promise<RecordChange[]> {
  const storedById = await getStoredVersions(database, records);
  return records.flatMap((record) => {
    const before = storedById.get(record.id) ?? null;
    if (before && hasEqualContent(before, record)) {
      return [];
    }
    const updatedAt = keepsUpdatedAt?.(record.id, before)
      ? record.updatedAt
      : Math.max(nowMs, (before?.updatedAt ?? 0) + 1);
    return [{ before, after: { ...record, updatedAt } }];
  });
}

async function getPendingWrites(database: Database, changes: readonly RecordChange[]): Promise<RowWrite[]> {
  const stateById = await getSyncStates(
    database,
    changes.flatMap(({ before }) => before?.id ?? []),
  );
  return changes.map(({ after }) => {
    const state = stateById.get(after.id);
    const changeTag = state?.changeTag ?? null;
    return toSyncStateWrite({ recordType: after.type, recordId: after.id, changeTag, pending: true }, !state);
  });
}

/**
 * Stores `records` and their pending flags in one batch, and returns the changes as the undo entry.
 * Must be called inside `runWriter`. If an id occurs twice, the last record is stored. A record that
 * equals its stored version is not written. `updatedAt` increases even if the clock has gone back.
 * The batch is prepared one page at a time, so that a large one does not block touches and renders.
 */
export async function commit(
  database: Database,
  records: readonly AnyRecord[],
  nowMs: number,
  options: CommitOptions = {},
): Promise<RecordChange[]> {
  const pages = splitIntoChunks([...indexById(records).values()], PAGE_SIZE);
  const changes: RecordChange[] = [];
  const operations: BatchOperation[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    const pageChanges = await getChanges(database, page, nowMs, options);
    changes.push(...pageChanges);
    operations.push(...encodeOperations(pageChanges, await getPendingWrites(database, pageChanges)));
    options.onProgress?.((pageIndex + 1) / pages.length);
    if (pages.length > 1) {
      await yieldToEventLoop();
    }
  }
  if (changes.length > 0) {
    await executeBatch(database, { changes, origin: 'local' }, operations);
  }
  return changes;
}
