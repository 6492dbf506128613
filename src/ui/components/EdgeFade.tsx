import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface EdgeFadeProps {
  side: 'left' | 'right';
  width: number;
  /** The background behind the scroll view. */
  color: string;
}

/** Covers one side of a horizontal scroll view, its sibling, so that content fades out instead of being cut. */
export function EdgeFade({ side, width, color }: EdgeFadeProps) {
  const gradientId = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-y-0" style={{ [side]: 0, width }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={side === 'left' ? 1 : 0} />
            <Stop offset={1} stopColor={color} stopOpacity={side === 'left' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
