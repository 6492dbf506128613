import {
  addDays,
  addMonths,
  fromDateParts,
  getMonthLength,
  getWeekColumn,
  toDateParts,
  toSingleDateRange,
  type DateRange,
  type DateString,
  type Weekday,
} from './dates';

export type Period = 'day' | 'week' | 'month' | 'year';

export const PERIODS: readonly Period[] = ['day', 'week', 'month', 'year'];

export function getMonthRange(date: DateString): DateRange {
  const { year, month } = toDateParts(date);
  return {
    startDate: fromDateParts({ year, month, day: 1 }),
    endDate: fromDateParts({ year, month, day: getMonthLength(year, month) }),
  };
}

export function getPeriodRange(period: Period, date: DateString, weekStart: Weekday): DateRange {
  switch (period) {
    case 'day':
      return toSingleDateRange(date);
    case 'week': {
      const column = getWeekColumn(date, weekStart);
      return { startDate: addDays(date, -column), endDate: addDays(date, 6 - column) };
    }
    case 'month':
      return getMonthRange(date);
    case 'year': {
      const { year } = toDateParts(date);
      return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    }
  }
}

export function addPeriods(period: Period, date: DateString, periodCount: number): DateString {
  switch (period) {
    case 'day':
      return addDays(date, periodCount);
    case 'week':
      return addDays(date, periodCount * 7);
    case 'month':
      return addMonths(date, periodCount);
    case 'year':
      return addMonths(date, periodCount * 12);
  }
}

/** Returns the month of `date` as four to six rows of seven cells. Cells outside the month are null. */
export function listMonthRows(date: DateString, weekStart: Weekday): (DateString | null)[][] {
  const { year, month } = toDateParts(date);
  const monthLength = getMonthLength(year, month);
  const firstColumn = getWeekColumn(fromDateParts({ year, month, day: 1 }), weekStart);
  return Array.from({ length: Math.ceil((firstColumn + monthLength) / 7) }, (_row, rowIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const day = rowIndex * 7 + columnIndex - firstColumn + 1;
      return day >= 1 && day <= monthLength ? fromDateParts({ year, month, day }) : null;
    }),
  );
}
