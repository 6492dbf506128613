import { findFreeGap } from './freeRanges';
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
