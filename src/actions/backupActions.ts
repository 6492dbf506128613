import { requestIntegrityCheck } from '../database/database';
import { getSnapshot } from '../database/snapshot';
import { encodeBackup } from '../domain/backup/backupFormat';
import { describeDailyBackup, listExpiredBackups, parseDailyBackups } from '../domain/backup/dailyBackups';
import { scaleProgress, type ProgressListener } from '../domain/backup/progress';
import { fail, succeed, type Result } from '../domain/result';
import type { FileStore } from '../services/FileStore';
import { readTimeState } from '../stores/timeStore';
import type { AppContext } from './AppContext';

/** Runs `work` and converts an exception to a failure with `errorCode`. */
export async function catchFailure<Value, const Code extends string>(
  errorCode: Code,
  work: () => Promise<Value>,
): Promise<Result<Value, Code>> {
  try {
    return succeed(await work());
  } catch (error) {
    console.warn(`Backup operation failed with ${errorCode}`, error);
    return fail(errorCode);
  }
}

/** This reads every row, so a failure can indicate corruption that the open did not detect. */
export async function readDatabase({ database, services }: AppContext, onProgress?: ProgressListener) {
  const records = await catchFailure('databaseUnreadable', () => getSnapshot(database, onProgress));
  if (!records.ok) {
    requestIntegrityCheck(services.keyValueStore);
  }
  return records;
}

/** Saves every record through the system's save dialog. Settings, and with them Pro, are not records. */
export async function exportBackup(context: AppContext, onProgress?: ProgressListener) {
  const { services } = context;
  const records = await readDatabase(context, scaleProgress(onProgress, 0, 0.7));
  if (!records.ok) {
    return records;
  }
  const backup = { createdAtMs: services.clock.getNowMs(), records: records.value };
  const fileName = `color-blocks-${readTimeState(services).today}.json`;
  const chunks = encodeBackup(backup, scaleProgress(onProgress, 0.7, 1));
  const isSaved = await catchFailure('exportFailed', () => services.fileStore.exportFile(fileName, chunks));
  if (!isSaved.ok) {
    return isSaved;
  }
  return isSaved.value ? succeed(fileName) : fail('cancelled');
}

export function listDailyBackups(fileStore: FileStore) {
  return catchFailure('listFailed', async () => parseDailyBackups(await fileStore.listBackups()));
}

/** Stores today's backup unless it exists or there is no live record, then deletes expired ones. Rejects on an I/O error. */
export async function saveDailyBackup(context: AppContext): Promise<void> {
  const { fileStore, clock } = context.services;
  const { today } = readTimeState(context.services);
  const previousBackups = parseDailyBackups(await fileStore.listBackups());
  if (previousBackups.some((backup) => backup.date === today)) {
    return;
  }
  const records = await readDatabase(context);
  if (!records.ok || records.value.every((record) => record.deleted)) {
    return;
  }
  const backup = describeDailyBackup(today, records.value);
  await fileStore.writeBackup(
    backup.fileName,
    encodeBackup({ createdAtMs: clock.getNowMs(), records: records.value }),
  );
  for (const { fileName } of listExpiredBackups(previousBackups, backup)) {
    await fileStore.deleteBackup(fileName);
  }
}
