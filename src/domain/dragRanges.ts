import { getDurationMin, MINUTES_PER_DAY, type TimeRange } from './timeRange';

// Gesture callbacks call these functions on the UI thread, and actions call them on the JS thread.

export type RangeEdge = 'start' | 'end';

export interface PaintStroke {
  /** The minute under the first touch. */
  anchorMin: number;
  /** The minute under the finger. */
  pointerMin: number;
}

export function clamp(value: number, minValue: number, maxValue: number): number {
  'worklet';
  return Math.min(Math.max(value, minValue), maxValue);
}

function roundToStep(minute: number, snapMin: number): number {
  'worklet';
  return Math.round(minute / snapMin) * snapMin;
}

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

/**
 * Returns the cell under `anchorMin`, extended to the grid line nearest to `pointerMin` and trimmed
 * to the free gap around the anchor. Returns null if less than `snapMin` remains.
 */
export function getPaintRange(
  stroke: PaintStroke,
  snapMin: number,
  occupied: readonly TimeRange[],
): TimeRange | null {
  'worklet';
  const anchorMin = clamp(stroke.anchorMin, 0, MINUTES_PER_DAY - 1);
  const gap = findFreeGap(anchorMin, occupied);
  if (!gap) {
    return null;
  }
  const cellStartMin = Math.floor(anchorMin / snapMin) * snapMin;
  const pointerLineMin = roundToStep(stroke.pointerMin, snapMin);
  const range = {
    startMin: Math.max(Math.min(cellStartMin, pointerLineMin), gap.startMin),
    endMin: Math.min(Math.max(cellStartMin + snapMin, pointerLineMin), gap.endMin),
  };
  return getDurationMin(range) >= snapMin ? range : null;
}

/** Returns `range` with its start on the grid line nearest to `startMin`, kept inside the day. */
export function getMovedRange(range: TimeRange, startMin: number, snapMin: number): TimeRange {
  'worklet';
  const durationMin = getDurationMin(range);
  const snappedStartMin = clamp(roundToStep(startMin, snapMin), 0, MINUTES_PER_DAY - durationMin);
  return { startMin: snappedStartMin, endMin: snappedStartMin + durationMin };
}

/**
 * Returns `range` with `edge` on the grid line nearest to `edgeMin`. The edge stops at the nearest of
 * `others`, and the duration stays at least `snapMin`, or the current duration if that is less.
 */
export function getResizedRange(
  range: TimeRange,
  edge: RangeEdge,
  edgeMin: number,
  snapMin: number,
  others: readonly TimeRange[],
): TimeRange {
  'worklet';
  const lineMin = roundToStep(edgeMin, snapMin);
  const minDurationMin = Math.min(snapMin, getDurationMin(range));
  if (edge === 'start') {
    const earlierEnds = others.map((other) => other.endMin).filter((endMin) => endMin <= range.startMin);
    const startMin = clamp(lineMin, Math.max(0, ...earlierEnds), range.endMin - minDurationMin);
    return { startMin, endMin: range.endMin };
  }
  const laterStarts = others.map((other) => other.startMin).filter((startMin) => startMin >= range.endMin);
  const endMin = clamp(lineMin, range.startMin + minDurationMin, Math.min(MINUTES_PER_DAY, ...laterStarts));
  return { startMin: range.startMin, endMin };
}

const NEW_RANGE_DURATION_MIN = 60;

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
  const endMinutes = occupied.map((range) => range.endMin).sort((first, second) => first - second);
  const candidates = [fromMin, ...endMinutes.filter((endMin) => endMin > fromMin), 0, ...endMinutes];
  for (const minute of candidates.filter((candidate) => candidate < MINUTES_PER_DAY)) {
    const gap = findFreeGap(minute, occupied);
    if (gap) {
      const startMin = minute === fromMin ? Math.max(cellStartMin, gap.startMin) : minute;
      return { startMin, endMin: Math.min(startMin + NEW_RANGE_DURATION_MIN, gap.endMin) };
    }
  }
  return { startMin: cellStartMin, endMin: Math.min(cellStartMin + NEW_RANGE_DURATION_MIN, MINUTES_PER_DAY) };
}
