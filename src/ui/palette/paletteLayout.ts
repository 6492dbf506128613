import { clamp } from '../../domain/dragRanges';

const MAX_ITEM_WIDTH = 84;
const LAST_ITEM_FRACTION = 0.7;

/**
 * Returns the width of each of `itemCount` items. If they do not all fit in `viewportWidth`, the last visible
 * item is partly hidden, which shows that the list scrolls.
 */
export function getItemWidth(itemCount: number, viewportWidth: number, minItemWidth: number): number {
  const fittingCount = viewportWidth / minItemWidth;
  const wholeCount = Math.floor(fittingCount - LAST_ITEM_FRACTION);
  const visibleCount = itemCount <= fittingCount ? itemCount : wholeCount + LAST_ITEM_FRACTION;
  return clamp(viewportWidth / visibleCount, minItemWidth, MAX_ITEM_WIDTH);
}
