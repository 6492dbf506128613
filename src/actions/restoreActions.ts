import { openDatabase, runWriter } from '../database/database';
import { commitImport } from '../database/imports';
import { getAllRecords } from '../database/snapshot';
import { decodeBackup, MAX_BACKUP_SIZE_MB, type Backup } from '../domain/backup/backupFormat';
import { computeRestore } from '../domain/backup/computeRestore';
import { scaleProgress, type ProgressListener } from '../domain/backup/progress';
import type { AnyRecord } from '../domain/records';
import { fail, succeed } from '../domain/result';
import type { FileStore } from '../services/FileStore';
import type { Services } from '../services/Services';
import { pushUndoEntry } from '../stores/undoStore';
import type { AppContext } from './AppContext';
import { catchFailure, readDatabase } from './backupActions';
import { runExclusively } from './runAction';

const BYTES_PER_MB = 1_000_000;

export interface BackupSource {
  /** Null for a daily backup. */
  pickedName: string | null;
  /** Null for a daily backup, which has no size limit. */
  sizeBytes: number | null;
  readText(): Promise<string>;
}

/** Resolves with null if the user cancels. A picker error gives a source whose read fails with that error. */
export async function pickBackupSource(fileStore: FileStore): Promise<BackupSource | null> {
  try {
    const file = await fileStore.pickFile();
    return file && { pickedName: file.name, sizeBytes: file.sizeBytes, readText: file.readText };
  } catch (error) {
    return { pickedName: null, sizeBytes: null, readText: () => Promise.reject(error) };
  }
}

export function getDailyBackupSource(fileStore: FileStore, fileName: string): BackupSource {
  return { pickedName: null, sizeBytes: null, readText: () => fileStore.readBackup(fileName) };
}

/**
 * Reads and validates `source`, and summarizes what a restore would add. Stores nothing.
 * `context` is null if the database did not open; the summary is then that of a restore into an empty one.
 */
export async function previewRestore(
  context: AppContext | null,
  source: BackupSource,
  onProgress?: ProgressListener,
) {
  if (source.sizeBytes !== null && source.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    return fail('tooLarge');
  }
  const text = await catchFailure('fileUnreadable', source.readText);
  const backup = text.ok ? await decodeBackup(text.value, scaleProgress(onProgress, 0.1, 0.6)) : text;
  if (!backup.ok) {
    return backup;
  }
  const currentRecords = context
    ? await readDatabase(context, scaleProgress(onProgress, 0.6, 1))
    : succeed([]);
  if (!currentRecords.ok) {
    return currentRecords;
  }
  const { summary } = computeRestore(backup.value.records, currentRecords.value);
  return succeed({ backup: backup.value, summary });
}

export type PreviewResult = Awaited<ReturnType<typeof previewRestore>>;

/** Restores as one batch and one undo entry. The merge is computed again, because sync may have run since the preview. */
export function restoreBackup(context: AppContext, backup: Backup, onProgress?: ProgressListener) {
  const { database, services, stores } = context;
  return runExclusively(context, async () => {
    const currentRecords = await getAllRecords(database, scaleProgress(onProgress, 0, 0.3));
    const { records, summary } = computeRestore(backup.records, currentRecords);
    const changes = await commitImport(
      database,
      records,
      services.clock.getNowMs(),
      scaleProgress(onProgress, 0.3, 0.95),
    );
    if (changes.length > 0) {
      pushUndoEntry(stores.undo, changes);
    }
    return succeed(summary);
  });
}

/** Archives a database that failed to open, and creates one that holds `records`. */
export function replaceDatabase(
  { databaseFile, keyValueStore, clock }: Services,
  records: readonly AnyRecord[],
  onProgress?: ProgressListener,
) {
  return catchFailure('writeFailed', async () => {
    await databaseFile.archive(String(clock.getNowMs()));
    const database = await openDatabase(databaseFile, keyValueStore);
    if (!database.ok) {
      throw new Error(`openDatabase failed after archive: ${database.error}`);
    }
    await runWriter(database.value, () =>
      commitImport(database.value, records, clock.getNowMs(), onProgress),
    );
  });
}
