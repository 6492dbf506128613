import { groupBy, indexById } from '../collections';
import { MAX_DATE, type DateString } from '../dates';
import type { RepeatSeries } from '../records';
import { listSegmentSpans, type SegmentSpan } from '../schedule';
import { isLiveEndMarker, isLiveSegment } from '../series';
import { hasOverlap } from '../timeRange';
import type { RecordSet } from './RecordSet';

/** Returns the ids of the current series that were created, or given other times or another rule, since the backup. */
export function getRescheduledSeriesIds(backup: RecordSet, current: RecordSet): Set<string> {
  const toKey = (segment: RepeatSeries) => `${segment.seriesId} ${segment.scheduleUpdatedAt}`;
  const backupKeys = new Set(backup.listRecords('series').map(toKey));
  const segments = current.spans.map(({ segment }) => segment);
  return new Set(
    segments.filter((segment) => !backupKeys.has(toKey(segment))).map(({ seriesId }) => seriesId),
  );
}

/** Returns the writes for one series. A deleted segment was replaced, unless the series has no live segment left. */
function restoreOneSeries(backupRecords: RepeatSeries[], currentRecords: RepeatSeries[], current: RecordSet) {
  const [backupEndDate = MAX_DATE] = backupRecords
    .filter(isLiveEndMarker)
    .map(({ anchorDate }) => anchorDate)
    .sort();
  const earlierEndMarkers = currentRecords.filter(
    (record) =>
      isLiveEndMarker(record) && record.anchorDate < backupEndDate && backupRecords.some(isLiveSegment),
  );
  const hasLiveSegment = currentRecords.some(isLiveSegment);
  const shouldRevive = (record: RepeatSeries) =>
    !record.deleted &&
    current.getRecord('series', record.id)?.deleted &&
    (!hasLiveSegment || (record.isEndMarker && earlierEndMarkers.length > 0));
  return [
    ...backupRecords.filter((record) => !current.hasRecord(record.id) || shouldRevive(record)),
    ...earlierEndMarkers.map((marker) => ({ ...marker, deleted: true })),
  ];
}

function getLastDate({ segment, lastDate }: SegmentSpan): DateString {
  return [lastDate ?? MAX_DATE, segment.untilDate ?? MAX_DATE].sort()[0]!;
}

/** Returns true if, on a date that it gains by the restore, `span` may displace an occurrence of `other`. */
function canDisplace(span: SegmentSpan, previous: SegmentSpan | undefined, other: SegmentSpan): boolean {
  const lastSharedDate = [getLastDate(span), getLastDate(other)].sort()[0]!;
  return (
    span.segment.seriesId !== other.segment.seriesId &&
    span.segment.scheduleUpdatedAt <= other.segment.scheduleUpdatedAt &&
    hasOverlap(span.segment, other.segment) &&
    lastSharedDate >= span.segment.anchorDate &&
    lastSharedDate >= other.segment.anchorDate &&
    (!previous || lastSharedDate > getLastDate(previous))
  );
}

/**
 * Of two overlapping occurrences, the one with the later `scheduleUpdatedAt` is skipped. A restored segment
 * therefore gets a later value than each series that was scheduled at an overlapping time since the backup.
 */
function lowerPrecedence(writes: RepeatSeries[], backup: RecordSet, current: RecordSet): RepeatSeries[] {
  const rescheduledIds = getRescheduledSeriesIds(backup, current);
  const rescheduledSpans = current.spans.filter(({ segment }) => rescheduledIds.has(segment.seriesId));
  const previousById = new Map(current.spans.map((span) => [span.segment.id, span]));
  const recordById = indexById([...current.listRecords('series'), ...writes]);
  let scheduleUpdatedAt = Math.max(...rescheduledSpans.map(({ segment }) => segment.scheduleUpdatedAt));
  return listSegmentSpans([...recordById.values()])
    .filter((span) =>
      rescheduledSpans.some((other) => canDisplace(span, previousById.get(span.segment.id), other)),
    )
    .map(({ segment }) => ({ ...segment, scheduleUpdatedAt: ++scheduleUpdatedAt }));
}

/** Returns the series records to store. If an id occurs twice, the last record applies. */
export function restoreSeries(backup: RecordSet, current: RecordSet): RepeatSeries[] {
  const currentBySeriesId = groupBy(current.listRecords('series'), (record) => record.seriesId);
  const writes = [...groupBy(backup.listRecords('series'), (record) => record.seriesId)].flatMap(
    ([seriesId, records]) => restoreOneSeries(records, currentBySeriesId.get(seriesId) ?? [], current),
  );
  return [...writes, ...lowerPrecedence(writes, backup, current)];
}
