import { getActivities, isActivityInUse } from '../../database/activityQueries';
import type { Activity } from '../../domain/records';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

const ARCHIVED_ACTIVITIES_QUERY: LiveQuery<Activity[]> = {
  async load(database) {
    const activities = [...(await getActivities(database)).values()];
    const isArchived = await Promise.all(
      activities.map((activity) =>
        activity.deleted ? isActivityInUse(database, activity.id) : activity.archived,
      ),
    );
    return activities.filter((_, index) => isArchived[index]);
  },
  isAffectedBy: () => true,
};

/** Includes an activity that one device deleted while another device made a plan with it. */
export function useArchivedActivities(): Activity[] {
  return useLiveQuery(ARCHIVED_ACTIVITIES_QUERY).data ?? [];
}
