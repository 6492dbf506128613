import { useEffect, useRef, useState } from 'react';

import { indexById } from '../../domain/collections';
import { hasOverlap } from '../../domain/timeRange';
import { useApp } from '../hooks/useApp';
import { toMinute, toY, type GridBlock, type GridScale } from './geometry';
import type { DisplayedHours } from './useDisplayedHours';
import type { GridScroll } from './useGridScroll';

function listChangedBlocks(previousBlocks: readonly GridBlock[], blocks: readonly GridBlock[]): GridBlock[] {
  const previousById = indexById(previousBlocks);
  return blocks.filter(({ id, startMin, endMin }) => {
    const previous = previousById.get(id);
    return previous?.startMin !== startMin || previous.endMin !== endMin;
  });
}

/** Calls `onChange` with the blocks that an action or an undo has added or moved. Sync does not trigger it. */
function useChangedBlocks(blocks: readonly GridBlock[], onChange: (blocks: GridBlock[]) => void) {
  const undoStore = useApp().stores.undo;
  const previous = useRef({ blocks, undoState: undoStore.getState() });
  useEffect(() => {
    if (blocks === previous.current.blocks) {
      return;
    }
    const undoState = undoStore.getState();
    const isLocalChange = undoState !== previous.current.undoState;
    const changedBlocks = isLocalChange ? listChangedBlocks(previous.current.blocks, blocks) : [];
    previous.current = { blocks, undoState };
    if (changedBlocks.length > 0) {
      onChange(changedBlocks);
    }
  });
}

interface RevealOptions extends Pick<DisplayedHours, 'showEarlier' | 'showLater'> {
  blocks: readonly GridBlock[];
  scale: GridScale;
  scroll: GridScroll;
  gridTop: number;
}

/** If no block that the user has just added or moved is in the viewport, shows its hours and scrolls to it. */
export function useRevealChangedBlocks({
  blocks,
  scale,
  scroll,
  gridTop,
  showEarlier,
  showLater,
}: RevealOptions) {
  const { hours } = scale;
  // The scroll is deferred by one render, because showing hidden hours changes `scale`.
  const [scrollTarget, setScrollTarget] = useState<GridBlock | null>(null);
  useChangedBlocks(blocks, (changedBlocks) => {
    const topY = scroll.state.get().offsetY - gridTop;
    const viewportRange = {
      startMin: Math.max(toMinute(scale, topY), hours.startMin),
      endMin: Math.min(toMinute(scale, topY + scroll.viewport.get().height), hours.endMin),
    };
    const [firstBlock] = changedBlocks;
    if (firstBlock && !changedBlocks.some((block) => hasOverlap(block, viewportRange))) {
      if (firstBlock.startMin < hours.startMin) {
        showEarlier();
      }
      if (firstBlock.endMin > hours.endMin) {
        showLater();
      }
      setScrollTarget(firstBlock);
    }
  });
  useEffect(() => {
    if (!scrollTarget) {
      return undefined;
    }
    // The native content size is updated after this effect, and a scroll is clamped to it.
    const frameId = requestAnimationFrame(() => {
      const y = toY(scale, scrollTarget.startMin) - scale.hourHeight / 2;
      scroll.ref.current?.scrollTo({ y: Math.max(y, 0) });
      setScrollTarget(null);
    });
    return () => cancelAnimationFrame(frameId);
  }, [scrollTarget, scale, scroll]);
}
