import { MAX_APPLY_YEARS } from '../../domain/applyTargets';
import { formatCount } from '../../domain/countLabels';
import { listBlockParts, type Layout } from '../../domain/templates';
import { formatDuration } from '../../domain/timeLabels';
import { sumDurationMin } from '../../domain/timeRange';
import type { ToastApi } from '../overlays/useToast';
import { EDITOR_MESSAGES } from '../planEditor/editorMessages';

export const TEMPLATE_ERROR_MESSAGES = {
  ...EDITOR_MESSAGES,
  templateNotFound: 'This template was deleted',
  blockNotFound: 'This block was deleted',
  blockIsContinuation: 'Tap it to edit the whole night',
  layoutEmpty: 'There are no blocks to apply. Add some first.',
  noDates: 'Pick at least one date',
  untilBeforeStart: 'The end date can’t be before the start',
  rangeTooLong: `Choose dates within ${MAX_APPLY_YEARS} years of each other`,
} as const;

export type TemplateError = keyof typeof TEMPLATE_ERROR_MESSAGES;

export const BLOCK_DELETED_MESSAGE = 'Block deleted';

/** "6 blocks · 10 h 30 min". */
export function formatBlockSummary(blocks: Layout['blocks']): string {
  if (blocks.length === 0) {
    return 'No blocks yet';
  }
  const parts = listBlockParts(blocks);
  return `${formatCount(parts.length, 'block')} · ${formatDuration(sumDurationMin(parts))}`;
}

interface PlacementCounts {
  addedCount: number;
  skippedCount: number;
}

/** Offers Undo only if blocks were added; otherwise it would revert an earlier action. */
export function showPlacementToast(toast: ToastApi, { addedCount, skippedCount }: PlacementCounts): void {
  const message =
    skippedCount > 0
      ? `${formatCount(skippedCount, 'block')} skipped due to overlap`
      : `${formatCount(addedCount, 'block')} added`;
  if (addedCount > 0) {
    toast.showWithUndo(message);
  } else {
    toast.show(message);
  }
}
