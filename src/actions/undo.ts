import type { Database } from '../database/database';
import { commitUndo, hasSharedImport } from '../database/imports';
import { getStoredPlans } from '../database/planQueries';
import { getStoredVersions } from '../database/reads';
import { getDraftSchedule } from '../database/seriesQueries';
import { groupBy } from '../domain/collections';
import { getEnclosingRange, toSingleDateRange } from '../domain/dates';
import { addsPlanOverlap, isLiveStoredPlan } from '../domain/plans';
import {
  hasEqualContent,
  isUndoneException,
  type AnyRecord,
  type Plan,
  type RecordChange,
} from '../domain/records';
import { fail, succeed } from '../domain/result';
import { getOriginalDate } from '../domain/seriesIds';
import { popUndoEntry, type UndoEntry } from '../stores/undoStore';
import type { AppContext } from './AppContext';
import { runExclusively } from './runAction';

/** Rows are never removed, so a created record is tombstoned, and a created exception defers to its series. */
function getRevertedRecord({ before, after }: RecordChange): AnyRecord {
  if (before) {
    return before;
  }
  if (after.type === 'plan' && after.seriesId !== null) {
    return { ...after, isException: false, deleted: false };
  }
  return { ...after, deleted: true };
}

/** Compares content, not `updatedAt`: undoing a later action restores the content with a new timestamp. */
async function isEntryCurrent(database: Database, entry: UndoEntry): Promise<boolean> {
  const records = entry.map(({ after }) => after);
  const storedById = await getStoredVersions(database, records);
  return records.every((record) => {
    const stored = storedById.get(record.id);
    return stored !== undefined && hasEqualContent(stored, record);
  });
}

/** Returns the occurrences that follow their series again once `entry` is reverted, and are then skipped. */
async function getDisplacedOccurrences(database: Database, entry: UndoEntry): Promise<Plan[]> {
  // An imported exception can belong to an occurrence that was already skipped before the restore.
  const records = entry.filter(({ isImported }) => !isImported).map(getRevertedRecord);
  const occurrenceIds = new Set(records.filter(isUndoneException).map(({ id }) => id));
  const skippedOccurrences: Plan[] = [];
  // One schedule per date, because the range that encloses the dates can hold millions of occurrences.
  for (const date of new Set([...occurrenceIds].flatMap((id) => getOriginalDate(id) ?? []))) {
    const schedule = await getDraftSchedule(database, toSingleDateRange(date), records);
    skippedOccurrences.push(...schedule.skippedOccurrences);
  }
  return skippedOccurrences.filter(({ id }) => occurrenceIds.has(id));
}

/** Returns true if reverting `entry` restores a plan or an occurrence where another plan is now stored. */
async function overlapsStoredPlan(database: Database, entry: UndoEntry): Promise<boolean> {
  const plans = [
    ...entry
      .map(getRevertedRecord)
      .filter((record) => record.type === 'plan')
      .filter(isLiveStoredPlan),
    ...(await getDisplacedOccurrences(database, entry)),
  ];
  const range = getEnclosingRange(plans.map((plan) => plan.date));
  if (!range) {
    return false;
  }
  const revertedIds = new Set(entry.map(({ after }) => after.id));
  const storedPlans = (await getStoredPlans(database, range)).filter(isLiveStoredPlan);
  const storedByDate = groupBy(storedPlans, (plan) => plan.date);
  return plans.some((plan) => {
    const datePlans = storedByDate.get(plan.date) ?? [];
    return addsPlanOverlap(
      plan,
      datePlans.filter((other) => other.id === plan.id || !revertedIds.has(other.id)),
    );
  });
}

/** Reverts the latest action with a new write. A refused entry is discarded, so earlier ones stay reachable. */
export function undo(context: AppContext) {
  const { database, services, stores } = context;
  return runExclusively(context, async () => {
    const entry = stores.undo.getState().entries.at(-1);
    if (!entry) {
      return fail('nothingToUndo');
    }
    if (hasSharedImport(database, entry) || !(await isEntryCurrent(database, entry))) {
      popUndoEntry(stores.undo);
      return fail('undoChangedRemotely');
    }
    if (await overlapsStoredPlan(database, entry)) {
      popUndoEntry(stores.undo);
      return fail('undoOverlap');
    }
    const changes = await commitUndo(
      database,
      entry,
      entry.map(getRevertedRecord),
      services.clock.getNowMs(),
    );
    popUndoEntry(stores.undo);
    return succeed(changes);
  });
}
