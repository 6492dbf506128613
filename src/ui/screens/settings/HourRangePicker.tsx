import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { mixColors } from '../../../domain/colors';
import { formatHour } from '../../../domain/timeLabels';
import { Card } from '../../components/Card';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { useTime } from '../../hooks/useApp';
import { useTheme } from '../../theme/theme';
import { getTargetEdge, LAST_HOUR, setEdgeHour, type HourEdge, type HourRange } from './hourRange';

const EDGE_LABELS = { start: 'Start', end: 'End' };
const HOURS = Array.from({ length: LAST_HOUR + 1 }, (_, hour) => hour);
const COLUMN_COUNT = 5;

interface EdgeTabProps {
  edge: HourEdge;
  hour: number;
  isActive: boolean;
  onPress(): void;
}

function EdgeTab({ edge, hour, isActive, onPress }: EdgeTabProps) {
  const hourLabel = formatHour(hour, useTime('uses24HourClock'));
  return (
    <Pressable
      role="tab"
      aria-label={`${EDGE_LABELS[edge]}, ${hourLabel}`}
      aria-selected={isActive}
      className={`flex-1 rounded-card border-2 bg-surface px-4 py-2.5 active:opacity-60 ${isActive ? 'border-accent' : 'border-border'}`}
      onPress={onPress}
    >
      <Text variant="caption" weight="semibold" tone={isActive ? 'accent' : 'textMuted'}>
        {EDGE_LABELS[edge]}
      </Text>
      <Text variant="title" isNumeric numberOfLines={1}>
        {hourLabel}
      </Text>
    </Pressable>
  );
}

interface HourCellProps {
  hour: number;
  range: HourRange;
  targetEdge: HourEdge;
  onPress(): void;
}

function HourCell({ hour, range: { startHour, endHour }, targetEdge, onPress }: HourCellProps) {
  const { colors } = useTheme();
  const hourLabel = formatHour(hour, useTime('uses24HourClock'));
  const isEdge = hour === startHour || hour === endHour;
  const isInRange = hour >= startHour && hour <= endHour;
  const isBandStart = hour === startHour || hour % COLUMN_COUNT === 0;
  const isBandEnd = hour === endHour || hour % COLUMN_COUNT === COLUMN_COUNT - 1;
  const inactiveTone = isInRange ? 'text' : 'textMuted';
  return (
    <Pressable
      role="radio"
      aria-label={`${EDGE_LABELS[targetEdge]} ${hourLabel}`}
      aria-checked={hour === (targetEdge === 'start' ? startHour : endHour)}
      className={`h-11 w-1/5 active:opacity-60 ${isBandStart ? 'rounded-l-control' : ''} ${isBandEnd ? 'rounded-r-control' : ''}`}
      style={isInRange && { backgroundColor: mixColors(colors.surface, colors.accent, 0.12) }}
      onPress={onPress}
    >
      <View
        className={`flex-1 items-center justify-center rounded-control ${isEdge ? 'bg-accent' : 'bg-transparent'}`}
      >
        <Text
          variant="label"
          tone={isEdge ? 'onAccent' : inactiveTone}
          isNumeric
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {hourLabel}
        </Text>
      </View>
    </Pressable>
  );
}

/** The first tap sets the start and later taps set the end, until the user selects the Start tab again. */
export function HourRangePicker({ range, onChange }: { range: HourRange; onChange(range: HourRange): void }) {
  const [activeEdge, setActiveEdge] = useState<HourEdge>('start');

  function pickHour(edge: HourEdge, hour: number) {
    onChange(setEdgeHour(range, edge, hour));
    setActiveEdge('end');
  }

  return (
    <>
      <View role="tablist" className="flex-row gap-3">
        <EdgeTab
          edge="start"
          hour={range.startHour}
          isActive={activeEdge === 'start'}
          onPress={() => setActiveEdge('start')}
        />
        <EdgeTab
          edge="end"
          hour={range.endHour}
          isActive={activeEdge === 'end'}
          onPress={() => setActiveEdge('end')}
        />
      </View>
      <Card>
        <View role="radiogroup" aria-label="Hour" className="flex-row flex-wrap gap-y-1 p-2">
          {HOURS.map((hour) => {
            const targetEdge = getTargetEdge(range, activeEdge, hour);
            return (
              <HourCell
                key={hour}
                hour={hour}
                range={range}
                targetEdge={targetEdge}
                onPress={() => pickHour(targetEdge, hour)}
              />
            );
          })}
        </View>
      </Card>
    </>
  );
}
