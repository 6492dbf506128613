import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { formatDate, formatMonth, getWeekdayName } from '../../domain/dateLabels';
import { addMonths, listWeekdays, toDateParts, type DateString } from '../../domain/dates';
import { getPeriodRange, listMonthRows } from '../../domain/periods';
import { useSetting, useTime } from '../hooks/useApp';
import { useDominantColors } from '../hooks/useDominantColors';
import { useLayout } from '../hooks/useLayout';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { COMPACT_TEXT_SCALE, Text } from './Text';

/** Six rows of 44 points. A shorter month spreads its rows over it, so the arrows stay under the finger. */
const ROWS_STYLE = { height: 264 };

interface DateCellProps {
  date: DateString;
  today: DateString;
  isSelected: boolean;
  /** The color of a dot that marks a date with plans. */
  markerColor: string | undefined;
  onPress(date: DateString): void;
}

function DateCell({ date, today, isSelected, markerColor, onPress }: DateCellProps) {
  const { colors } = useTheme();
  const unselectedTone = date === today ? 'accent' : 'text';
  return (
    <Pressable
      role="checkbox"
      aria-label={formatDate(date, today)}
      accessibilityHint={markerColor && 'Has plans'}
      aria-checked={isSelected}
      className="h-11 flex-1 items-center justify-center active:opacity-60"
      onPress={() => onPress(date)}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full border ${isSelected ? 'bg-accent' : ''} ${date === today ? 'border-accent' : 'border-transparent'}`}
      >
        <Text
          weight="semibold"
          tone={isSelected ? 'onAccent' : unselectedTone}
          isNumeric
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {toDateParts(date).day}
        </Text>
        {markerColor && (
          <View
            className="absolute bottom-0.5 h-1.5 w-1.5 rounded-full"
            style={isSelected ? { backgroundColor: colors.onAccent } : getFillStyle(markerColor, colors)}
          />
        )}
      </View>
    </Pressable>
  );
}

interface CalendarProps {
  /** Any date in the displayed month. */
  month: DateString;
  /** A selection covers whole rows, which are then drawn as bands. */
  selectsRows?: boolean;
  isSelected(date: DateString): boolean;
  onChangeMonth(month: DateString): void;
  onPressDate(date: DateString): void;
}

/** A month in which each date with plans has a dot in the color of its dominant activity. */
export function Calendar({
  month,
  selectsRows = false,
  isSelected,
  onChangeMonth,
  onPressDate,
}: CalendarProps) {
  const weekStart = useSetting('weekStart');
  const today = useTime('today');
  const rows = listMonthRows(month, weekStart);
  const colorByDate = useDominantColors(getPeriodRange('month', month, weekStart));
  const { isNarrow } = useLayout();
  const content = (
    <>
      <View className="flex-row items-center">
        <Text weight="bold" role="heading" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} className="flex-1 pl-3">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <View className="flex-row py-1">
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            testID="calendar-weekday"
            aria-hidden
            variant="caption"
            tone="textMuted"
            maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            className="flex-1 text-center"
          >
            {getWeekdayName(weekday).slice(0, 3)}
          </Text>
        ))}
      </View>
      <View className="justify-around" style={ROWS_STYLE}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} testID="calendar-row" className="h-11 flex-row">
            {selectsRows && row.some((date) => date !== null && isSelected(date)) && (
              <View className="absolute inset-x-0 inset-y-0.5 rounded-full bg-accent" />
            )}
            {row.map((date, columnIndex) =>
              date === null ? (
                <View key={columnIndex} className="flex-1" />
              ) : (
                <DateCell
                  key={date}
                  date={date}
                  today={today}
                  isSelected={isSelected(date)}
                  markerColor={colorByDate.get(date)}
                  onPress={onPressDate}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </>
  );
  // A card in a narrow sheet has no room for seven cells of 44 points.
  return isNarrow ? <View className="-mx-2.5">{content}</View> : <Card className="p-2">{content}</Card>;
}
