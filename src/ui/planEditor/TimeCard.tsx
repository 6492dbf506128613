import MoonStar from 'lucide-react-native/icons/moon-star';
import { View } from 'react-native';

import type { RangeEdge } from '../../domain/dragRanges';
import type { Activity } from '../../domain/records';
import {
  applyTypedTimes,
  parseTimeInput,
  stepTimeInput,
  type TimeInput,
  type TimeInputError,
} from '../../domain/timeInput';
import { formatDuration } from '../../domain/timeLabels';
import { getDurationMin, MINUTES_PER_DAY } from '../../domain/timeRange';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { useSetting, useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { ActivityCard } from './ActivityCard';
import { TimeField } from './TimeField';
import { getTimeErrorMessage } from './timeMessages';

const EDGE_BY_ERROR: Record<TimeInputError, RangeEdge> = {
  startInvalid: 'start',
  startAtEndOfDay: 'start',
  endInvalid: 'end',
  endNotAfterStart: 'end',
};

interface TimeCardProps {
  activity: Activity;
  value: TimeInput;
  /** A failure of `parseTimeInput`. Its field is marked and its message is shown under the card. */
  error: TimeInputError | null;
  /** An end before the start is on the next date. */
  canEndNextDay: boolean;
  onChange(value: TimeInput): void;
  /** Called by "Ends next day", which is offered with the error of an end before the start. */
  onEndNextDay(): unknown;
}

/** The Start and End fields on a card in the color of `activity`. */
export function TimeCard({ activity, value, error, canEndNextDay, onChange, onEndNextDay }: TimeCardProps) {
  const uses24HourClock = useTime('uses24HourClock');
  const snap = useSetting('snap');
  const { hasLargeText } = useLayout();
  const appliedValue = applyTypedTimes(value, uses24HourClock);
  const range = parseTimeInput(value, uses24HourClock, canEndNextDay);
  const endsNextDay = range.ok && range.value.endMin < range.value.startMin;
  const summary = range.ok
    ? formatDuration(getDurationMin(range.value) + (endsNextDay ? MINUTES_PER_DAY : 0))
    : '';
  const fieldClassName = hasLargeText ? '' : 'flex-1';

  /** Text that does not parse is no change: the blur that follows Save would otherwise clear its error. */
  function commitText(field: 'startText' | 'endText') {
    if (appliedValue[field] !== value[field]) {
      onChange(appliedValue);
    }
  }

  return (
    <View className="gap-2">
      <ActivityCard activity={activity} summary={summary}>
        <View className={hasLargeText ? 'gap-2' : 'flex-row gap-2'}>
          <View className={fieldClassName}>
            <TimeField
              label="Start"
              minuteOfDay={value.startMin}
              typedText={value.startText}
              cardColor={activity.color}
              isInvalid={error !== null && EDGE_BY_ERROR[error] === 'start'}
              onChangeText={(startText) => onChange({ ...value, startText })}
              onBlur={() => commitText('startText')}
              onStep={(direction) => onChange(stepTimeInput(appliedValue, 'start', direction, snap))}
            />
          </View>
          <View className={fieldClassName}>
            <TimeField
              label="End"
              labelSuffix={endsNextDay ? 'next day' : undefined}
              minuteOfDay={value.endMin}
              typedText={value.endText}
              cardColor={activity.color}
              isInvalid={error !== null && EDGE_BY_ERROR[error] === 'end'}
              onChangeText={(endText) => onChange({ ...value, endText })}
              onBlur={() => commitText('endText')}
              onStep={(direction) => onChange(stepTimeInput(appliedValue, 'end', direction, snap))}
            />
          </View>
        </View>
      </ActivityCard>
      <FieldError message={error && getTimeErrorMessage(error, uses24HourClock)} />
      {error === 'endNotAfterStart' && value.endMin < value.startMin && (
        <Button label="Ends next day" icon={MoonStar} variant="tonal" onPress={onEndNextDay} />
      )}
    </View>
  );
}
