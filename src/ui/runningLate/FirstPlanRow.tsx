import ListStart from 'lucide-react-native/icons/list-start';

import { resolveActivity } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import { formatTime } from '../../domain/timeLabels';
import { Row } from '../components/Row';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';

export function FirstPlanRow({ plan, onPress }: { plan: Plan; onPress(): void }) {
  const { name } = resolveActivity(useActivities(), plan.activityId);
  const start = formatTime(plan.startMin, useTime('uses24HourClock'));
  return <Row icon={ListStart} label={`From ${name}`} value={start} onPress={onPress} />;
}
