import type { Database } from '../database/database';
import { getDatePlans } from '../database/planQueries';
import { getDraftSchedule } from '../database/seriesQueries';
import { toSingleDateRange, type DateString } from '../domain/dates';
import type { Plan, RepeatSeries } from '../domain/records';
import { fail, type Failure } from '../domain/result';
import { addsOverlap } from '../domain/timeRange';

export interface OverlapFailure extends Failure<'overlap'> {
  date: DateString;
}

/**
 * Returns a failure for the first of `plans` that adds an overlap on its date, or null. `plans` replace
 * `replacedPlans`. The occurrences of the series in `draftSeries` are computed from those records.
 */
export async function findOverlap(
  database: Database,
  plans: readonly Plan[],
  replacedPlans: readonly Plan[],
  draftSeries: readonly RepeatSeries[] = [],
): Promise<OverlapFailure | null> {
  const isDraftOccurrence = (plan: Plan) =>
    !plan.isException && draftSeries.some(({ seriesId }) => seriesId === plan.seriesId);
  const isReplaced = ({ id }: Plan) => [...replacedPlans, ...plans].some((plan) => plan.id === id);

  for (const plan of plans) {
    const currentPlans = await getDatePlans(database, plan.date);
    const draftSchedule = await getDraftSchedule(database, toSingleDateRange(plan.date), draftSeries);
    const others = [
      ...currentPlans.filter((other) => !isDraftOccurrence(other)),
      ...draftSchedule.plans.filter(isDraftOccurrence),
    ].filter((other) => !isReplaced(other));
    if (addsOverlap(plan, replacedPlans.find(({ date }) => date === plan.date) ?? null, others)) {
      return { ...fail('overlap'), date: plan.date };
    }
  }
  return null;
}
