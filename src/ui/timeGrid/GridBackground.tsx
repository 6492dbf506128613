/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file renders many elements and uses no class.
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { mixColors } from '../../domain/colors';
import { formatHour } from '../../domain/timeLabels';
import { getDurationMin } from '../../domain/timeRange';
import { useTheme } from '../theme/theme';
import { AXIS_WIDTH, toY, TRAILING_PADDING, type BlockFrame, type GridScale } from './geometry';

export const HOUR_LABEL_HEIGHT = 16;

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: AXIS_WIDTH,
    right: TRAILING_PADDING,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  label: {
    position: 'absolute',
    width: AXIS_WIDTH - 8,
    fontFamily: 'Inter',
    fontWeight: '500',
    fontSize: 12,
    lineHeight: HOUR_LABEL_HEIGHT,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
});

interface GridBackgroundProps {
  scale: GridScale;
  frames: readonly BlockFrame[];
  snapMin: number;
  uses24HourClock: boolean;
}

/**
 * The hour labels and one line per snap step. Each view draws two lines, with its top and bottom borders,
 * and lines beneath a block are omitted.
 */
export const GridBackground = memo(function GridBackgroundContent({
  scale,
  frames,
  snapMin,
  uses24HourClock,
}: GridBackgroundProps) {
  const { colors } = useTheme();
  const stepColor = mixColors(colors.background, colors.border, 0.4);
  const stepHeight = (scale.hourHeight * snapMin) / 60;
  const { startMin, endMin } = scale.hours;

  const isCovered = (minute: number) =>
    frames.some(
      (frame) => frame.columnCount === 1 && frame.startMin <= minute && minute + snapMin < frame.endMin,
    );

  const rows = [];
  for (let minute = startMin; minute <= endMin; minute += 2 * snapMin) {
    if (!isCovered(minute)) {
      const style = {
        top: toY(scale, minute) - 0.5,
        height: stepHeight + 1,
        borderTopColor: minute % 60 === 0 ? colors.border : stepColor,
        borderBottomColor: minute < endMin ? stepColor : 'transparent',
      };
      rows.push(<View key={minute} style={[styles.row, style]} />);
    }
  }

  const labels = Array.from({ length: getDurationMin(scale.hours) / 60 + 1 }, (_, hourIndex) => (
    <Text
      key={hourIndex}
      maxFontSizeMultiplier={1.2}
      style={[
        styles.label,
        { top: hourIndex * scale.hourHeight - HOUR_LABEL_HEIGHT / 2, color: colors.textMuted },
      ]}
    >
      {formatHour(startMin / 60 + hourIndex, uses24HourClock)}
    </Text>
  ));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {rows}
      {labels}
    </View>
  );
});
