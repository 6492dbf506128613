import { MAX_REPEAT_INTERVAL } from './recordSchema';
import { normalizeDigits } from './timeParsing';

/** Returns the whole number in `text`, in the digits of any supported keypad, or NaN. It does not check the range. */
export function parseInterval(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function isValidInterval(interval: number): boolean {
  return Number.isInteger(interval) && interval >= 1 && interval <= MAX_REPEAT_INTERVAL;
}
