import { getContinuation, getOpenedPlan } from '../database/seriesQueries';
import { isSecondSeries } from '../domain/overnightSeries';
import { getContinuationNote, parsePlanInput, type PlanInput, type PlanParts } from '../domain/planInput';
import { createStandalonePlan, revisePlan } from '../domain/plans';
import type { Plan } from '../domain/records';
import { fail, succeed } from '../domain/result';
import type { OpenedPlan } from '../domain/series';
import type { AppContext } from './AppContext';

/** The validated input of the editor, and the plans that it replaces. */
export interface EditedPlan {
  parts: PlanParts;
  /** Null for a new plan. */
  opened: OpenedPlan | null;
  /**
   * The current part after midnight of `opened`. The second part replaces it; without one, it is deleted.
   * Null if the edit does not affect it.
   */
  continuation: OpenedPlan | null;
}

/** Validates `input` and reads the plan with `planId`, which is null for a new plan. */
export async function getEditedPlan({ database }: AppContext, planId: string | null, input: PlanInput) {
  const parts = parsePlanInput(input);
  if (!parts.ok) {
    return parts;
  }
  const opened = planId === null ? null : await getOpenedPlan(database, planId);
  if (planId !== null && !opened) {
    return fail('planNotFound');
  }
  const { first, second } = parts.value;
  const affectsContinuation = second !== null || input.deletesContinuation;
  const continuation = opened && affectsContinuation ? await getContinuation(database, opened.plan) : null;
  if (!opened || !second || !continuation) {
    return succeed<EditedPlan>({ parts: parts.value, opened, continuation });
  }
  const note = getContinuationNote(opened.plan, continuation.plan, second.note);
  return succeed<EditedPlan>({ parts: { first, second: { ...second, note } }, opened, continuation });
}

export function listReplacedPlans({ opened, continuation }: EditedPlan): Plan[] {
  return [opened, continuation].flatMap((replaced) => replaced?.plan ?? []);
}

/** Returns the tombstone of a continuation that no second part replaces. */
export function listContinuationTombstones({ parts, continuation }: EditedPlan): Plan[] {
  return continuation && !parts.second ? [revisePlan(continuation.plan, { deleted: true })] : [];
}

/** Returns one stored plan for each part: a revision of the plan that it replaces, or a new plan. */
export function createPartPlans(
  { services }: AppContext,
  { parts, opened, continuation }: EditedPlan,
): Plan[] {
  const createPartPlan = (fields: PlanParts['first'], replaced: OpenedPlan | null) =>
    replaced
      ? revisePlan(replaced.plan, fields)
      : createStandalonePlan(services.createId(), fields.date, fields);
  const firstPlan = createPartPlan(parts.first, opened);
  return parts.second ? [firstPlan, createPartPlan(parts.second, continuation)] : [firstPlan];
}

/**
 * Leaves the unrelated series of a continuation unchanged: a second part does not replace the continuation
 * and therefore overlaps it, and a deletion affects that one occurrence.
 */
export function omitUnrelatedContinuation(edited: EditedPlan): EditedPlan {
  const { parts, opened, continuation } = edited;
  if (!continuation?.series || (opened?.series && isSecondSeries(continuation.series, opened.series))) {
    return edited;
  }
  return { ...edited, continuation: parts.second ? null : { ...continuation, series: null } };
}
