import { getContinuationAfter, getDatePlans, getPlan, getSchedule } from '../database/planQueries';
import type { DateRange, DateString } from '../domain/dates';
import {
  getMovedRange,
  getPaintRange,
  getResizedRange,
  type PaintStroke,
  type RangeEdge,
} from '../domain/dragRanges';
import { addsPlanOverlap, createStandalonePlan, revisePlan } from '../domain/plans';
import type { Plan } from '../domain/records';
import { fail } from '../domain/result';
import type { TimeRange } from '../domain/timeRange';
import type { AppContext } from './AppContext';
import { createDraft, runAction } from './runAction';

export function paintPlan(context: AppContext, date: DateString, activityId: string, stroke: PaintStroke) {
  return runAction(context, async () => {
    const { snap, notifyByDefault } = context.stores.settings.getState();
    const range = getPaintRange(stroke, snap, await getDatePlans(context.database, date));
    if (!range) {
      return fail('overlap');
    }
    const fields = { ...range, activityId, note: '', notify: notifyByDefault };
    const plan = createStandalonePlan(context.services.createId(), date, fields);
    return createDraft([plan], plan);
  });
}

function changePlanRange(
  context: AppContext,
  planId: string,
  getRange: (plan: Plan, others: Plan[]) => TimeRange,
) {
  return runAction(context, async () => {
    const plan = await getPlan(context.database, planId);
    if (!plan) {
      return fail('planNotFound');
    }
    const datePlans = await getDatePlans(context.database, plan.date);
    const range = getRange(
      plan,
      datePlans.filter((other) => other.id !== planId),
    );
    if (range.startMin === plan.startMin && range.endMin === plan.endMin) {
      return createDraft([], plan);
    }
    const revisedPlan = revisePlan(plan, range);
    return addsPlanOverlap(revisedPlan, datePlans)
      ? fail('overlap')
      : createDraft([revisedPlan], revisedPlan);
  });
}

export function movePlan(context: AppContext, planId: string, startMin: number) {
  const { snap } = context.stores.settings.getState();
  return changePlanRange(context, planId, (plan) => getMovedRange(plan, startMin, snap));
}

export function resizePlan(context: AppContext, planId: string, edge: RangeEdge, edgeMin: number) {
  const { snap } = context.stores.settings.getState();
  return changePlanRange(context, planId, (plan, others) =>
    getResizedRange(plan, edge, edgeMin, snap, others),
  );
}

/**
 * Deletes every plan in `range` and returns their count. Skipped occurrences are deleted too;
 * otherwise they would appear once the plans that displaced them are deleted. `includesContinuation` also
 * deletes the part after midnight of an overnight plan on the last date.
 */
export function clearPlans(context: AppContext, range: DateRange, { includesContinuation = false } = {}) {
  return runAction(context, async () => {
    const { plans, skippedOccurrences } = await getSchedule(context.database, range);
    const continuation =
      includesContinuation && (await getContinuationAfter(context.database, range.endDate));
    const clearedPlans = continuation ? [...plans, continuation] : plans;
    const tombstones = [...clearedPlans, ...skippedOccurrences].map((plan) =>
      revisePlan(plan, { deleted: true }),
    );
    return createDraft(tombstones, clearedPlans.length);
  });
}
