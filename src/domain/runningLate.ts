import { indexById } from './collections';
import { toSingleDateRange, type DateString } from './dates';
import { revisePlan } from './plans';
import type { Plan } from './records';
import { fail, succeed, type Result } from './result';
import { computeSchedule, type ScheduleSource } from './schedule';
import { normalizeDigits } from './timeParsing';
import { getDurationMin, MINUTES_PER_DAY, type TimeRange } from './timeRange';

const MAX_DELAY_MIN = MINUTES_PER_DAY - 1;

export interface DelayRequest {
  firstPlanId: string;
  delayMin: number;
  /** Later plans that keep their times. `firstPlanId` moves even if it is listed. */
  fixedPlanIds: readonly string[];
}

/** `fixedPlan` is the plan that limits a shortened or displaced plan; null if the limit is 24:00. */
export type DelayOutcome =
  | { kind: 'unchanged' | 'fixed'; plan: Plan }
  | { kind: 'moved'; plan: Plan; range: TimeRange }
  | { kind: 'shortened'; plan: Plan; range: TimeRange; fixedPlan: Plan | null }
  | { kind: 'noTimeLeft'; plan: Plan; fixedPlan: Plan | null };

/** The occurrences that a delay does not move, but adds to or removes from the displayed plans. */
export interface OccurrenceChanges {
  /** Skipped now for overlap with a plan that moves. */
  revealed: Plan[];
  /** Displayed now, and skipped for overlap with one of `revealed`, whose series has precedence. */
  displaced: Plan[];
}

type DelayError = 'delayInvalid' | 'delayTooShort' | 'delayTooLong';

export function validateDelay(delayMin: number): Result<number, DelayError> {
  if (delayMin < 1) {
    return fail('delayTooShort');
  }
  if (delayMin > MAX_DELAY_MIN) {
    return fail('delayTooLong');
  }
  return Number.isInteger(delayMin) ? succeed(delayMin) : fail('delayInvalid');
}

/** Accepts whole minutes with an optional plus sign and unit: "40", "+40", "40m" or "40 min". */
export function parseDelay(text: string): Result<number, DelayError> {
  const digits = /^\+?\s*(\d+)\s*(?:m|mins?|minutes?)?\.?$/i.exec(normalizeDigits(text).trim())?.[1];
  return digits === undefined ? fail('delayInvalid') : validateDelay(Number(digits));
}

/** Returns the plan in progress at `nowMin`, else the next one, else the last one. `plans` is ordered by start. */
export function getDefaultFirstPlan(plans: readonly Plan[], nowMin: number): Plan | undefined {
  return plans.find((plan) => plan.endMin > nowMin) ?? plans.at(-1);
}

function movePlanTo(plan: Plan, startMin: number, fixedPlan: Plan | null): DelayOutcome {
  const limitMin = fixedPlan?.startMin ?? MINUTES_PER_DAY;
  const endMin = startMin + getDurationMin(plan);
  if (startMin >= limitMin) {
    return { kind: 'noTimeLeft', plan, fixedPlan };
  }
  if (endMin > limitMin) {
    return { kind: 'shortened', plan, range: { startMin, endMin: limitMin }, fixedPlan };
  }
  return { kind: 'moved', plan, range: { startMin, endMin } };
}

/**
 * Returns the outcome for the first plan and each later one; an empty list if `firstPlanId` is not
 * in `plans`, which holds one date's plans ordered by start. The first plan moves by `delayMin`, and
 * each later plan only as far as needed. No plan moves past a fixed plan or past 24:00.
 */
export function computeDelayOutcomes(plans: readonly Plan[], request: DelayRequest): DelayOutcome[] {
  const firstIndex = plans.findIndex((plan) => plan.id === request.firstPlanId);
  const firstPlan = plans[firstIndex];
  if (!firstPlan) {
    return [];
  }
  const fixedPlans = plans.slice(firstIndex + 1).filter((plan) => request.fixedPlanIds.includes(plan.id));
  const [firstFixedPlan = null] = fixedPlans;

  const outcomes: DelayOutcome[] = [];
  let earliestStartMin = firstPlan.startMin + request.delayMin;
  for (const plan of plans.slice(firstIndex)) {
    if (fixedPlans.includes(plan)) {
      outcomes.push({ kind: 'fixed', plan });
      // The delay ends at a fixed plan.
      earliestStartMin = 0;
    } else if (plan.startMin >= earliestStartMin) {
      outcomes.push({ kind: 'unchanged', plan });
    } else {
      outcomes.push(movePlanTo(plan, earliestStartMin, firstFixedPlan));
      earliestStartMin += getDurationMin(plan);
    }
  }
  return outcomes;
}

/** Returns the records to store for the plans that `outcomes` move. */
export function listDelayedPlans(outcomes: readonly DelayOutcome[]): Plan[] {
  return outcomes.flatMap((outcome) => ('range' in outcome ? [revisePlan(outcome.plan, outcome.range)] : []));
}

/** `source` and `outcomes` must both be those of `date`. */
export function computeOccurrenceChanges(
  { storedPlans, spans }: ScheduleSource,
  date: DateString,
  outcomes: readonly DelayOutcome[],
): OccurrenceChanges {
  const range = toSingleDateRange(date);
  const nextStoredPlans = [...indexById([...storedPlans, ...listDelayedPlans(outcomes)]).values()];
  const currentPlans = computeSchedule(storedPlans, spans, range).plans;
  const nextPlans = computeSchedule(nextStoredPlans, spans, range).plans;
  return {
    revealed: nextPlans.filter((plan) => !currentPlans.some(({ id }) => id === plan.id)),
    displaced: currentPlans.filter((plan) => !nextPlans.some(({ id }) => id === plan.id)),
  };
}
