import { Q } from '@nozbe/watermelondb';

import { indexById } from '../domain/collections';
import { addDays, type DateRange } from '../domain/dates';
import { isContinuation } from '../domain/plans';
import type { Plan, RepeatSeries } from '../domain/records';
import { computeSchedule, listSegmentSpans, type Schedule } from '../domain/schedule';
import { findMatchingSegment, type OpenedPlan, type OpenedSeries } from '../domain/series';
import { getOriginalDate } from '../domain/seriesIds';
import { MINUTES_PER_DAY } from '../domain/timeRange';
import type { Database } from './database';
import { getDatePlans, getPlan, getSegmentSpans, getStoredPlans } from './planQueries';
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

/** Returns the schedule of `range` as it would be after committing `draftRecords`. */
export async function getDraftSchedule(
  database: Database,
  range: DateRange,
  draftRecords: readonly (Plan | RepeatSeries)[],
): Promise<Schedule> {
  const [storedPlans, storedSeries] = await Promise.all([
    getStoredPlans(database, range),
    getRecords(database, 'series', Q.where('deleted', false)),
  ]);
  const records = [...indexById([...storedPlans, ...storedSeries, ...draftRecords]).values()];
  const spans = listSegmentSpans(records.filter((record) => record.type === 'series'));
  return computeSchedule(
    records.filter((record) => record.type === 'plan'),
    spans,
    range,
  );
}

/** Returns a `scheduleUpdatedAt` after that of every segment, also if the clock has gone back. */
export async function getNextScheduleTimestamp(database: Database, nowMs: number): Promise<number> {
  const latestSpan = (await getSegmentSpans(database)).at(-1);
  return Math.max(nowMs, (latestSpan?.segment.scheduleUpdatedAt ?? 0) + 1);
}
