import { addDays, getNextDate, MAX_DATE, toDateParts, toWeekday, type DateString } from './dates';
import { revisePlan } from './plans';
import type { Plan, RepeatSeries } from './records';
import { fail, succeed, type Result } from './result';
import { createOccurrence } from './schedule';
import { findMatchingSegment, getRepeat, listLiveSegments } from './series';
import { createSegment } from './seriesEdits';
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

/** Returns the segments that continue the series in `records` from 0:00 on the date after each occurrence. */
export function createSecondSeries(
  records: readonly RepeatSeries[],
  { seriesId, startDate, endMin, scheduleUpdatedAt }: SecondSeriesOptions,
): Result<RepeatSeries[], 'monthlyOvernight'> {
  const segments = listLiveSegments(records).filter(
    ({ anchorDate }) => anchorDate >= startDate && anchorDate < MAX_DATE,
  );
  const isUnsupported = ({ freq, anchorDate }: RepeatSeries) =>
    freq === 'monthly' && toDateParts(anchorDate).day > MAX_OVERNIGHT_MONTH_DAY;
  if (segments.some(isUnsupported)) {
    return fail('monthlyOvernight');
  }
  return succeed(
    segments.map((segment) => {
      const repeat = getRepeat({ records, segment });
      const rule = {
        ...repeat,
        anchorDate: addDays(segment.anchorDate, 1),
        weekdays: repeat.weekdays.map((weekday) => toWeekday(weekday + 1)),
        weekStart: toWeekday(segment.weekStart + 1),
        untilDate: repeat.untilDate && addDays(repeat.untilDate, 1),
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
