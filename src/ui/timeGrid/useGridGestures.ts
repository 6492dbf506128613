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

interface GridGestureOptions {
  controller: DragController;
  scroll: GridScroll;
  zoom: PinchZoom;
  frames: readonly BlockFrame[];
  canPaint: boolean;
  /** `blockId` is undefined for a tap on an empty cell. */
  onTap(y: number, blockId: string | undefined): void;
}

/** The tap and move gestures serve all blocks and find their target by position, so a block needs no handler. */
export function useGridGestures({ controller, scroll, zoom, frames, canPaint, onTap }: GridGestureOptions) {
  const { setPressedId, beginDrag, cancelDrag, trackPointer, releaseDrag } = controller;
  const { state: scrollState, viewport } = scroll;
  const { start: startZoom, update: updateZoom, end: endZoom, setHasTwoFingers } = zoom;
  const tapStoppedScroll = useSharedValue(false);

  function findTouchedFrame({ x, y }: { x: number; y: number }) {
    'worklet';
    return findFrameAt(frames, x / (viewport.get().width - AXIS_WIDTH - TRAILING_PADDING), y);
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
    onBegin: (event) => {
      if (findTouchedFrame(event)) {
        // The slop area of a short block belongs to the move gesture.
        GestureStateManager.fail(event.handlerTag);
      } else {
        beginDrag({ kind: 'paint' }, event.y, event.absoluteY);
      }
    },
    onActivate: trackPointer,
    onUpdate: trackPointer,
    onDeactivate: releaseDrag,
  });

  const tap = useTapGesture({
    testID: 'tap-gesture',
    maxDistance: TAP_MAX_DISTANCE,
    onBegin: (event) => {
      tapStoppedScroll.set(isScrolling(scrollState.get()));
      if (!tapStoppedScroll.get()) {
        scheduleOnRN(setPressedId, findTouchedFrame(event)?.id ?? null);
      }
    },
    onActivate: (event) => {
      if (!tapStoppedScroll.get()) {
        scheduleOnRN(onTap, event.y, findTouchedFrame(event)?.id);
      }
    },
    onFinalize: () => scheduleOnRN(setPressedId, null),
  });

  const move = usePanGesture({
    testID: 'move-gesture',
    activateAfterLongPress: LONG_PRESS_MS,
    simultaneousWith: pinch,
    onBegin: (event) => {
      const origin = findTouchedFrame(event);
      if (origin) {
        beginDrag({ kind: 'move', origin }, event.y, event.absoluteY);
      } else {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onActivate: trackPointer,
    onUpdate: trackPointer,
    onDeactivate: releaseDrag,
  });

  return { pinch, paint, tapOrMove: useCompetingGestures(tap, move) };
}
