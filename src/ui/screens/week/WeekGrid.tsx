/** @jsxImportSource react */
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getWeekdayName } from '../../../domain/dateLabels';
import { getWeekday, listDates } from '../../../domain/dates';
import { createDateSummarizer, formatDateSummary } from '../../../domain/dateSummaries';
import { layOutBlocks } from '../../../domain/overlapLayout';
import { formatCompactDuration } from '../../../domain/timeLabels';
import { useActivities } from '../../hooks/useActivities';
import { useTime } from '../../hooks/useApp';
import { useTheme } from '../../theme/theme';
import type { GridScale } from '../../timeGrid/geometry';
import { CHIP_HEIGHT, HiddenBlocksChip } from '../../timeGrid/HiddenBlocksChip';
import { useDisplayedHours } from '../../timeGrid/useDisplayedHours';
import { TouchTarget } from '../period/canvas/Canvas';
import { getGridTextProps } from '../period/canvas/gridText';
import { createPaintLookup } from '../period/canvas/shapes';
import type { PeriodGridProps } from '../period/PeriodGridProps';
import { OVERLAP_NOTICE_HEIGHT, OverlapNotice } from './OverlapNotice';
import { WeekCanvas } from './WeekCanvas';
import { WeekLabels } from './WeekLabels';
import { layOutWeek } from './weekLayout';
import { WeekNowLine } from './WeekNowLine';

/** Below this hour height, only every second hour has a label. */
const MIN_HOURLY_LABEL_HEIGHT = 36;
/** Below this width, "10.5 h" fits a column only in the smaller font. */
const MIN_REGULAR_WIDTH = 330;

function listAxisHours({ hours, hourHeight }: GridScale): number[] {
  const axisHours: number[] = [];
  const hourStep = hourHeight < MIN_HOURLY_LABEL_HEIGHT ? 2 : 1;
  for (let hour = hours.startMin / 60; hour < hours.endMin / 60; hour += hourStep) {
    axisHours.push(hour);
  }
  return axisHours;
}

export const WeekGrid = memo(function WeekGridContent(props: PeriodGridProps) {
  const { range, plans, highlightedActivityId, availableSize, onOpen } = props;
  const { colors } = useTheme();
  const activities = useActivities();
  const today = useTime('today');
  const { hours, earlierCount, laterCount, showEarlier, showLater } = useDisplayedHours(plans);
  const getPaint = createPaintLookup(colors, highlightedActivityId);

  const summaries = listDates(range).map(createDateSummarizer(plans, activities));
  const overlapDates = summaries
    .filter((summary) => layOutBlocks(summary.plans).some(({ columnCount }) => columnCount > 1))
    .map(({ date }) => date);
  const noticeHeight =
    (overlapDates.length > 0 ? OVERLAP_NOTICE_HEIGHT : 0) +
    (earlierCount > 0 ? CHIP_HEIGHT : 0) +
    (laterCount > 0 ? CHIP_HEIGHT : 0);
  const layout = layOutWeek(summaries, activities, hours, {
    width: availableSize.width,
    height: availableSize.height - noticeHeight,
  });
  const axisHours = listAxisHours(layout.scale);
  const todayColumn = layout.columns.find(({ summary }) => summary.date === today);
  const isNarrow = availableSize.width < MIN_REGULAR_WIDTH;
  const weekdayTextProps = getGridTextProps(colors.textMuted, isNarrow ? 11 : 12, styles.weekday);
  const totalTextProps = getGridTextProps(colors.text, isNarrow ? 10 : 11.5, styles.total);

  return (
    <View testID="week-grid">
      {overlapDates.length > 0 && (
        <OverlapNotice dates={overlapDates} onOpenDate={(date) => onOpen('day', date)} />
      )}
      {earlierCount > 0 && (
        <View style={styles.earlierRow}>
          <HiddenBlocksChip side="earlier" count={earlierCount} onPress={showEarlier} />
        </View>
      )}
      <View style={layout.size}>
        <WeekCanvas layout={layout} axisHours={axisHours} today={today} getPaint={getPaint} />
        {todayColumn && <WeekNowLine scale={layout.scale} trackFrame={todayColumn.trackFrame} />}
        <WeekLabels layout={layout} axisHours={axisHours} getPaint={getPaint} />
        {layout.columns.map(({ summary, touchFrame }) => {
          const weekdayName = getWeekdayName(getWeekday(summary.date));
          const warning = overlapDates.includes(summary.date) ? ', has overlapping plans' : '';
          return (
            <TouchTarget
              key={summary.date}
              frame={touchFrame}
              label={`${weekdayName}, ${formatDateSummary(summary)}${warning}`}
              hint={summary.date === today ? 'Today' : undefined}
              onPress={() => onOpen('day', summary.date)}
            >
              <Text {...weekdayTextProps}>{weekdayName.slice(0, 3)}</Text>
              {summary.totalMin > 0 && (
                <Text {...totalTextProps} maxFontSizeMultiplier={1}>
                  {formatCompactDuration(summary.totalMin)}
                </Text>
              )}
            </TouchTarget>
          );
        })}
      </View>
      {laterCount > 0 && (
        <View style={styles.laterRow}>
          <HiddenBlocksChip side="later" count={laterCount} onPress={showLater} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  earlierRow: { height: CHIP_HEIGHT },
  // The chip positions itself 12 points above the bottom edge.
  laterRow: { height: CHIP_HEIGHT + 12, marginBottom: -12 },
  weekday: { fontWeight: '500' },
  total: { marginBottom: 5 },
});
