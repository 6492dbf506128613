import { getDatePlans, getPlan } from '../database/planQueries';
import { getContinuation } from '../database/seriesQueries';
import { findNextFreeRange } from '../domain/freeRanges';
import { hasEqualBlockFields, parsePlanInput, type PlanInput, type PlanParts } from '../domain/planInput';
import { createStandalonePlan, revisePlan } from '../domain/plans';
import type { Plan } from '../domain/records';
import { fail } from '../domain/result';
import type { AppContext } from './AppContext';
import { findOverlap } from './planChecks';
import { createDraft, runAction } from './runAction';

/** Returns one stored plan for each of `parts`: revisions of `plan` and `continuation`, or new plans for null. */
export function createPartPlans(
  context: AppContext,
  plan: Plan | null,
  { first, second }: PlanParts,
  continuation: Plan | null = null,
): Plan[] {
  const { createId } = context.services;
  const firstPlan = plan ? revisePlan(plan, first) : createStandalonePlan(createId(), first.date, first);
  if (!second) {
    return [firstPlan];
  }
  if (!continuation) {
    return [firstPlan, createStandalonePlan(createId(), second.date, second)];
  }
  // The editor shows the note of the first part only, so a different note on the second must not be lost.
  const note = continuation.note === plan?.note ? second.note : continuation.note;
  return [firstPlan, revisePlan(continuation, { ...second, note })];
}

/**
 * Creates a plan if `planId` is null; otherwise edits that one plan or occurrence. If `input` ends on the
 * next date and the plan has a continuation, that continuation becomes the second part.
 */
export function savePlan(context: AppContext, planId: string | null, input: PlanInput) {
  return runAction(context, async () => {
    const parts = parsePlanInput(input);
    if (!parts.ok) {
      return parts;
    }
    const plan = planId === null ? null : await getPlan(context.database, planId);
    if (planId !== null && !plan) {
      return fail('planNotFound');
    }
    const { first, second } = parts.value;
    const continuation = plan && second ? await getContinuation(context.database, plan) : null;
    const plans = createPartPlans(context, plan, parts.value, continuation?.plan);
    // An unchanged occurrence is not stored, so that it keeps following its series.
    const isUnchanged = plan?.date === first.date && hasEqualBlockFields(plan, first);
    const overlap = await findOverlap(context.database, plans, plan);
    return overlap ?? createDraft(isUnchanged ? plans.slice(1) : plans);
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
