import { addDays, toSingleDateRange, type DateRange, type DateString, type Weekday } from '../domain/dates';
import { getChangedFields, type PlanFields } from '../domain/planInput';
import { revisePlan } from '../domain/plans';
import type { Frequency, RepeatSeries } from '../domain/records';
import { listSegmentSpans, listSpanDates } from '../domain/schedule';
import type { OpenedPlan, Repeat } from '../domain/series';
import { createSegment, reviseSeries } from '../domain/seriesEdits';
import { getOriginalDate } from '../domain/seriesIds';
import type { Database } from './database';
import { getDraftSchedule } from './seriesQueries';

const PREVIEW_DAY_COUNT = 90;
const NEXT_DATE_COUNT = 5;
const DRAFT_SERIES_ID = 'draft';
const MAX_CYCLE_DAY_COUNTS: Record<Frequency, number> = { daily: 1, weekly: 7, monthly: 31 };

/** The sparsest rule, February 29, matches one cycle in four, and less often around a century. */
const LOOKAHEAD_CYCLE_COUNT = 30;

export interface RepeatPreviewRequest {
  opened: OpenedPlan | null;
  fields: PlanFields;
  /** Must be valid. */
  repeat: Repeat;
  weekStart: Weekday;
  today: DateString;
}

export interface RepeatPreview {
  nextDates: { date: DateString; isSkipped: boolean }[];
  /** The length of the range that `skippedCount` covers. */
  dayCount: number;
  skippedCount: number;
}

function draftSeriesRecords({ opened, fields, repeat, weekStart }: RepeatPreviewRequest): RepeatSeries[] {
  const scheduleUpdatedAt = Number.MAX_SAFE_INTEGER;
  if (!opened?.series) {
    const rule = { ...repeat, anchorDate: fields.date, weekStart };
    return [createSegment(DRAFT_SERIES_ID, fields, rule, scheduleUpdatedAt)];
  }
  const changes = getChangedFields(opened.plan, fields);
  return reviseSeries(opened.series, { scope: 'following', changes, repeat, scheduleUpdatedAt });
}

/** Returns what saving `request.repeat` would give from today or from the plan's date, whichever is later. */
export async function getRepeatPreview(
  database: Database,
  request: RepeatPreviewRequest,
): Promise<RepeatPreview> {
  const { opened, fields, repeat, today } = request;
  const series = opened?.series;
  const seriesId = series?.segment.seriesId ?? DRAFT_SERIES_ID;
  const seriesRecords = draftSeriesRecords(request);
  const tombstones = opened && !series ? [revisePlan(opened.plan, { deleted: true })] : [];

  async function countSkipped(range: DateRange): Promise<number> {
    const schedule = await getDraftSchedule(database, range, [...seriesRecords, ...tombstones]);
    return schedule.skippedOccurrences.filter((plan) => plan.seriesId === seriesId).length;
  }

  const anchorDate = series?.originalDate ?? fields.date;
  const startDate = anchorDate > today ? anchorDate : today;
  const endDate = addDays(startDate, PREVIEW_DAY_COUNT - 1);
  const lookaheadDayCount = LOOKAHEAD_CYCLE_COUNT * repeat.interval * MAX_CYCLE_DAY_COUNTS[repeat.freq];
  const deletedDates = new Set(
    series?.exceptions.filter((plan) => plan.deleted).map((plan) => getOriginalDate(plan.id)),
  );
  const dates = listSegmentSpans(seriesRecords)
    .flatMap((span) => listSpanDates(span, startDate, addDays(endDate, lookaheadDayCount)))
    .filter((date) => !deletedDates.has(date))
    .sort()
    .slice(0, NEXT_DATE_COUNT);
  return {
    nextDates: await Promise.all(
      dates.map(async (date) => ({ date, isSkipped: (await countSkipped(toSingleDateRange(date))) > 0 })),
    ),
    dayCount: PREVIEW_DAY_COUNT,
    skippedCount: await countSkipped({ startDate, endDate }),
  };
}
