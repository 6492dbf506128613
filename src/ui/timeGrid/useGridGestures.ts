import {
  GestureStateManager,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AXIS_WIDTH, findFrameAt, TRAILING_PADDING, type BlockFrame } from './geometry';
import type { DragController } from './useDragController';
import { isScrolling, type GridScroll } from './useGridScroll';
import type { PinchZoom } from './usePinchZoom';

const LONG_PRESS_MS = 300;

/** Less than the scroll view's threshold on both platforms, so that painting is recognized first. */
const PAINT_MIN_DISTANCE = 4;
const TAP_MAX_DISTANCE = 10;

interface TouchStart {
  y: number;
  absoluteY: number;
  /** Undefined on an empty cell. */
  frame: BlockFrame | undefined;
}

interface GridGestureOptions {
  controller: DragController;
  scroll: GridScroll;
  zoom: PinchZoom;
  frames: readonly BlockFrame[];
  canPaint: boolean;
  /** `blockId` is undefined for a tap on an empty cell. */
  onTap(y: number, blockId: string | undefined): void;
}

/** The tap and move gestures find their block by position, so a block needs no gesture handler. */
export function useGridGestures({ controller, scroll, zoom, frames, canPaint, onTap }: GridGestureOptions) {
  const { setPressedId, beginDrag, cancelDrag, trackPointer, releaseDrag } = controller;
  const { state: scrollState, viewport } = scroll;
  const { start: startZoom, update: updateZoom, end: endZoom, setHasTwoFingers } = zoom;
  /** Null for a touch that stops a scroll. */
  const tapStart = useSharedValue<TouchStart | null>(null);
  const moveStart = useSharedValue<TouchStart | null>(null);

  function getTouchStart({ x, y, absoluteY }: { x: number; y: number; absoluteY: number }): TouchStart {
    'worklet';
    const cellWidth = viewport.get().width - AXIS_WIDTH - TRAILING_PADDING;
    return { y, absoluteY, frame: findFrameAt(frames, x / cellWidth, y) };
  }

  const pinch = usePinchGesture({
    testID: 'pinch-gesture',
    onTouchesDown: (event) => {
      if (event.numberOfTouches > 1) {
        cancelDrag();
        scheduleOnRN(setHasTwoFingers, true);
      }
    },
    onActivate: (event) => scheduleOnRN(startZoom, event.focalY),
    onUpdate: (event) => scheduleOnRN(updateZoom, event.scale),
    onDeactivate: () => scheduleOnRN(endZoom),
    onFinalize: () => scheduleOnRN(setHasTwoFingers, false),
  });

  const paint = usePanGesture({
    testID: 'paint-gesture',
    enabled: canPaint,
    minDistance: PAINT_MIN_DISTANCE,
    simultaneousWith: pinch,
    onBegin: (event) => beginDrag({ kind: 'paint' }, event.y, event.absoluteY),
    onActivate: trackPointer,
    onUpdate: trackPointer,
    onDeactivate: releaseDrag,
  });

  const tap = useTapGesture({
    testID: 'tap-gesture',
    maxDistance: TAP_MAX_DISTANCE,
    onBegin: (event) => {
      const start = isScrolling(scrollState.get()) ? null : getTouchStart(event);
      tapStart.set(start);
      scheduleOnRN(setPressedId, start?.frame?.id ?? null);
    },
    onActivate: () => {
      const start = tapStart.get();
      if (start) {
        scheduleOnRN(onTap, start.y, start.frame?.id);
      }
    },
    onFinalize: () => scheduleOnRN(setPressedId, null),
  });

  // iOS starts the long-press timer after `onBegin`, so the other callbacks can run although it failed there.
  const move = usePanGesture({
    testID: 'move-gesture',
    activateAfterLongPress: LONG_PRESS_MS,
    simultaneousWith: pinch,
    onBegin: (event) => {
      const start = getTouchStart(event);
      moveStart.set(start);
      if (!start.frame) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onActivate: (event) => {
      const start = moveStart.get();
      if (start?.frame) {
        // Not in `onBegin`, since a touch in the slop area of a short block may still paint.
        beginDrag({ kind: 'move', origin: start.frame }, start.y, start.absoluteY);
        trackPointer(event);
      }
    },
    onUpdate: (event) => {
      if (moveStart.get()?.frame) {
        trackPointer(event);
      }
    },
    onDeactivate: (event) => {
      if (moveStart.get()?.frame) {
        releaseDrag(event);
      }
    },
  });

  return { pinch, paint, tapOrMove: useCompetingGestures(tap, move) };
}
