import { View } from 'react-native';

import type { Plan } from '../../../domain/records';
import { formatCompactDuration } from '../../../domain/timeLabels';
import { sumDurationMin } from '../../../domain/timeRange';
import { sortTotalsByDuration, type ActivityTotal } from '../../../domain/totals';
import { Card } from '../../components/Card';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { ShareRing } from './ShareRing';

interface StatisticProps {
  value: string;
  label: string;
  variant?: 'title' | 'heading';
  className?: string;
}

function Statistic({ value, label, variant = 'heading', className = '' }: StatisticProps) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_TEXT_SCALE, className: 'text-center' };
  return (
    <View accessible aria-label={`${value} ${label}`} className={className}>
      <Text {...textProps} variant={variant} maxFontSizeMultiplier={1}>
        {value}
      </Text>
      <Text {...textProps} variant="caption" tone="textMuted">
        {label}
      </Text>
    </View>
  );
}

interface PeriodStatisticsProps {
  /** At least one. */
  plans: readonly Plan[];
  totals: readonly ActivityTotal[];
  highlightedActivityId: string | null;
}

/** The shares of a period as a ring, with the figures of the highlighted activity or of all activities. */
export function PeriodStatistics({ plans, totals, highlightedActivityId }: PeriodStatisticsProps) {
  const highlightedActivity = totals.find(({ activity }) => activity.id === highlightedActivityId)?.activity;
  const countedPlans = highlightedActivity
    ? plans.filter((plan) => plan.activityId === highlightedActivity.id)
    : plans;
  const countedMin = sumDurationMin(countedPlans);
  const dateCount = new Set(countedPlans.map((plan) => plan.date)).size;
  return (
    <Card className="gap-4 px-3 py-5">
      <ShareRing
        totals={sortTotalsByDuration(totals)}
        totalMin={sumDurationMin(plans)}
        highlightedActivityId={highlightedActivityId}
      >
        <Statistic
          variant="title"
          value={formatCompactDuration(countedMin)}
          label={highlightedActivity?.name ?? 'planned'}
          className="self-stretch"
        />
      </ShareRing>
      <View className="flex-row">
        <Statistic value={`${dateCount}`} label={dateCount === 1 ? 'day' : 'days'} className="flex-1" />
        <View className="w-px bg-border" />
        <Statistic
          value={formatCompactDuration(Math.round(countedMin / dateCount))}
          label="daily average"
          className="flex-1"
        />
      </View>
    </Card>
  );
}
