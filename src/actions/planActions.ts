import { getDatePlans, getPlan } from '../database/planQueries';
import { findNextFreeRange } from '../domain/freeRanges';
import { hasEqualBlockFields, type PlanInput } from '../domain/planInput';
import { createStandalonePlan, revisePlan } from '../domain/plans';
import type { Plan } from '../domain/records';
import { fail } from '../domain/result';
import type { AppContext } from './AppContext';
import { createPartPlans, getEditedPlan, listContinuationTombstones, listReplacedPlans } from './editedPlan';
import { findOverlap } from './planChecks';
import { createDraft, runAction } from './runAction';

function isSamePlan(first: Plan, second: Plan): boolean {
  return first.id === second.id && first.date === second.date && hasEqualBlockFields(first, second);
}

/**
 * Creates a plan if `planId` is null; otherwise edits that one plan or occurrence. If `input` ends on the
 * next date and the plan has a continuation, that continuation becomes the second part.
 */
export function savePlan(context: AppContext, planId: string | null, input: PlanInput) {
  return runAction(context, async () => {
    const edited = await getEditedPlan(context, planId, input);
    if (!edited.ok) {
      return edited;
    }
    const plans = createPartPlans(context, edited.value);
    const replacedPlans = listReplacedPlans(edited.value);
    const overlap = await findOverlap(context.database, plans, replacedPlans);
    // An unchanged occurrence is not stored, so that it keeps following its series.
    const changedPlans = plans.filter(
      (plan) => !replacedPlans.some((replaced) => isSamePlan(replaced, plan)),
    );
    return overlap ?? createDraft([...changedPlans, ...listContinuationTombstones(edited.value)]);
  });
}

/** Stores a standalone copy in the next free gap that fits on the same date, and returns the copy. */
export function duplicatePlan(context: AppContext, planId: string) {
  return runAction(context, async () => {
    const plan = await getPlan(context.database, planId);
    if (!plan) {
      return fail('planNotFound');
    }
    const range = findNextFreeRange(plan, await getDatePlans(context.database, plan.date));
    if (!range) {
      return fail('noFreeGap');
    }
    const copy = createStandalonePlan(context.services.createId(), plan.date, { ...plan, ...range });
    return createDraft([copy], copy);
  });
}

/** Cuts a plan at `splitMin`. The first part keeps the id; the second is standalone and does not notify. */
export function splitPlan(context: AppContext, planId: string, splitMin: number) {
  return runAction(context, async () => {
    const plan = await getPlan(context.database, planId);
    if (!plan) {
      return fail('planNotFound');
    }
    if (!Number.isInteger(splitMin) || splitMin <= plan.startMin || splitMin >= plan.endMin) {
      return fail('splitOutOfRange');
    }
    const secondFields = { ...plan, startMin: splitMin, notify: false };
    return createDraft([
      revisePlan(plan, { endMin: splitMin }),
      createStandalonePlan(context.services.createId(), plan.date, secondFields),
    ]);
  });
}
