import { resolveActivity, type ActivityIndex } from '../../domain/activities';
import { formatCount } from '../../domain/countLabels';
import type { DelayOutcome } from '../../domain/runningLate';
import { formatDuration, formatTime } from '../../domain/timeLabels';
import { getDurationMin } from '../../domain/timeRange';
import { ERROR_MESSAGES } from '../errorMessages';

export const DELAY_ERROR_MESSAGES = {
  ...ERROR_MESSAGES,
  delayInvalid: 'Enter whole minutes, like 40',
  delayTooShort: 'Enter at least 1 minute',
  delayTooLong: 'Enter less than 24 hours (1440 minutes)',
  noTimeLeft: 'No time would be left for a plan. Choose a shorter delay.',
} as const;

/** Returns null for an outcome that its times describe fully. */
export function formatOutcomeNote(outcome: DelayOutcome, activities: ActivityIndex): string | null {
  if (!('fixedPlan' in outcome)) {
    return null;
  }
  const { plan, fixedPlan } = outcome;
  const limit = fixedPlan ? resolveActivity(activities, fixedPlan.activityId).name : 'midnight';
  if (outcome.kind === 'noTimeLeft') {
    return `No time left before ${limit}`;
  }
  const lostMin = getDurationMin(plan) - getDurationMin(outcome.range);
  return `Shortened by ${formatDuration(lostMin)} ${fixedPlan ? 'for' : 'to end at'} ${limit}`;
}

/** Names the first plan that has no time left. Returns null if the delay can be applied. */
export function formatRefusal(
  outcomes: readonly DelayOutcome[],
  activities: ActivityIndex,
  uses24HourClock: boolean,
): string | null {
  const [outcome, ...others] = outcomes.filter((candidate) => candidate.kind === 'noTimeLeft');
  if (!outcome) {
    return null;
  }
  const { name } = resolveActivity(activities, outcome.plan.activityId);
  const start = formatTime(outcome.plan.startMin, uses24HourClock);
  const othersText = others.length > 0 ? ` and ${formatCount(others.length, 'more plan')}` : '';
  const advice = outcome.fixedPlan ? 'Choose a shorter delay or unpin a plan.' : 'Choose a shorter delay.';
  return `No time would be left for ${name} at ${start}${othersText}. ${advice}`;
}

/** "1 plan moves" or "3 plans move, 1 shortened". */
export function formatOutcomeSummary(outcomes: readonly DelayOutcome[]): string {
  const movedCount = outcomes.filter((outcome) => 'range' in outcome).length;
  const shortenedCount = outcomes.filter(({ kind }) => kind === 'shortened').length;
  const movedText = formatCount(movedCount, 'plan moves', 'plans move');
  return shortenedCount === 0 ? movedText : `${movedText}, ${shortenedCount} shortened`;
}
