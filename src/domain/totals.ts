import { compareActivities, resolveActivity, type ActivityIndex } from './activities';
import type { Activity, BlockFields } from './records';
import { getDurationMin } from './timeRange';

export interface ActivityTotal {
  activity: Activity;
  durationMin: number;
}

/** Sums `blocks` per activity, in the display order of the activities. */
export function listActivityTotals(
  blocks: readonly BlockFields[],
  activities: ActivityIndex,
): ActivityTotal[] {
  const totalById = new Map<string, ActivityTotal>();
  for (const block of blocks) {
    const total = totalById.get(block.activityId);
    if (total) {
      total.durationMin += getDurationMin(block);
    } else {
      const activity = resolveActivity(activities, block.activityId);
      totalById.set(block.activityId, { activity, durationMin: getDurationMin(block) });
    }
  }
  return [...totalById.values()].sort((first, second) => compareActivities(first.activity, second.activity));
}

/** Orders by descending duration, then by `sortIndex`. */
export function sortTotalsByDuration(totals: readonly ActivityTotal[]): ActivityTotal[] {
  return [...totals].sort(
    (first, second) =>
      second.durationMin - first.durationMin || compareActivities(first.activity, second.activity),
  );
}

/** Returns the activity with the most minutes in `blocks`, which must not be empty. */
export function getDominantActivity(blocks: readonly BlockFields[], activities: ActivityIndex): Activity {
  return sortTotalsByDuration(listActivityTotals(blocks, activities))[0]!.activity;
}
