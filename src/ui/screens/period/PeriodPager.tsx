import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DateString } from '../../../domain/dates';
import { DateTransition } from './DateTransition';

const ACTIVATION_DISTANCE = 16;
const VERTICAL_FAIL_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 56;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
/** The fraction of the finger's movement that the content follows. */
const FOLLOW_RATIO = 0.3;
const RETURN_DURATION_MS = 150;
/** Leaves the left edge to the drawer's swipe, whose width is 32. */
const HIT_SLOP = { left: -32 };

interface PeriodPagerProps {
  /** The first date of the displayed period. When it changes, the children remount and slide in. */
  startDate: DateString;
  /** `periodCount` is 1 for the next period and -1 for the previous one. */
  onSwipe(periodCount: number): void;
  children: ReactNode;
}

export function PeriodPager({ startDate, onSwipe, children }: PeriodPagerProps) {
  const offsetX = useSharedValue(0);
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const swipe = usePanGesture({
    testID: 'period-swipe',
    maxPointers: 1,
    hitSlop: HIT_SLOP,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAIL_DISTANCE, VERTICAL_FAIL_DISTANCE],
    onUpdate({ translationX }) {
      'worklet';
      offsetX.set(translationX * FOLLOW_RATIO);
    },
    onDeactivate({ translationX, velocityX, canceled }) {
      'worklet';
      offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      // A finger that was moving back when it lifted must not page in the opposite direction.
      const distance = projectedX * Math.sign(translationX);
      if (!canceled && distance >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, followStyle]}>
        <DateTransition date={startDate}>{children}</DateTransition>
      </Animated.View>
    </GestureDetector>
  );
}
