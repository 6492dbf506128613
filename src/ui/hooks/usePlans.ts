import { useMemo } from 'react';

import { affectsPlans, getContinuationAfter, getPlans } from '../../database/planQueries';
import type { DateRange, DateString } from '../../domain/dates';
import { getPeriodRange } from '../../domain/periods';
import type { Plan } from '../../domain/records';
import { useApp, useSetting, useTime } from './useApp';
import { useLiveQuery, type LiveQuery, type QueryState } from './useLiveQuery';

export interface RangePlans {
  /** The range that `plans` was loaded for. It lags behind the requested range during a load. */
  range: DateRange;
  plans: readonly Plan[];
}

export function usePlans({ startDate, endDate }: DateRange, isEnabled = true): QueryState<RangePlans> {
  const query = useMemo((): LiveQuery<RangePlans> => {
    const range = { startDate, endDate };
    return {
      load: async (database) => ({ range, plans: await getPlans(database, range) }),
      isAffectedBy: (change) => affectsPlans(change, range),
    };
  }, [startDate, endDate]);
  return useLiveQuery(isEnabled ? query : null);
}

/** Returns the plans of the week that contains today, or null until they are loaded. */
export function useCurrentWeekPlans(isEnabled = true): readonly Plan[] | null {
  const range = getPeriodRange('week', useTime('today'), useSetting('weekStart'));
  return usePlans(range, isEnabled).data?.plans ?? null;
}

/** Returns the function that reads the part after midnight of the overnight plan that starts on `date`. */
export function useGetContinuationAfter(): (date: DateString) => Promise<Plan | null> {
  const { database } = useApp();
  return (date) => getContinuationAfter(database, date);
}
