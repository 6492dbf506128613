import type { DateString } from '../../domain/dates';
import { MAX_REPEAT_INTERVAL } from '../../domain/recordSchema';
import { formatShortDate } from '../../domain/repeatLabels';
import { ERROR_MESSAGES } from '../errorMessages';

const MAX_LISTED_DATE_COUNT = 3;

export const REPEAT_MESSAGES = {
  intervalInvalid: `Enter a number from 1 to ${MAX_REPEAT_INTERVAL}`,
  weekdaysEmpty: 'Choose at least one day',
  untilBeforeStart: 'The end date can’t be before the plan’s date',
  noOccurrences: 'None of the chosen days comes before the end date',
  monthlyOvernight: 'A plan that ends the next day can repeat monthly only on the 1st to the 27th',
} as const;

export const EDITOR_MESSAGES = {
  ...ERROR_MESSAGES,
  ...REPEAT_MESSAGES,
  endNotAfterStart: 'End must be after start',
  notRepeating: 'This plan no longer repeats. Check it and save again.',
  noFreeGap: 'There’s no free time for a copy later this day',
  proRequired: 'This needs Pro',
} as const;

/** "Mar 9 · Mar 10 · Mar 11 and 4 more". */
export function formatDateList(dates: readonly DateString[], today: DateString): string {
  const listedDates = dates.slice(0, MAX_LISTED_DATE_COUNT).map((date) => formatShortDate(date, today));
  const otherCount = dates.length - listedDates.length;
  return listedDates.join(' · ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}
