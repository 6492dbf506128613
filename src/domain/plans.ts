import { compareStrings } from './collections';
import { getNextDate, type DateString } from './dates';
import { isUndoneException, pickBlockFields, type BlockFields, type Plan } from './records';
import { addsOverlap, compareByStart, MINUTES_PER_DAY } from './timeRange';

export function createStandalonePlan(id: string, date: DateString, fields: BlockFields): Plan {
  return {
    type: 'plan',
    id,
    date,
    ...pickBlockFields(fields),
    seriesId: null,
    isException: false,
    updatedAt: 0,
    deleted: false,
  };
}

/** Returns the record to store for an edit of `plan`. An edited occurrence becomes an exception. */
export function revisePlan(plan: Plan, changes: Partial<BlockFields & Pick<Plan, 'date' | 'deleted'>>): Plan {
  return { ...plan, ...changes, isException: plan.seriesId !== null };
}

/** Returns false for a tombstone and for an undone exception. */
export function isLiveStoredPlan(plan: Plan): boolean {
  return !plan.deleted && !isUndoneException(plan);
}

/** Returns true if storing `plan` adds an overlap to `datePlans`, the current plans of `plan.date`. */
export function addsPlanOverlap(plan: Plan, datePlans: readonly Plan[]): boolean {
  const previous = datePlans.find((other) => other.id === plan.id) ?? null;
  const others = datePlans.filter((other) => other.id !== plan.id);
  return addsOverlap(plan, previous, others);
}

/** Returns true if `next` has the activity of `plan` and starts at the midnight at which `plan` ends. */
export function isContinuation(next: Plan, plan: Plan): boolean {
  return (
    plan.endMin === MINUTES_PER_DAY &&
    next.startMin === 0 &&
    next.activityId === plan.activityId &&
    next.date === getNextDate(plan.date)
  );
}

/** Returns true if `second` continues `first` and neither is an all-day plan. */
export function isOvernightPair(first: Plan, second: Plan): boolean {
  return isContinuation(second, first) && first.startMin > 0 && second.endMin < MINUTES_PER_DAY;
}

export function comparePlans(first: Plan, second: Plan): number {
  return (
    compareStrings(first.date, second.date) ||
    compareByStart(first, second) ||
    compareStrings(first.id, second.id)
  );
}
