import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import type { OccurrenceChanges } from '../../domain/runningLate';
import { formatTimeRange } from '../../domain/timeLabels';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';

/** Lists the occurrences that the delay reveals or displaces. Renders nothing if there are none. */
export function OccurrenceNotices({ revealed, displaced }: OccurrenceChanges) {
  const activities = useActivities();
  const uses24HourClock = useTime('uses24HourClock');

  function renderRow(plan: Plan, change: string, cause: string) {
    return (
      <Row
        key={plan.id}
        icon={Repeat}
        label={`${resolveActivity(activities, plan.activityId).name} ${change}`}
        detail={`${formatTimeRange(plan, uses24HourClock)} · ${cause}`}
      />
    );
  }

  if (revealed.length === 0) {
    return null;
  }
  return (
    <View aria-live="polite">
      <Card hasDividers>
        {revealed.map((plan) => renderRow(plan, 'comes back', 'This repeat’s time is free again'))}
        {displaced.map((plan) => renderRow(plan, 'is skipped', 'It overlaps a repeat that comes back'))}
      </Card>
    </View>
  );
}
