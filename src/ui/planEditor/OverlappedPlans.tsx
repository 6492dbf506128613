import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import { toSingleDateRange, type DateString } from '../../domain/dates';
import { formatBlockLabel, formatTimeRange } from '../../domain/timeLabels';
import { hasOverlap, type TimeRange } from '../../domain/timeRange';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';
import { usePlans } from '../hooks/usePlans';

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
      {plans.slice(0, MAX_LISTED_PLAN_COUNT).map((plan) => {
        const activity = resolveActivity(activities, plan.activityId);
        return (
          <View
            key={plan.id}
            accessible
            aria-label={`Overlaps ${formatBlockLabel(activity.name, plan, uses24HourClock)}`}
            className="flex-row items-center gap-3 px-4 py-2"
          >
            <ActivitySwatch activity={activity} size={28} />
            <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="label" numberOfLines={1} className="shrink">
                {activity.name}
              </Text>
              <Text variant="label" weight="medium" tone="textMuted" isNumeric className="shrink">
                {formatTimeRange(plan, uses24HourClock)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
