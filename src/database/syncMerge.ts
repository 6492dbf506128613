import { indexById } from '../domain/collections';
import type { AnyRecord, RecordChange } from '../domain/records';
import { fail, type Result } from '../domain/result';
import { compareVersions, DECODER_VERSION, decodePayload, type DecodeError } from '../domain/syncPayload';
import type { SyncRecord } from '../services/SyncStore';
import { runWriter, type Database } from './database';
import { getStoredVersions } from './reads';
import {
  getDecodeStatuses,
  getMetadataWrites,
  toDecodeStatusWrite,
  type DecodeStatus,
  type SyncMetadata,
} from './syncMetadata';
import { getSyncStates, toSyncStateWrite, type SyncState } from './syncStates';
import { writeBatch, type RowWrite } from './writeBatch';

interface ServerVersion {
  record: AnyRecord;
  changeTag: string | null;
}

/** A payload is also invalid if it contradicts its envelope, or if its id is stored here with another type. */
function decodeServerRecord(
  serverRecord: SyncRecord,
  state: SyncState | undefined,
): Result<AnyRecord, DecodeError> {
  const decoded = decodePayload(serverRecord.payload);
  if (!decoded.ok) {
    return decoded;
  }
  const { id, type } = decoded.value;
  const isConsistent =
    id === serverRecord.id && type === serverRecord.recordType && type === (state?.recordType ?? type);
  return isConsistent ? decoded : fail('invalid');
}

/** Returns the greatest valid version of each id, and the error of each id that failed to decode. */
function decodeServerRecords(serverRecords: readonly SyncRecord[], stateById: Map<string, SyncState>) {
  const versionById = new Map<string, ServerVersion>();
  const errorById = new Map<string, DecodeError>();
  for (const serverRecord of serverRecords) {
    const { id, changeTag } = serverRecord;
    const decoded = decodeServerRecord(serverRecord, stateById.get(id));
    const greatest = versionById.get(id);
    if (!decoded.ok) {
      errorById.set(id, decoded.error);
    } else if (!greatest || compareVersions(decoded.value, greatest.record) >= 0) {
      versionById.set(id, { record: decoded.value, changeTag });
    }
  }
  return { versions: [...versionById.values()], errorById };
}

/** A valid version clears `invalid`. It does not clear `newerFormat`, because it predates that version. */
function getDecodeStatusWrites(
  recordIds: readonly string[],
  statusById: Map<string, DecodeStatus>,
  errorById: Map<string, DecodeError>,
): RowWrite[] {
  return recordIds.flatMap((recordId) => {
    const previous = statusById.get(recordId);
    const status = errorById.get(recordId) ?? (previous === 'invalid' ? 'valid' : previous);
    return status && status !== previous ? [toDecodeStatusWrite(recordId, status, !previous)] : [];
  });
}

/**
 * Keeps the greater of the stored and the server version of each record, in one batch with `metadataChanges`.
 * A stored version that is greater becomes pending. A record that fails to decode changes nothing but its status.
 */
export function mergeServerRecords(
  database: Database,
  serverRecords: readonly SyncRecord[],
  metadataChanges: Partial<SyncMetadata> = {},
): Promise<void> {
  return runWriter(database, async () => {
    const recordIds = [...indexById(serverRecords).keys()];
    const stateById = await getSyncStates(database, recordIds);
    const { versions, errorById } = decodeServerRecords(serverRecords, stateById);
    const storedById = await getStoredVersions(
      database,
      versions.map(({ record }) => record),
    );

    const changes: RecordChange[] = [];
    const stateWrites: RowWrite[] = [];
    for (const { record, changeTag } of versions) {
      const before = storedById.get(record.id) ?? null;
      const order = before ? compareVersions(record, before) : 1;
      if (order > 0) {
        changes.push({ before, after: record });
      }
      const state = stateById.get(record.id);
      if (state?.changeTag === null) {
        database.exclusiveImportIds.delete(record.id);
      }
      const pending = order < 0;
      if (state?.changeTag !== changeTag || state.pending !== pending) {
        stateWrites.push(
          toSyncStateWrite({ recordType: record.type, recordId: record.id, changeTag, pending }, !state),
        );
      }
    }

    const statusWrites = getDecodeStatusWrites(
      recordIds,
      await getDecodeStatuses(database, recordIds),
      errorById,
    );
    const metadataWrites = await getMetadataWrites(database, {
      ...metadataChanges,
      ...(errorById.size > 0 && { failedDecoderVersion: DECODER_VERSION }),
    });
    await writeBatch(database, { changes, origin: 'remote' }, [
      ...stateWrites,
      ...statusWrites,
      ...metadataWrites,
    ]);
  });
}
