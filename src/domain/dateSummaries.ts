import type { ActivityIndex } from './activities';
import { groupBy } from './collections';
import { formatMonthDay } from './dateLabels';
import type { DateString } from './dates';
import type { Plan } from './records';
import { formatCompactDuration } from './timeLabels';
import { sumDurationMin } from './timeRange';
import { listActivityTotals, sortTotalsByDuration, type ActivityTotal } from './totals';

export interface DateSummary {
  date: DateString;
  plans: readonly Plan[];
  totalMin: number;
  /** In the display order of the activities. */
  totals: readonly ActivityTotal[];
}

/** Groups `plans` once, and returns the function that summarizes any date from those groups. */
export function createDateSummarizer(
  plans: readonly Plan[],
  activities: ActivityIndex,
): (date: DateString) => DateSummary {
  const plansByDate = groupBy(plans, (plan) => plan.date);
  return (date) => {
    const datePlans = plansByDate.get(date) ?? [];
    return {
      date,
      plans: datePlans,
      totalMin: sumDurationMin(datePlans),
      totals: listActivityTotals(datePlans, activities),
    };
  };
}

/** The accessibility label of a date: "March 9, 3.5 h, Deep work 2 h, Reading 1.5 h". */
export function formatDateSummary({ date, totalMin, totals }: DateSummary): string {
  const activityLabels = sortTotalsByDuration(totals).map(
    ({ activity, durationMin }) => `${activity.name} ${formatCompactDuration(durationMin)}`,
  );
  return [formatMonthDay(date), formatCompactDuration(totalMin), ...activityLabels].join(', ');
}
