import { Q } from '@nozbe/watermelondb';

import { PAGE_SIZE, type ProgressListener } from '../domain/backup/progress';
import { yieldToEventLoop } from '../domain/eventLoop';
import { RECORD_TYPES, type AnyRecord } from '../domain/records';
import { runWriter, subscribeToChanges, type Database } from './database';
import { getRecords } from './reads';
import { TABLE_BY_RECORD_TYPE } from './rows';

async function getRecordCount(database: Database): Promise<number> {
  const counts = await Promise.all(
    RECORD_TYPES.map((type) => database.watermelon.get(TABLE_BY_RECORD_TYPE[type]).query().fetchCount()),
  );
  return counts.reduce((total, count) => total + count, 0);
}

/** Reads every record, including tombstones, and yields between pages. Consistent only inside `runWriter`. */
export async function getAllRecords(database: Database, onProgress?: ProgressListener): Promise<AnyRecord[]> {
  const recordCount = await getRecordCount(database);
  const records: AnyRecord[] = [];
  for (const type of RECORD_TYPES) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const page: AnyRecord[] = await getRecords(
        database,
        type,
        Q.where('id', Q.gt(afterId)),
        Q.sortBy('id'),
        Q.take(PAGE_SIZE),
      );
      records.push(...page);
      afterId = page[PAGE_SIZE - 1]?.id;
      if (afterId !== undefined) {
        onProgress?.(Math.min(1, records.length / recordCount));
        await yieldToEventLoop();
      }
    }
  }
  return records;
}

/**
 * Returns every record as of one instant, without blocking writers: the changes that are committed
 * during the read replace the versions in its pages. Must not be called inside `runWriter`.
 */
export async function getSnapshot(database: Database, onProgress?: ProgressListener): Promise<AnyRecord[]> {
  const changedById = new Map<string, AnyRecord>();
  const unsubscribe = subscribeToChanges(database, ({ changes }) =>
    changes.forEach(({ after }) => changedById.set(after.id, after)),
  );
  try {
    const pagedRecords = await getAllRecords(database, onProgress);
    return await runWriter(database, async () => {
      const unchangedRecords = pagedRecords.filter((record) => !changedById.has(record.id));
      const records = [...unchangedRecords, ...changedById.values()];
      // On iOS, a query that finds corruption resolves with the rows read so far.
      const recordCount = await getRecordCount(database);
      if (records.length !== recordCount) {
        throw new Error(`Incomplete snapshot: ${records.length} records; expected ${recordCount}`);
      }
      return records;
    });
  } finally {
    unsubscribe();
  }
}
