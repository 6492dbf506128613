import { View } from 'react-native';
import { useStore } from 'zustand';

import { getContrastRatio, getTextColor, mixColors } from '../../domain/colors';
import { useTheme } from '../theme/theme';
import { AXIS_WIDTH, toY, TRAILING_PADDING, type GridScale } from './geometry';
import { BADGE_HEIGHT, HourLabelMask, TimeBadge } from './TimeBadge';
import type { DragController } from './useDragController';

const MIN_ACCENT_CONTRAST = 2.5;

interface NowLineProps {
  scale: GridScale;
  nowMin: number;
  overlay: DragController['overlay'];
}

/** The part of the now line inside a block. It is drawn beneath the block's text, which stays legible. */
export function NowLineSegment({ y, fill }: { y: number; fill: string }) {
  const { accent } = useTheme().colors;
  const isAccentVisible = getContrastRatio(accent, fill) >= MIN_ACCENT_CONTRAST;
  return (
    <View
      testID="now-line-segment"
      className="pointer-events-none absolute inset-x-0 h-0.5"
      style={{
        top: y - 1,
        backgroundColor: isAccentVisible ? accent : mixColors(fill, getTextColor(fill), 0.6),
      }}
    />
  );
}

/** The now line and its badge. The blocks cover the line, and the current one draws a `NowLineSegment`. */
export function NowLine({ scale, nowMin, overlay }: NowLineProps) {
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
        style={{ top: y - 1, left: AXIS_WIDTH - 8, right: TRAILING_PADDING }}
      />
      {!isBadgeCovered && <TimeBadge scale={scale} minute={nowMin} variant="now" />}
    </>
  );
}
