import { commit } from '../database/commit';
import type { Database } from '../database/database';
import { getStoredPlans } from '../database/planQueries';
import { getStoredVersions } from '../database/reads';
import { getSyncStates } from '../database/syncStates';
import { groupBy } from '../domain/collections';
import { addsPlanOverlap, isLiveStoredPlan } from '../domain/plans';
import { hasEqualContent, type AnyRecord, type Plan, type RecordChange } from '../domain/records';
import { fail, succeed } from '../domain/result';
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

async function overlapsStoredPlan(database: Database, records: readonly AnyRecord[]): Promise<boolean> {
  const plans = records.filter(
    (record): record is Plan => record.type === 'plan' && isLiveStoredPlan(record),
  );
  const dates = plans.map((plan) => plan.date).sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (startDate === undefined || endDate === undefined) {
    return false;
  }
  const revertedIds = new Set(records.map((record) => record.id));
  const storedPlans = (await getStoredPlans(database, { startDate, endDate })).filter(isLiveStoredPlan);
  const storedByDate = groupBy(storedPlans, (plan) => plan.date);
  return plans.some((plan) => {
    const datePlans = storedByDate.get(plan.date) ?? [];
    return addsPlanOverlap(
      plan,
      datePlans.filter((other) => other.id === plan.id || !revertedIds.has(other.id)),
    );
  });
}

/** Other devices may hold these records, and never saw this import, so its undo must not delete them there. */
async function getUnsentImportIds(database: Database, entry: UndoEntry): Promise<Set<string>> {
  const importedIds = entry.filter(({ isImported }) => isImported).map(({ after }) => after.id);
  const stateById = await getSyncStates(database, importedIds);
  return new Set(importedIds.filter((id) => stateById.get(id)?.pending));
}

/** Reverts the latest action with a new write. A refused entry is discarded, so earlier ones stay reachable. */
export function undo(context: AppContext) {
  const { database, services, stores } = context;
  return runExclusively(context, async () => {
    const entry = stores.undo.getState().entries.at(-1);
    if (!entry) {
      return fail('nothingToUndo');
    }
    if (!(await isEntryCurrent(database, entry))) {
      popUndoEntry(stores.undo);
      return fail('undoChangedRemotely');
    }
    const records = entry.map(getRevertedRecord);
    if (await overlapsStoredPlan(database, records)) {
      popUndoEntry(stores.undo);
      return fail('undoOverlap');
    }
    const retractedIds = await getUnsentImportIds(database, entry);
    const changes = await commit(database, records, services.clock.getNowMs(), { retractedIds });
    popUndoEntry(stores.undo);
    return succeed(changes);
  });
}
