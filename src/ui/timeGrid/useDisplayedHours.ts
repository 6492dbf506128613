import { useMemo, useState } from 'react';

import type { TimeRange } from '../../domain/timeRange';
import { useSetting } from '../hooks/useApp';

export interface DisplayedHours {
  hours: TimeRange;
  /** The number of blocks that start before `hours`, and that end after it. */
  earlierCount: number;
  laterCount: number;
  showEarlier(): void;
  showLater(): void;
}

/** The visible hours from the settings, which the user can extend to reveal hidden blocks. */
export function useDisplayedHours(blocks: readonly TimeRange[]): DisplayedHours {
  const [revealedStartHour, setRevealedStartHour] = useState(24);
  const [revealedEndHour, setRevealedEndHour] = useState(0);
  const startMin = Math.min(useSetting('visibleStartHour'), revealedStartHour) * 60;
  const endMin = Math.max(useSetting('visibleEndHour'), revealedEndHour) * 60;
  return {
    hours: useMemo(() => ({ startMin, endMin }), [startMin, endMin]),
    earlierCount: blocks.filter((block) => block.startMin < startMin).length,
    laterCount: blocks.filter((block) => block.endMin > endMin).length,
    showEarlier: () =>
      setRevealedStartHour(Math.floor(Math.min(...blocks.map((block) => block.startMin)) / 60)),
    showLater: () => setRevealedEndHour(Math.ceil(Math.max(...blocks.map((block) => block.endMin)) / 60)),
  };
}
