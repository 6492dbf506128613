import { scrollTo, useFrameCallback } from 'react-native-reanimated';

import { clamp } from '../../domain/dragRanges';
import { toY, type GridScale } from './geometry';
import type { DragController } from './useDragController';
import type { GridScroll } from './useGridScroll';

const EDGE_HEIGHT = 56;
const MAX_POINTS_PER_MS = 0.7;
/** Limits the jump after a dropped frame. */
const MAX_FRAME_MS = 50;

/** Returns the signed scroll speed for a finger at `fingerY` in a viewport of `viewportHeight`. */
export function getAutoScrollSpeed(fingerY: number, viewportHeight: number): number {
  'worklet';
  const depth = Math.min(fingerY - EDGE_HEIGHT, 0) + Math.max(fingerY - (viewportHeight - EDGE_HEIGHT), 0);
  return clamp(depth / EDGE_HEIGHT, -1, 1) * MAX_POINTS_PER_MS;
}

export interface ContentLayout {
  /** The distance from the top of the scroll content to the grid. */
  gridTop: number;
  contentHeight: number;
}

/** Scrolls on each frame while an active drag is near the edge that it has moved toward. */
export function useAutoScroll(
  controller: DragController,
  scroll: GridScroll,
  scale: GridScale,
  layout: ContentLayout,
): void {
  const { drag, moveTo } = controller;
  const { ref, state, viewport } = scroll;
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    if (current?.phase !== 'active' || !current.hasMoved) {
      return;
    }
    const { height } = viewport.get();
    const { offsetY } = state.get();
    const fingerOffsetY = current.absoluteY - current.startAbsoluteY;
    const startFingerY = layout.gridTop + toY(scale, current.anchorMin) - current.startScrollY;
    const speed = getAutoScrollSpeed(startFingerY + fingerOffsetY, height);
    const distance = speed * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const nextOffsetY = clamp(offsetY + distance, 0, Math.max(layout.contentHeight - height, 0));
    if (speed * fingerOffsetY > 0 && nextOffsetY !== offsetY) {
      state.set({ offsetY: nextOffsetY, changedAtMs: 0, isContinuous: false });
      scrollTo(ref, 0, nextOffsetY, false);
      moveTo(current.absoluteY);
    }
  });
}
