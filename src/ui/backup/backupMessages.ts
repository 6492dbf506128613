import type { PreviewResult } from '../../actions/restoreActions';
import { MAX_BACKUP_SIZE_MB } from '../../domain/backup/backupFormat';

export type PreviewFailure = Extract<PreviewResult, { ok: false }>;

export const EXPORT_ERRORS = {
  databaseUnreadable: { title: 'Couldn’t read your plans', message: 'Close the app and open it again.' },
  exportFailed: { title: 'Couldn’t save the backup', message: 'Check your free storage and try again.' },
} as const;

const REFUSALS = {
  tooLarge: {
    title: 'This file is too large',
    message: `A backup can be up to ${MAX_BACKUP_SIZE_MB} MB. Check that you picked the right file.`,
  },
  fileUnreadable: {
    title: 'Couldn’t read this file',
    message: 'Check that it’s a backup ending in .json and that it has finished downloading.',
  },
  emptyFile: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Download it again.',
  },
  notBackup: {
    title: 'This isn’t a Color Blocks backup',
    message: 'Pick a .json file saved with Export backup.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again.',
  },
  malformed: {
    title: 'This backup is damaged',
    message: 'The file was changed after it was saved. Pick the original, or another backup.',
  },
  newerFormat: {
    title: 'This backup is from a newer version',
    message: 'Update Color Blocks, then restore it again.',
  },
  databaseUnreadable: {
    title: 'Couldn’t read your plans',
    message: 'Close the app, open it again, and restore the backup then.',
  },
} as const;

/** The user never handled the file of a daily backup, so advice about files does not apply. */
const DAILY_REFUSAL = { title: 'Couldn’t read this backup', message: 'Try one from another day.' };

export function getRefusalText(
  failure: PreviewFailure,
  isDaily: boolean,
): { title: string; message: string } {
  if (isDaily && failure.error !== 'databaseUnreadable' && failure.error !== 'newerFormat') {
    return DAILY_REFUSAL;
  }
  if (failure.error !== 'invalidRecord') {
    return REFUSALS[failure.error];
  }
  const problem = failure.fieldName === null ? 'isn’t valid' : `has an invalid “${failure.fieldName}”`;
  return {
    title: REFUSALS.malformed.title,
    message: `Entry ${failure.recordNumber.toLocaleString('en-US')} ${problem}. Pick the original, or another backup.`,
  };
}
