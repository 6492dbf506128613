import { View } from 'react-native';

import { formatCount } from '../../domain/countLabels';
import { getEnclosingRange, type DateString } from '../../domain/dates';
import { getPeriodRange } from '../../domain/periods';
import { formatShortDate } from '../../domain/repeatLabels';
import type { TemplateKind } from '../../domain/templates';
import { Button } from '../components/Button';
import { Calendar } from '../components/Calendar';
import { FieldError } from '../components/FieldError';
import { COMPACT_TEXT_SCALE, Text } from '../components/Text';
import { useSetting, useTime } from '../hooks/useApp';

interface PickedDatesFieldProps {
  kind: TemplateKind;
  /** For a week layout, the first date of each picked week. */
  dates: readonly DateString[];
  /** Any date in the displayed month. */
  month: DateString;
  errorMessage: string | null;
  onChangeMonth(month: DateString): void;
  onChange(dates: readonly DateString[]): void;
}

/** A calendar in which each tap adds or removes a date, or its whole week. */
export function PickedDatesField({
  kind,
  dates,
  month,
  errorMessage,
  onChangeMonth,
  onChange,
}: PickedDatesFieldProps) {
  const weekStart = useSetting('weekStart');
  const today = useTime('today');
  const getPeriodStart = (date: DateString) => getPeriodRange(kind, date, weekStart).startDate;

  /** Includes the first and last date, because a picked date can lie outside the displayed month. */
  function formatSelection() {
    const unit = kind === 'day' ? 'date' : 'week';
    const range = getEnclosingRange(dates);
    if (!range) {
      return `Tap one ${unit} or several`;
    }
    const edges = new Set([range.startDate, getPeriodRange(kind, range.endDate, weekStart).endDate]);
    return `${formatCount(dates.length, unit)} · ${[...edges].map((date) => formatShortDate(date, today)).join(' – ')}`;
  }

  function toggleDate(date: DateString) {
    const periodStart = getPeriodStart(date);
    onChange(
      dates.includes(periodStart) ? dates.filter((other) => other !== periodStart) : [...dates, periodStart],
    );
  }

  return (
    <View className="-mt-2">
      {/* The error replaces the hint, so that the calendar does not move under the finger. */}
      <View className="min-h-11 flex-row items-center">
        <View className="flex-1">
          {errorMessage === null ? (
            <Text
              variant="label"
              weight="medium"
              tone="textMuted"
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              className="pl-4"
            >
              {formatSelection()}
            </Text>
          ) : (
            <FieldError message={errorMessage} />
          )}
        </View>
        {dates.length > 0 && <Button label="Clear" variant="link" size="pill" onPress={() => onChange([])} />}
      </View>
      <Calendar
        month={month}
        isSelected={(date) => dates.includes(getPeriodStart(date))}
        selectsRows={kind === 'week'}
        onChangeMonth={onChangeMonth}
        onPressDate={toggleDate}
      />
    </View>
  );
}
