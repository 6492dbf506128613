import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import Copy from 'lucide-react-native/icons/copy';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { duplicatePlan } from '../../actions/planActions';
import type { Plan } from '../../domain/records';
import { formatTimeRange } from '../../domain/timeLabels';
import { getDurationMin } from '../../domain/timeRange';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useApp, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { useToast } from '../overlays/useToast';
import { EDITOR_MESSAGES } from './editorMessages';
import { useDeletePlan } from './useDeletePlan';

const MIN_SPLIT_DURATION_MIN = 2;

interface PlanActionButtonsProps {
  plan: Plan;
  /** Disables all buttons but Delete, because they would discard the unsaved input. */
  isDirty: boolean;
  onSplit(): void;
  onRunningLate(): void;
  /** Called after `plan` is duplicated or deleted. */
  onComplete(): Promise<void>;
}

export function PlanActionButtons({
  plan,
  isDirty,
  onSplit,
  onRunningLate,
  onComplete,
}: PlanActionButtonsProps) {
  const app = useApp();
  const toast = useToast();
  const deletePlan = useDeletePlan();
  const uses24HourClock = useTime('uses24HourClock');
  const { hasLargeText, isNarrow } = useLayout();

  async function handleDuplicate() {
    const result = await duplicatePlan(app, plan.id);
    if (result.ok) {
      toast.showWithUndo(`Copied to ${formatTimeRange(result.value, uses24HourClock)}`);
      await onComplete();
    } else {
      toast.showError(EDITOR_MESSAGES[result.error]);
    }
  }

  async function handleDelete() {
    if (await deletePlan(plan)) {
      await onComplete();
    }
  }

  // "Running late" does not fit on one line in half of a narrow sheet.
  const isStacked = hasLargeText || isNarrow;
  const rowClassName = isStacked ? 'gap-2' : 'flex-row gap-2';
  const className = isStacked ? '' : 'flex-1';
  const sharedProps = { variant: 'secondary', isDisabled: isDirty, className } as const;
  return (
    <View className="gap-2">
      <View className={rowClassName}>
        <Button
          {...sharedProps}
          label="Split"
          icon={Scissors}
          isDisabled={isDirty || getDurationMin(plan) < MIN_SPLIT_DURATION_MIN}
          onPress={onSplit}
        />
        <Button {...sharedProps} label="Running late" icon={ClockArrowDown} onPress={onRunningLate} />
      </View>
      <View className={rowClassName}>
        <Button {...sharedProps} label="Duplicate" icon={Copy} onPress={handleDuplicate} />
        <Button label="Delete" icon={Trash} variant="danger" className={className} onPress={handleDelete} />
      </View>
      {isDirty && (
        <Text variant="caption" tone="textMuted" className="text-center">
          Save first to split, delay or duplicate this plan.
        </Text>
      )}
    </View>
  );
}
