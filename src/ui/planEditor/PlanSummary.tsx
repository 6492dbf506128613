import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import { formatTimeRange } from '../../domain/timeLabels';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { Text } from '../components/Text';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';

/** The swatch, name and times of `plan`, as the content of a row. The times wrap below a long name. */
export function PlanSummary({ plan }: { plan: Plan }) {
  const activity = resolveActivity(useActivities(), plan.activityId);
  const uses24HourClock = useTime('uses24HourClock');
  return (
    <>
      <ActivitySwatch activity={activity} size={30} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {activity.name}
        </Text>
        <Text variant="label" weight="medium" tone="textMuted" isNumeric className="shrink">
          {formatTimeRange(plan, uses24HourClock)}
        </Text>
      </View>
    </>
  );
}
