import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 180;

interface FadeInViewProps {
  offsetX?: number;
  offsetY?: number;
  /** The view is transparent for this time, also under Reduce Motion. */
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides in from the offset on mount. `withTiming` completes at once under Reduce Motion. */
export function FadeInView({ offsetX = 0, offsetY = 0, delayMs = 0, style, children }: FadeInViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const fade = withTiming(1, { duration: DURATION_MS, reduceMotion: ReduceMotion.System });
    progress.set(withDelay(delayMs, fade, ReduceMotion.Never));
  }, [progress, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: offsetX * (1 - progress.get()) },
      { translateY: offsetY * (1 - progress.get()) },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
