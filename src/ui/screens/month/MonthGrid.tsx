/** @jsxImportSource react */
import { memo } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { getWeekdayName } from '../../../domain/dateLabels';
import { listWeekdays, toDateParts } from '../../../domain/dates';
import { createDateSummarizer, formatDateSummary } from '../../../domain/dateSummaries';
import { listMonthRows } from '../../../domain/periods';
import { formatCompactDuration } from '../../../domain/timeLabels';
import { useActivities } from '../../hooks/useActivities';
import { useSetting, useTime } from '../../hooks/useApp';
import { useTheme } from '../../theme/theme';
import { Canvas, ShapeLayer, TouchTarget } from '../period/canvas/Canvas';
import { getGridTextProps, scaleFontSize } from '../period/canvas/gridText';
import { NumberLayer } from '../period/canvas/NumberLayer';
import { createPaintLookup, formatRectPath, formatRoundedRectPath } from '../period/canvas/shapes';
import type { PeriodGridProps } from '../period/PeriodGridProps';
import { DAY_NUMBER_HEIGHT, layOutMonth, layOutStrip, WEEKDAY_ROW_HEIGHT } from './monthLayout';

const CARD_RADIUS = 10;
const STRIP_RADIUS = 6;
const TODAY_RADIUS = 12;
/** A larger total would touch the strip. */
const MAX_TOTAL_SCALE = 1.1;
/** Below this width, "10.5 h" fits a cell only in the smaller font. */
const MIN_REGULAR_WIDTH = 330;

export const MonthGrid = memo(function MonthGridContent(props: PeriodGridProps) {
  const { range, plans, highlightedActivityId, availableSize, onOpen } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const weekStart = useSetting('weekStart');
  const today = useTime('today');
  const summarizeDate = createDateSummarizer(plans, useActivities());
  const getPaint = createPaintLookup(colors, highlightedActivityId);

  const { size, cells } = layOutMonth(listMonthRows(range.startDate, weekStart), availableSize);
  const days = cells.map((cell) => ({ cell, summary: summarizeDate(cell.date) }));
  const segments = days.flatMap(({ cell, summary }) =>
    layOutStrip(summary, cell.stripFrame).map(({ activity, frame }) => ({
      paint: getPaint(activity),
      path: formatRectPath(frame),
    })),
  );
  // The cards are drawn over the segments, each with a rounded hole that gives its strip the corners.
  const cardsPath = cells.map(({ cardFrame }) => formatRoundedRectPath(cardFrame, CARD_RADIUS)).join('');
  const holesPath = days
    .filter(({ summary }) => summary.totalMin > 0)
    .map(({ cell }) => formatRoundedRectPath(cell.stripFrame, STRIP_RADIUS))
    .join('');
  // The card covers the corners of an outlined segment, so its strip gets an outline as a whole.
  const outlinePaths = days
    .filter(({ summary }) => summary.totals.some(({ activity }) => getPaint(activity).outline))
    .map(({ cell }) => formatRoundedRectPath(cell.stripFrame, STRIP_RADIUS));
  const dayNumbers = cells.map(({ date, cardFrame }) => ({
    date,
    value: toDateParts(date).day,
    color: date === today ? colors.onAccent : colors.text,
    centerX: cardFrame.left + cardFrame.width / 2,
    centerY: cardFrame.top + DAY_NUMBER_HEIGHT / 2,
  }));
  const todayNumber = dayNumbers.find(({ date }) => date === today);
  const weekdayTextProps = getGridTextProps(colors.textMuted, 12, styles.weekday);
  const totalFontSize = size.width < MIN_REGULAR_WIDTH ? 10 : 11;
  const totalTextProps = {
    ...getGridTextProps(colors.textMuted, totalFontSize, styles.total),
    maxFontSizeMultiplier: MAX_TOTAL_SCALE,
  };

  return (
    <View testID="month-grid" style={size}>
      <Canvas size={size}>
        <ShapeLayer testID="month-strip" shapes={segments} />
        <Path d={cardsPath + holesPath} fill={colors.surface} fillRule="evenodd" />
        <Path d={cardsPath} fill="none" stroke={colors.border} strokeWidth={0.75} />
        {outlinePaths.length > 0 && (
          <Path d={outlinePaths.join('')} fill="none" stroke={colors.textMuted} strokeOpacity={0.45} />
        )}
        {todayNumber && (
          <Circle cx={todayNumber.centerX} cy={todayNumber.centerY} r={TODAY_RADIUS} fill={colors.accent} />
        )}
        <NumberLayer labels={dayNumbers} fontSize={scaleFontSize(13.5, fontScale)} />
      </Canvas>
      <View aria-hidden style={styles.weekdayRow}>
        {listWeekdays(weekStart).map((weekday) => (
          <Text key={weekday} testID="month-weekday" {...weekdayTextProps}>
            {getWeekdayName(weekday).slice(0, 3)}
          </Text>
        ))}
      </View>
      {days.map(({ cell, summary }) => (
        <TouchTarget
          key={cell.date}
          frame={cell.touchFrame}
          label={formatDateSummary(summary)}
          hint={cell.date === today ? 'Today' : undefined}
          onPress={() => onOpen('day', cell.date)}
        >
          {summary.totalMin > 0 && <Text {...totalTextProps}>{formatCompactDuration(summary.totalMin)}</Text>}
        </TouchTarget>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdayRow: { flexDirection: 'row', height: WEEKDAY_ROW_HEIGHT },
  weekday: { flex: 1, textAlign: 'center', fontWeight: '500' },
  total: { marginTop: 'auto', marginBottom: 3, fontWeight: '500' },
});
