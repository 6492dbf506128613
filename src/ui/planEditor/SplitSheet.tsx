import { useState } from 'react';
import { View } from 'react-native';

import { splitPlan } from '../../actions/planActions';
import { resolveActivity } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import { stepTime, type StepDirection } from '../../domain/timeInput';
import { formatDuration, formatTime, formatTimeRange } from '../../domain/timeLabels';
import { parseTime } from '../../domain/timeParsing';
import { getDurationMin, type TimeRange } from '../../domain/timeRange';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { Row } from '../components/Row';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { ERROR_MESSAGES } from '../errorMessages';
import { useActivities } from '../hooks/useActivities';
import { useApp, useSetting, useTime } from '../hooks/useApp';
import { useToast } from '../overlays/useToast';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { ActivityCard } from './ActivityCard';
import { TimeField } from './TimeField';
import { getTimeExample } from './timeMessages';

function isInside(range: TimeRange, minuteOfDay: number): boolean {
  return range.startMin < minuteOfDay && minuteOfDay < range.endMin;
}

/** Returns the grid line nearest to the middle of `range`, or the middle itself if no line is inside. */
function getDefaultSplitMin(range: TimeRange, snapMin: number): number {
  const middleMin = Math.floor((range.startMin + range.endMin) / 2);
  const snappedMin = Math.round(middleMin / snapMin) * snapMin;
  return isInside(range, snappedMin) ? snappedMin : middleMin;
}

interface SplitSheetProps {
  plan: Plan;
  /** Called after the plan is split and this sheet has closed. */
  onSplit(): void;
  onClose(): void;
}

export function SplitSheet({ plan, onSplit, onClose }: SplitSheetProps) {
  const app = useApp();
  const toast = useToast();
  const { colors } = useTheme();
  const sheet = useSheet(onClose);
  const snap = useSetting('snap');
  const uses24HourClock = useTime('uses24HourClock');
  const activity = resolveActivity(useActivities(), plan.activityId);
  const [lastValidMin, setLastValidMin] = useState(getDefaultSplitMin(plan, snap));
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const splitMin =
    typedText === null
      ? lastValidMin
      : parseTime(typedText, { edge: 'start', uses24HourClock, startMin: lastValidMin });
  const isValid = splitMin !== null && isInside(plan, splitMin);
  const previewMin = isValid ? splitMin : lastValidMin;
  const parts = [
    { startMin: plan.startMin, endMin: previewMin },
    { startMin: previewMin, endMin: plan.endMin },
  ];

  function setSplitMin(minuteOfDay: number) {
    setLastValidMin(minuteOfDay);
    setTypedText(null);
    setError(null);
  }

  function stepSplitMin(direction: StepDirection) {
    const steppedMin = stepTime(previewMin, direction, snap);
    setSplitMin(isInside(plan, steppedMin) ? steppedMin : previewMin);
  }

  async function confirmSplit() {
    if (splitMin === null) {
      setError(`Enter a time like ${getTimeExample(uses24HourClock)}`);
      return;
    }
    const result = await splitPlan(app, plan.id, splitMin);
    if (result.ok) {
      toast.showWithUndo(`Split at ${formatTime(splitMin, uses24HourClock)}`);
      await sheet.close();
      onSplit();
    } else if (result.error === 'splitOutOfRange') {
      const [start, end] = [plan.startMin, plan.endMin].map((edgeMin) =>
        formatTime(edgeMin, uses24HourClock),
      );
      setError(`Choose a time between ${start} and ${end}`);
    } else {
      setError(ERROR_MESSAGES[result.error]);
    }
  }

  return (
    <Sheet
      sheet={sheet}
      label="Split plan"
      size="auto"
      header={
        <SheetHeader
          title="Split plan"
          confirmLabel="Split"
          onCancel={sheet.close}
          onConfirm={confirmSplit}
        />
      }
    >
      <ActivityCard activity={activity} summary={formatDuration(getDurationMin(plan))}>
        <TimeField
          label="Split at"
          minuteOfDay={lastValidMin}
          typedText={typedText}
          cardColor={activity.color}
          isInvalid={error !== null}
          onChangeText={(text) => {
            setTypedText(text);
            setError(null);
          }}
          onBlur={() => isValid && setSplitMin(splitMin)}
          onStep={stepSplitMin}
        />
      </ActivityCard>
      <FieldError message={error} />
      <View aria-hidden className="h-3 flex-row gap-0.5">
        {parts.map((part, index) => (
          <View
            key={index}
            className="rounded-full"
            style={[{ flex: getDurationMin(part) }, getFillStyle(activity.color, colors)]}
          />
        ))}
      </View>
      <Card hasDividers>
        {parts.map((part, index) => (
          <Row
            key={index}
            label={formatTimeRange(part, uses24HourClock)}
            value={formatDuration(getDurationMin(part))}
          />
        ))}
      </Card>
    </Sheet>
  );
}
