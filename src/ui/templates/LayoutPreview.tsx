import { View } from 'react-native';

import { resolveActivity } from '../../domain/activities';
import { getWeekdayName } from '../../domain/dateLabels';
import { listWeekdays } from '../../domain/dates';
import type { BlockFields } from '../../domain/records';
import { listDayBlocks, splitWeekBlocks, type Layout, type TemplateKind } from '../../domain/templates';
import { formatHour } from '../../domain/timeLabels';
import { getDurationMin, type TimeRange } from '../../domain/timeRange';
import { Text } from '../components/Text';
import { useActivities } from '../hooks/useActivities';
import { useSetting, useTime } from '../hooks/useApp';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';

const SHAPE_CLASSES = {
  day: { track: 'h-[26px] rounded-lg', block: 'rounded-md' },
  week: { track: 'h-3 rounded', block: 'rounded-[3px]' },
} as const;

const LABEL_STYLE = { fontSize: 10, lineHeight: 12 };

function AxisLabel({ text, className }: { text: string; className?: string }) {
  return (
    <Text
      variant="caption"
      tone="textMuted"
      maxFontSizeMultiplier={1}
      className={className}
      style={LABEL_STYLE}
    >
      {text}
    </Text>
  );
}

interface DayTrackProps {
  kind: TemplateKind;
  blocks: readonly BlockFields[];
  /** The time that the width of the track represents. */
  range: TimeRange;
}

function DayTrack({ kind, blocks, range }: DayTrackProps) {
  const { colors } = useTheme();
  const activities = useActivities();
  const toPercent = (durationMin: number) => `${(durationMin / getDurationMin(range)) * 100}%` as const;
  return (
    <View className={`grow overflow-hidden bg-surface-muted ${SHAPE_CLASSES[kind].track}`}>
      {blocks.map((block, index) => (
        <View
          key={index}
          className="absolute inset-y-0 min-w-[3px] pr-px"
          style={{
            left: toPercent(block.startMin - range.startMin),
            width: toPercent(getDurationMin(block)),
          }}
        >
          <View
            className={`flex-1 ${SHAPE_CLASSES[kind].block}`}
            style={getFillStyle(resolveActivity(activities, block.activityId).color, colors)}
          />
        </View>
      ))}
    </View>
  );
}

/** Draws each day of `layout` as a horizontal track over the visible hours, widened to show every block. */
export function LayoutPreview({ layout }: { layout: Layout }) {
  const { kind } = layout;
  const weekStart = useSetting('weekStart');
  const blocks = kind === 'week' ? splitWeekBlocks(layout.blocks, weekStart) : layout.blocks;
  const uses24HourClock = useTime('uses24HourClock');
  const startHour = Math.min(
    useSetting('visibleStartHour'),
    ...blocks.map((block) => Math.floor(block.startMin / 60)),
  );
  const endHour = Math.max(
    useSetting('visibleEndHour'),
    ...blocks.map((block) => Math.ceil(block.endMin / 60)),
  );
  const range = { startMin: startHour * 60, endMin: endHour * 60 };
  const middleHour = (startHour + endHour) / 2;
  const axisHours = Number.isInteger(middleHour) ? [startHour, middleHour, endHour] : [startHour, endHour];

  return (
    <View aria-hidden className="gap-0.5">
      {kind === 'day' ? (
        <DayTrack kind={kind} blocks={blocks} range={range} />
      ) : (
        listWeekdays(weekStart).map((weekday) => (
          <View key={weekday} className="flex-row">
            <AxisLabel text={getWeekdayName(weekday).charAt(0)} className="w-4" />
            <DayTrack kind={kind} blocks={listDayBlocks(blocks, weekday)} range={range} />
          </View>
        ))
      )}
      <View className={`flex-row justify-between pt-0.5 ${kind === 'week' ? 'pl-4' : ''}`}>
        {axisHours.map((hour) => (
          <AxisLabel key={hour} text={formatHour(hour, uses24HourClock)} />
        ))}
      </View>
    </View>
  );
}
