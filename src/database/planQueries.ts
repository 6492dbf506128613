import { Q } from '@nozbe/watermelondb';

import { addDays, isDateInRange, toSingleDateRange, type DateRange, type DateString } from '../domain/dates';
import { isLiveStoredPlan, isOvernightPair } from '../domain/plans';
import type { AnyRecord, Plan } from '../domain/records';
import {
  computeSchedule,
  listSegmentSpans,
  type Schedule,
  type ScheduleSource,
  type SegmentSpan,
} from '../domain/schedule';
import { getOriginalDate } from '../domain/seriesIds';
import type { Database, DatabaseChange } from './database';
import { getRecord, getRecords } from './reads';

export function getSegmentSpans(database: Database): Promise<SegmentSpan[]> {
  database.segmentSpans ??= getRecords(database, 'series', Q.where('deleted', false)).then(
    listSegmentSpans,
    (error) => {
      database.segmentSpans = null;
      throw error;
    },
  );
  return database.segmentSpans;
}

/** Returns the stored plans, including tombstones, whose date or original date is in `range`. */
export function getStoredPlans(database: Database, { startDate, endDate }: DateRange): Promise<Plan[]> {
  const isInRange = (column: string) =>
    Q.and(Q.where(column, Q.gte(startDate)), Q.where(column, Q.lte(endDate)));
  return getRecords(database, 'plan', Q.or(isInRange('date'), isInRange('original_date')));
}

export async function getScheduleSource(database: Database, range: DateRange): Promise<ScheduleSource> {
  const [storedPlans, spans] = await Promise.all([
    getStoredPlans(database, range),
    getSegmentSpans(database),
  ]);
  return { storedPlans, spans };
}

export async function getSchedule(database: Database, range: DateRange): Promise<Schedule> {
  const { storedPlans, spans } = await getScheduleSource(database, range);
  return computeSchedule(storedPlans, spans, range);
}

/** The single source of a range's plans for views, totals, overlap checks, notifications and widgets. */
export async function getPlans(database: Database, range: DateRange): Promise<Plan[]> {
  return (await getSchedule(database, range)).plans;
}

export function getDatePlans(database: Database, date: DateString): Promise<Plan[]> {
  return getPlans(database, toSingleDateRange(date));
}

/** Returns the displayed plan or occurrence with `planId`, or null. */
export async function getPlan(database: Database, planId: string): Promise<Plan | null> {
  const storedPlan = await getRecord(database, 'plan', planId);
  if (storedPlan && isLiveStoredPlan(storedPlan)) {
    return storedPlan;
  }
  const originalDate = getOriginalDate(planId);
  const datePlans = originalDate === null ? [] : await getDatePlans(database, originalDate);
  return datePlans.find((plan) => plan.id === planId) ?? null;
}

function isRecordInRange(record: AnyRecord | null, range: DateRange): boolean {
  if (record?.type !== 'plan') {
    return record?.type === 'series';
  }
  return isDateInRange(record.date, range) || isDateInRange(getOriginalDate(record.id) ?? record.date, range);
}

/** Returns true if `change` can alter the result of `getPlans` for `range`. */
export function affectsPlans(change: DatabaseChange, range: DateRange): boolean {
  return change.changes.some(
    ({ before, after }) => isRecordInRange(before, range) || isRecordInRange(after, range),
  );
}

/** Returns the plan on the date after `date` that is the second part of an overnight plan, or null. */
export async function getContinuationAfter(database: Database, date: DateString): Promise<Plan | null> {
  const plans = await getPlans(database, { startDate: date, endDate: addDays(date, 1) });
  return plans.find((next) => plans.some((plan) => isOvernightPair(plan, next))) ?? null;
}
