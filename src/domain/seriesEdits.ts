import { indexById } from './collections';
import {
  addDays,
  addMonths,
  getWeekColumn,
  toDateParts,
  toDayNumber,
  toMonthIndex,
  type DateString,
} from './dates';
import { pickBlockFields, type BlockFields, type RecurrenceRule, type RepeatSeries } from './records';
import {
  getFirstAnchorDate,
  getRepeat,
  hasEqualRule,
  listLiveSegments,
  normalizeRepeat,
  type OpenedSeries,
  type Repeat,
  type SeriesScope,
} from './series';
import { getEndMarkerId, getSegmentId } from './seriesIds';

export interface SeriesEdit {
  scope: Exclude<SeriesScope, 'one'>;
  /** Only the fields that the user changed. */
  changes: Partial<BlockFields>;
  repeat: Repeat;
  /** Assigned to each segment whose times or rule change. */
  scheduleUpdatedAt: number;
}

export function createSegment(
  seriesId: string,
  fields: BlockFields,
  rule: RecurrenceRule,
  scheduleUpdatedAt: number,
): RepeatSeries {
  return {
    type: 'series',
    id: getSegmentId(seriesId, rule.anchorDate),
    seriesId,
    ...pickBlockFields(fields),
    ...normalizeRepeat(rule),
    anchorDate: rule.anchorDate,
    weekStart: rule.weekStart,
    scheduleUpdatedAt,
    isEndMarker: false,
    updatedAt: 0,
    deleted: false,
  };
}

export function createEndMarker(segment: RepeatSeries, date: DateString): RepeatSeries {
  return { ...segment, id: getEndMarkerId(segment.seriesId, date), anchorDate: date, isEndMarker: true };
}

/** Returns the first date that an edit with `scope` can change. */
export function getScopeStartDate(series: OpenedSeries, scope: SeriesEdit['scope']): DateString {
  return scope === 'all' ? getFirstAnchorDate(listLiveSegments(series.records)) : series.originalDate;
}

/** Returns the earliest anchor, not before `minDate`, from which `rule` keeps its dates. */
function getEarliestAnchorDate(rule: RecurrenceRule, minDate: DateString): DateString {
  const { anchorDate, interval } = rule;
  const dayCount = toDayNumber(anchorDate) - toDayNumber(minDate);
  if (rule.freq === 'daily') {
    return addDays(minDate, dayCount % interval);
  }
  if (rule.freq === 'weekly') {
    const column = getWeekColumn(anchorDate, rule.weekStart);
    const cycleCount = Math.floor((dayCount + 6 - column) / (interval * 7));
    const firstWeekStartDate = addDays(anchorDate, -column - cycleCount * interval * 7);
    return firstWeekStartDate > minDate ? firstWeekStartDate : minDate;
  }
  let earliestDate = anchorDate;
  const maxMonthCount = toMonthIndex(anchorDate) - toMonthIndex(minDate);
  for (let monthCount = interval; monthCount <= maxMonthCount; monthCount += interval) {
    const date = addMonths(anchorDate, -monthCount);
    if (date >= minDate && toDateParts(date).day === toDateParts(anchorDate).day) {
      earliestDate = date;
    }
  }
  return earliestDate;
}

/** One segment with the new rule, in phase with the opened occurrence, replaces the segments in scope. */
function replaceRule(series: OpenedSeries, edit: SeriesEdit): RepeatSeries[] {
  const { segment, originalDate } = series;
  const startDate = getScopeStartDate(series, edit.scope);
  const { weekStart, untilDate } = segment;
  const rule = { ...edit.repeat, anchorDate: originalDate, weekStart, untilDate };
  const tombstones = listLiveSegments(series.records)
    .filter(({ anchorDate }) => anchorDate >= startDate)
    .map((replaced) => ({ ...replaced, deleted: true }));
  const replacement = createSegment(
    segment.seriesId,
    { ...segment, ...edit.changes },
    { ...rule, anchorDate: getEarliestAnchorDate(rule, startDate) },
    edit.scheduleUpdatedAt,
  );
  return [...tombstones, replacement];
}

/** Applies the changed fields to every segment in scope. 'following' starts a segment at the opened date. */
function changeFields(series: OpenedSeries, edit: SeriesEdit): RepeatSeries[] {
  if (Object.keys(edit.changes).length === 0) {
    return [];
  }
  const { segment, originalDate } = series;
  const liveSegments = listLiveSegments(series.records);
  const followingSegments = [
    { ...segment, id: getSegmentId(segment.seriesId, originalDate), anchorDate: originalDate },
    ...liveSegments.filter(({ anchorDate }) => anchorDate > originalDate),
  ];
  return (edit.scope === 'all' ? liveSegments : followingSegments).map((previous) => {
    const next = { ...previous, ...edit.changes };
    const hasEqualTimes = next.startMin === previous.startMin && next.endMin === previous.endMin;
    return hasEqualTimes ? next : { ...next, scheduleUpdatedAt: edit.scheduleUpdatedAt };
  });
}

/** Copies `untilDate` to a live segment, or tombstones a live end marker that would end the series earlier. */
function applyUntilDate(record: RepeatSeries, untilDate: DateString | null): RepeatSeries {
  if (record.deleted) {
    return record;
  }
  if (record.isEndMarker) {
    return { ...record, deleted: untilDate === null || record.anchorDate <= untilDate };
  }
  return { ...record, untilDate };
}

/** Returns every record of `series` after `edit`. `commit` writes only those that differ. */
export function reviseSeries(series: OpenedSeries, edit: SeriesEdit): RepeatSeries[] {
  const previousRepeat = getRepeat(series);
  const revisedRecords = hasEqualRule(previousRepeat, edit.repeat)
    ? changeFields(series, edit)
    : replaceRule(series, edit);
  const records = [...indexById([...series.records, ...revisedRecords]).values()];
  const { untilDate } = edit.repeat;
  return untilDate === previousRepeat.untilDate
    ? records
    : records.map((record) => applyUntilDate(record, untilDate));
}
