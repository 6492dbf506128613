import { useCallback } from 'react';
import type { PinchGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { Activity } from '../../domain/records';
import type { TextPreferences } from './blockContent';
import type { DragTarget } from './drag';
import { DragPreview } from './DragPreview';
import { DropRing } from './DropRing';
import type { BlockFrame, GridScale } from './geometry';
import { PressHighlight } from './PressHighlight';
import { ResizeHandles } from './ResizeHandles';
import { useAutoScroll, type ContentLayout } from './useAutoScroll';
import type { DragController } from './useDragController';
import type { GridScroll } from './useGridScroll';

interface GridOverlayProps {
  controller: DragController;
  scroll: GridScroll;
  pinch: PinchGesture;
  scale: GridScale;
  layout: ContentLayout;
  frames: readonly BlockFrame[];
  textPreferences: TextPreferences;
  getTargetActivity(target: DragTarget): Activity | undefined;
}

/** Mounted only during a drag, so that no frame callback runs while the grid is idle. */
function AutoScroll({ controller, scroll, scale, layout }: GridOverlayProps) {
  useAutoScroll(controller, scroll, scale, layout);
  return null;
}

/** Re-renders during a press or a drag, in place of the blocks. */
export function GridOverlay(props: GridOverlayProps) {
  const { controller, pinch, scale, frames, textPreferences, getTargetActivity } = props;
  const { drag, storedDrag, pressedId, resizableId } = useStore(controller.overlay);
  const activity = drag && getTargetActivity(drag.target);
  const storedActivity = storedDrag && getTargetActivity(storedDrag.target);
  const { overlay } = controller;
  const clearStoredDrag = useCallback(() => overlay.setState({ storedDrag: null }), [overlay]);
  const pressedFrame = frames.find((frame) => frame.id === pressedId);
  const resizableFrame = frames.find((frame) => frame.id === resizableId);
  return (
    <>
      {pressedFrame && <PressHighlight frame={pressedFrame} />}
      {storedDrag && storedActivity && (
        <DropRing drag={storedDrag} color={storedActivity.color} scale={scale} onFaded={clearStoredDrag} />
      )}
      {drag && activity && (
        <DragPreview
          {...textPreferences}
          drag={drag}
          sharedDrag={controller.drag}
          activity={activity}
          scale={scale}
        />
      )}
      {drag?.phase === 'active' && <AutoScroll {...props} />}
      {resizableFrame && (
        <ResizeHandles
          frame={resizableFrame}
          controller={controller}
          pinch={pinch}
          isDragging={drag !== null}
        />
      )}
    </>
  );
}
