import { compareStrings } from './collections';
import type { Activity } from './records';
import { parseName } from './text';

/** All stored activities by id, including archived ones and tombstones, in display order. */
export type ActivityIndex = ReadonlyMap<string, Activity>;

export const ACTIVITY_COLORS = {
  Coral: '#FF927D',
  Tangerine: '#FFB263',
  Sun: '#F8D75F',
  Lime: '#BBDD72',
  Green: '#74D19C',
  Teal: '#5CD2C8',
  Sky: '#7AC7F7',
  Blue: '#88A8FF',
  Violet: '#B09DFB',
  Orchid: '#DB9BF0',
  Pink: '#FB9DC4',
  Sand: '#D9BD9C',
  Slate: '#AAB7CA',
  Indigo: '#4B53BC',
  Pine: '#2B7657',
  Berry: '#AE3A62',
} as const;

/** Coprime with the number of presets, so that stepping by it visits each one. */
const PRESET_STRIDE = 7;

const UNKNOWN_ACTIVITY: Activity = {
  type: 'activity',
  id: 'unknown',
  name: 'Activity',
  color: '#C4C4C8',
  icon: null,
  sortIndex: Number.MAX_SAFE_INTEGER,
  archived: true,
  createdAt: 0,
  updatedAt: 0,
  deleted: false,
};

/** Returns a neutral activity for an `activityId` that sync has not delivered yet. */
export function resolveActivity(activities: ActivityIndex, activityId: string): Activity {
  return activities.get(activityId) ?? { ...UNKNOWN_ACTIVITY, id: activityId };
}

export function compareActivities(first: Activity, second: Activity): number {
  return first.sortIndex - second.sortIndex || compareStrings(first.id, second.id);
}

export function listActiveActivities(activities: ActivityIndex): Activity[] {
  return [...activities.values()].filter((activity) => !activity.archived && !activity.deleted);
}

/** Returns the active and archived activities whose name equals `text`, ignoring case and extra whitespace. */
export function listActivitiesByName(activities: ActivityIndex, text: string): Activity[] {
  const name = parseName(text);
  return [...activities.values()].filter(
    (activity) => name.ok && !activity.deleted && activity.name.toLowerCase() === name.value.toLowerCase(),
  );
}

/** Returns the preset color that the fewest active activities use, preferring one far from the last in hue. */
export function pickUnusedColor(activities: ActivityIndex): string {
  const presets = Object.values(ACTIVITY_COLORS);
  const usedColors = listActiveActivities(activities).map((activity) => activity.color);
  const countUses = (color: string) => usedColors.filter((usedColor) => usedColor === color).length;
  const candidates = presets.map((_, index) => presets[((index + 1) * PRESET_STRIDE) % presets.length]!);
  return candidates.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
