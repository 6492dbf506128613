import type { ApplyTarget } from '../../domain/applyTargets';
import { addDays, type DateString, type Weekday } from '../../domain/dates';
import { parseInterval } from '../../domain/intervals';
import { getPeriodRange } from '../../domain/periods';
import type { TemplateKind } from '../../domain/templates';

const DEFAULT_WEEK_COUNT = 4;

/** The inputs of both target types, so that switching between them loses nothing. */
export interface TargetForm {
  type: ApplyTarget['type'];
  /** For a week layout, the first date of each picked week. */
  dates: readonly DateString[];
  startDate: DateString;
  intervalText: string;
  untilDate: DateString;
}

export function createTargetForm(
  kind: TemplateKind,
  date: DateString,
  weekStart: Weekday,
  isCopy: boolean,
): TargetForm {
  const periodStart = getPeriodRange(kind, date, weekStart).startDate;
  // `date` is the source of a copy, where every block would be skipped.
  const startDate = isCopy ? addDays(periodStart, 7) : periodStart;
  return {
    type: 'dates',
    dates: isCopy ? [] : [periodStart],
    startDate,
    intervalText: '1',
    untilDate: addDays(startDate, DEFAULT_WEEK_COUNT * 7 - 1),
  };
}

export function toApplyTarget({ type, dates, startDate, intervalText, untilDate }: TargetForm): ApplyTarget {
  return type === 'dates'
    ? { type, dates }
    : { type, startDate, intervalWeeks: parseInterval(intervalText), untilDate };
}
