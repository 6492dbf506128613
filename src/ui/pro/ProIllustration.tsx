import { View } from 'react-native';

import { ACTIVITY_COLORS } from '../../domain/activities';

const WORKDAY = [
  { color: ACTIVITY_COLORS.Green, flex: 2 },
  { color: ACTIVITY_COLORS.Blue, flex: 5 },
  { color: ACTIVITY_COLORS.Sun, flex: 2 },
];
const WEEKEND_DAY = [
  { color: ACTIVITY_COLORS.Violet, flex: 1 },
  { color: ACTIVITY_COLORS.Pink, flex: 2 },
];
const WEEK = [WORKDAY, WORKDAY, WORKDAY, WORKDAY, WORKDAY, WEEKEND_DAY, WEEKEND_DAY];

/** A decorative week of repeating blocks. */
export function ProIllustration() {
  return (
    <View aria-hidden className="h-[108px] flex-row gap-1">
      {WEEK.map((blocks, dayIndex) => (
        <View key={dayIndex} className="flex-1 gap-1">
          {blocks.map(({ color, flex }) => (
            <View key={color} className="rounded-lg" style={{ backgroundColor: color, flex }} />
          ))}
        </View>
      ))}
    </View>
  );
}
