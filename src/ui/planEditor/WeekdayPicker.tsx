import { Pressable, View } from 'react-native';

import { getWeekdayName } from '../../domain/dateLabels';
import { listWeekdays, type Weekday } from '../../domain/dates';
import { COMPACT_TEXT_SCALE, Text } from '../components/Text';
import { useSetting } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';

export function WeekdayPicker({
  value,
  onChange,
}: {
  value: Weekday[];
  onChange(weekdays: Weekday[]): void;
}) {
  const weekStart = useSetting('weekStart');
  // A narrow card has no room for seven targets of 44 points in one row.
  const { isNarrow } = useLayout();
  return (
    <View
      role="group"
      aria-label="Days of the week"
      className="flex-row flex-wrap justify-center px-1.5 py-2"
    >
      {listWeekdays(weekStart).map((weekday) => {
        const isChecked = value.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isChecked}
            className={`h-11 items-center justify-center px-0.5 active:opacity-60 ${isNarrow ? 'w-1/4' : 'flex-1'}`}
            onPress={() =>
              onChange(isChecked ? value.filter((other) => other !== weekday) : [...value, weekday])
            }
          >
            <View
              className={`aspect-square w-full max-w-10 items-center justify-center rounded-full ${isChecked ? 'bg-accent' : 'bg-surface-muted'}`}
            >
              <Text
                variant="label"
                tone={isChecked ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              >
                {getWeekdayName(weekday).slice(0, 2)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
