import * as v from 'valibot';

import { isValidDate, WEEKDAYS } from './dates';
import type { AnyRecord } from './records';
import { getEndMarkerId, getOccurrenceId, getOriginalDate, getSegmentId } from './seriesIds';
import { isWithinLength, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './text';
import { isValidTimeRange } from './timeRange';

export const MAX_REPEAT_INTERVAL = 99;

const id = v.pipe(v.string(), v.regex(/^[a-zA-Z0-9][a-zA-Z0-9._]{0,254}$/));
const date = v.pipe(v.string(), v.check(isValidDate));
const timestamp = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const weekday = v.picklist(WEEKDAYS);
const name = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check((text) => isWithinLength(text, MAX_NAME_LENGTH)),
);

const baseEntries = { id, updatedAt: timestamp, deleted: v.boolean() };
const blockEntries = {
  ...baseEntries,
  activityId: id,
  startMin: v.number(),
  endMin: v.number(),
  note: v.pipe(
    v.string(),
    v.check((text) => isWithinLength(text, MAX_NOTE_LENGTH)),
  ),
  notify: v.boolean(),
};

/** Edits address a series' records by derived ids, so a record with any other id could not be replaced. */
function hasConsistentId(record: AnyRecord): boolean {
  if (record.type === 'series') {
    const getId = record.isEndMarker ? getEndMarkerId : getSegmentId;
    return !record.seriesId.includes('_') && record.id === getId(record.seriesId, record.anchorDate);
  }
  if (record.type !== 'plan') {
    return true;
  }
  const originalDate = getOriginalDate(record.id);
  if (record.seriesId === null || originalDate === null) {
    return record.seriesId === null && originalDate === null;
  }
  return isValidDate(originalDate) && record.id === getOccurrenceId(record.seriesId, originalDate);
}

/** Validates a record from an untrusted source: a sync payload or a backup file. */
export const recordSchema: v.GenericSchema<unknown, AnyRecord> = v.pipe(
  v.variant('type', [
    v.object({
      ...baseEntries,
      type: v.literal('activity'),
      name,
      color: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/)),
      icon: v.nullable(v.pipe(v.string(), v.maxLength(64))),
      sortIndex: v.pipe(v.number(), v.safeInteger()),
      archived: v.boolean(),
      createdAt: timestamp,
    }),
    v.object({
      ...blockEntries,
      type: v.literal('plan'),
      date,
      seriesId: v.nullable(id),
      isException: v.boolean(),
    }),
    v.object({
      ...blockEntries,
      type: v.literal('series'),
      seriesId: id,
      freq: v.picklist(['daily', 'weekly', 'monthly']),
      interval: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_REPEAT_INTERVAL)),
      weekdays: v.pipe(v.array(weekday), v.maxLength(7)),
      anchorDate: date,
      untilDate: v.nullable(date),
      weekStart: weekday,
      scheduleUpdatedAt: timestamp,
      isEndMarker: v.boolean(),
    }),
    v.object({ ...baseEntries, type: v.literal('template'), name, kind: v.picklist(['day', 'week']) }),
    v.object({ ...blockEntries, type: v.literal('templateBlock'), templateId: id, dayOffset: weekday }),
  ]),
  v.check(
    (record) => !('startMin' in record) || isValidTimeRange(record),
    'Invalid startMin or endMin; expected integers with 0 <= startMin < endMin <= 1440',
  ),
  v.check(
    (record) => hasConsistentId(record),
    'Invalid id; expected the one that seriesId and the date give',
  ),
);
