import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useApp } from '../hooks/useApp';
import { advanceDrag, createDrag, isSameRange, type Drag, type DragRules, type DragTarget } from './drag';
import { isScrolling, type GridScroll } from './useGridScroll';

/** The JS thread's view of the interaction. The grid does not subscribe, so it does not re-render. */
export interface OverlayState {
  /** A copy of the drag, updated on each snap step. */
  drag: Drag | null;
  /** The latest drag whose block has been stored. */
  storedDrag: Drag | null;
  /** The block under a finger that may still tap it. */
  pressedId: string | null;
  /** The block that shows resize handles. */
  resizableId: string | null;
}

export interface DragController {
  drag: SharedValue<Drag | null>;
  overlay: StoreApi<OverlayState>;
  setPressedId(blockId: string | null): void;
  /** Paints the single cell at `y`, as a drag that is released without moving. */
  paintCell(y: number): void;
  /** The remaining members are worklets. `y` is the touch position from the top of the grid. */
  beginDrag(target: DragTarget, y: number, absoluteY: number): void;
  moveTo(absoluteY: number): void;
  cancelDrag(): void;
  trackPointer(event: { absoluteY: number; numberOfPointers: number }): void;
  releaseDrag(event: { canceled: boolean }): void;
}

/**
 * Holds the drag in one shared value and calls `applyDrag` once, on release. If that resolves true,
 * the preview stays until `rules` changes, which is when the stored block arrives.
 */
export function useDragController(
  rules: DragRules,
  scroll: GridScroll,
  applyDrag: (drag: Drag) => Promise<boolean>,
): DragController {
  const { device } = useApp().services;
  const drag = useSharedValue<Drag | null>(null);
  const [overlay] = useState(() =>
    createStore<OverlayState>(() => ({ drag: null, storedDrag: null, pressedId: null, resizableId: null })),
  );
  const applyDragRef = useRef(applyDrag);
  const scrollState = scroll.state;

  useEffect(() => {
    applyDragRef.current = applyDrag;
  });

  useEffect(() => {
    const pendingDrag = overlay.getState().drag;
    if (pendingDrag?.phase === 'released') {
      overlay.setState({ drag: null, storedDrag: pendingDrag });
    }
  }, [overlay, rules]);

  return useMemo(() => {
    function showDrag(next: Drag | null) {
      const previous = overlay.getState();
      if (next) {
        device.triggerHaptic(
          previous.drag?.phase === 'active' || next.target.kind !== 'move' ? 'tick' : 'lift',
        );
      }
      overlay.setState({
        drag: next,
        resizableId: next && next.target.kind !== 'resize' ? null : previous.resizableId,
      });
    }

    async function completeDrag(released: Drag) {
      const { target } = released;
      if (target.kind !== 'paint' && isSameRange(released.range, target.origin)) {
        const showsHandles = target.kind === 'resize' || !released.hasMoved;
        overlay.setState({ drag: null, resizableId: showsHandles ? target.origin.id : null });
        return;
      }
      overlay.setState({ drag: released });
      const isStored = await applyDragRef.current(released);
      if (!isStored && overlay.getState().drag === released) {
        overlay.setState({ drag: null });
      }
    }

    function setPressedId(pressedId: string | null) {
      overlay.setState({ pressedId });
    }

    function paintCell(y: number) {
      device.triggerHaptic('tick');
      completeDrag({ ...createDrag(rules, { kind: 'paint' }, y, 0, 0), phase: 'released' });
    }

    function cancelDrag() {
      'worklet';
      const phase = drag.get()?.phase;
      if (phase === 'active') {
        scheduleOnRN(showDrag, null);
      }
      if (phase !== 'released') {
        drag.set(null);
      }
    }

    function beginDrag(target: DragTarget, y: number, absoluteY: number) {
      'worklet';
      if (drag.get()?.phase === 'active') {
        // A second finger has started another gesture.
        cancelDrag();
      } else if (target.kind === 'paint' && isScrolling(scrollState.get())) {
        drag.set(null);
      } else {
        drag.set(createDrag(rules, target, y, absoluteY, scrollState.get().offsetY));
      }
    }

    function moveTo(absoluteY: number) {
      'worklet';
      const previous = drag.get();
      if (!previous || previous.phase === 'released') {
        return;
      }
      const next: Drag = {
        ...advanceDrag(rules, previous, absoluteY, scrollState.get().offsetY),
        phase: 'active',
      };
      drag.set(next);
      if (previous.phase === 'pressed' || !isSameRange(previous.range, next.range)) {
        scheduleOnRN(showDrag, next);
      }
    }

    function trackPointer(event: { absoluteY: number; numberOfPointers: number }) {
      'worklet';
      if (event.numberOfPointers > 1) {
        cancelDrag();
      } else {
        moveTo(event.absoluteY);
      }
    }

    function releaseDrag(event: { canceled: boolean }) {
      'worklet';
      const current = drag.get();
      if (event.canceled || current?.phase !== 'active') {
        cancelDrag();
        return;
      }
      const released: Drag = { ...current, phase: 'released' };
      drag.set(released);
      scheduleOnRN(completeDrag, released);
    }

    return {
      drag,
      overlay,
      setPressedId,
      paintCell,
      beginDrag,
      moveTo,
      cancelDrag,
      trackPointer,
      releaseDrag,
    };
  }, [device, drag, overlay, rules, scrollState]);
}
