import { Database as WatermelonDatabase, Model } from '@nozbe/watermelondb';

import type { RecordChange } from '../domain/records';
import { fail, succeed, type Result } from '../domain/result';
import type { SegmentSpan } from '../domain/schedule';
import type { DatabaseFile } from '../services/DatabaseFile';
import type { KeyValueStore } from '../services/KeyValueStore';
import { migrations, schema } from './schema';

export interface DatabaseChange {
  changes: readonly RecordChange[];
  /** `local` for an action on this device; `remote` for records that sync fetched. */
  origin: 'local' | 'remote';
}

export type ChangeListener = (change: DatabaseChange) => void;

export interface Database {
  watermelon: WatermelonDatabase;
  listeners: Set<ChangeListener>;
  /** Resolves when the last queued writer has finished. It never rejects. */
  writerQueue: Promise<void>;
  /** Memoized by `getSegmentSpans`. `writeBatch` clears it when a series record changes. */
  segmentSpans: Promise<SegmentSpan[]> | null;
  /** The records that a restore inserted since launch, except those that sync then found in the cloud. */
  exclusiveImportIds: Set<string>;
}

export type OpenError = 'newerVersion' | 'openFailed';

const OPENED_VERSION_KEY = 'database.highestOpenedVersion';
const INTEGRITY_CHECK_KEY = 'database.isIntegrityCheckRequested';

/** Makes the next `openDatabase` verify the whole file, and fail if it is corrupt. */
export function requestIntegrityCheck(keyValueStore: KeyValueStore): void {
  keyValueStore.setString(INTEGRITY_CHECK_KEY, 'true');
}

/**
 * Opens the database, unless a newer app version has opened it: WatermelonDB would erase it.
 * The version is recorded before the open, because a migration may commit even if the process then dies.
 */
export async function openDatabase(
  file: DatabaseFile,
  keyValueStore: KeyValueStore,
): Promise<Result<Database, OpenError>> {
  try {
    const recordedVersion = Number(keyValueStore.getString(OPENED_VERSION_KEY) ?? 0);
    if (recordedVersion > schema.version || (await file.readVersion()) > schema.version) {
      return fail('newerVersion');
    }
    keyValueStore.setString(OPENED_VERSION_KEY, String(schema.version));
    const shouldCheckIntegrity = keyValueStore.getString(INTEGRITY_CHECK_KEY) === 'true';
    const adapter = await file.open({ schema, migrations, shouldCheckIntegrity });
    keyValueStore.setString(INTEGRITY_CHECK_KEY, 'false');
    const modelClasses = Object.keys(schema.tables).map(
      (tableName) =>
        class extends Model {
          static override table = tableName;
        },
    );
    return succeed({
      watermelon: new WatermelonDatabase({ adapter, modelClasses }),
      listeners: new Set(),
      writerQueue: Promise.resolve(),
      segmentSpans: null,
      exclusiveImportIds: new Set(),
    });
  } catch (error) {
    console.warn('openDatabase failed', error);
    return fail('openFailed');
  }
}

/** Calls `listener` after each batch that changed a record. Returns the function that unsubscribes. */
export function subscribeToChanges(database: Database, listener: ChangeListener): () => void {
  database.listeners.add(listener);
  return () => {
    database.listeners.delete(listener);
  };
}

/**
 * Runs `work` after all earlier writers have finished. It is a lock, not a transaction, and is not reentrant.
 * WatermelonDB's `write` is not used: it starts a queued writer from a timer, which does not fire in the
 * background, and in development it leaves a 1.5 s timer for each.
 */
export function runWriter<Value>(database: Database, work: () => Promise<Value>): Promise<Value> {
  const result = database.writerQueue.then(work);
  database.writerQueue = result.then(
    () => {},
    () => {},
  );
  return result;
}
