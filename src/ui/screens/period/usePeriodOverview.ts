import { useMemo } from 'react';

import type { DateRange, DateString } from '../../../domain/dates';
import { getPeriodRange, type Period } from '../../../domain/periods';
import { listActivityTotals, type ActivityTotal } from '../../../domain/totals';
import { useActivities } from '../../hooks/useActivities';
import { useApp, useSetting, useViewState } from '../../hooks/useApp';
import type { QueryState } from '../../hooks/useLiveQuery';
import { usePlans, type RangePlans } from '../../hooks/usePlans';
import type { Highlight } from './ActivityBreakdown';

export interface PeriodOverview {
  period: Period;
  date: DateString;
  /** The period of `date`. `query.data.range` lags behind it during a load. */
  range: DateRange;
  query: QueryState<RangePlans>;
  totals: readonly ActivityTotal[];
  highlight: Highlight;
}

/** The one subscription of the Week, Month or Year view, and the values that follow from it. */
export function usePeriodOverview(period: Period): PeriodOverview {
  const { stores } = useApp();
  const activities = useActivities();
  const date = useViewState('selectedDate');
  const range = getPeriodRange(period, date, useSetting('weekStart'));
  const query = usePlans(range);
  const plans = query.data?.plans;
  const totals = useMemo(() => listActivityTotals(plans ?? [], activities), [plans, activities]);

  // An activity without plans in this period has no row, so highlighting it would dim everything.
  const storedActivityId = useViewState('highlightedActivityId');
  const highlight: Highlight = {
    activityId: totals.some(({ activity }) => activity.id === storedActivityId) ? storedActivityId : null,
    onChange: (highlightedActivityId) => stores.view.setState({ highlightedActivityId }),
  };
  return { period, date, range, query, totals, highlight };
}
