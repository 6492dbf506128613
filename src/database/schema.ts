import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

// WatermelonDB overwrites a column named `updated_at`, so `updatedAt` is stored as `modified_at`.
const baseColumns: ColumnSchema[] = [
  { name: 'modified_at', type: 'number' },
  { name: 'deleted', type: 'boolean' },
];

const blockColumns: ColumnSchema[] = [
  ...baseColumns,
  { name: 'activity_id', type: 'string', isIndexed: true },
  { name: 'start_min', type: 'number' },
  { name: 'end_min', type: 'number' },
  { name: 'note', type: 'string' },
  { name: 'notify', type: 'boolean' },
];

export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'activities',
      columns: [
        ...baseColumns,
        { name: 'name', type: 'string' },
        { name: 'color', type: 'string' },
        { name: 'icon', type: 'string', isOptional: true },
        { name: 'sort_index', type: 'number' },
        { name: 'archived', type: 'boolean' },
        { name: 'created_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'plans',
      columns: [
        ...blockColumns,
        { name: 'date', type: 'string', isIndexed: true },
        { name: 'series_id', type: 'string', isOptional: true, isIndexed: true },
        // Derived from the id, so that a range query finds an exception that was moved out of the range.
        { name: 'original_date', type: 'string', isOptional: true, isIndexed: true },
        { name: 'is_exception', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: 'repeat_series',
      columns: [
        ...blockColumns,
        { name: 'series_id', type: 'string', isIndexed: true },
        { name: 'freq', type: 'string' },
        { name: 'interval', type: 'number' },
        { name: 'weekdays', type: 'string' },
        { name: 'anchor_date', type: 'string' },
        { name: 'until_date', type: 'string', isOptional: true },
        { name: 'week_start', type: 'number' },
        { name: 'schedule_updated_at', type: 'number' },
        { name: 'is_end_marker', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: 'templates',
      columns: [...baseColumns, { name: 'name', type: 'string' }, { name: 'kind', type: 'string' }],
    }),
    tableSchema({
      name: 'template_blocks',
      columns: [
        ...blockColumns,
        { name: 'template_id', type: 'string', isIndexed: true },
        { name: 'day_offset', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'sync_states',
      columns: [
        { name: 'record_type', type: 'string' },
        { name: 'change_tag', type: 'string', isOptional: true },
        { name: 'pending', type: 'boolean', isIndexed: true },
      ],
    }),
    tableSchema({ name: 'sync_metadata', columns: [{ name: 'value', type: 'string' }] }),
  ],
  // By default a batch of 1,000 rows or more drops and rebuilds every index, in time linear in the database size.
  unsafeSql: (sql, kind) => (kind === 'setup' ? sql : ''),
});

/** WatermelonDB erases a database whose version these migrations do not cover. Add one with each version. */
export const migrations = schemaMigrations({ migrations: [] });
