import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import { formatBlockLabel } from '../../domain/timeLabels';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';
import { PlanSummary } from '../planEditor/PlanSummary';

const TITLE = 'Move from';

interface FirstPlanSheetProps {
  plans: readonly Plan[];
  firstPlanId: string;
  onPick(planId: string): void;
  onClose(): void;
}

export function FirstPlanSheet({ plans, firstPlanId, onPick, onClose }: FirstPlanSheetProps) {
  const sheet = useSheet(onClose);
  const activities = useActivities();
  const uses24HourClock = useTime('uses24HourClock');

  function pickPlan(planId: string) {
    onPick(planId);
    sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      label={TITLE}
      size="auto"
      header={<SheetHeader title={TITLE} onCancel={sheet.close} />}
    >
      <Card hasDividers>
        {plans.map((plan) => (
          <Pressable
            key={plan.id}
            role="radio"
            aria-label={formatBlockLabel(
              resolveActivity(activities, plan.activityId).name,
              plan,
              uses24HourClock,
            )}
            aria-checked={plan.id === firstPlanId}
            className="min-h-[54px] flex-row items-center gap-3 py-2 pl-4 pr-3 active:bg-surface-muted"
            onPress={() => pickPlan(plan.id)}
          >
            <PlanSummary plan={plan} />
            <View className="w-5">{plan.id === firstPlanId && <Icon icon={Check} tone="accent" />}</View>
          </Pressable>
        ))}
      </Card>
    </Sheet>
  );
}
