import type { RangeEdge } from './dragRanges';
import { fail, succeed, type Result } from './result';
import { parseTime } from './timeParsing';
import { getDurationMin, MINUTES_PER_DAY, sumDurationMin, type TimeRange } from './timeRange';

/** The state of a Start and an End field. `startMin` and `endMin` are the last values that parsed. */
export interface TimeInput extends TimeRange {
  /** Typed text that replaces `startMin`, or null. */
  startText: string | null;
  /** Typed text that replaces `endMin`, or null. */
  endText: string | null;
  /** The stored duration of a range that has a continuation, including that continuation. */
  overnightDurationMin?: number;
}

export type TimeInputError = 'startInvalid' | 'startAtEndOfDay' | 'endInvalid' | 'endNotAfterStart';

export type StepDirection = -1 | 1;

export function createTimeInput(range: TimeRange, continuation?: TimeRange): TimeInput {
  const { startMin, endMin } = range;
  const overnightDurationMin = continuation && sumDurationMin([range, continuation]);
  return { startMin, endMin, startText: null, endText: null, overnightDurationMin };
}

/** Replaces each text that parses with its value. Any other text stays, so that the user can correct it. */
export function applyTypedTimes(input: TimeInput, uses24HourClock: boolean): TimeInput {
  const { overnightDurationMin } = input;
  const parseEdge = (text: string | null, edge: RangeEdge, startMin: number) =>
    text === null ? null : parseTime(text, { edge, uses24HourClock, startMin, overnightDurationMin });
  const startMin = parseEdge(input.startText, 'start', input.startMin);
  const endMin = parseEdge(input.endText, 'end', startMin ?? input.startMin);
  return {
    ...input,
    ...(startMin !== null && { startMin, startText: null }),
    ...(endMin !== null && { endMin, endText: null }),
  };
}

/** With `canEndNextDay`, the range can have an `endMin` below its `startMin`. */
export function parseTimeInput(
  input: TimeInput,
  uses24HourClock: boolean,
  canEndNextDay = false,
): Result<TimeRange, TimeInputError> {
  const { startMin, endMin, startText, endText } = applyTypedTimes(input, uses24HourClock);
  if (startText !== null) {
    return fail('startInvalid');
  }
  if (startMin === MINUTES_PER_DAY) {
    return fail('startAtEndOfDay');
  }
  if (endText !== null) {
    return fail('endInvalid');
  }
  const isOrdered = startMin < endMin || (canEndNextDay && endMin < startMin);
  return isOrdered ? succeed({ startMin, endMin }) : fail('endNotAfterStart');
}

/** Returns the next multiple of `snapMin` in `direction`. */
export function stepTime(minuteOfDay: number, direction: StepDirection, snapMin: number): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  return (round(minuteOfDay / snapMin) + direction) * snapMin;
}

/** Steps one edge within the day. A start that reaches the end moves the end too, keeping the duration. */
export function stepTimeInput(
  input: TimeInput,
  edge: RangeEdge,
  direction: StepDirection,
  snapMin: number,
): TimeInput {
  if (edge === 'end') {
    const endMin = stepTime(input.endMin, direction, snapMin);
    return endMin > 0 && endMin <= MINUTES_PER_DAY ? { ...input, endMin, endText: null } : input;
  }
  const startMin = stepTime(input.startMin, direction, snapMin);
  if (startMin < 0 || startMin >= MINUTES_PER_DAY) {
    return input;
  }
  const hasReachedEnd = input.startMin < input.endMin && startMin >= input.endMin;
  const endMin = hasReachedEnd ? Math.min(startMin + getDurationMin(input), MINUTES_PER_DAY) : input.endMin;
  return { ...input, startMin, endMin, startText: null };
}
