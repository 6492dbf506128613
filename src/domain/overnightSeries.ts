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
import { createSegment, reviseSeries, type SeriesEdit } from './seriesEdits';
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

/**
 * Returns every record of `second` after `edit`, whose `changes` are those of the part after midnight and
 * whose `repeat` is that of `first`. The rule and the end date of `second` change only if those of `first` do.
 */
export function reviseSecondSeries(
  second: OpenedSeries,
  first: OpenedSeries,
  edit: SeriesEdit,
): Result<RepeatSeries[], 'monthlyOvernight'> {
  if (!canRepeatOvernight(edit.repeat.freq, first.originalDate)) {
    return fail('monthlyOvernight');
  }
  const firstRepeat = getRepeat(first);
  const currentRepeat = getRepeat(second);
  const shiftedRepeat = shiftRepeat(edit.repeat);
  const rule = hasEqualRule(firstRepeat, edit.repeat) ? currentRepeat : shiftedRepeat;
  const { untilDate } = firstRepeat.untilDate === edit.repeat.untilDate ? currentRepeat : shiftedRepeat;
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
