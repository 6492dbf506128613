import { getDatePlans } from '../database/planQueries';
import type { DateString } from '../domain/dates';
import { revisePlan } from '../domain/plans';
import { fail } from '../domain/result';
import { computeDelayOutcomes, validateDelay, type DelayRequest } from '../domain/runningLate';
import type { AppContext } from './AppContext';
import { createDraft, runAction } from './runAction';

/** Applies a delay to the plans of `date` as one undo step, and returns the count of changed plans. */
export function delayPlans(context: AppContext, date: DateString, request: DelayRequest) {
  return runAction(context, async () => {
    const delay = validateDelay(request.delayMin);
    if (!delay.ok) {
      return delay;
    }
    const outcomes = computeDelayOutcomes(await getDatePlans(context.database, date), request);
    if (outcomes.length === 0) {
      return fail('planNotFound');
    }
    if (outcomes.some(({ kind }) => kind === 'noTimeLeft')) {
      return fail('noTimeLeft');
    }
    const revisedPlans = outcomes.flatMap((outcome) =>
      'range' in outcome ? [revisePlan(outcome.plan, outcome.range)] : [],
    );
    return createDraft(revisedPlans, revisedPlans.length);
  });
}
