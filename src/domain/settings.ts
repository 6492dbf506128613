import * as v from 'valibot';

import { WEEKDAYS } from './dates';
import { THEME_NAMES } from './themes';

export const SNAP_STEPS_MIN = [5, 10, 15] as const;
export const LEAD_TIMES_MIN = [0, 5, 10, 15] as const;
export const APPEARANCES = ['light', 'dark', 'system'] as const;
export const MIN_HOUR_HEIGHT = 32;
export const MAX_HOUR_HEIGHT = 240;

const DEFAULT_HOUR_HEIGHT_BY_SNAP = { 15: 64, 10: 84, 5: 120 } as const;

function createIntegerSchema(minValue: number, maxValue: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minValue), v.maxValue(maxValue));
}

/** Each field has its default as the fallback, so a missing or invalid field does not reset the others. */
export const settingsSchema = v.object({
  theme: v.fallback(v.picklist(THEME_NAMES), 'paper'),
  appearance: v.fallback(v.picklist(APPEARANCES), 'system'),
  visibleStartHour: v.fallback(createIntegerSchema(0, 23), 6),
  visibleEndHour: v.fallback(createIntegerSchema(1, 24), 24),
  snap: v.fallback(v.picklist(SNAP_STEPS_MIN), 15),
  weekStart: v.fallback(v.picklist(WEEKDAYS), 1),
  /** Null until the user pinches the grid. */
  hourHeight: v.fallback(v.nullable(createIntegerSchema(MIN_HOUR_HEIGHT, MAX_HOUR_HEIGHT)), null),
  notificationsOn: v.fallback(v.boolean(), false),
  notifyByDefault: v.fallback(v.boolean(), false),
  leadMin: v.fallback(v.picklist(LEAD_TIMES_MIN), 0),
  syncOn: v.fallback(v.boolean(), false),
  lastSyncAt: v.fallback(v.nullable(v.number()), null),
  proUnlocked: v.fallback(v.boolean(), false),
  hasSeenPaintHint: v.fallback(v.boolean(), false),
});

/** Device-local; never synced and never exported. */
export type Settings = v.InferOutput<typeof settingsSchema>;

export function getHourHeight(settings: Pick<Settings, 'hourHeight' | 'snap'>): number {
  return settings.hourHeight ?? DEFAULT_HOUR_HEIGHT_BY_SNAP[settings.snap];
}
