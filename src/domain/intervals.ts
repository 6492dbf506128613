import { MAX_REPEAT_INTERVAL } from './recordSchema';

/** Returns the whole number in `text`, which may have full-width digits, or NaN. It does not check the range. */
export function parseInterval(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function isValidInterval(interval: number): boolean {
  return Number.isInteger(interval) && interval >= 1 && interval <= MAX_REPEAT_INTERVAL;
}
