import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { formatCount } from '../../domain/countLabels';
import { formatDate } from '../../domain/dateLabels';
import { getWeekday, toDateParts } from '../../domain/dates';
import type { PlanFields } from '../../domain/planInput';
import { formatDayOfMonth, formatRepeat } from '../../domain/repeatLabels';
import type { OpenedPlan, Repeat } from '../../domain/series';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { LoadError } from '../components/LoadError';
import { Text } from '../components/Text';
import { useSetting, useTime } from '../hooks/useApp';
import { useRepeatPreview } from '../hooks/useRepeatPreview';

const MIN_MONTH_LENGTH = 28;

function Notice({ children }: { children: string }) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <Icon icon={Info} tone="textMuted" size={16} />
      <Text variant="label" weight="medium" tone="textMuted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

interface RepeatSummaryProps {
  opened: OpenedPlan | null;
  fields: PlanFields;
  repeat: Repeat;
}

/** The rule in words, its next dates, and the dates that it leaves out. The props must be stable. */
export function RepeatSummary({ opened, fields, repeat }: RepeatSummaryProps) {
  const today = useTime('today');
  const weekStart = useSetting('weekStart');
  const { data: preview, hasFailed, retry } = useRepeatPreview({ opened, fields, repeat });
  const anchorDate = opened?.series?.originalDate ?? fields.date;
  const omitsAnchorDate = repeat.freq === 'weekly' && !repeat.weekdays.includes(getWeekday(anchorDate));

  return (
    <Card hasDividers>
      <View className="px-4 py-3.5">
        <Text weight="bold" role="heading">
          {formatRepeat(repeat, anchorDate, weekStart)}
        </Text>
        {repeat.untilDate !== null && (
          <Text variant="label" weight="medium" tone="textMuted">
            Until {formatDate(repeat.untilDate, today)}
          </Text>
        )}
      </View>
      {hasFailed && <LoadError onRetry={retry} />}
      {preview && (
        <View className="gap-2 px-4 py-3">
          <Text variant="caption" weight="semibold" tone="textMuted">
            {preview.nextDates.length > 0 ? 'Next dates' : 'No dates ahead'}
          </Text>
          {preview.nextDates.map(({ date, isSkipped }) => (
            <View key={date} accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text tone={isSkipped ? 'textMuted' : 'text'}>{formatDate(date, today)}</Text>
              {isSkipped && (
                <Text variant="label" weight="medium" tone="danger">
                  Overlaps
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      {preview && preview.nextDates.length > 0 && (
        <Notice>
          {preview.skippedCount === 0
            ? `No overlaps in the next ${preview.dayCount} days`
            : `${formatCount(preview.skippedCount, 'date')} in the next ${preview.dayCount} days skipped due to overlap`}
        </Notice>
      )}
      {repeat.freq === 'monthly' && toDateParts(anchorDate).day > MIN_MONTH_LENGTH && (
        <Notice>{`Months without a ${formatDayOfMonth(anchorDate)} are skipped`}</Notice>
      )}
      {omitsAnchorDate && opened && !opened.series && (
        <Notice>{`The plan on ${formatDate(anchorDate, today)} stays as a plan of its own`}</Notice>
      )}
    </Card>
  );
}
