import { useMemo } from 'react';
import type { ScrollView } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';

/** Scroll events closer together than this belong to one continuous scroll. */
const SCROLL_EVENT_INTERVAL_MS = 100;

export interface ScrollState {
  offsetY: number;
  changedAtMs: number;
  /** False after a single jump, such as the initial scroll to the current time. */
  isContinuous: boolean;
}

export function isScrolling(state: ScrollState): boolean {
  'worklet';
  return state.isContinuous && Date.now() - state.changedAtMs < SCROLL_EVENT_INTERVAL_MS;
}

/** The scroll position and the size of the grid's scroll view, readable on the UI thread. */
export function useGridScroll() {
  const ref = useAnimatedRef<ScrollView>();
  const state = useSharedValue<ScrollState>({ offsetY: 0, changedAtMs: 0, isContinuous: false });
  const viewport = useSharedValue({ width: 0, height: 0 });
  const offset = useScrollOffset(ref);
  useAnimatedReaction(
    () => offset.get(),
    (offsetY) => {
      const previous = state.get();
      // Auto-scroll stores its offset first, so its events do not count as a scroll by the user.
      if (Math.abs(offsetY - previous.offsetY) >= 1) {
        const nowMs = Date.now();
        const isContinuous = nowMs - previous.changedAtMs < SCROLL_EVENT_INTERVAL_MS;
        state.set({ offsetY, changedAtMs: nowMs, isContinuous });
      }
    },
  );
  return useMemo(() => ({ ref, state, viewport }), [ref, state, viewport]);
}

export type GridScroll = ReturnType<typeof useGridScroll>;
