import { isDateInRange, isValidDate, type DateRange, type DateString } from './dates';
import { PERIODS, type Period } from './periods';

export interface LinkTarget {
  period: Period;
  date: DateString;
}

/** Captures the period and the date; ignores trailing slashes, a query and a fragment. */
const LINK_PATTERN = /^colorblocks:\/*([a-z]+)\/+(\d{4}-\d{2}-\d{2})\/*(?:[?#]|$)/;

/** A date outside this range is treated as invalid input. */
const LINKABLE_DATES: DateRange = { startDate: '1900-01-01', endDate: '2999-12-31' };

export function formatDeepLink({ period, date }: LinkTarget): string {
  return `colorblocks://${period}/${date}`;
}

/** An invalid `url` gives the Day view of `today`. */
export function parseDeepLink(url: string, today: DateString): LinkTarget {
  const [, periodName, date = ''] = LINK_PATTERN.exec(url.trim().toLowerCase()) ?? [];
  const period = PERIODS.find((name) => name === periodName);
  if (period && isValidDate(date) && isDateInRange(date, LINKABLE_DATES)) {
    return { period, date };
  }
  return { period: 'day', date: today };
}
