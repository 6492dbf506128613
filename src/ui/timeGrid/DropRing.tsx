import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import type { Drag } from './drag';
import { AXIS_WIDTH, BLOCK_RADIUS, getRangeExtent, TRAILING_PADDING, type GridScale } from './geometry';

const FADE_DURATION_MS = 190;

/** The outline and shadow of a lifted block. */
export function getRingStyle(ringColor: string, gapColor: string): ViewStyle {
  return {
    outlineColor: ringColor,
    outlineWidth: 2,
    outlineOffset: 2,
    outlineStyle: 'solid',
    boxShadow: `0 0 0 2px ${gapColor}, 0 10px 24px rgba(0, 0, 0, 0.2)`,
  };
}

interface DropRingProps {
  drag: Drag;
  color: string;
  scale: GridScale;
  onFaded(): void;
}

/** Continues the preview's ring around the stored block, and fades it out. */
export function DropRing({ drag, color, scale, onFaded }: DropRingProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
    const timer = setTimeout(onFaded, FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [opacity, onFaded]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        {
          ...getRangeExtent(scale, drag.range),
          position: 'absolute',
          left: AXIS_WIDTH,
          right: TRAILING_PADDING,
          borderRadius: BLOCK_RADIUS,
          pointerEvents: 'none',
        },
        getRingStyle(color, colors.background),
        fadeStyle,
      ]}
    />
  );
}
