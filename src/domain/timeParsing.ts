import type { RangeEdge } from './dragRanges';
import { MINUTES_PER_DAY } from './timeRange';

const NOON_MIN = 720;

/** An end without AM or PM that would make a longer plan is read as AM, and is then reported as too early. */
const MAX_INFERRED_DURATION_MIN = 600;

/** Captures the hour, the minute and the first letter of AM or PM. */
const TIME_PATTERN = /^(\d{1,2}?)(?: ?[:.,h]? ?([0-5]\d)|[:.h])? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** The digits of Arabic and Persian keypads. The low four bits of each code point are its value. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

export interface TimeParsingContext {
  edge: RangeEdge;
  uses24HourClock: boolean;
  /** The start before the edit when `edge` is 'start'; the current start when it is 'end'. */
  startMin: number;
  /** The duration before the edit, if the range ended on the next date. */
  overnightDurationMin?: number;
}

/** Converts the full-width, Arabic and Persian digits of other keyboards to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

function normalizeTimeText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(12 )?noon$/, '12 pm')
    .replace(/^(12 )?midnight$/, '12 am');
}

/**
 * A start takes the half of the day nearer to its previous value. An end takes the first after the start, or,
 * for an overnight range, the one that changes its duration less.
 */
function inferHalfDay(amMin: number, { edge, startMin, overnightDurationMin }: TimeParsingContext): number {
  const pmMin = amMin + NOON_MIN;
  if (edge === 'start') {
    return Math.abs(pmMin - startMin) < Math.abs(amMin - startMin) ? pmMin : amMin;
  }
  if (overnightDurationMin !== undefined) {
    const getDurationChange = (endMin: number) =>
      Math.abs(((endMin - startMin + MINUTES_PER_DAY) % MINUTES_PER_DAY) - overnightDurationMin);
    return getDurationChange(pmMin) < getDurationChange(amMin) ? pmMin : amMin;
  }
  const isPmFirstAfterStart = amMin <= startMin && startMin < pmMin;
  const isPmPlausible = pmMin === NOON_MIN || pmMin - startMin <= MAX_INFERRED_DURATION_MIN;
  return isPmFirstAfterStart && isPmPlausible ? pmMin : amMin;
}

function parseMinuteOfDay(text: string, context: TimeParsingContext): number | null {
  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(normalizeTimeText(text)) ?? [];
  if (hourText === undefined) {
    return null;
  }
  const hour = Number(hourText);
  const literalMin = hour * 60 + Number(minuteText);
  if (hour > 12) {
    const maxMin = meridiem === undefined ? MINUTES_PER_DAY : MINUTES_PER_DAY - 1;
    return meridiem !== 'a' && literalMin <= maxMin ? literalMin : null;
  }
  const amMin = literalMin % NOON_MIN;
  if (meridiem !== undefined) {
    return meridiem === 'p' ? amMin + NOON_MIN : amMin;
  }
  return context.uses24HourClock || hourText.startsWith('0') ? literalMin : inferHalfDay(amMin, context);
}

/**
 * Parses a typed time such as `9`, `930`, `09:30`, `9.30`, `9:30 pm` or `24:00` to minutes since
 * midnight, or returns null. A midnight end is 1440. A leading zero always means the 24-hour clock.
 */
export function parseTime(text: string, context: TimeParsingContext): number | null {
  const minuteOfDay = parseMinuteOfDay(text, context);
  return minuteOfDay === 0 && context.edge === 'end' ? MINUTES_PER_DAY : minuteOfDay;
}
