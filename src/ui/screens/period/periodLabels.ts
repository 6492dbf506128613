import { formatDate, formatDateRange, formatMonth } from '../../../domain/dateLabels';
import { toDateParts, type DateRange, type DateString } from '../../../domain/dates';
import type { Period } from '../../../domain/periods';
import { formatCompactDuration, formatDuration } from '../../../domain/timeLabels';

export const CURRENT_PERIOD_LABELS: Record<Period, string> = {
  day: 'Today',
  week: 'This week',
  month: 'This month',
  year: 'This year',
};

export function formatPeriodTitle(period: Period, range: DateRange, today: DateString): string {
  switch (period) {
    case 'day':
      return formatDate(range.startDate, today);
    case 'week':
      return formatDateRange(range, today);
    case 'month':
      return formatMonth(range.startDate);
    case 'year':
      return String(toDateParts(range.startDate).year);
  }
}

export function formatPlannedTotal(period: Period, totalMin: number): string {
  if (totalMin === 0) {
    return period === 'day' ? 'Nothing planned yet' : 'Nothing planned';
  }
  return `${period === 'day' ? formatDuration(totalMin) : formatCompactDuration(totalMin)} planned`;
}
