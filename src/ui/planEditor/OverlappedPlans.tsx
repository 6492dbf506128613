import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import { toSingleDateRange, type DateString } from '../../domain/dates';
import { formatBlockLabel } from '../../domain/timeLabels';
import { hasOverlap, type TimeRange } from '../../domain/timeRange';
import { Card } from '../components/Card';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';
import { usePlans } from '../hooks/usePlans';
import { PlanSummary } from './PlanSummary';

const MAX_LISTED_PLAN_COUNT = 3;

interface OverlappedPlansProps {
  /** The part of the input that was refused. */
  part: TimeRange & { date: DateString };
  /** The plans that the input replaces. */
  replacedPlanIds: readonly string[];
}

/** Lists the first plans that `part` overlaps, because the sheet covers the grid that shows them. */
export function OverlappedPlans({ part, replacedPlanIds }: OverlappedPlansProps) {
  const activities = useActivities();
  const uses24HourClock = useTime('uses24HourClock');
  const datePlans = usePlans(toSingleDateRange(part.date)).data?.plans ?? [];
  const plans = datePlans.filter((plan) => !replacedPlanIds.includes(plan.id) && hasOverlap(plan, part));
  if (plans.length === 0) {
    return null;
  }
  return (
    <Card hasDividers>
      {plans.slice(0, MAX_LISTED_PLAN_COUNT).map((plan) => (
        <View
          key={plan.id}
          accessible
          aria-label={`Overlaps ${formatBlockLabel(resolveActivity(activities, plan.activityId).name, plan, uses24HourClock)}`}
          className="flex-row items-center gap-3 px-4 py-2"
        >
          <PlanSummary plan={plan} />
        </View>
      ))}
    </Card>
  );
}
