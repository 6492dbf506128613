export const LAST_HOUR = 24;

export interface HourRange {
  startHour: number;
  endHour: number;
}

export type HourEdge = 'start' | 'end';

/** Returns the edge that a tap on `hour` sets: `activeEdge`, unless `hour` cannot be that edge of `range`. */
export function getTargetEdge(range: HourRange, activeEdge: HourEdge, hour: number): HourEdge {
  if (hour === LAST_HOUR) {
    return 'end';
  }
  return hour <= range.startHour ? 'start' : activeEdge;
}

/** A start at or after the end resets the end to `LAST_HOUR`, so that the start stays before the end. */
export function setEdgeHour(range: HourRange, edge: HourEdge, hour: number): HourRange {
  if (edge === 'end') {
    return { ...range, endHour: hour };
  }
  return { startHour: hour, endHour: hour < range.endHour ? range.endHour : LAST_HOUR };
}
