import { useMemo } from 'react';

import { groupBy } from '../../domain/collections';
import type { DateRange, DateString } from '../../domain/dates';
import { listActivityTotals, sortTotalsByDuration } from '../../domain/totals';
import { useActivities } from '../hooks/useActivities';
import { usePlans } from '../hooks/usePlans';

/** Returns the color of the dominant activity for each date in `range` that has plans. */
export function useDominantColors(range: DateRange): ReadonlyMap<DateString, string> {
  const activities = useActivities();
  const plans = usePlans(range).data?.plans;
  return useMemo(() => {
    const colorByDate = new Map<DateString, string>();
    for (const [date, datePlans] of groupBy(plans ?? [], (plan) => plan.date)) {
      const [dominant] = sortTotalsByDuration(listActivityTotals(datePlans, activities));
      colorByDate.set(date, dominant!.activity.color);
    }
    return colorByDate;
  }, [plans, activities]);
}
