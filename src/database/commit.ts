import { indexById } from '../domain/collections';
import { hasEqualContent, type AnyRecord, type RecordChange } from '../domain/records';
import type { Database } from './database';
import { getStoredVersions } from './reads';
import { getSyncStates, toSyncStateWrite } from './syncStates';
import { writeBatch } from './writeBatch';

/**
 * Stores `records` and their pending flags in one batch, and returns the changes as the undo entry.
 * Must be called inside `runWriter`. If an id occurs twice, the last record is stored. A record that
 * equals its stored version is not written. `updatedAt` increases even if the clock has gone back.
 * A record for which `keepsUpdatedAt` returns true is stored with its own `updatedAt` instead.
 */
export async function commit(
  database: Database,
  records: readonly AnyRecord[],
  nowMs: number,
  keepsUpdatedAt: (recordId: string, stored: AnyRecord | null) => boolean = () => false,
): Promise<RecordChange[]> {
  const uniqueRecords = [...indexById(records).values()];
  const storedById = await getStoredVersions(database, uniqueRecords);
  const changes: RecordChange[] = [];
  for (const record of uniqueRecords) {
    const before = storedById.get(record.id) ?? null;
    if (!before || !hasEqualContent(before, record)) {
      const updatedAt = keepsUpdatedAt(record.id, before)
        ? record.updatedAt
        : Math.max(nowMs, (before?.updatedAt ?? 0) + 1);
      changes.push({ before, after: { ...record, updatedAt } });
    }
  }
  if (changes.length === 0) {
    return changes;
  }

  const stateById = await getSyncStates(database, [...storedById.keys()]);
  const syncRows = changes.map(({ after }) => {
    const state = stateById.get(after.id);
    const changeTag = state?.changeTag ?? null;
    return toSyncStateWrite({ recordType: after.type, recordId: after.id, changeTag, pending: true }, !state);
  });
  await writeBatch(database, { changes, origin: 'local' }, syncRows);
  return changes;
}
