import { useMemo } from 'react';

import { groupBy } from '../../domain/collections';
import type { DateRange, DateString } from '../../domain/dates';
import { getDominantActivity } from '../../domain/totals';
import { useActivities } from './useActivities';
import { usePlans } from './usePlans';

/** Returns the color of the dominant activity for each date in `range` that has plans. */
export function useDominantColors(range: DateRange): ReadonlyMap<DateString, string> {
  const activities = useActivities();
  const plans = usePlans(range).data?.plans;
  return useMemo(() => {
    const colorByDate = new Map<DateString, string>();
    for (const [date, datePlans] of groupBy(plans ?? [], (plan) => plan.date)) {
      colorByDate.set(date, getDominantActivity(datePlans, activities).color);
    }
    return colorByDate;
  }, [plans, activities]);
}
