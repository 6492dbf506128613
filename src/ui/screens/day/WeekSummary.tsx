import { Pressable, View } from 'react-native';

import { formatDateRange, getWeekdayName } from '../../../domain/dateLabels';
import { getWeekday, listDates, toDateParts, type DateString } from '../../../domain/dates';
import { createDateSummarizer, formatDateSummary, type DateSummary } from '../../../domain/dateSummaries';
import { getPeriodRange } from '../../../domain/periods';
import { formatCompactDuration } from '../../../domain/timeLabels';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { TotalsBar } from '../../components/TotalsBar';
import { useActivities } from '../../hooks/useActivities';
import { useSetting, useTime } from '../../hooks/useApp';
import { usePlans } from '../../hooks/usePlans';

interface DateRowProps {
  summary: DateSummary;
  /** The total of the fullest date, whose bar has the full width. */
  maxTotalMin: number;
  isSelected: boolean;
  onPress(): void;
}

function DateRow({ summary, maxTotalMin, isSelected, onPress }: DateRowProps) {
  const { date, totals, totalMin } = summary;
  const isToday = date === useTime('today');
  const weekdayName = getWeekdayName(getWeekday(date));
  return (
    <Pressable
      role="radio"
      aria-label={`${weekdayName}, ${formatDateSummary(summary)}`}
      aria-checked={isSelected}
      className={`h-11 flex-row items-center gap-2 rounded-control px-2 active:opacity-60 ${isSelected ? 'bg-surface-muted' : 'bg-transparent'}`}
      onPress={onPress}
    >
      <Text
        variant="label"
        tone={isToday ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        className="w-16"
      >
        {`${weekdayName.slice(0, 3)} ${toDateParts(date).day}`}
      </Text>
      <View className="flex-1">
        {totalMin > 0 && (
          <View style={{ width: `${(totalMin / maxTotalMin) * 100}%` }}>
            <TotalsBar totals={totals} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone="textMuted"
        isNumeric
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        className="min-w-10 text-right"
      >
        {totalMin > 0 ? formatCompactDuration(totalMin) : 'Free'}
      </Text>
    </Pressable>
  );
}

/** The seven dates of the week of `date`, each with its colors and total. */
export function WeekSummary({
  date,
  onSelectDate,
}: {
  date: DateString;
  onSelectDate(date: DateString): void;
}) {
  const activities = useActivities();
  const today = useTime('today');
  const { data } = usePlans(getPeriodRange('week', date, useSetting('weekStart')));
  if (!data) {
    return null;
  }
  const summaries = listDates(data.range).map(createDateSummarizer(data.plans, activities));
  const maxTotalMin = Math.max(...summaries.map(({ totalMin }) => totalMin));
  return (
    <Section title={formatDateRange(data.range, today)}>
      <Card className="p-1.5">
        {summaries.map((summary) => (
          <DateRow
            key={summary.date}
            summary={summary}
            maxTotalMin={maxTotalMin}
            isSelected={summary.date === date}
            onPress={() => onSelectDate(summary.date)}
          />
        ))}
      </Card>
    </Section>
  );
}
