/** A local calendar date as `YYYY-MM-DD`. String order equals chronological order. */
export type DateString = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: DateString;
  endDate: DateString;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** The limits of four-digit years. `addDays` and `addMonths` saturate at them. */
const MIN_DATE: DateString = '1000-01-01';
export const MAX_DATE: DateString = '9999-12-31';

const MIN_DAY_NUMBER = toDayNumber(MIN_DATE);
const MAX_DAY_NUMBER = toDayNumber(MAX_DATE);
const EPOCH_WEEKDAY = 4;
const DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function toDateParts(date: DateString): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function fromDateParts({ year, month, day }: DateParts): DateString {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** Returns the number of days since 1970-01-01. The result is independent of the time zone. */
export function toDayNumber(date: DateString): number {
  const { year, month, day } = toDateParts(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): DateString {
  const instant = new Date(dayNumber * MS_PER_DAY);
  return fromDateParts({
    year: instant.getUTCFullYear(),
    month: instant.getUTCMonth() + 1,
    day: instant.getUTCDate(),
  });
}

export function isValidDate(text: string): boolean {
  return DATE_PATTERN.test(text) && fromDayNumber(toDayNumber(text)) === text;
}

export function addDays(date: DateString, dayCount: number): DateString {
  return fromDayNumber(Math.min(Math.max(toDayNumber(date) + dayCount, MIN_DAY_NUMBER), MAX_DAY_NUMBER));
}

/** Returns null for `MAX_DATE`. */
export function getNextDate(date: DateString): DateString | null {
  return date < MAX_DATE ? addDays(date, 1) : null;
}

export function getMonthLength(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MS_PER_DAY;
}

/** Returns the number of months from January of year 0 to the month of `date`. */
export function toMonthIndex(date: DateString): number {
  const { year, month } = toDateParts(date);
  return year * 12 + month - 1;
}

/** The day is clamped to the length of the target month: January 31 plus one month is February 28. */
export function addMonths(date: DateString, monthCount: number): DateString {
  const monthIndex = toMonthIndex(date) + monthCount;
  if (monthIndex < toMonthIndex(MIN_DATE) || monthIndex > toMonthIndex(MAX_DATE)) {
    return monthCount < 0 ? MIN_DATE : MAX_DATE;
  }
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return fromDateParts({ year, month, day: Math.min(toDateParts(date).day, getMonthLength(year, month)) });
}

export function toWeekday(value: number): Weekday {
  return (((value % 7) + 7) % 7) as Weekday;
}

export function getWeekday(date: DateString): Weekday {
  return toWeekday(toDayNumber(date) + EPOCH_WEEKDAY);
}

/** Returns the column, 0 to 6, of `date` in a week that begins on `weekStart`. */
export function getWeekColumn(date: DateString, weekStart: Weekday): number {
  return toWeekday(getWeekday(date) - weekStart);
}

export function listWeekdays(weekStart: Weekday): Weekday[] {
  return WEEKDAYS.map((offset) => toWeekday(weekStart + offset));
}

export function toSingleDateRange(date: DateString): DateRange {
  return { startDate: date, endDate: date };
}

/** Returns the shortest range that contains all of `dates`, or null if there is none. */
export function getEnclosingRange(dates: readonly DateString[]): DateRange | null {
  const sortedDates = [...dates].sort();
  const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
  return startDate === undefined || endDate === undefined ? null : { startDate, endDate };
}

export function isDateInRange(date: DateString, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function listDates(range: DateRange): DateString[] {
  const dates: DateString[] = [];
  const endDay = toDayNumber(range.endDate);
  for (let day = toDayNumber(range.startDate); day <= endDay; day++) {
    dates.push(fromDayNumber(day));
  }
  return dates;
}
