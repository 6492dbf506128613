import ChartBar from 'lucide-react-native/icons/chart-bar';

import { formatCompactDuration } from '../../../domain/timeLabels';
import type { ActivityTotal } from '../../../domain/totals';
import { Card } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { ActivityBreakdown } from '../period/ActivityBreakdown';

/** `totals` is null while the plans are loading. */
export function WeekSidePanel({ totals }: { totals: readonly ActivityTotal[] | null }) {
  if (!totals) {
    return null;
  }
  if (totals.length === 0) {
    return (
      <Card>
        <StatusMessage
          icon={ChartBar}
          title="This week is wide open"
          message="Paint a day, and the hours of each activity appear here."
        />
      </Card>
    );
  }
  const totalMin = totals.reduce((sumMin, total) => sumMin + total.durationMin, 0);
  return (
    <>
      <Text variant="heading" role="heading" className="px-4 pt-1">
        This week · {formatCompactDuration(totalMin)}
      </Text>
      <ActivityBreakdown totals={totals} />
    </>
  );
}
