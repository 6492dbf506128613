import { createContext, useContext } from 'react';

import { affectsActivities, getActivities } from '../../database/activityQueries';
import type { ActivityIndex } from '../../domain/activities';
import { useLiveQuery, type QueryState } from './useLiveQuery';

const ACTIVITIES_QUERY = { load: getActivities, isAffectedBy: affectsActivities };

export const ActivitiesContext = createContext<ActivityIndex>(new Map());

/** The one subscription that feeds `ActivitiesContext`. */
export function useActivitiesQuery(): QueryState<ActivityIndex> {
  return useLiveQuery(ACTIVITIES_QUERY);
}

export function useActivities(): ActivityIndex {
  return useContext(ActivitiesContext);
}
