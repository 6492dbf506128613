import { addDays, getWeekday, type DateString } from './dates';
import { isValidInterval } from './intervals';
import type { Plan, RecurrenceRule, RepeatSeries } from './records';
import { listOccurrenceDates } from './recurrence';
import { listSegmentSpans, listSpanDates } from './schedule';

export type SeriesScope = 'one' | 'following' | 'all';

/** The part of a recurrence rule that the user sets. `weekdays` is empty unless `freq` is 'weekly'. */
export type Repeat = Pick<RecurrenceRule, 'freq' | 'interval' | 'weekdays' | 'untilDate'>;

export type RepeatError = 'intervalInvalid' | 'weekdaysEmpty' | 'untilBeforeStart' | 'noOccurrences';

/** A series, as seen from one of its occurrences. */
export interface OpenedSeries {
  /** Every segment and end marker, including tombstones. */
  records: readonly RepeatSeries[];
  /** Every stored exception, including tombstones. */
  exceptions: readonly Plan[];
  /** The segment in effect on `originalDate`. */
  segment: RepeatSeries;
  /** The date in the occurrence's id. */
  originalDate: DateString;
}

export interface OpenedPlan {
  plan: Plan;
  /** Null for a standalone plan, and for a kept exception whose original date no longer matches its series. */
  series: OpenedSeries | null;
}

/** Returns the segment among one series' `records` that has an occurrence on `date`, or null. */
export function findMatchingSegment(records: readonly RepeatSeries[], date: DateString): RepeatSeries | null {
  return (
    listSegmentSpans(records).find((span) => listSpanDates(span, date, date).length > 0)?.segment ?? null
  );
}

export function isLiveSegment(record: RepeatSeries): boolean {
  return !record.deleted && !record.isEndMarker;
}

export function isLiveEndMarker(record: RepeatSeries): boolean {
  return !record.deleted && record.isEndMarker;
}

export function listLiveSegments(records: readonly RepeatSeries[]): RepeatSeries[] {
  return records.filter(isLiveSegment);
}

export function getFirstAnchorDate(records: readonly RepeatSeries[]): DateString {
  return records.map((record) => record.anchorDate).reduce((first, date) => (date < first ? date : first));
}

/** Returns the repeat of `segment` with explicit weekdays. An end marker in `records` is its end date. */
export function getRepeat({ records, segment }: Pick<OpenedSeries, 'records' | 'segment'>): Repeat {
  const endDates = records.filter(isLiveEndMarker).map((marker) => addDays(marker.anchorDate, -1));
  if (segment.untilDate !== null) {
    endDates.push(segment.untilDate);
  }
  const weekdays = segment.weekdays.length > 0 ? segment.weekdays : [getWeekday(segment.anchorDate)];
  return normalizeRepeat({ ...segment, weekdays, untilDate: endDates.sort()[0] ?? null });
}

export function normalizeRepeat({ freq, interval, weekdays, untilDate }: Repeat): Repeat {
  return { freq, interval, weekdays: freq === 'weekly' ? [...new Set(weekdays)].sort() : [], untilDate };
}

/** Compares `freq`, `interval` and `weekdays`. A different `untilDate` is not a different rule. */
export function hasEqualRule(first: Repeat, second: Repeat): boolean {
  return (
    first.freq === second.freq &&
    first.interval === second.interval &&
    normalizeRepeat(first).weekdays.join() === normalizeRepeat(second).weekdays.join()
  );
}

export function isEqualRepeat(first: Repeat | null, second: Repeat | null): boolean {
  if (first === null || second === null) {
    return first === second;
  }
  return hasEqualRule(first, second) && first.untilDate === second.untilDate;
}

export function findRepeatError(rule: RecurrenceRule): RepeatError | null {
  if (!isValidInterval(rule.interval)) {
    return 'intervalInvalid';
  }
  if (rule.freq === 'weekly' && rule.weekdays.length === 0) {
    return 'weekdaysEmpty';
  }
  if (rule.untilDate === null) {
    return null;
  }
  if (rule.untilDate < rule.anchorDate) {
    return 'untilBeforeStart';
  }
  // A daily or monthly rule matches its anchor; a weekly one matches within one cycle of it.
  const cycleEndDate = addDays(rule.anchorDate, rule.interval * 7);
  return listOccurrenceDates(rule, rule.anchorDate, cycleEndDate).length === 0 ? 'noOccurrences' : null;
}
