import { useMemo, useState } from 'react';

import { containsMinute, type TimeRange } from '../../domain/timeRange';
import { useSetting } from '../hooks/useApp';

export interface DisplayedHours {
  hours: TimeRange;
  /** The number of blocks that start before `hours`, and that end after it. */
  earlierCount: number;
  laterCount: number;
  showEarlier(): void;
  showLater(): void;
}

/** For no blocks, this and `getEndHour` return an hour that extends no range. */
function getStartHour(blocks: readonly TimeRange[]): number {
  return Math.min(24, ...blocks.map((block) => Math.floor(block.startMin / 60)));
}

function getEndHour(blocks: readonly TimeRange[]): number {
  return Math.max(0, ...blocks.map((block) => Math.ceil(block.endMin / 60)));
}

/**
 * The visible hours from the settings, which the user can extend to reveal hidden blocks. If `nowMin` is
 * outside them at mount, they are extended to the block in progress.
 */
export function useDisplayedHours(blocks: readonly TimeRange[], nowMin?: number): DisplayedHours {
  const visibleHours = {
    startMin: useSetting('visibleStartHour') * 60,
    endMin: useSetting('visibleEndHour') * 60,
  };
  const isNowHidden = nowMin !== undefined && !containsMinute(visibleHours, nowMin);
  const hiddenCurrentBlocks = isNowHidden ? blocks.filter((block) => containsMinute(block, nowMin)) : [];
  const [revealedStartHour, setRevealedStartHour] = useState(getStartHour(hiddenCurrentBlocks));
  const [revealedEndHour, setRevealedEndHour] = useState(getEndHour(hiddenCurrentBlocks));
  const startMin = Math.min(visibleHours.startMin, revealedStartHour * 60);
  const endMin = Math.max(visibleHours.endMin, revealedEndHour * 60);
  return {
    hours: useMemo(() => ({ startMin, endMin }), [startMin, endMin]),
    earlierCount: blocks.filter((block) => block.startMin < startMin).length,
    laterCount: blocks.filter((block) => block.endMin > endMin).length,
    showEarlier: () => setRevealedStartHour(getStartHour(blocks)),
    showLater: () => setRevealedEndHour(getEndHour(blocks)),
  };
}
