import type { Database } from '../database/database';
import { getDraftSchedule, getNewlySkippedOccurrences } from '../database/seriesQueries';
import { addDays, toSingleDateRange, type DateRange, type DateString } from '../domain/dates';
import { hasEqualBlockFields, type PlanParts } from '../domain/planInput';
import { revisePlan } from '../domain/plans';
import type { Plan, RepeatSeries } from '../domain/records';
import { fail, succeed } from '../domain/result';
import { createOccurrence } from '../domain/schedule';
import { findMatchingSegment, type OpenedSeries } from '../domain/series';
import { createEndMarker, getScopeStartDate, type SeriesEdit } from '../domain/seriesEdits';
import { getOriginalDate } from '../domain/seriesIds';
import type { AppContext } from './AppContext';

/** Skipped occurrences are counted within these distances of today and of the edited date. */
const SKIP_CHECK_PAST_DAY_COUNT = 3650;
const SKIP_CHECK_FUTURE_DAY_COUNT = 365;

export type DraftRecord = Plan | RepeatSeries;

/** The user's responses to the `unmatchedExceptions` and `datesSkipped` failures of an earlier attempt. */
export interface SeriesConfirmations {
  unmatchedExceptions?: 'keep' | 'delete';
  acceptsSkippedDates?: boolean;
}

/** Returns `parts` as the occurrences of `originalDate`, or none if that date does not match `records`. */
export function createPartOccurrences(
  records: readonly RepeatSeries[],
  secondSegments: readonly RepeatSeries[],
  originalDate: DateString,
  { first, second }: PlanParts,
): Plan[] {
  const segment = findMatchingSegment(records, originalDate);
  if (!segment) {
    return [];
  }
  const nextDate = addDays(originalDate, 1);
  const secondSegment = findMatchingSegment(secondSegments, nextDate);
  const firstOccurrence = { ...createOccurrence(segment, originalDate), ...first };
  return second && secondSegment
    ? [firstOccurrence, { ...createOccurrence(secondSegment, nextDate), ...second }]
    : [firstOccurrence];
}

/**
 * Returns the plan records that make each of `occurrences` display as given once `records` are committed.
 * An occurrence that its series produces anyway gets no exception, and its record in `exceptions` is undone.
 */
export async function draftOccurrenceRecords(
  database: Database,
  occurrences: readonly Plan[],
  records: readonly DraftRecord[],
  exceptions: readonly Plan[],
): Promise<Plan[]> {
  const planRecords: Plan[] = [];
  for (const occurrence of occurrences) {
    const range = toSingleDateRange(occurrence.date);
    const { plans } = await getDraftSchedule(database, range, [...records, occurrence]);
    if (!plans.some((plan) => plan.id === occurrence.id && hasEqualBlockFields(plan, occurrence))) {
      planRecords.push(revisePlan(occurrence, {}));
    } else if (exceptions.some(({ id }) => id === occurrence.id)) {
      planRecords.push(occurrence);
    }
  }
  return planRecords;
}

/** Returns the live exceptions whose original date matches `series` and does not match `nextRecords`. */
export function listUnmatchedExceptions(series: OpenedSeries, nextRecords: readonly RepeatSeries[]): Plan[] {
  return series.exceptions.filter((exception) => {
    const date = getOriginalDate(exception.id) ?? exception.date;
    return (
      !exception.deleted &&
      findMatchingSegment(series.records, date) &&
      !findMatchingSegment(nextRecords, date)
    );
  });
}

/** Returns the records that remove `scope` from `series`, opened at `plan`, and the other exceptions in it. */
export function draftSeriesEnd(plan: Plan, series: OpenedSeries, scope: SeriesEdit['scope']) {
  const marker = createEndMarker(series.segment, getScopeStartDate(series, scope));
  return {
    marker,
    tombstones: plan.isException ? [revisePlan(plan, { deleted: true })] : [],
    unmatched: listUnmatchedExceptions(series, [...series.records, marker]).filter(
      ({ id }) => id !== plan.id,
    ),
  };
}

/** Returns the tombstones that the user chose for `exceptions`, or a failure that requests the choice. */
export function resolveUnmatchedExceptions(exceptions: readonly Plan[], confirmations: SeriesConfirmations) {
  const choice = confirmations.unmatchedExceptions;
  if (exceptions.length > 0 && choice === undefined) {
    return { ...fail('unmatchedExceptions'), dates: exceptions.map(({ date }) => date).sort() };
  }
  return succeed(choice === 'delete' ? exceptions.map((plan) => revisePlan(plan, { deleted: true })) : []);
}

/** Returns the disjoint ranges around `dates`, from `minDate` on. A series can span millions of dates. */
function listSkipCheckRanges(minDate: DateString, dates: readonly DateString[]): DateRange[] {
  let uncheckedDate = minDate;
  return [...dates].sort().flatMap((date) => {
    const pastDate = addDays(date, -SKIP_CHECK_PAST_DAY_COUNT);
    const startDate = pastDate > uncheckedDate ? pastDate : uncheckedDate;
    const endDate = addDays(date, SKIP_CHECK_FUTURE_DAY_COUNT);
    if (startDate > endDate) {
      return [];
    }
    uncheckedDate = addDays(endDate, 1);
    return [{ startDate, endDate }];
  });
}

/** Returns the dates, from `startDate` on, on which committing `records` skips a further occurrence. */
export async function listNewlySkippedDates(
  { database, stores }: AppContext,
  records: readonly DraftRecord[],
  startDate: DateString,
  editedDate: DateString,
): Promise<DateString[]> {
  const ranges = listSkipCheckRanges(startDate, [stores.time.getState().today, editedDate]);
  const occurrences = await Promise.all(
    ranges.map((range) => getNewlySkippedOccurrences(database, range, records)),
  );
  return [...new Set(occurrences.flat().map(({ date }) => date))].sort();
}
