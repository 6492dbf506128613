/** @jsxImportSource react */
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Path } from 'react-native-svg';

import { getMonthName } from '../../../domain/dateLabels';
import { formatCompactDuration } from '../../../domain/timeLabels';
import { useActivities } from '../../hooks/useActivities';
import { useSetting, useTime } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/theme';
import { Canvas, ShapeLayer, TouchTarget } from '../period/canvas/Canvas';
import { getGridTextProps } from '../period/canvas/gridText';
import { NumberLayer } from '../period/canvas/NumberLayer';
import { formatRoundedRectPath, insetFrame, type Frame } from '../period/canvas/shapes';
import type { PeriodGridProps } from '../period/PeriodGridProps';
import { IntensityLegend } from './IntensityLegend';
import { YearDateTarget } from './YearDateTarget';
import { layOutYear } from './yearLayout';
import { getDominantTints, getIntensityTints } from './yearTints';

/** Reserved without a highlight too, so that the row under the finger does not move when it is tapped. */
const LEGEND_HEIGHT = 24;
const CELL_INSET = 0.75;
const RADIUS_RATIO = 0.25;
const FONT_SIZE_RATIO = 0.53;
const MAX_FONT_SIZE = 13;

/** The wider stroke separates the ring from the tints on both sides. */
function TodayRing({ frame, radius }: { frame: Frame; radius: number }) {
  const { colors } = useTheme();
  const path = formatRoundedRectPath(frame, radius);
  return (
    <>
      <Path d={path} fill="none" stroke={colors.background} strokeWidth={3.5} />
      <Path d={path} fill="none" stroke={colors.text} strokeWidth={1.5} />
    </>
  );
}

export const YearGrid = memo(function YearGridContent(props: PeriodGridProps) {
  const { range, plans, highlightedActivityId, availableSize, onOpen } = props;
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const activities = useActivities();
  const weekStart = useSetting('weekStart');
  const today = useTime('today');

  const monthsSize = { width: availableSize.width, height: availableSize.height - LEGEND_HEIGHT };
  const layout = layOutYear(range.startDate, weekStart, monthsSize, hasLargeText);
  const { tintByDate, scale } =
    highlightedActivityId === null
      ? getDominantTints(plans, activities, colors)
      : getIntensityTints(plans, activities, colors, highlightedActivityId);

  const emptyPaint = { fill: colors.surfaceMuted, textColor: colors.textMuted };
  const radius = layout.cellWidth * RADIUS_RATIO;
  const cells = layout.months.flatMap((month) => month.cells);
  const marks = cells.map(({ date, day, frame }) => {
    const paint = tintByDate.get(date)?.paint ?? emptyPaint;
    return {
      paint,
      path: formatRoundedRectPath(insetFrame(frame, CELL_INSET), radius),
      value: day,
      color: paint.textColor,
      centerX: frame.left + frame.width / 2,
      centerY: frame.top + frame.height / 2,
    };
  });
  const todayCell = cells.find(({ date }) => date === today);

  return (
    <View testID="year-grid">
      <View style={layout.size}>
        <Canvas size={layout.size}>
          <ShapeLayer testID="year-tint" shapes={marks} />
          {todayCell && <TodayRing frame={todayCell.frame} radius={radius + CELL_INSET} />}
          <NumberLayer
            labels={marks}
            fontSize={Math.min(layout.cellWidth * FONT_SIZE_RATIO, MAX_FONT_SIZE)}
          />
        </Canvas>
        <YearDateTarget layout={layout} onPress={(date) => onOpen('day', date)} />
        {layout.months.map((month, monthIndex) => {
          const name = getMonthName(monthIndex + 1);
          const isCurrent = todayCell !== undefined && month.cells.includes(todayCell);
          const totalMin = month.cells.reduce(
            (sumMin, { date }) => sumMin + (tintByDate.get(date)?.durationMin ?? 0),
            0,
          );
          const total = formatCompactDuration(totalMin);
          return (
            <TouchTarget
              key={name}
              frame={month.headingFrame}
              label={scale ? `${name}, ${scale.activityName} ${total}` : `${name}, ${total}`}
              hint="Opens this month’s dates"
              onPress={() => onOpen('month', isCurrent ? today : month.startDate)}
            >
              <Text {...getGridTextProps(isCurrent ? colors.accent : colors.text, 15, styles.monthName)}>
                {name.slice(0, 3)}
              </Text>
              {totalMin > 0 && <Text {...getGridTextProps(colors.textMuted, 11, styles.total)}>{total}</Text>}
            </TouchTarget>
          );
        })}
      </View>
      <View style={styles.legend}>{scale && <IntensityLegend scale={scale} />}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  monthName: { position: 'absolute', left: 1, bottom: 5, fontWeight: '700' },
  total: { position: 'absolute', right: 1, bottom: 6, fontWeight: '500' },
  legend: { height: LEGEND_HEIGHT },
});
