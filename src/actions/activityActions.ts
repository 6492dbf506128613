import { getActivities, isActivityInUse } from '../database/activityQueries';
import { getRecord } from '../database/reads';
import { listActivitiesByName, type ActivityIndex } from '../domain/activities';
import { parseColor } from '../domain/colors';
import type { Activity } from '../domain/records';
import { fail, succeed } from '../domain/result';
import { parseName } from '../domain/text';
import type { AppContext } from './AppContext';
import { createDraft, runAction } from './runAction';

export type ActivityInput = Pick<Activity, 'name' | 'color' | 'icon'>;

function parseActivityInput(input: ActivityInput, activities: ActivityIndex, activityId: string | null) {
  const name = parseName(input.name);
  if (!name.ok) {
    return name;
  }
  // Sync can merge two activities with one name; both must remain editable.
  const sameNameActivities = listActivitiesByName(activities, name.value);
  if (sameNameActivities.length > 0 && !sameNameActivities.some((activity) => activity.id === activityId)) {
    return fail(sameNameActivities.every((activity) => activity.archived) ? 'nameArchived' : 'nameDuplicate');
  }
  const color = parseColor(input.color);
  return color === null ? fail('colorInvalid') : succeed({ name: name.value, color, icon: input.icon });
}

export function createActivity(context: AppContext, input: ActivityInput) {
  return runAction(context, async () => {
    const activities = await getActivities(context.database);
    const fields = parseActivityInput(input, activities, null);
    if (!fields.ok) {
      return fields;
    }
    const activity: Activity = {
      type: 'activity',
      id: context.services.createId(),
      ...fields.value,
      sortIndex: Math.max(-1, ...[...activities.values()].map(({ sortIndex }) => sortIndex)) + 1,
      archived: false,
      createdAt: context.services.clock.getNowMs(),
      updatedAt: 0,
      deleted: false,
    };
    return createDraft([activity], activity);
  });
}

export function updateActivity(context: AppContext, activityId: string, input: ActivityInput) {
  return runAction(context, async () => {
    const activities = await getActivities(context.database);
    const activity = activities.get(activityId);
    if (!activity) {
      return fail('activityNotFound');
    }
    const fields = parseActivityInput(input, activities, activityId);
    if (!fields.ok) {
      return fields;
    }
    // A deleted activity displays as archived while plans refer to it; an edit makes that state explicit.
    const updated = {
      ...activity,
      ...fields.value,
      archived: activity.archived || activity.deleted,
      deleted: false,
    };
    return createDraft([updated], updated);
  });
}

export function setActivityArchived(context: AppContext, activityId: string, archived: boolean) {
  return runAction(context, async () => {
    const activity = await getRecord(context.database, 'activity', activityId);
    return activity ? createDraft([{ ...activity, archived, deleted: false }]) : fail('activityNotFound');
  });
}

export function deleteActivity(context: AppContext, activityId: string) {
  return runAction(context, async () => {
    const activity = await getRecord(context.database, 'activity', activityId);
    if (!activity) {
      return fail('activityNotFound');
    }
    if (await isActivityInUse(context.database, activityId)) {
      return fail('activityInUse');
    }
    return createDraft([{ ...activity, deleted: true }]);
  });
}

/** Assigns `sortIndex` in the order of `activityIds`. Activities that are not listed keep theirs. */
export function reorderActivities(context: AppContext, activityIds: readonly string[]) {
  return runAction(context, async () => {
    const activities = await getActivities(context.database);
    return createDraft(
      activityIds.flatMap((activityId, sortIndex) => {
        const activity = activities.get(activityId);
        return activity ? [{ ...activity, sortIndex }] : [];
      }),
    );
  });
}
