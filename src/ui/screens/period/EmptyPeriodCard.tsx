import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';

import type { Period } from '../../../domain/periods';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function EmptyPeriodCard({ period, onPlanDay }: { period: Period; onPlanDay(): void }) {
  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <Text weight="bold" role="heading" className="text-center">
          This {period} is wide open
        </Text>
        <Text variant="label" weight="medium" tone="textMuted" className="text-center">
          Tap a day and paint your first block.
        </Text>
      </View>
      <Button
        label="Plan a day"
        icon={CalendarPlus}
        size="pill"
        className="self-center"
        onPress={onPlanDay}
      />
    </Card>
  );
}
