import { View } from 'react-native';

import { formatCompactDuration } from '../../domain/timeLabels';
import { sumDurationMin } from '../../domain/timeRange';
import { listActivityTotals } from '../../domain/totals';
import { Text } from '../components/Text';
import { TotalsBar } from '../components/TotalsBar';
import { useActivities } from '../hooks/useActivities';
import { useCurrentWeekPlans } from '../hooks/usePlans';

export function DrawerSummary({ isVisible }: { isVisible: boolean }) {
  const activities = useActivities();
  const plans = useCurrentWeekPlans(isVisible);
  if (!plans?.length) {
    return null;
  }
  return (
    <View className="gap-2 px-3 pt-6">
      <Text variant="caption" tone="textMuted">
        This week · {formatCompactDuration(sumDurationMin(plans))}
      </Text>
      <TotalsBar totals={listActivityTotals(plans, activities)} />
    </View>
  );
}
