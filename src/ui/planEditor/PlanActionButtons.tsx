import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import Copy from 'lucide-react-native/icons/copy';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import type { Plan } from '../../domain/records';
import { getDurationMin } from '../../domain/timeRange';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import type { PlanEditor } from './usePlanEditor';

interface PlanActionButtonsProps {
  editor: PlanEditor;
  plan: Plan;
  onSplit(): void;
  onRunningLate(): void;
}

/** The commands on the stored plan. All but Delete are disabled while they would drop unsaved input. */
export function PlanActionButtons({ editor, plan, onSplit, onRunningLate }: PlanActionButtonsProps) {
  const { hasLargeText } = useLayout();
  const rowClassName = hasLargeText ? 'gap-2' : 'flex-row gap-2';
  const className = hasLargeText ? '' : 'flex-1';
  const sharedProps = { variant: 'secondary', isDisabled: editor.isDirty, className } as const;
  return (
    <View className="gap-2">
      <FieldError message={editor.errors.actions} />
      <View className={rowClassName}>
        <Button
          {...sharedProps}
          label="Split"
          icon={Scissors}
          isDisabled={editor.isDirty || getDurationMin(plan) < 2}
          onPress={onSplit}
        />
        <Button {...sharedProps} label="Running late" icon={ClockArrowDown} onPress={onRunningLate} />
      </View>
      <View className={rowClassName}>
        <Button
          {...sharedProps}
          label="Duplicate"
          icon={Copy}
          onPress={() => editor.duplicateAndClose(plan)}
        />
        <Button
          label="Delete"
          icon={Trash2}
          variant="danger"
          className={className}
          onPress={() => editor.deleteAndClose(plan)}
        />
      </View>
      {editor.isDirty && (
        <Text variant="caption" tone="textMuted" className="text-center">
          Save first to split, delay or duplicate this plan.
        </Text>
      )}
    </View>
  );
}
