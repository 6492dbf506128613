/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper, which would also drop the style function below.
import { memo } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import type { Activity } from '../../domain/records';
import { formatBlockLabel } from '../../domain/timeLabels';
import { getFillStyle, getInnerOutlineStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { BLOCK_CONTAINER_STYLE, renderBlockContent, type TextPreferences } from './blockContent';
import {
  BLOCK_RADIUS,
  getColumnStyle,
  MIN_LABELED_HEIGHT,
  SHORT_BLOCK_HIT_SLOP,
  type BlockFrame,
  type GridBlock,
} from './geometry';
import { NowLineSegment } from './NowLine';
import { LONG_PRESS_MS } from './useGridGestures';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
  { name: 'delete', label: 'Delete' },
] as const;

export type BlockCommand = 'open' | (typeof ACCESSIBILITY_ACTIONS)[number]['name'];

/** The move gesture handles a long press. Defining a handler keeps its release from counting as a press. */
function ignoreLongPress() {}

interface BlockProps extends TextPreferences {
  block: GridBlock;
  frame: BlockFrame;
  activity: Activity;
  remainingMin: number | undefined;
  /** The position of the now line in the grid, if it crosses this block. */
  nowY: number | undefined;
  onCommand(command: BlockCommand, blockId: string): void;
}

export const Block = memo(function BlockButton({
  block,
  frame,
  activity,
  nowY,
  onCommand,
  remainingMin,
  uses24HourClock,
  fontScale,
}: BlockProps) {
  const { colors } = useTheme();
  const isOverlapping = frame.columnCount > 1;
  const isShort = frame.height < MIN_LABELED_HEIGHT;
  const label = formatBlockLabel(activity.name, block, uses24HourClock);
  const style: StyleProp<ViewStyle> = [
    BLOCK_CONTAINER_STYLE,
    getColumnStyle(frame),
    getFillStyle(activity.color, colors),
    { top: frame.top, height: frame.height, borderRadius: Math.min(BLOCK_RADIUS, frame.height / 2) },
    isOverlapping && getInnerOutlineStyle(colors.danger, 2),
  ];
  return (
    <Pressable
      // Pressable forwards this to its inner View, which the pragma does not cover.
      cssInterop={false}
      role="button"
      aria-label={isOverlapping ? `${label}, overlaps another plan` : label}
      accessibilityHint={block.note || undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      hitSlop={isShort ? SHORT_BLOCK_HIT_SLOP : undefined}
      delayLongPress={LONG_PRESS_MS}
      style={({ pressed }) => [style, pressed && { opacity: 0.8 }]}
      onAccessibilityAction={(event) => onCommand(event.nativeEvent.actionName as BlockCommand, block.id)}
      onLongPress={ignoreLongPress}
      onPress={() => onCommand('open', block.id)}
    >
      {nowY !== undefined && <NowLineSegment y={nowY - frame.top} fill={activity.color} />}
      {renderBlockContent({
        activity,
        range: block,
        height: frame.height,
        note: block.note,
        isRepeating: Boolean(block.seriesId),
        isOverlapping,
        remainingMin,
        uses24HourClock,
        fontScale,
      })}
    </Pressable>
  );
});
