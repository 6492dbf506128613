/** @jsxImportSource react */
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import type { Activity } from '../../../domain/records';
import { getFirstCharacter } from '../../../domain/text';
import { formatHour, formatTime } from '../../../domain/timeLabels';
import { Glyph } from '../../components/ActivityGlyph';
import { useTime } from '../../hooks/useApp';
import { getActivityGlyph } from '../../theme/activityIcons';
import { useTheme } from '../../theme/theme';
import { toY } from '../../timeGrid/geometry';
import { getGridTextProps } from '../period/canvas/gridText';
import type { Paint } from '../period/canvas/shapes';
import { ICON_SIZE, layOutBlockContent, LINE_HEIGHT } from './blockContent';
import { AXIS_WIDTH, type WeekBlock, type WeekLayout } from './weekLayout';

const FONT_SIZE = 11;

interface WeekLabelsProps {
  layout: WeekLayout;
  axisHours: readonly number[];
  getPaint(activity: Activity): Paint;
}

/** The hour axis and the icons and text on the blocks. These are native text, which can end in an ellipsis. */
export function WeekLabels({ layout, axisHours, getPaint }: WeekLabelsProps) {
  const { colors } = useTheme();
  const uses24HourClock = useTime('uses24HourClock');

  function renderLabel(key: string, text: string, color: string, style: TextStyle) {
    const textProps = getGridTextProps(color, FONT_SIZE, { position: 'absolute', ...style });
    return (
      <Text key={key} {...textProps} maxFontSizeMultiplier={1}>
        {text}
      </Text>
    );
  }

  function renderHourLabel(hour: number) {
    const top = layout.trackTop + toY(layout.scale, hour * 60) - LINE_HEIGHT / 2;
    const label = formatHour(hour, uses24HourClock);
    return renderLabel(`hour${hour}`, label, colors.textMuted, { ...styles.hour, top });
  }

  function renderBlockLabels({ plan, activity, frame }: WeekBlock) {
    const { icon, name, isNameCompact, startTime } = layOutBlockContent(frame);
    const { textColor } = getPaint(activity);
    const labels = [];
    const glyph = getActivityGlyph(activity.icon);
    if (icon && glyph !== undefined) {
      const style = { position: 'absolute', ...icon } as const;
      labels.push(
        <Glyph key={`icon${plan.id}`} glyph={glyph} color={textColor} size={ICON_SIZE} style={style} />,
      );
    } else if (icon) {
      const initial = getFirstCharacter(activity.name).toUpperCase();
      const style = { ...styles.initial, left: icon.left - 2, top: icon.top };
      labels.push(renderLabel(`initial${plan.id}`, initial, textColor, style));
    }
    if (name) {
      const style = isNameCompact ? { ...name, ...styles.compactName } : name;
      labels.push(renderLabel(`name${plan.id}`, activity.name, textColor, style));
    }
    if (startTime) {
      const time = formatTime(plan.startMin, uses24HourClock);
      labels.push(renderLabel(`time${plan.id}`, time, textColor, { ...startTime, fontWeight: '500' }));
    }
    return labels;
  }

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {axisHours.map(renderHourLabel)}
      {layout.columns.flatMap((column) => column.blocks.flatMap(renderBlockLabels))}
    </View>
  );
}

const styles = StyleSheet.create({
  hour: {
    left: -4,
    width: AXIS_WIDTH,
    textAlign: 'right',
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
  compactName: { paddingHorizontal: 1, fontSize: 10, letterSpacing: -0.3, textAlign: 'center' },
  initial: { width: ICON_SIZE + 4, textAlign: 'center', fontWeight: '700' },
});
