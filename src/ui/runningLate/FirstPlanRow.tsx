import ListStart from 'lucide-react-native/icons/list-start';

import { resolveActivity } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import { formatTime, formatTimeRange } from '../../domain/timeLabels';
import { Row } from '../components/Row';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { useDialog } from '../overlays/useDialog';

interface FirstPlanRowProps {
  plans: readonly Plan[];
  firstPlan: Plan;
  onChange(planId: string): void;
}

export function FirstPlanRow({ plans, firstPlan, onChange }: FirstPlanRowProps) {
  const activities = useActivities();
  const uses24HourClock = useTime('uses24HourClock');
  const { isNarrow } = useLayout();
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

  const planLabel = `${getName(firstPlan)}, ${formatTime(firstPlan.startMin, uses24HourClock)}`;
  return (
    <Row
      icon={ListStart}
      label="From"
      {...(isNarrow ? { detail: planLabel } : { value: planLabel })}
      onPress={chooseFirstPlan}
    />
  );
}
