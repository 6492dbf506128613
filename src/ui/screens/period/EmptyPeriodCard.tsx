import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';

import type { Period } from '../../../domain/periods';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

/** Keeps the button visible beneath the grid. */
const MAX_TEXT_SCALE = 1.3;

export function EmptyPeriodCard({ period, onPlanDay }: { period: Period; onPlanDay(): void }) {
  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <Text weight="bold" role="heading" maxFontSizeMultiplier={MAX_TEXT_SCALE} className="text-center">
          This {period} is wide open
        </Text>
        <Text
          variant="label"
          weight="medium"
          tone="textMuted"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="text-center"
        >
          Tap a day to paint a block.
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
