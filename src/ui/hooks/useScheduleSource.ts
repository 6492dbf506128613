import { useMemo } from 'react';

import { affectsPlans, getScheduleSource } from '../../database/planQueries';
import { toSingleDateRange, type DateString } from '../../domain/dates';
import type { ScheduleSource } from '../../domain/schedule';
import { useLiveQuery, type LiveQuery, type QueryState } from './useLiveQuery';

/** Loads the records that the plans of `date` are computed from, so that a preview needs no further query. */
export function useScheduleSource(date: DateString): QueryState<ScheduleSource> {
  const query = useMemo((): LiveQuery<ScheduleSource> => {
    const range = toSingleDateRange(date);
    return {
      load: (database) => getScheduleSource(database, range),
      isAffectedBy: (change) => affectsPlans(change, range),
    };
  }, [date]);
  return useLiveQuery(query);
}
