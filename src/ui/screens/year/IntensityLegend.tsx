import { View } from 'react-native';

import { formatCompactDuration } from '../../../domain/timeLabels';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import type { IntensityScale } from './yearTints';

const TEXT_PROPS = {
  variant: 'caption',
  tone: 'textMuted',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_TEXT_SCALE,
} as const;

export function IntensityLegend({ scale }: { scale: IntensityScale }) {
  const maxDuration = formatCompactDuration(scale.maxDurationMin);
  return (
    <View
      accessible
      aria-label={`${scale.activityName}, up to ${maxDuration} a day`}
      className="flex-1 flex-row items-center gap-1 px-0.5"
    >
      <Text {...TEXT_PROPS} tone="text" weight="semibold" className="flex-1">
        {scale.activityName}
      </Text>
      <Text {...TEXT_PROPS}>Less</Text>
      {scale.paints.map(({ fill, outline }, levelIndex) => (
        <View
          key={levelIndex}
          className="h-3.5 w-3.5 rounded border"
          style={{ backgroundColor: fill, borderColor: outline ?? fill }}
        />
      ))}
      <Text {...TEXT_PROPS}>{maxDuration} a day</Text>
    </View>
  );
}
