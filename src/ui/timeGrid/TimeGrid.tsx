/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file uses no class.
import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { resolveActivity } from '../../domain/activities';
import { indexById } from '../../domain/collections';
import { clamp } from '../../domain/dragRanges';
import { findFreeGap, suggestFreeRange } from '../../domain/freeRanges';
import { containsMinute } from '../../domain/timeRange';
import { useActivities } from '../hooks/useActivities';
import { useSetting, useTime } from '../hooks/useApp';
import { Block, type BlockCommand } from './Block';
import type { DragTarget } from './drag';
import { LAYER_STYLE, listBlockFrames, toMinute, toY, type GridBlock } from './geometry';
import { applyBlockCommand, applyDrag, type GridHandlers } from './gridHandlers';
import { GridLines } from './GridLines';
import { GridOverlay } from './GridOverlay';
import { CHIP_HEIGHT, HiddenBlocksChip } from './HiddenBlocksChip';
import { HourLabels } from './HourLabels';
import { NowBadge, NowLine } from './NowLine';
import { useDisplayedHours } from './useDisplayedHours';
import { useDragController } from './useDragController';
import { useGridGestures } from './useGridGestures';
import { useGridScroll } from './useGridScroll';
import { usePaintActivity } from './usePaintActivity';
import { usePinchZoom } from './usePinchZoom';
import { useRevealChangedBlocks } from './useRevealChangedBlocks';

const TOP_PADDING = 14;
const BOTTOM_PADDING = 28;
/** The fraction of the viewport above the current time when the grid opens. */
const NOW_POSITION = 0.35;
const FILL_STYLE = { flex: 1 };
/** The first and last hour labels extend half an hour beyond the grid. */
const CONTENT_STYLE = { flexGrow: 1, overflow: 'hidden' } as const;

interface TimeGridProps<Item extends GridBlock> extends GridHandlers<Item> {
  /** Must be referentially stable until the blocks change. */
  blocks: readonly Item[];
  /** Shows the now line. Omit it on other dates and in a template. */
  nowMin?: number;
}

