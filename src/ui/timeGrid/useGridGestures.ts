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

export const LONG_PRESS_MS = 300;

/** Less than the scroll view's threshold on both platforms, so that painting is recognized first. */
const PAINT_MIN_DISTANCE = 4;
const TAP_MAX_DISTANCE = 10;

interface GridGestureOptions {
  controller: DragController;
  scroll: GridScroll;
  zoom: PinchZoom;
  frames: readonly BlockFrame[];
  canPaint: boolean;
  onTapCell(y: number): void;
}

/** One gesture serves all blocks and finds its target by position, so a block costs no gesture handler. */
export function useGridGestures({
  controller,
  scroll,
  zoom,
  frames,
  canPaint,
  onTapCell,
}: GridGestureOptions) {
  const { begin, cancel, trackPointer, release } = controller;
  const { state: scrollState, viewport } = scroll;
  const { start: startZoom, update: updateZoom, end: endZoom, setHasTwoFingers } = zoom;
  const tapStoppedScroll = useSharedValue(false);

  const pinch = usePinchGesture({
    testID: 'pinch-gesture',
    onTouchesDown: (event) => {
      if (event.numberOfTouches > 1) {
        cancel();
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
    onBegin: (event) => begin({ kind: 'paint' }, event.y, event.absoluteY),
    onActivate: trackPointer,
    onUpdate: trackPointer,
    onDeactivate: release,
  });

  const tap = useTapGesture({
    testID: 'cell-tap-gesture',
    maxDistance: TAP_MAX_DISTANCE,
    onBegin: () => tapStoppedScroll.set(isScrolling(scrollState.get())),
    onActivate: (event) => {
      if (!tapStoppedScroll.get()) {
        scheduleOnRN(onTapCell, event.y);
      }
    },
  });

  const move = usePanGesture({
    testID: 'move-gesture',
    activateAfterLongPress: LONG_PRESS_MS,
    simultaneousWith: pinch,
    onBegin: (event) => {
      const origin = findFrameAt(
        frames,
        event.x / (viewport.get().width - AXIS_WIDTH - TRAILING_PADDING),
        event.y,
      );
      if (origin) {
        begin({ kind: 'move', origin }, event.y, event.absoluteY);
      } else {
        // Android begins this gesture on empty cells too, where it must yield to painting and scrolling.
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onActivate: trackPointer,
    onUpdate: trackPointer,
    onDeactivate: release,
  });

  return { pinch, move, cells: useCompetingGestures(paint, tap) };
}
