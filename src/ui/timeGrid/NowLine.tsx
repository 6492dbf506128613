/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file uses no class.
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getContrastRatio, getTextColor, mixColors } from '../../domain/colors';
import { useTheme } from '../theme/theme';
import { toY, type GridScale } from './geometry';
import { BADGE_HEIGHT, HourLabelMask, TimeBadge } from './TimeBadge';
import type { DragController } from './useDragController';

const MIN_ACCENT_CONTRAST = 2.5;
const LINE_STYLE = { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' } as const;

/** The part of the now line inside a block. It is drawn beneath the block's text, which stays legible. */
export function NowLineSegment({ y, fill }: { y: number; fill: string }) {
  const { accent } = useTheme().colors;
  const isAccentVisible = getContrastRatio(accent, fill) >= MIN_ACCENT_CONTRAST;
  return (
    <View
      testID="now-line-segment"
      style={{
        ...LINE_STYLE,
        top: y - 1,
        backgroundColor: isAccentVisible ? accent : mixColors(fill, getTextColor(fill), 0.6),
      }}
    />
  );
}

/** Extends to the badge. The blocks cover it, and the current one draws a `NowLineSegment`. */
export function NowLine({ y }: { y: number }) {
  const { accent } = useTheme().colors;
  return (
    <View
      testID="now-line"
      style={{ ...LINE_STYLE, top: y - 1, left: -8, borderRadius: 1, backgroundColor: accent }}
    />
  );
}

interface NowBadgeProps {
  scale: GridScale;
  nowMin: number;
  overlay: DragController['overlay'];
}

/** The current time on the axis. It is hidden while a badge of the drag preview would overlap it. */
export function NowBadge({ scale, nowMin, overlay }: NowBadgeProps) {
  const isNear = (minute: number) => Math.abs(toY(scale, minute) - toY(scale, nowMin)) < BADGE_HEIGHT;
  const isCovered = useStore(
    overlay,
    ({ drag }) => drag !== null && (isNear(drag.range.startMin) || isNear(drag.range.endMin)),
  );
  return (
    <>
      <HourLabelMask scale={scale} minute={nowMin} />
      {!isCovered && <TimeBadge scale={scale} minute={nowMin} variant="now" />}
    </>
  );
}
