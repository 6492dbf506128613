import { indexById } from '../domain/collections';
import { isRetracted, type AnyRecord, type RecordChange } from '../domain/records';
import { compareVersions } from '../domain/syncPayload';
import type { SaveOutcome } from '../services/SyncStore';
import { runWriter, type Database } from './database';
import { getStoredVersions } from './reads';
import { mergeServerRecords } from './syncMerge';
import { getDecodeStatuses } from './syncMetadata';
import { getSyncStates, toSyncStateWrite, type SyncState } from './syncStates';
import { writeBatch, type RowWrite } from './writeBatch';

export interface Upload {
  record: AnyRecord;
  changeTag: string | null;
}

/** Omits a record whose server version failed to decode, because a save would overwrite that version. */
export async function getUploads(database: Database, states: readonly SyncState[]): Promise<Upload[]> {
  const keys = states.map(({ recordType, recordId }) => ({ type: recordType, id: recordId }));
  const recordById = await getStoredVersions(database, keys);
  const statusById = await getDecodeStatuses(database, [...recordById.keys()]);
  return states.flatMap(({ recordId, changeTag }) => {
    const record = recordById.get(recordId);
    return record && (statusById.get(recordId) ?? 'valid') === 'valid' ? [{ record, changeTag }] : [];
  });
}

/**
 * A saved record stays pending if it was edited while the request was in progress. If it was retracted, the
 * retraction becomes a deletion that is newer than the saved version, which would otherwise replace it.
 */
function storeAcknowledgements(
  database: Database,
  sentRecords: readonly AnyRecord[],
  outcomes: readonly SaveOutcome[],
) {
  return runWriter(database, async () => {
    const outcomeById = indexById(outcomes);
    const storedById = await getStoredVersions(database, sentRecords);
    const changes: RecordChange[] = [];
    const writes: RowWrite[] = [];
    for (const sentRecord of sentRecords) {
      const outcome = outcomeById.get(sentRecord.id);
      const key = { recordType: sentRecord.type, recordId: sentRecord.id };
      if (outcome?.status === 'saved') {
        const stored = storedById.get(sentRecord.id)!;
        const pending = compareVersions(stored, sentRecord) !== 0;
        if (pending && isRetracted(stored)) {
          changes.push({ before: stored, after: { ...stored, updatedAt: sentRecord.updatedAt + 1 } });
        }
        writes.push(toSyncStateWrite({ ...key, changeTag: outcome.changeTag, pending }, false));
      } else if (outcome?.status === 'missing') {
        writes.push(toSyncStateWrite({ ...key, changeTag: null, pending: true }, false));
      }
    }
    await writeBatch(database, { changes, origin: 'remote' }, writes);
  });
}

/** Stores the result of one save request and returns how many of `uploads` are no longer pending. */
export async function storeSaveOutcomes(
  database: Database,
  uploads: readonly Upload[],
  outcomes: readonly SaveOutcome[],
): Promise<number> {
  const sentRecords = uploads.map(({ record }) => record);
  await storeAcknowledgements(database, sentRecords, outcomes);
  const serverRecords = outcomes.flatMap((outcome) =>
    outcome.status === 'conflict' ? [outcome.serverRecord] : [],
  );
  if (serverRecords.length > 0) {
    await mergeServerRecords(database, serverRecords);
  }
  const stateById = await getSyncStates(
    database,
    sentRecords.map(({ id }) => id),
  );
  return [...stateById.values()].filter((state) => !state.pending).length;
}
