import { View } from 'react-native';
import { GestureDetector, usePanGesture, type PinchGesture } from 'react-native-gesture-handler';

import type { RangeEdge } from '../../domain/dragRanges';
import { SHADOWS } from '../theme/theme';
import { getColumnStyle, LAYER_STYLE, type BlockFrame } from './geometry';
import type { DragController } from './useDragController';

const HANDLE_SIZE = 44;
const HANDLE_COLOR = '#FFFFFF';

interface ResizeHandlesProps {
  frame: BlockFrame;
  controller: DragController;
  pinch: PinchGesture;
  /** The handles stay mounted while they are dragged, but the preview replaces their appearance. */
  isDragging: boolean;
}

function ResizeHandle({
  edge,
  frame,
  controller,
  pinch,
  isDragging,
}: ResizeHandlesProps & { edge: RangeEdge }) {
  const { beginDrag, trackPointer, releaseDrag } = controller;
  const top = (edge === 'start' ? frame.top : frame.top + frame.height) - HANDLE_SIZE / 2;
  const gesture = usePanGesture({
    testID: `resize-${edge}-gesture`,
    minDistance: 2,
    simultaneousWith: pinch,
    onBegin: (event) =>
      beginDrag({ kind: 'resize', origin: frame, edge }, top + HANDLE_SIZE / 2, event.absoluteY),
    onActivate: trackPointer,
    onUpdate: trackPointer,
    onDeactivate: releaseDrag,
  });
  // The handles are at opposite corners, so that both are reachable on a short block.
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`resize-${edge}-handle`}
        collapsable={false}
        className={`absolute items-center justify-center ${edge === 'start' ? 'right-3' : 'left-3'}`}
        style={{ top, width: HANDLE_SIZE * 1.5, height: HANDLE_SIZE }}
      >
        {!isDragging && (
          <View
            className="pointer-events-none h-3 w-8 rounded-full border-2 border-text"
            style={[SHADOWS.control, { backgroundColor: HANDLE_COLOR }]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

/** Hidden from screen readers, whose users set the times in the editor. */
export function ResizeHandles(props: ResizeHandlesProps) {
  const { frame, isDragging } = props;
  return (
    <View aria-hidden pointerEvents="box-none" style={LAYER_STYLE}>
      <View pointerEvents="box-none" className="absolute inset-y-0" style={getColumnStyle(frame)}>
        {!isDragging && (
          <View
            className="pointer-events-none absolute inset-x-0 rounded-block border-2 border-text"
            style={{ top: frame.top, height: frame.height }}
          />
        )}
        <ResizeHandle {...props} edge="start" />
        <ResizeHandle {...props} edge="end" />
      </View>
    </View>
  );
}
