import { compareStrings } from '../collections';
import type { DateString } from '../dates';
import { isLiveStoredPlan } from '../plans';
import type { AnyRecord } from '../records';

export const RETAINED_BACKUP_COUNT = 7;

const FILE_NAME_PATTERN = /^(\d{4}-\d{2}-\d{2})_(\d+)-records_(\d+)-plans\.json$/;

/** The file name holds these values, so that listing and rotation read no file. */
export interface DailyBackup {
  fileName: string;
  date: DateString;
  /** Includes tombstones. */
  recordCount: number;
  planCount: number;
}

export function describeDailyBackup(date: DateString, records: readonly AnyRecord[]): DailyBackup {
  const recordCount = records.length;
  const planCount = records.filter((record) => record.type === 'plan' && isLiveStoredPlan(record)).length;
  return { fileName: `${date}_${recordCount}-records_${planCount}-plans.json`, date, recordCount, planCount };
}

/** Returns the newest backup first. Other file names are ignored. */
export function parseDailyBackups(fileNames: readonly string[]): DailyBackup[] {
  return fileNames
    .flatMap((fileName) => {
      const match = FILE_NAME_PATTERN.exec(fileName);
      return match
        ? [{ fileName, date: match[1]!, recordCount: Number(match[2]), planCount: Number(match[3]) }]
        : [];
    })
    .sort((first, second) => compareStrings(second.date, first.date));
}

/**
 * Returns the backups to delete after `latest` was added to `previousBackups`, which is ordered newest first.
 * Rows are never removed, so a backup with more records than `latest` predates a reset of the database.
 * It may be the only copy of that data, and is exempt.
 */
export function listExpiredBackups(
  previousBackups: readonly DailyBackup[],
  latest: DailyBackup,
): DailyBackup[] {
  return previousBackups
    .filter((backup) => backup.recordCount <= latest.recordCount)
    .slice(RETAINED_BACKUP_COUNT - 1);
}
