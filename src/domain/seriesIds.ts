import type { DateString } from './dates';

const OCCURRENCE_ID_PATTERN = /^[^_]+_(\d{4})(\d{2})(\d{2})$/;

function toCompactDate(date: DateString): string {
  return date.slice(0, 4) + date.slice(5, 7) + date.slice(8, 10);
}

export function getSegmentId(seriesId: string, anchorDate: DateString): string {
  return `${seriesId}_from_${toCompactDate(anchorDate)}`;
}

export function getEndMarkerId(seriesId: string, date: DateString): string {
  return `${seriesId}_end_${toCompactDate(date)}`;
}

export function getOccurrenceId(seriesId: string, originalDate: DateString): string {
  return `${seriesId}_${toCompactDate(originalDate)}`;
}

/** Returns the date encoded in an occurrence id, or null if `planId` identifies a standalone plan. */
export function getOriginalDate(planId: string): DateString | null {
  const match = OCCURRENCE_ID_PATTERN.exec(planId);
  return match ? `${match[1]}-${match[2]}-${match[3]}` : null;
}
