import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';

import { getWeekdayName } from '../../domain/dateLabels';
import { listWeekdays, type Weekday } from '../../domain/dates';
import { MAX_REPEAT_INTERVAL } from '../../domain/recordSchema';
import type { Frequency } from '../../domain/records';
import { formatIntervalUnit } from '../../domain/repeatLabels';
import { normalizeDigits } from '../../domain/timeParsing';
import { IconButton } from '../components/IconButton';
import { COMPACT_TEXT_SCALE, TABULAR_FIGURES, Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useSetting } from '../hooks/useApp';

/** Returns NaN unless `text` is a whole number. */
export function parseInterval(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

interface IntervalFieldProps {
  freq: Frequency;
  text: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

export function IntervalField({ freq, text, isInvalid, onChangeText }: IntervalFieldProps) {
  const interval = parseInterval(text) || 0;
  const changeInterval = (value: number) => onChangeText(String(Math.min(value, MAX_REPEAT_INTERVAL)));
  return (
    <View className="min-h-[60px] flex-row flex-wrap items-center gap-2 py-2 pl-4 pr-2">
      <Text>Every</Text>
      <TextField
        label="Interval"
        value={text}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        className={`w-14 rounded-control border-2 bg-surface-muted p-0 text-center ${isInvalid ? 'border-danger' : 'border-transparent'}`}
        style={TABULAR_FIGURES}
        onChangeText={onChangeText}
      />
      <Text>{formatIntervalUnit(freq, interval)}</Text>
      <View className="ml-auto flex-row">
        <IconButton
          icon={Minus}
          label="Decrease interval"
          isDisabled={interval <= 1}
          onPress={() => changeInterval(interval - 1)}
        />
        <IconButton
          icon={Plus}
          label="Increase interval"
          isDisabled={interval >= MAX_REPEAT_INTERVAL}
          onPress={() => changeInterval(interval + 1)}
        />
      </View>
    </View>
  );
}

export function WeekdayPicker({
  value,
  onChange,
}: {
  value: Weekday[];
  onChange(weekdays: Weekday[]): void;
}) {
  const weekStart = useSetting('weekStart');
  return (
    <View role="group" aria-label="Days of the week" className="flex-row px-1.5 py-2">
      {listWeekdays(weekStart).map((weekday) => {
        const isChecked = value.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isChecked}
            className="h-11 flex-1 items-center justify-center px-0.5 active:opacity-60"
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
