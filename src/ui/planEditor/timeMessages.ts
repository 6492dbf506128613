import type { TimeInputError } from '../../domain/timeInput';
import { EDITOR_MESSAGES } from './editorMessages';

export function getTimeExample(uses24HourClock: boolean): string {
  return uses24HourClock ? '9:30 or 1745' : '9:30 AM or 545p';
}

export function getTimeErrorMessage(error: TimeInputError, uses24HourClock: boolean): string {
  switch (error) {
    case 'startInvalid':
      return `Enter a start time like ${getTimeExample(uses24HourClock)}`;
    case 'endInvalid':
      return `Enter an end time like ${getTimeExample(uses24HourClock)}`;
    case 'startAtEndOfDay':
      return 'The day ends at 24:00. To start at midnight, enter 0:00.';
    case 'endNotAfterStart':
      return EDITOR_MESSAGES.endNotAfterStart;
  }
}
