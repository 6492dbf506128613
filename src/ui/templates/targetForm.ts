import type { ApplyTarget } from '../../domain/applyTargets';
import { addDays, type DateRange, type DateString, type Weekday } from '../../domain/dates';
import { isValidInterval, parseInterval } from '../../domain/intervals';
import { getPeriodRange } from '../../domain/periods';
import type { TemplateKind } from '../../domain/templates';

export const PRESET_WEEK_COUNTS = [4, 12, 26, 52] as const;

/** The inputs of both target types, so that switching between them loses nothing. */
export interface TargetForm {
  type: ApplyTarget['type'];
  /** For a week layout, the first date of each picked week. */
  dates: readonly DateString[];
  intervalText: string;
  /** `afterSource` is one interval after `date`, the source of a copy, so that the copies keep its cycle. */
  start: { type: 'date' | 'afterSource'; date: DateString };
  end: { type: 'date'; date: DateString } | { type: 'weekCount'; weekCount: number };
}

export function createTargetForm(
  kind: TemplateKind,
  date: DateString,
  weekStart: Weekday,
  isCopy: boolean,
): TargetForm {
  const periodStart = getPeriodRange(kind, date, weekStart).startDate;
  return {
    type: 'dates',
    // `date` is the source of a copy, where every block would be skipped.
    dates: isCopy ? [] : [periodStart],
    intervalText: '1',
    start: { type: isCopy ? 'afterSource' : 'date', date: periodStart },
    end: { type: 'weekCount', weekCount: PRESET_WEEK_COUNTS[0] },
  };
}

/** Returns the From and Until dates of the interval target. */
export function getIntervalRange({ intervalText, start, end }: TargetForm): DateRange {
  const interval = parseInterval(intervalText);
  const intervalDays = (isValidInterval(interval) ? interval : 1) * 7;
  const startDate = start.type === 'afterSource' ? addDays(start.date, intervalDays) : start.date;
  return { startDate, endDate: end.type === 'date' ? end.date : addDays(startDate, end.weekCount * 7 - 1) };
}

export function toApplyTarget(form: TargetForm): ApplyTarget {
  if (form.type === 'dates') {
    return { type: 'dates', dates: form.dates };
  }
  const { startDate, endDate } = getIntervalRange(form);
  return { type: 'interval', startDate, intervalWeeks: parseInterval(form.intervalText), untilDate: endDate };
}
