import type { Weekday } from '../domain/dates';
import type {
  AnyRecord,
  BlockFields,
  Frequency,
  RecordOfType,
  RecordType,
  Template,
} from '../domain/records';
import { getOriginalDate } from '../domain/seriesIds';

/** Column values by column name. SQLite returns booleans as 0 and 1. */
export type Row = { id: string } & Record<string, string | number | boolean | null>;

export const TABLE_BY_RECORD_TYPE = {
  activity: 'activities',
  plan: 'plans',
  series: 'repeat_series',
  template: 'templates',
  templateBlock: 'template_blocks',
} as const satisfies Record<RecordType, string>;

function encodeBlockFields(block: BlockFields) {
  return {
    activity_id: block.activityId,
    start_min: block.startMin,
    end_min: block.endMin,
    note: block.note,
    notify: block.notify,
  };
}

export function encodeRecord(record: AnyRecord): Row {
  const base = { id: record.id, modified_at: record.updatedAt, deleted: record.deleted };
  switch (record.type) {
    case 'activity':
      return {
        ...base,
        name: record.name,
        color: record.color,
        icon: record.icon,
        sort_index: record.sortIndex,
        archived: record.archived,
        created_at: record.createdAt,
      };
    case 'plan':
      return {
        ...base,
        ...encodeBlockFields(record),
        date: record.date,
        series_id: record.seriesId,
        original_date: getOriginalDate(record.id),
        is_exception: record.isException,
      };
    case 'series':
      return {
        ...base,
        ...encodeBlockFields(record),
        series_id: record.seriesId,
        freq: record.freq,
        interval: record.interval,
        weekdays: JSON.stringify(record.weekdays),
        anchor_date: record.anchorDate,
        until_date: record.untilDate,
        week_start: record.weekStart,
        schedule_updated_at: record.scheduleUpdatedAt,
        is_end_marker: record.isEndMarker,
      };
    case 'template':
      return { ...base, name: record.name, kind: record.kind };
    case 'templateBlock':
      return {
        ...base,
        ...encodeBlockFields(record),
        template_id: record.templateId,
        day_offset: record.dayOffset,
      };
  }
}

function decodeBaseFields(row: Row) {
  return { id: row.id, updatedAt: row.modified_at as number, deleted: Boolean(row.deleted) };
}

function decodeBlockFields(row: Row): BlockFields {
  return {
    activityId: row.activity_id as string,
    startMin: row.start_min as number,
    endMin: row.end_min as number,
    note: row.note as string,
    notify: Boolean(row.notify),
  };
}

export const DECODER_BY_RECORD_TYPE: { [Type in RecordType]: (row: Row) => RecordOfType<Type> } = {
  activity: (row) => ({
    type: 'activity',
    ...decodeBaseFields(row),
    name: row.name as string,
    color: row.color as string,
    icon: row.icon as string | null,
    sortIndex: row.sort_index as number,
    archived: Boolean(row.archived),
    createdAt: row.created_at as number,
  }),
  plan: (row) => ({
    type: 'plan',
    ...decodeBaseFields(row),
    ...decodeBlockFields(row),
    date: row.date as string,
    seriesId: row.series_id as string | null,
    isException: Boolean(row.is_exception),
  }),
  series: (row) => ({
    type: 'series',
    ...decodeBaseFields(row),
    ...decodeBlockFields(row),
    seriesId: row.series_id as string,
    freq: row.freq as Frequency,
    interval: row.interval as number,
    weekdays: JSON.parse(row.weekdays as string) as Weekday[],
    anchorDate: row.anchor_date as string,
    untilDate: row.until_date as string | null,
    weekStart: row.week_start as Weekday,
    scheduleUpdatedAt: row.schedule_updated_at as number,
    isEndMarker: Boolean(row.is_end_marker),
  }),
  template: (row) => ({
    type: 'template',
    ...decodeBaseFields(row),
    name: row.name as string,
    kind: row.kind as Template['kind'],
  }),
  templateBlock: (row) => ({
    type: 'templateBlock',
    ...decodeBaseFields(row),
    ...decodeBlockFields(row),
    templateId: row.template_id as string,
    dayOffset: row.day_offset as Weekday,
  }),
};
