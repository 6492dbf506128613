import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Scissors from 'lucide-react-native/icons/scissors';
import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import { getTextColor, mixColors } from '../../domain/colors';
import type { DelayOutcome } from '../../domain/runningLate';
import { formatBlockLabel, formatTime, formatTimeRange } from '../../domain/timeLabels';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { Text } from '../components/Text';
import { useActivities } from '../hooks/useActivities';
import { useTime } from '../hooks/useApp';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { formatOutcomeNote } from './delayLabels';
import { FixedSwitch } from './FixedSwitch';

const STATUS_LABELS = { unchanged: 'No change', fixed: 'Fixed' } as const;

interface OutcomeRowProps {
  outcome: DelayOutcome;
  /** Undefined for the first plan, which cannot be fixed. */
  onToggleFixed?(): void;
}

/** A plan that moves is filled with its activity's color; a plan that does not is outlined. */
export function OutcomeRow({ outcome, onToggleFixed }: OutcomeRowProps) {
  const { colors } = useTheme();
  const activities = useActivities();
  const uses24HourClock = useTime('uses24HourClock');

  const { kind, plan } = outcome;
  const activity = resolveActivity(activities, plan.activityId);
  const range = 'range' in outcome ? outcome.range : null;
  const fill = range ? activity.color : colors.surface;
  const color = range ? getTextColor(fill) : colors.text;
  const outlineColor = kind === 'noTimeLeft' ? colors.danger : colors.border;
  const noteColor = kind === 'noTimeLeft' ? colors.danger : color;
  const NoteIcon = kind === 'noTimeLeft' ? CircleAlert : Scissors;

  const status = kind === 'unchanged' || kind === 'fixed' ? STATUS_LABELS[kind] : null;
  const note = formatOutcomeNote(outcome, activities);
  const planLabel = formatBlockLabel(activity.name, plan, uses24HourClock);
  const moveLabel =
    range &&
    `New time ${formatTime(range.startMin, uses24HourClock)} to ${formatTime(range.endMin, uses24HourClock)}`;

  return (
    <View
      className="min-h-16 flex-row items-center gap-2 rounded-2xl border py-2 pl-2.5 pr-2"
      style={
        range
          ? [getFillStyle(fill, colors), { borderColor: fill }]
          : { backgroundColor: fill, borderColor: outlineColor }
      }
    >
      <ActivitySwatch activity={activity} size={34} />
      <View
        accessible
        aria-label={[planLabel, moveLabel, status, note].filter(Boolean).join('. ')}
        className="flex-1 gap-0.5"
      >
        <Text weight="semibold" numberOfLines={1} style={{ color }}>
          {activity.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="label" weight="medium" isNumeric style={{ color: range ? color : colors.textMuted }}>
            {formatTimeRange(plan, uses24HourClock)}
          </Text>
          {status && (
            <Text variant="label" tone={kind === 'fixed' ? 'accent' : 'textMuted'}>
              {status}
            </Text>
          )}
          {range && (
            <View className="shrink flex-row items-center gap-1.5">
              <ArrowRight size={14} color={color} />
              <Text variant="label" weight="bold" isNumeric className="shrink" style={{ color }}>
                {formatTimeRange(range, uses24HourClock)}
              </Text>
            </View>
          )}
        </View>
        {note && (
          <View className="flex-row items-center gap-1.5">
            <NoteIcon size={13} color={noteColor} />
            <Text
              variant="caption"
              weight="semibold"
              numberOfLines={2}
              className="flex-1"
              style={{ color: noteColor }}
            >
              {note}
            </Text>
          </View>
        )}
      </View>
      {onToggleFixed && (
        <FixedSwitch
          label={`Keep fixed: ${planLabel}`}
          isOn={kind === 'fixed'}
          color={color}
          fill={range ? mixColors(fill, color, 0.1) : colors.surfaceMuted}
          onPress={onToggleFixed}
        />
      )}
    </View>
  );
}
