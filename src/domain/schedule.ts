import { compareStrings, groupBy } from './collections';
import { addDays, isDateInRange, type DateRange, type DateString } from './dates';
import { comparePlans, isLiveStoredPlan } from './plans';
import type { Plan, RepeatSeries } from './records';
import { listOccurrenceDates } from './recurrence';
import { getOccurrenceId } from './seriesIds';
import { hasOverlap } from './timeRange';

/** A live segment and the last date on which it is in effect; null if there is no such limit. */
export interface SegmentSpan {
  segment: RepeatSeries;
  lastDate: DateString | null;
}

/** The arguments of `computeSchedule` for one range. */
export interface ScheduleSource {
  storedPlans: readonly Plan[];
  spans: readonly SegmentSpan[];
}

export interface Schedule {
  /** Stored plans and computed occurrences, ordered by date and start. */
  plans: Plan[];
  /** Occurrences that are not displayed because they overlap one of `plans`. */
  skippedOccurrences: Plan[];
}

/** Of two overlapping occurrences, that of the span that sorts first is displayed. */
export function compareSpanPrecedence(first: SegmentSpan, second: SegmentSpan): number {
  return (
    first.segment.scheduleUpdatedAt - second.segment.scheduleUpdatedAt ||
    compareStrings(first.segment.id, second.segment.id)
  );
}

/**
 * Resolves series records to spans in precedence order. A segment ends before the next live segment
 * of its series and before the earliest live end marker; it has no span if that leaves no date.
 */
export function listSegmentSpans(seriesRecords: readonly RepeatSeries[]): SegmentSpan[] {
  const liveRecords = seriesRecords.filter((record) => !record.deleted);
  const spans: SegmentSpan[] = [];
  for (const records of groupBy(liveRecords, (record) => record.seriesId).values()) {
    for (const segment of records.filter((record) => !record.isEndMarker)) {
      const [stopDate] = records
        .filter((other) => other.isEndMarker || other.anchorDate > segment.anchorDate)
        .map((other) => other.anchorDate)
        .sort();
      if (stopDate === undefined) {
        spans.push({ segment, lastDate: null });
      } else if (stopDate > segment.anchorDate) {
        spans.push({ segment, lastDate: addDays(stopDate, -1) });
      }
    }
  }
  return spans.sort(compareSpanPrecedence);
}

export function listSpanDates(
  { segment, lastDate }: SegmentSpan,
  startDate: DateString,
  endDate: DateString,
): DateString[] {
  return listOccurrenceDates(
    segment,
    startDate,
    lastDate !== null && lastDate < endDate ? lastDate : endDate,
  );
}

export function createOccurrence(segment: RepeatSeries, date: DateString): Plan {
  return {
    type: 'plan',
    id: getOccurrenceId(segment.seriesId, date),
    date,
    activityId: segment.activityId,
    startMin: segment.startMin,
    endMin: segment.endMin,
    note: segment.note,
    notify: segment.notify,
    seriesId: segment.seriesId,
    isException: false,
    updatedAt: segment.updatedAt,
    deleted: false,
  };
}

/**
 * Computes the plans of `range` from synced records alone, so every device displays the same result.
 * `storedPlans` must include tombstones, and exceptions whose original date is in `range`.
 */
export function computeSchedule(
  storedPlans: readonly Plan[],
  spans: readonly SegmentSpan[],
  range: DateRange,
): Schedule {
  const exceptionIds = new Set(storedPlans.filter((plan) => plan.isException).map((plan) => plan.id));
  const plans = storedPlans.filter((plan) => isLiveStoredPlan(plan) && isDateInRange(plan.date, range));
  const plansByDate = groupBy(plans, (plan) => plan.date);
  const skippedOccurrences: Plan[] = [];

  // Most series of a long history have ended; this keeps them out of the loop.
  const openSpans = spans.filter(
    ({ segment }) => segment.untilDate === null || segment.untilDate >= range.startDate,
  );
  for (const span of openSpans) {
    for (const date of listSpanDates(span, range.startDate, range.endDate)) {
      const occurrence = createOccurrence(span.segment, date);
      if (exceptionIds.has(occurrence.id)) {
        continue;
      }
      const datePlans = plansByDate.get(date) ?? [];
      if (datePlans.some((plan) => hasOverlap(plan, occurrence))) {
        skippedOccurrences.push(occurrence);
      } else {
        datePlans.push(occurrence);
        plansByDate.set(date, datePlans);
        plans.push(occurrence);
      }
    }
  }
  return { plans: plans.sort(comparePlans), skippedOccurrences };
}
