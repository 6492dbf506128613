import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Activity } from '../../domain/records';
import { getOutlineColor } from '../theme/outlineColor';
import { useTheme } from '../theme/theme';
import { BLOCK_CONTAINER_STYLE, renderBlockContent, type TextPreferences } from './blockContent';
import type { Drag } from './drag';
import { getRingStyle } from './DropRing';
import {
  BLOCK_RADIUS,
  getColumnStyle,
  getRangeExtent,
  LAYER_STYLE,
  toY,
  type BlockFrame,
  type GridScale,
} from './geometry';
import { BADGE_HEIGHT, HourLabelMask, TimeBadge } from './TimeBadge';
import type { DragController } from './useDragController';

const STEP_DURATION_MS = 70;
const LIFT_DURATION_MS = 120;
const LIFT_OUTSET = 2;

/** Covers the dragged block with a dashed outline, so that the block itself does not re-render. */
function OriginOutline({ frame, color }: { frame: BlockFrame; color: string }) {
  return (
    <View
      className="absolute bg-background"
      style={[getColumnStyle(frame), { top: frame.top, height: frame.height }]}
    >
      <View className="flex-1 rounded-block border border-dashed" style={{ borderColor: color }} />
    </View>
  );
}

interface DragPreviewProps extends TextPreferences {
  /** The JS copy, which provides the text. The position follows `sharedDrag` on the UI thread. */
  drag: Drag;
  sharedDrag: DragController['drag'];
  activity: Activity;
  scale: GridScale;
}

export function DragPreview({ drag, sharedDrag, activity, scale, ...textPreferences }: DragPreviewProps) {
  const { colors } = useTheme();
  const { target, range, isRefused, phase } = drag;
  const lift = useSharedValue(0);
  useEffect(
    () => lift.set(withTiming(phase === 'active' ? 1 : 0, { duration: LIFT_DURATION_MS })),
    [lift, phase],
  );

  const positionStyle = useAnimatedStyle(() => {
    const current = sharedDrag.get();
    const { top, height } = getRangeExtent(scale, current?.phase === 'active' ? current.range : range);
    const config = { duration: STEP_DURATION_MS };
    return { top: withTiming(top, config), height: withTiming(height, config) };
  });
  const liftStyle = useAnimatedStyle(() => ({ marginHorizontal: -lift.get() * LIFT_OUTSET }));

  const visibleColor = getOutlineColor(activity.color, colors) ?? activity.color;
  const hasRoomForBothBadges = toY(scale, range.endMin) - toY(scale, range.startMin) >= BADGE_HEIGHT;
  const movingMin = target.kind === 'resize' && target.edge === 'end' ? range.endMin : range.startMin;
  const badgeMinutes = hasRoomForBothBadges ? [range.startMin, range.endMin] : [movingMin];

  return (
    <View testID="drag-preview" aria-hidden className="pointer-events-none absolute inset-0">
      <View style={LAYER_STYLE}>
        {target.kind !== 'paint' && <OriginOutline frame={target.origin} color={visibleColor} />}
        <Animated.View
          testID="dragged-block"
          style={[
            BLOCK_CONTAINER_STYLE,
            { left: 0, right: 0, borderRadius: BLOCK_RADIUS, backgroundColor: activity.color },
            getRingStyle(isRefused ? colors.danger : visibleColor, colors.background),
            positionStyle,
            liftStyle,
          ]}
        >
          {renderBlockContent({
            ...textPreferences,
            activity,
            range,
            height: getRangeExtent(scale, range).height,
          })}
        </Animated.View>
      </View>
      {badgeMinutes.map((minute, index) => (
        <HourLabelMask key={index} scale={scale} minute={minute} />
      ))}
      {badgeMinutes.map((minute, index) => (
        <TimeBadge key={index} scale={scale} minute={minute} variant={isRefused ? 'refused' : 'drag'} />
      ))}
    </View>
  );
}
