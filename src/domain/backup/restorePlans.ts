import { toSingleDateRange } from '../dates';
import { isLiveStoredPlan } from '../plans';
import type { Plan } from '../records';
import { computeSchedule } from '../schedule';
import { isLiveSegment } from '../series';
import { getOriginalDate } from '../seriesIds';
import { hasOverlap } from '../timeRange';
import type { RecordSet } from './RecordSet';
import { getRescheduledSeriesIds } from './restoreSeries';

interface PlanRestore {
  records: Plan[];
  restoredCount: number;
  skippedCount: number;
}

/** Returns the backup's plans, including tombstones, that are missing in `current` or deleted there. */
function listMissingPlans(backup: RecordSet, current: RecordSet): Plan[] {
  const liveSeriesIds = new Set(
    current
      .listRecords('series')
      .filter(isLiveSegment)
      .map(({ seriesId }) => seriesId),
  );
  // A plan that has become a series gave that series its id.
  const displayedSeriesIds = new Set(current.spans.map(({ segment }) => segment.seriesId));
  const backupSeriesIds = new Set(backup.spans.map(({ segment }) => segment.seriesId));

  return backup.listRecords('plan').filter((plan) => {
    if (!plan.deleted && displayedSeriesIds.has(plan.id) && !backupSeriesIds.has(plan.id)) {
      return false;
    }
    const stored = current.getRecord('plan', plan.id);
    if (!stored) {
      return !current.hasRecord(plan.id);
    }
    if (stored.seriesId !== null && !stored.isException) {
      // An undone exception is a current plan only while its series exists.
      return plan.isException && !liveSeriesIds.has(stored.seriesId);
    }
    return stored.deleted && isLiveStoredPlan(plan);
  });
}

/**
 * Returns the unedited occurrences that the backup displays and that were deleted since, as `restoredSeries`
 * computes them. Storing one, with `isException` false, makes it follow its series again.
 */
function listDeletedOccurrences(backup: RecordSet, current: RecordSet, restoredSeries: RecordSet): Plan[] {
  return current.listRecords('plan').flatMap(({ id, deleted, isException }) => {
    const date = deleted && isException ? getOriginalDate(id) : null;
    if (date === null || !backup.getDatePlans(date).some((plan) => plan.id === id && !plan.isException)) {
      return [];
    }
    const { plans, skippedOccurrences } = computeSchedule([], restoredSeries.spans, toSingleDateRange(date));
    return [...plans, ...skippedOccurrences].filter((occurrence) => occurrence.id === id);
  });
}

export function restorePlans(backup: RecordSet, current: RecordSet, restoredSeries: RecordSet): PlanRestore {
  const rescheduledIds = getRescheduledSeriesIds(backup, current);
  // An occurrence whose schedule is in the backup was displaced by the backup's plans then, and is displaced again.
  const hasPrecedence = (plan: Plan) =>
    plan.seriesId === null || plan.isException || rescheduledIds.has(plan.seriesId);
  const overlapsCurrentPlan = (plan: Plan) =>
    current
      .getDatePlans(plan.date)
      .some((other) => other.id !== plan.id && hasPrecedence(other) && hasOverlap(plan, other));

  const missingPlans = listMissingPlans(backup, current);
  const candidates = [
    ...missingPlans.filter(isLiveStoredPlan),
    ...listDeletedOccurrences(backup, current, restoredSeries),
  ];
  const restoredPlans = candidates.filter((plan) => !overlapsCurrentPlan(plan));
  return {
    records: [...missingPlans.filter((plan) => !isLiveStoredPlan(plan)), ...restoredPlans],
    restoredCount: restoredPlans.length,
    skippedCount: candidates.length - restoredPlans.length,
  };
}
