import {
  addMonths,
  getEnclosingRange,
  getWeekColumn,
  listDates,
  type DateRange,
  type DateString,
  type Weekday,
} from './dates';
import { isValidInterval } from './intervals';
import { getPeriodRange } from './periods';
import { fail, succeed, type Result } from './result';
import type { TemplateKind } from './templates';

export const MAX_APPLY_YEARS = 2;

/** Where a layout is applied. For a week layout, a date denotes the week that contains it. */
export type ApplyTarget =
  | { type: 'dates'; dates: readonly DateString[] }
  | { type: 'interval'; startDate: DateString; intervalWeeks: number; untilDate: DateString };

export type TargetError = 'noDates' | 'intervalInvalid' | 'untilBeforeStart' | 'rangeTooLong';

export interface ResolvedTarget {
  /** Every date that receives blocks, distinct and in ascending order. */
  dates: DateString[];
  range: DateRange;
}

function isRangeTooLong(startDate: DateString, endDate: DateString): boolean {
  return endDate > addMonths(startDate, MAX_APPLY_YEARS * 12);
}

function resolvePickedDates(
  kind: TemplateKind,
  pickedDates: readonly DateString[],
  weekStart: Weekday,
): Result<ResolvedTarget, TargetError> {
  const pickedRange = getEnclosingRange(pickedDates);
  if (!pickedRange) {
    return fail('noDates');
  }
  const { startDate, endDate } = pickedRange;
  if (isRangeTooLong(startDate, endDate)) {
    return fail('rangeTooLong');
  }
  const getRange = (date: DateString) => getPeriodRange(kind, date, weekStart);
  return succeed({
    dates: [...new Set(pickedDates.flatMap((date) => listDates(getRange(date))))].sort(),
    range: { startDate: getRange(startDate).startDate, endDate: getRange(endDate).endDate },
  });
}

/** `untilDate` is inclusive and cuts the last week short. */
function resolveInterval(
  kind: TemplateKind,
  target: Extract<ApplyTarget, { type: 'interval' }>,
  weekStart: Weekday,
): Result<ResolvedTarget, TargetError> {
  const { intervalWeeks, untilDate } = target;
  const { startDate } = getPeriodRange(kind, target.startDate, weekStart);
  if (!isValidInterval(intervalWeeks)) {
    return fail('intervalInvalid');
  }
  if (untilDate < startDate) {
    return fail('untilBeforeStart');
  }
  if (isRangeTooLong(target.startDate, untilDate)) {
    return fail('rangeTooLong');
  }
  const range = { startDate, endDate: untilDate };
  const layoutDayCount = kind === 'week' ? 7 : 1;
  // Nonzero only in the first week of the calendar, which is incomplete.
  const firstColumn = kind === 'week' ? getWeekColumn(startDate, weekStart) : 0;
  const dates = listDates(range).filter(
    (_, dayIndex) => (firstColumn + dayIndex) % (intervalWeeks * 7) < layoutDayCount,
  );
  return succeed({ dates, range });
}

export function resolveTarget(
  kind: TemplateKind,
  target: ApplyTarget,
  weekStart: Weekday,
): Result<ResolvedTarget, TargetError> {
  return target.type === 'dates'
    ? resolvePickedDates(kind, target.dates, weekStart)
    : resolveInterval(kind, target, weekStart);
}
