import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { formatDate, formatMonth, getWeekdayName } from '../../domain/dateLabels';
import { addMonths, listWeekdays, toDateParts, type DateString } from '../../domain/dates';
import { listMonthRows } from '../../domain/periods';
import { useSetting, useTime } from '../hooks/useApp';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { COMPACT_TEXT_SCALE, Text } from './Text';

/** Every month is padded to this many rows, so that the arrows stay under the finger. */
const ROW_COUNT = 6;
const EMPTY_ROW = Array<null>(7).fill(null);

interface DateCellProps {
  date: DateString;
  today: DateString;
  isSelected: boolean;
  onPress(date: DateString): void;
}

function DateCell({ date, today, isSelected, onPress }: DateCellProps) {
  const unselectedTone = date === today ? 'accent' : 'text';
  return (
    <Pressable
      role="checkbox"
      aria-label={formatDate(date, today)}
      aria-checked={isSelected}
      className="h-11 flex-1 items-center justify-center active:opacity-60"
      onPress={() => onPress(date)}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border ${isSelected ? 'bg-accent' : ''} ${date === today ? 'border-accent' : 'border-transparent'}`}
      >
        <Text
          weight="semibold"
          tone={isSelected ? 'onAccent' : unselectedTone}
          isNumeric
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {toDateParts(date).day}
        </Text>
      </View>
    </Pressable>
  );
}

interface CalendarProps {
  /** Any date in the displayed month. */
  month: DateString;
  isSelected(date: DateString): boolean;
  onChangeMonth(month: DateString): void;
  onPressDate(date: DateString): void;
}

export function Calendar({ month, isSelected, onChangeMonth, onPressDate }: CalendarProps) {
  const weekStart = useSetting('weekStart');
  const today = useTime('today');
  const rows = listMonthRows(month, weekStart);
  return (
    <Card className="p-2">
      <View className="flex-row items-center">
        <Text weight="bold" role="heading" className="flex-1 pl-3">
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
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} testID="calendar-row" className="h-11 flex-row">
          {(rows[rowIndex] ?? EMPTY_ROW).map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} className="flex-1" />
            ) : (
              <DateCell
                key={date}
                date={date}
                today={today}
                isSelected={isSelected(date)}
                onPress={onPressDate}
              />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
