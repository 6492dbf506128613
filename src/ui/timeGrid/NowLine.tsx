import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '../theme/theme';
import { AXIS_WIDTH, toY, TRAILING_PADDING, type GridScale } from './geometry';
import { BADGE_HEIGHT, HourLabelMask, TimeBadge } from './TimeBadge';
import type { DragController } from './useDragController';

interface NowLineProps {
  scale: GridScale;
  nowMin: number;
  overlay: DragController['overlay'];
}

/** The line has an outline in the background color, so it is visible on a fill of the accent color too. */
export function NowLine({ scale, nowMin, overlay }: NowLineProps) {
  const { colors } = useTheme();
  const y = toY(scale, nowMin);
  const isNear = (minute: number) => Math.abs(toY(scale, minute) - y) < BADGE_HEIGHT;
  const isBadgeCovered = useStore(
    overlay,
    ({ drag }) => drag !== null && (isNear(drag.range.startMin) || isNear(drag.range.endMin)),
  );
  return (
    <>
      <HourLabelMask scale={scale} minute={nowMin} />
      <View
        testID="now-line"
        className="pointer-events-none absolute h-0.5 rounded-full bg-accent"
        style={{
          top: y - 1,
          left: AXIS_WIDTH - 8,
          right: TRAILING_PADDING,
          boxShadow: `0 0 0 0.75px ${colors.background}`,
        }}
      />
      {!isBadgeCovered && <TimeBadge scale={scale} minute={nowMin} variant="now" />}
    </>
  );
}
