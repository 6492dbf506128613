import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 180;

interface FadeInViewProps {
  offsetX?: number;
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides in from the offset on mount. `withTiming` completes at once under Reduce Motion. */
export function FadeInView({ offsetX = 0, offsetY = 0, style, children }: FadeInViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: offsetX * (1 - progress.get()) },
      { translateY: offsetY * (1 - progress.get()) },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
