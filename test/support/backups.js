import { exportBackup } from '../../src/actions/backupActions';
import { pickBackupSource, previewRestore, restoreBackup } from '../../src/actions/restoreActions';
import { getAllRecords } from '../../src/database/snapshot';
import { MS_PER_MINUTE } from '../../src/domain/dates';

/** Returns the text of the exported file, and advances the clock so that later edits are newer than it. */
export async function exportText(app) {
  const result = await exportBackup(app);
  if (!result.ok) {
    throw new Error(`exportBackup failed: ${result.error}`);
  }
  app.services.clock.nowMs += MS_PER_MINUTE;
  return app.services.fileStore.exportedFiles.pop().text;
}

export async function previewText(app, text, fileFields = {}) {
  app.services.fileStore.fileToPick = { name: 'backup.json', text, ...fileFields };
  return previewRestore(app, await pickBackupSource(app.services.fileStore));
}

/** Picks, previews and restores a file with `text`. Returns the summary, or the failure of either step. */
export async function restoreText(app, text, fileFields) {
  const preview = await previewText(app, text, fileFields);
  return preview.ok ? restoreBackup(app, preview.value.backup) : preview;
}

export function getStoredRecords(app) {
  return getAllRecords(app.database);
}