/** The editable grid of one day. Give it a `key` per day: it opens scrolled to now, or to the first block. */
export function TimeGrid<Item extends GridBlock>({ blocks, nowMin, ...handlers }: TimeGridProps<Item>) {
  const activities = useActivities();
  const paintActivity = usePaintActivity();
  const snapMin = useSetting('snap');
  const textPreferences = {
    uses24HourClock: useTime('uses24HourClock'),
    fontScale: useWindowDimensions().fontScale,
  };
  const { hours, earlierCount, laterCount, showEarlier, showLater } = useDisplayedHours(blocks, nowMin);
  const gridTop = earlierCount > 0 ? CHIP_HEIGHT + 4 : TOP_PADDING;
  const scroll = useGridScroll();
  const zoom = usePinchZoom(scroll, gridTop);

  const scale = useMemo(() => ({ hours, hourHeight: zoom.hourHeight }), [hours, zoom.hourHeight]);
  const frames = useMemo(() => listBlockFrames(blocks, scale), [blocks, scale]);
  const rules = useMemo(
    () => ({
      scale,
      snapMin,
      occupied: blocks.map(({ id, startMin, endMin }) => ({ id, startMin, endMin })),
    }),
    [blocks, scale, snapMin],
  );
  const isNowDisplayed = nowMin !== undefined && nowMin >= hours.startMin && nowMin <= hours.endMin;
  const blockById = indexById(blocks);
  const gridHeight = toY(scale, hours.endMin);
  const contentHeight = gridTop + gridHeight + BOTTOM_PADDING + (laterCount > 0 ? CHIP_HEIGHT : 0);

  const grid = { handlers, blocks, snapMin, paintActivityId: paintActivity?.id };
  const controller = useDragController(rules, scroll, (drag) => applyDrag(grid, drag));
  const { overlay } = controller;

  const canPaint = paintActivity !== undefined;

  function handleBlockCommand(command: BlockCommand, blockId: string) {
    overlay.setState({ resizableId: null });
    applyBlockCommand(grid, command, blockId);
  }

  function handleTap(y: number, blockId: string | undefined) {
    const minute = clamp(toMinute(scale, y), hours.startMin, hours.endMin - 1);
    const isInBlockMargin = findFreeGap(minute, blocks) === null;
    if (blockId !== undefined) {
      handleBlockCommand('open', blockId);
    } else if (isInBlockMargin || frames.some(({ id }) => id === overlay.getState().resizableId)) {
      overlay.setState({ resizableId: null });
    } else if (canPaint) {
      controller.paintCell(y);
    } else {
      handlers.onPressEmpty(suggestFreeRange(minute, snapMin, blocks));
    }
  }

  const gestures = useGridGestures({ controller, scroll, zoom, frames, canPaint, onTap: handleTap });

  const hasScrolledInitially = useRef(false);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scroll.viewport.set({ width: layout.width, height: layout.height });
    if (!hasScrolledInitially.current) {
      hasScrolledInitially.current = true;
      const firstBlockY = earlierCount > 0 ? 0 : (frames[0]?.top ?? 0) - scale.hourHeight / 2;
      const y = nowMin === undefined ? firstBlockY : toY(scale, nowMin) - layout.height * NOW_POSITION;
      scroll.ref.current?.scrollTo({
        y: clamp(y, 0, Math.max(contentHeight - layout.height, 0)),
        animated: false,
      });
    }
  }

  useRevealChangedBlocks({ blocks, scale, scroll, gridTop, showEarlier, showLater });

  function getTargetActivity(target: DragTarget) {
    const block = target.kind === 'paint' ? undefined : blockById.get(target.origin.id);
    return block ? resolveActivity(activities, block.activityId) : paintActivity;
  }

  return (
    <GestureDetector gesture={gestures.pinch} touchAction="pan-y">
      <ScrollView
        ref={scroll.ref}
        testID="time-grid-scroll"
        scrollEnabled={!zoom.hasTwoFingers}
        scrollEventThrottle={16}
        style={FILL_STYLE}
        contentContainerStyle={[CONTENT_STYLE, { minHeight: contentHeight, paddingTop: gridTop }]}
        onLayout={handleLayout}
      >
        {earlierCount > 0 && <HiddenBlocksChip side="earlier" count={earlierCount} onPress={showEarlier} />}
        <View testID="time-grid" style={{ height: gridHeight }}>
          <HourLabels {...textPreferences} scale={scale} />
          <GestureDetector gesture={gestures.tapOrMove} touchAction="pan-y">
            <View collapsable={false} style={LAYER_STYLE}>
              <GridLines scale={scale} frames={frames} snapMin={snapMin} />
              {canPaint && (
                <GestureDetector gesture={gestures.paint}>
                  <View collapsable={false} style={StyleSheet.absoluteFill} />
                </GestureDetector>
              )}
              {isNowDisplayed && <NowLine y={toY(scale, nowMin)} />}
              {frames.map((frame) => {
                const block = blockById.get(frame.id)!;
                const isCurrent = nowMin !== undefined && containsMinute(block, nowMin);
                return (
                  <Block
                    key={frame.id}
                    {...textPreferences}
                    block={block}
                    frame={frame}
                    activity={resolveActivity(activities, block.activityId)}
                    remainingMin={isCurrent ? block.endMin - nowMin : undefined}
                    nowY={isCurrent && isNowDisplayed ? toY(scale, nowMin) : undefined}
                    onPress={() => handleBlockCommand('open', block.id)}
                    onAction={(action) => handleBlockCommand(action, block.id)}
                  />
                );
              })}
            </View>
          </GestureDetector>
          {isNowDisplayed && <NowBadge scale={scale} nowMin={nowMin} overlay={overlay} />}
          <GridOverlay
            controller={controller}
            scroll={scroll}
            pinch={gestures.pinch}
            scale={scale}
            layout={{ gridTop, contentHeight }}
            frames={frames}
            textPreferences={textPreferences}
            getTargetActivity={getTargetActivity}
          />
        </View>
        {laterCount > 0 && <HiddenBlocksChip side="later" count={laterCount} onPress={showLater} />}
      </ScrollView>
    </GestureDetector>
  );
}
