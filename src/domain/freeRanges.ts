import { getDurationMin, MINUTES_PER_DAY, type TimeRange } from './timeRange';

const NEW_RANGE_DURATION_MIN = 60;

/** Returns the maximal free range that contains `minute`, or null if `minute` is occupied. */
export function findFreeGap(minute: number, occupied: readonly TimeRange[]): TimeRange | null {
  'worklet';
  const gap = { startMin: 0, endMin: MINUTES_PER_DAY };
  for (const range of occupied) {
    if (range.endMin <= minute) {
      gap.startMin = Math.max(gap.startMin, range.endMin);
    } else if (range.startMin > minute) {
      gap.endMin = Math.min(gap.endMin, range.startMin);
    } else {
      return null;
    }
  }
  return gap;
}

/** Returns the free ranges from `fromMin` to the end of the day, in ascending order. */
function listFreeRanges(fromMin: number, occupied: readonly TimeRange[]): TimeRange[] {
  const laterEnds = occupied.map((range) => range.endMin).filter((endMin) => endMin > fromMin);
  return [fromMin, ...laterEnds.sort((first, second) => first - second)].flatMap((startMin) => {
    const gap = findFreeGap(startMin, occupied);
    return gap && startMin < gap.endMin ? [{ startMin, endMin: gap.endMin }] : [];
  });
}

/** Returns the first range after `range`, of the same duration, that overlaps none of `occupied`, or null. */
export function findNextFreeRange(range: TimeRange, occupied: readonly TimeRange[]): TimeRange | null {
  const durationMin = getDurationMin(range);
  const freeRange = listFreeRanges(range.endMin, occupied).find(
    (free) => getDurationMin(free) >= durationMin,
  );
  return freeRange ? { startMin: freeRange.startMin, endMin: freeRange.startMin + durationMin } : null;
}

/**
 * Returns the initial times of a new plan: up to an hour of the first free gap at or after the cell of
 * `fromMin`, else of the first free gap of the day. On a full day the result overlaps.
 */
export function suggestFreeRange(
  fromMin: number,
  snapMin: number,
  occupied: readonly TimeRange[],
): TimeRange {
  const cellStartMin = Math.floor(fromMin / snapMin) * snapMin;
  const searchStartMin = Math.max(cellStartMin, findFreeGap(fromMin, occupied)?.startMin ?? fromMin);
  const [{ startMin, endMin } = { startMin: cellStartMin, endMin: MINUTES_PER_DAY }] = [
    ...listFreeRanges(searchStartMin, occupied),
    ...listFreeRanges(0, occupied),
  ];
  return { startMin, endMin: Math.min(startMin + NEW_RANGE_DURATION_MIN, endMin) };
}
