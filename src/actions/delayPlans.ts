import { getDatePlans } from '../database/planQueries';
import type { DateString } from '../domain/dates';
import { fail } from '../domain/result';
import {
  computeDelayOutcomes,
  listDelayedPlans,
  validateDelay,
  type DelayRequest,
} from '../domain/runningLate';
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
    const delayedPlans = listDelayedPlans(outcomes);
    return createDraft(delayedPlans, delayedPlans.length);
  });
}
