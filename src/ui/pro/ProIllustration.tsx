import { View } from 'react-native';

import { ACTIVITY_COLORS } from '../../domain/activities';
import { getTextColor } from '../../domain/colors';
import { ActivityGlyph } from '../components/ActivityGlyph';
import { Text } from '../components/Text';

const WORKDAY = [
  { color: ACTIVITY_COLORS.Green, icon: 'dumbbell', flex: 1 },
  { color: ACTIVITY_COLORS.Blue, icon: 'laptop', flex: 2 },
  { color: ACTIVITY_COLORS.Sun, icon: 'utensils', flex: 1 },
];
const WEEKEND_DAY = [
  { color: ACTIVITY_COLORS.Violet, icon: 'book-open', flex: 2 },
  { color: ACTIVITY_COLORS.Pink, icon: 'heart', flex: 3 },
];
const WEEK = [
  ...['M', 'T', 'W', 'T', 'F'].map((initial) => ({ initial, blocks: WORKDAY })),
  ...['S', 'S'].map((initial) => ({ initial, blocks: WEEKEND_DAY })),
];

/** A decorative week of repeating blocks. */
export function ProIllustration() {
  return (
    <View aria-hidden className="h-36 flex-row gap-1">
      {WEEK.map(({ initial, blocks }, dayIndex) => (
        <View key={dayIndex} className="flex-1 gap-1">
          <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1} className="text-center">
            {initial}
          </Text>
          {blocks.map(({ color, icon, flex }) => (
            <View
              key={color}
              className="items-center justify-center rounded-lg"
              style={{ backgroundColor: color, flex }}
            >
              <ActivityGlyph icon={icon} color={getTextColor(color)} size={15} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
