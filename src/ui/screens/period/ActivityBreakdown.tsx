import { Pressable, View, type ViewStyle } from 'react-native';

import { formatCompactDuration } from '../../../domain/timeLabels';
import { sortTotalsByDuration, type ActivityTotal } from '../../../domain/totals';
import { ActivitySwatch } from '../../components/ActivitySwatch';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { getFillStyle } from '../../theme/fillStyle';
import { useTheme } from '../../theme/theme';

export interface Highlight {
  activityId: string | null;
  onChange(activityId: string | null): void;
}

/** "28%". A share that would round to 0% or 100% without being so is "<1%" or ">99%". */
function formatShare(durationMin: number, totalMin: number): string {
  const percent = Math.round((durationMin / totalMin) * 100);
  if (percent === 100 && durationMin < totalMin) {
    return '>99%';
  }
  return percent === 0 ? '<1%' : `${percent}%`;
}

interface BreakdownRowProps {
  total: ActivityTotal;
  totalMin: number;
  /** The duration of the longest activity, whose bar has the full width. */
  maxDurationMin: number;
  /** The formatted `total.durationMin`. */
  duration: string;
  highlight?: Highlight;
}

function BreakdownRow({ total, totalMin, maxDurationMin, duration, highlight }: BreakdownRowProps) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { activity, durationMin } = total;
  const share = formatShare(durationMin, totalMin);
  const isHighlighted = highlight?.activityId === activity.id;
  const isDimmed = Boolean(highlight?.activityId) && !isHighlighted;
  const tone = isDimmed ? 'textMuted' : 'text';
  const fillOpacity = { opacity: isDimmed ? 0.35 : 1 };
  const barStyle: ViewStyle = {
    ...getFillStyle(activity.color, colors),
    ...fillOpacity,
    width: `${(durationMin / maxDurationMin) * 100}%`,
  };

  const label = `${activity.name}, ${duration}, ${share}`;
  const rowClassName = 'min-h-12 flex-row items-center gap-3 rounded-control px-2 py-1.5';
  const content = (
    <>
      <View style={fillOpacity}>
        <ActivitySwatch activity={activity} size={32} />
      </View>
      <View className="flex-1">
        <View className={hasLargeText ? '' : 'flex-row items-center gap-2'}>
          <Text variant="label" tone={tone} numberOfLines={hasLargeText ? 2 : 1} className="shrink grow">
            {activity.name}
          </Text>
          <Text variant="label" tone={tone} isNumeric className="shrink-0">
            {duration}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <View className="h-1.5 min-w-1.5 rounded-full" style={barStyle} />
          </View>
          <Text
            variant="caption"
            tone="textMuted"
            isNumeric
            className={`text-right ${hasLargeText ? 'min-w-[72px]' : 'min-w-9'}`}
          >
            {share}
          </Text>
        </View>
      </View>
    </>
  );

  if (!highlight) {
    return (
      <View accessible aria-label={label} className={rowClassName}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isHighlighted}
      accessibilityHint="Highlights this activity"
      className={`${rowClassName} active:opacity-60 ${isHighlighted ? 'bg-surface-muted' : 'bg-transparent'}`}
      onPress={() => highlight.onChange(isHighlighted ? null : activity.id)}
    >
      {content}
    </Pressable>
  );
}

interface ActivityBreakdownProps {
  title?: string;
  totals: readonly ActivityTotal[];
  /** Makes each row a toggle that highlights its activity. */
  highlight?: Highlight;
  formatTotal?(durationMin: number): string;
}

/** Lists hours and share by activity, longest first. Renders nothing for empty `totals`. */
export function ActivityBreakdown({
  title = 'By activity',
  totals,
  highlight,
  formatTotal = formatCompactDuration,
}: ActivityBreakdownProps) {
  const sortedTotals = sortTotalsByDuration(totals);
  const [longestTotal] = sortedTotals;
  if (!longestTotal) {
    return null;
  }
  const totalMin = totals.reduce((sumMin, total) => sumMin + total.durationMin, 0);
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between px-4">
        <Text variant="label" tone="textMuted" role="heading" className="shrink">
          {title}
        </Text>
        {highlight?.activityId ? (
          <Pressable
            role="button"
            className="-my-3.5 min-h-11 justify-center py-3.5 pl-4 active:opacity-60"
            onPress={() => highlight.onChange(null)}
          >
            <Text variant="label" tone="accent">
              Show all
            </Text>
          </Pressable>
        ) : null}
      </View>
      <Card className="p-1.5">
        {sortedTotals.map((total) => (
          <BreakdownRow
            key={total.activity.id}
            total={total}
            totalMin={totalMin}
            maxDurationMin={longestTotal.durationMin}
            duration={formatTotal(total.durationMin)}
            highlight={highlight}
          />
        ))}
      </Card>
    </View>
  );
}
