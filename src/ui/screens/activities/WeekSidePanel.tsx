import ChartBar from 'lucide-react-native/icons/chart-bar';
import { View } from 'react-native';

import { formatCompactDuration } from '../../../domain/timeLabels';
import type { ActivityTotal } from '../../../domain/totals';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { ActivityBreakdown } from '../period/ActivityBreakdown';

/** `totals` is null while the plans are loading. */
export function WeekSidePanel({ totals }: { totals: readonly ActivityTotal[] | null }) {
  if (!totals) {
    return null;
  }
  const totalMin = totals.reduce((sumMin, total) => sumMin + total.durationMin, 0);
  return (
    // The padding aligns the title with that of the activity list, whose row is as tall as a button.
    <View className="pt-[13px]">
      {totals.length > 0 ? (
        <ActivityBreakdown title={`This week · ${formatCompactDuration(totalMin)}`} totals={totals} />
      ) : (
        <Section title="This week">
          <Card>
            <StatusMessage
              icon={ChartBar}
              title="Nothing planned"
              message="Paint a day, and the hours of each activity appear here."
            />
          </Card>
        </Section>
      )}
    </View>
  );
}
