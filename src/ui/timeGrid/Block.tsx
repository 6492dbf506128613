/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file renders once per block and uses no class.
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Activity } from '../../domain/records';
import { formatBlockLabel } from '../../domain/timeLabels';
import { getFillStyle, getInnerOutlineStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { BLOCK_CONTAINER_STYLE, renderBlockContent, type TextPreferences } from './blockContent';
import { BLOCK_RADIUS, getColumnStyle, type BlockFrame, type GridBlock } from './geometry';
import { NowLineSegment } from './NowLine';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
  { name: 'delete', label: 'Delete' },
] as const;

type BlockAction = (typeof ACCESSIBILITY_ACTIONS)[number]['name'];
export type BlockCommand = 'open' | BlockAction;

interface BlockProps extends TextPreferences {
  block: GridBlock;
  frame: BlockFrame;
  activity: Activity;
  remainingMin: number | undefined;
  /** The position of the now line in the grid, if it crosses this block. */
  nowY: number | undefined;
  /** A press by VoiceOver, TalkBack or a keyboard. The grid's gestures handle touches. */
  onPress(): void;
  onAction(action: BlockAction): void;
}

/** A view instead of a `Pressable`, which would add about a fifth to the grid's mount time. */
export function Block({
  block,
  frame,
  activity,
  nowY,
  onPress,
  onAction,
  remainingMin,
  uses24HourClock,
  fontScale,
}: BlockProps) {
  const { colors } = useTheme();
  const isOverlapping = frame.columnCount > 1;
  const label = formatBlockLabel(activity.name, block, uses24HourClock);
  const style: StyleProp<ViewStyle> = [
    BLOCK_CONTAINER_STYLE,
    getColumnStyle(frame),
    getFillStyle(activity.color, colors),
    { top: frame.top, height: frame.height, borderRadius: Math.min(BLOCK_RADIUS, frame.height / 2) },
    isOverlapping && getInnerOutlineStyle(colors.danger, 2),
  ];
  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={isOverlapping ? `${label}, overlaps another plan` : label}
      accessibilityHint={block.note || undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={style}
      onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName as BlockAction)}
      onAccessibilityTap={onPress}
      onClick={onPress}
    >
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
        underlay: nowY !== undefined && <NowLineSegment y={nowY - frame.top} fill={activity.color} />,
      })}
    </View>
  );
}
