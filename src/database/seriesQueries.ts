import { Q } from '@nozbe/watermelondb';

import { indexById } from '../domain/collections';
import { addDays, type DateRange } from '../domain/dates';
import { isContinuation } from '../domain/plans';
import type { AnyRecord, Plan, RepeatSeries } from '../domain/records';
import {
  compareSpanPrecedence,
  computeSchedule,
  listSegmentSpans,
  type Schedule,
  type SegmentSpan,
} from '../domain/schedule';
import { findMatchingSegment, type OpenedPlan, type OpenedSeries } from '../domain/series';
import { getOriginalDate } from '../domain/seriesIds';
import { MINUTES_PER_DAY } from '../domain/timeRange';
import type { Database } from './database';
import { getDatePlans, getPlan, getScheduleSource, getSegmentSpans, getStoredPlans } from './planQueries';
import { getRecords } from './reads';

export async function getSeriesRecords(
  database: Database,
  seriesId: string,
): Promise<Pick<OpenedSeries, 'records' | 'exceptions'>> {
  const [records, exceptions] = await Promise.all([
    getRecords(database, 'series', Q.where('series_id', seriesId)),
    getRecords(database, 'plan', Q.where('series_id', seriesId), Q.where('is_exception', true)),
  ]);
  return { records, exceptions };
}

/** Returns the displayed plan with `planId` and the series that it belongs to, or null. */
export async function getOpenedPlan(database: Database, planId: string): Promise<OpenedPlan | null> {
  const plan = await getPlan(database, planId);
  const originalDate = getOriginalDate(planId);
  if (!plan || plan.seriesId === null || originalDate === null) {
    return plan && { plan, series: null };
  }
  const { records, exceptions } = await getSeriesRecords(database, plan.seriesId);
  const segment = findMatchingSegment(records, originalDate);
  return { plan, series: segment && { records, exceptions, segment, originalDate } };
}

/** Returns the plan of the same activity that starts at the midnight at which `plan` ends, or null. */
export async function getContinuation(database: Database, plan: Plan): Promise<OpenedPlan | null> {
  if (plan.endMin !== MINUTES_PER_DAY) {
    return null;
  }
  const nextPlans = await getDatePlans(database, addDays(plan.date, 1));
  const continuation = nextPlans.find((next) => isContinuation(next, plan));
  return continuation ? getOpenedPlan(database, continuation.id) : null;
}

/** Returns the spans as they would be after committing `draftSeries`. Only the series in it are read. */
async function getDraftSpans(
  database: Database,
  draftSeries: readonly RepeatSeries[],
): Promise<SegmentSpan[]> {
  const spans = await getSegmentSpans(database);
  if (draftSeries.length === 0) {
    return spans;
  }
  const seriesIds = new Set(draftSeries.map(({ seriesId }) => seriesId));
  const storedSeries = await getRecords(database, 'series', Q.where('series_id', Q.oneOf([...seriesIds])));
  return [
    ...spans.filter(({ segment }) => !seriesIds.has(segment.seriesId)),
    ...listSegmentSpans([...indexById([...storedSeries, ...draftSeries]).values()]),
  ].sort(compareSpanPrecedence);
}

async function applyDraft(
  database: Database,
  storedPlans: readonly Plan[],
  range: DateRange,
  draftRecords: readonly AnyRecord[],
): Promise<Schedule> {
  const plans = indexById([...storedPlans, ...draftRecords.filter((record) => record.type === 'plan')]);
  const spans = await getDraftSpans(
    database,
    draftRecords.filter((record) => record.type === 'series'),
  );
  return computeSchedule([...plans.values()], spans, range);
}

/** Returns the schedule of `range` as it would be after committing `draftRecords`. */
export async function getDraftSchedule(
  database: Database,
  range: DateRange,
  draftRecords: readonly AnyRecord[],
): Promise<Schedule> {
  return applyDraft(database, await getStoredPlans(database, range), range, draftRecords);
}

/** Returns the occurrences in `range` that are not skipped now and would be after committing `draftRecords`. */
export async function getNewlySkippedOccurrences(
  database: Database,
  range: DateRange,
  draftRecords: readonly AnyRecord[],
): Promise<Plan[]> {
  const { storedPlans, spans } = await getScheduleSource(database, range);
  const current = computeSchedule(storedPlans, spans, range);
  const draft = await applyDraft(database, storedPlans, range, draftRecords);
  const skippedIds = new Set(current.skippedOccurrences.map(({ id }) => id));
  return draft.skippedOccurrences.filter(({ id }) => !skippedIds.has(id));
}

/** Returns a `scheduleUpdatedAt` after that of every segment, also if the clock has gone back. */
export async function getNextScheduleTimestamp(database: Database, nowMs: number): Promise<number> {
  const latestSpan = (await getSegmentSpans(database)).at(-1);
  return Math.max(nowMs, (latestSpan?.segment.scheduleUpdatedAt ?? 0) + 1);
}
