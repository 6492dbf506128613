import ListStart from 'lucide-react-native/icons/list-start';

import { resolveActivity } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import { formatTime, formatTimeRange } from '../../domain/timeLabels';
import { Row } from '../components/Row';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';
import { useDialog } from '../overlays/useDialog';

interface FirstPlanRowProps {
  plans: readonly Plan[];
  firstPlan: Plan;
  onChange(planId: string): void;
}

export function FirstPlanRow({ plans, firstPlan, onChange }: FirstPlanRowProps) {
  const activities = useActivities();
  const uses24HourClock = useTime('uses24HourClock');
  const showDialog = useDialog();
  const getName = (plan: Plan) => resolveActivity(activities, plan.activityId).name;

  async function chooseFirstPlan() {
    const planId = await showDialog({
      title: 'First plan to move',
      options: plans.map((plan) => ({
        value: plan.id,
        label: `${formatTimeRange(plan, uses24HourClock)} · ${getName(plan)}`,
        isSelected: plan.id === firstPlan.id,
      })),
    });
    if (planId !== null) {
      onChange(planId);
    }
  }

  return (
    <Row
      icon={ListStart}
      label="From"
      value={`${getName(firstPlan)}, ${formatTime(firstPlan.startMin, uses24HourClock)}`}
      onPress={chooseFirstPlan}
    />
  );
}
