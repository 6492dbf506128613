import dayjs from 'dayjs';

import { toDateParts, type DateRange, type DateString, type Weekday } from './dates';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const;
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  dayjs(new Date(2000, monthIndex)).format('MMMM'),
);

export function getWeekdayName(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday];
}

/** `month` is 1 to 12. */
export function getMonthName(month: number): string {
  return MONTH_NAMES[month - 1]!;
}

/** "March 9". Does not call dayjs, so it is usable once per cell of a grid. */
export function formatMonthDay(date: DateString): string {
  const { month, day } = toDateParts(date);
  return `${getMonthName(month)} ${day}`;
}

function isSameYear(first: DateString, second: DateString): boolean {
  return toDateParts(first).year === toDateParts(second).year;
}

/** "Tue, March 9", or "Tue, Mar 9, 2028" outside the year of `today`. */
export function formatDate(date: DateString, today: DateString): string {
  return dayjs(date).format(isSameYear(date, today) ? 'ddd, MMMM D' : 'ddd, MMM D, YYYY');
}

/** "March 2027". */
export function formatMonth(date: DateString): string {
  return dayjs(date).format('MMMM YYYY');
}

/** "March 8 – 14" or "Mar 29 – Apr 4". The year is appended if the range ends outside the year of `today`. */
export function formatDateRange({ startDate, endDate }: DateRange, today: DateString): string {
  const start = dayjs(startDate);
  const end = dayjs(endDate);
  const isCurrentYear = isSameYear(endDate, today);
  const startText = start.format(isCurrentYear && start.isSame(end, 'month') ? 'MMMM D' : 'MMM D');
  const endText = end.format(start.isSame(end, 'month') ? 'D' : 'MMM D');
  return `${startText} – ${endText}${isCurrentYear ? '' : end.format(', YYYY')}`;
}
