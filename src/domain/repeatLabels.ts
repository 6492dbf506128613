import { getMonthName, getWeekdayName } from './dateLabels';
import { listWeekdays, toDateParts, type DateString, type Weekday } from './dates';
import type { Frequency } from './records';
import type { Repeat } from './series';

const UNIT_NAMES: Record<Frequency, string> = { daily: 'day', weekly: 'week', monthly: 'month' };
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

/** "week" or "weeks". */
export function formatIntervalUnit(freq: Frequency, interval: number): string {
  return interval === 1 ? UNIT_NAMES[freq] : `${UNIT_NAMES[freq]}s`;
}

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
  const cycle = `Every ${interval === 1 ? '' : `${interval} `}${formatIntervalUnit(freq, interval)}`;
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
