import { addDays, getNextDate, MAX_DATE, toDateParts, toWeekday, type DateString } from './dates';
import { revisePlan } from './plans';
import type { Frequency, Plan, RepeatSeries } from './records';
import { fail, succeed, type Result } from './result';
import { createOccurrence } from './schedule';
import {
  findMatchingSegment,
  getRepeat,
  hasEqualRule,
  listLiveSegments,
  type OpenedSeries,
  type Repeat,
} from './series';
import { createSegment, getScopeStartDate, reviseSeries, type SeriesEdit } from './seriesEdits';
import { getOriginalDate } from './seriesIds';
import { MINUTES_PER_DAY } from './timeRange';

/** The day after a later one is in the same month in some months and in the next month in others. */
const MAX_OVERNIGHT_MONTH_DAY = 27;

interface SecondSeriesOptions {
  seriesId: string;
  /** Segments of the first series with an earlier anchor get no counterpart. */
  startDate: DateString;
  endMin: number;
  scheduleUpdatedAt: number;
}

function canRepeatOvernight(freq: Frequency, anchorDate: DateString): boolean {
  return freq !== 'monthly' || toDateParts(anchorDate).day <= MAX_OVERNIGHT_MONTH_DAY;
}

/** Returns `repeat` one day later. */
function shiftRepeat(repeat: Repeat): Repeat {
  return {
    ...repeat,
    weekdays: repeat.weekdays.map((weekday) => toWeekday(weekday + 1)),
    untilDate: repeat.untilDate && addDays(repeat.untilDate, 1),
  };
}

/** Returns the segments that continue the series in `records` from 0:00 on the date after each occurrence. */
export function createSecondSeries(
  records: readonly RepeatSeries[],
  { seriesId, startDate, endMin, scheduleUpdatedAt }: SecondSeriesOptions,
): Result<RepeatSeries[], 'monthlyOvernight'> {
  const segments = listLiveSegments(records).filter(
    ({ anchorDate }) => anchorDate >= startDate && anchorDate < MAX_DATE,
  );
  if (!segments.every(({ freq, anchorDate }) => canRepeatOvernight(freq, anchorDate))) {
    return fail('monthlyOvernight');
  }
  return succeed(
    segments.map((segment) => {
      const rule = {
        ...shiftRepeat(getRepeat({ records, segment })),
        anchorDate: addDays(segment.anchorDate, 1),
        weekStart: toWeekday(segment.weekStart + 1),
      };
      return createSegment(
        seriesId,
        { ...segment, startMin: 0, endMin, notify: false },
        rule,
        scheduleUpdatedAt,
      );
    }),
  );
}

/** Returns true if `second` is another series, opened at the occurrence on the date after that of `first`. */
export function isSecondSeries(second: OpenedSeries, first: OpenedSeries): boolean {
  return (
    second.segment.seriesId !== first.segment.seriesId &&
    second.originalDate === getNextDate(first.originalDate)
  );
}

function getLastDate({ untilDate }: Repeat): DateString {
  return untilDate ?? MAX_DATE;
}

/** Returns true if `date` is before the first segment of `series` or after its end date. */
export function isOutsideSeries(date: DateString, series: OpenedSeries): boolean {
  return date < getScopeStartDate(series, 'all') || date > getLastDate(getRepeat(series));
}

/** Returns true if `edit` gives the same times to every segment of `series` in its scope. */
export function replacesTimes(series: OpenedSeries, edit: SeriesEdit): boolean {
  return edit.changes.endMin !== undefined || !hasEqualRule(getRepeat(series), edit.repeat);
}

/** A second series that ends before `first` is extended only if `edit` makes the later plans overnight again. */
function getSecondUntilDate(second: OpenedSeries, first: OpenedSeries, edit: SeriesEdit): DateString | null {
  const current = getRepeat(second);
  const previous = shiftRepeat(getRepeat(first));
  const edited = shiftRepeat(edit.repeat);
  const followsEdit =
    getLastDate(current) < getLastDate(previous)
      ? replacesTimes(first, edit) || getLastDate(edited) < getLastDate(current)
      : edited.untilDate !== previous.untilDate;
  return followsEdit ? edited.untilDate : current.untilDate;
}

/**
 * Returns every record of `second` after `edit`, whose `changes` are those of the part after midnight and
 * whose `repeat` is that of `first`. The rule of `second` changes only if that of `first` does.
 */
export function reviseSecondSeries(
  second: OpenedSeries,
  first: OpenedSeries,
  edit: SeriesEdit,
): Result<RepeatSeries[], 'monthlyOvernight'> {
  if (!canRepeatOvernight(edit.repeat.freq, first.originalDate)) {
    return fail('monthlyOvernight');
  }
  const rule = hasEqualRule(getRepeat(first), edit.repeat) ? getRepeat(second) : shiftRepeat(edit.repeat);
  const untilDate = getSecondUntilDate(second, first, edit);
  return succeed(reviseSeries(second, { ...edit, repeat: { ...rule, untilDate } }));
}

/** Returns a tombstone in the second series for each of `exceptions` that does not end at its own midnight. */
export function suppressDetachedParts(
  exceptions: readonly Plan[],
  secondSegments: readonly RepeatSeries[],
): Plan[] {
  return exceptions.flatMap((exception) => {
    const originalDate = getOriginalDate(exception.id) ?? exception.date;
    const endsAtMidnight =
      !exception.deleted && exception.date === originalDate && exception.endMin === MINUTES_PER_DAY;
    const nextDate = getNextDate(originalDate);
    if (endsAtMidnight || nextDate === null) {
      return [];
    }
    const segment = findMatchingSegment(secondSegments, nextDate);
    return segment ? [revisePlan(createOccurrence(segment, nextDate), { deleted: true })] : [];
  });
}
