import { View } from 'react-native';

import type { DelayOutcome } from '../../domain/runningLate';
import { Text } from '../components/Text';
import { formatOutcomeSummary } from './delayLabels';
import { OutcomeRow } from './OutcomeRow';

interface OutcomeListProps {
  outcomes: readonly DelayOutcome[];
  /** False if the delay cannot be applied; the summary is then omitted. */
  canApply: boolean;
  onToggleFixed(planId: string): void;
}

export function OutcomeList({ outcomes, canApply, onToggleFixed }: OutcomeListProps) {
  return (
    <View className="gap-1.5 pt-1">
      <View className="gap-0.5 px-4 pb-1">
        <Text variant="label" role="heading" aria-live="polite">
          {canApply ? formatOutcomeSummary(outcomes) : 'Preview'}
        </Text>
        {outcomes.length > 1 && (
          <Text variant="caption" tone="textMuted">
            Pin a plan to keep its time fixed.
          </Text>
        )}
      </View>
      {outcomes.map((outcome, index) => (
        <OutcomeRow
          key={outcome.plan.id}
          outcome={outcome}
          onToggleFixed={index === 0 ? undefined : () => onToggleFixed(outcome.plan.id)}
        />
      ))}
    </View>
  );
}
