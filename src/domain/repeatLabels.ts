import { getMonthName, getWeekdayName } from './dateLabels';
import { listWeekdays, toDateParts, type DateString, type Weekday } from './dates';
import type { Repeat } from './series';

export const INTERVAL_UNITS = { daily: 'day', weekly: 'week', monthly: 'month' } as const;

const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

/** "9th" or "31st". */
export function formatDayOfMonth(date: DateString): string {
  const { day } = toDateParts(date);
  return `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`;
}

function formatWeekdays(weekdays: readonly Weekday[], weekStart: Weekday): string {
  if (weekdays.length === 7) {
    return 'all days';
  }
  if ([...weekdays].sort().join('') === '12345') {
    return 'weekdays';
  }
  return listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => getWeekdayName(weekday).slice(0, 3))
    .join(', ');
}

/** "Every day", "Every 2 weeks on Tue" or "Every month on the 9th". The end date is not included. */
export function formatRepeat(
  { freq, interval, weekdays }: Repeat,
  anchorDate: DateString,
  weekStart: Weekday,
): string {
  const cycle =
    interval === 1 ? `Every ${INTERVAL_UNITS[freq]}` : `Every ${interval} ${INTERVAL_UNITS[freq]}s`;
  switch (freq) {
    case 'daily':
      return cycle;
    case 'weekly':
      return `${cycle} on ${formatWeekdays(weekdays, weekStart)}`;
    case 'monthly':
      return `${cycle} on the ${formatDayOfMonth(anchorDate)}`;
  }
}

/** "Mar 9", or "Mar 9, 2028" outside the year of `today`. */
export function formatShortDate(date: DateString, today: DateString): string {
  const { year, month, day } = toDateParts(date);
  const monthDay = `${getMonthName(month).slice(0, 3)} ${day}`;
  return year === toDateParts(today).year ? monthDay : `${monthDay}, ${year}`;
}
