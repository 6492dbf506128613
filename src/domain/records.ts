import type { DateString, Weekday } from './dates';
import type { TimeRange } from './timeRange';

interface BaseRecord {
  /** Matches `[a-zA-Z0-9._]+` and is unique across record types. */
  id: string;
  /** Epoch milliseconds. Assigned by `commit`; strictly increasing for one id, unless it is retracted. */
  updatedAt: number;
  /** Tombstone flag. Rows are never removed, so that sync can propagate a deletion. */
  deleted: boolean;
}

/** The fields that plans, series and template blocks have in common. */
export interface BlockFields extends TimeRange {
  activityId: string;
  /** Empty when there is no note. */
  note: string;
  notify: boolean;
}

export interface Activity extends BaseRecord {
  type: 'activity';
  name: string;
  /** `#RRGGBB`, upper case. */
  color: string;
  icon: string | null;
  sortIndex: number;
  archived: boolean;
  createdAt: number;
}

export interface Plan extends BaseRecord, BlockFields {
  type: 'plan';
  date: DateString;
  seriesId: string | null;
  /** True if this stored record replaces the occurrence with the same id. */
  isException: boolean;
}

export type Frequency = 'daily' | 'weekly' | 'monthly';

export interface RecurrenceRule {
  freq: Frequency;
  interval: number;
  /** Weekly rules only. Empty means the weekday of `anchorDate`. */
  weekdays: Weekday[];
  anchorDate: DateString;
  /** Inclusive. */
  untilDate: DateString | null;
  weekStart: Weekday;
}

/** One segment of a series, in effect from `anchorDate`, or the marker that ends it at `anchorDate`. */
export interface RepeatSeries extends BaseRecord, BlockFields, RecurrenceRule {
  type: 'series';
  seriesId: string;
  /** When the times or the rule were last set. Of two overlapping occurrences, the newer is skipped. */
  scheduleUpdatedAt: number;
  isEndMarker: boolean;
}

export interface Template extends BaseRecord {
  type: 'template';
  name: string;
  kind: 'day' | 'week';
}

export interface TemplateBlock extends BaseRecord, BlockFields {
  type: 'templateBlock';
  templateId: string;
  /** 0 in a day template; the weekday in a week template. */
  dayOffset: Weekday;
}

export type AnyRecord = Activity | Plan | RepeatSeries | Template | TemplateBlock;

export type RecordType = AnyRecord['type'];

export type RecordOfType<Type extends RecordType> = Extract<AnyRecord, { type: Type }>;

export const RECORD_TYPES: readonly RecordType[] = [
  'activity',
  'series',
  'template',
  'templateBlock',
  'plan',
];

export interface RecordChange {
  /** Null if the record was not stored before. */
  before: AnyRecord | null;
  after: AnyRecord;
  /** True if `after` came from a backup and kept its `updatedAt`. */
  isImported?: boolean;
}

/** Returns true for a stored plan that no longer replaces its occurrence, which follows the series again. */
export function isUndoneException(record: AnyRecord): boolean {
  return record.type === 'plan' && record.seriesId !== null && !record.isException;
}

export const RETRACTED_UPDATED_AT = 0;

/**
 * Returns true for what an undone restore leaves of a record that it inserted and never uploaded. It
 * represents an absent record: it is not displayed, and sync prefers any other version.
 */
export function isRetracted(record: AnyRecord): boolean {
  return record.updatedAt === RETRACTED_UPDATED_AT && (record.deleted || isUndoneException(record));
}

export function pickBlockFields({ activityId, startMin, endMin, note, notify }: BlockFields): BlockFields {
  return { activityId, startMin, endMin, note, notify };
}

/** Serializes `record` with sorted keys, so that equal records give equal strings on every device. */
export function toCanonicalJson(record: AnyRecord): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

/** A field is a primitive or, for `weekdays`, an array of numbers. */
function isEqualValue(first: unknown, second: unknown): boolean {
  return Array.isArray(first) && Array.isArray(second) ? first.join() === second.join() : first === second;
}

/** Compares every field except `updatedAt`. */
export function hasEqualContent(first: AnyRecord, second: AnyRecord): boolean {
  return (Object.keys(first) as (keyof AnyRecord)[]).every(
    (key) => key === 'updatedAt' || isEqualValue(first[key], second[key]),
  );
}
