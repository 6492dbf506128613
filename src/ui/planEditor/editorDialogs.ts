import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Calendar1 from 'lucide-react-native/icons/calendar-1';

import { formatCount } from '../../domain/countLabels';
import { formatDate } from '../../domain/dateLabels';
import type { DateString } from '../../domain/dates';
import type { Plan } from '../../domain/records';
import type { SeriesScope } from '../../domain/series';
import { formatTimeRange } from '../../domain/timeLabels';
import type { Dialog } from '../overlays/overlayStore';
import { formatDateList } from './editorMessages';

const ONE_OPTION = { value: 'one', label: 'This one', icon: Calendar1 } as const;
const FOLLOWING_OPTION = {
  value: 'following',
  label: 'This and following',
  icon: CalendarArrowDown,
} as const;
const ALL_OPTION = { value: 'all', label: 'All in series', icon: CalendarDays } as const;

export function createEditScopeDialog(state: {
  isPro: boolean;
  hasChangedRepeat: boolean;
  hasChangedDate: boolean;
}): Dialog<SeriesScope> {
  const seriesOptions = [FOLLOWING_OPTION, ALL_OPTION].map((option) => ({
    ...option,
    isLocked: !state.isPro,
  }));
  return {
    title: 'Change a repeating plan',
    message: state.hasChangedDate
      ? 'The new date is for this one only. Where should the other changes apply?'
      : 'Where should your changes apply?',
    options: state.hasChangedRepeat ? seriesOptions : [ONE_OPTION, ...seriesOptions],
  };
}

export function createDeleteScopeDialog(isPro: boolean): Dialog<SeriesScope> {
  const options = [ONE_OPTION, FOLLOWING_OPTION, { ...ALL_OPTION, isLocked: !isPro }];
  return {
    title: 'Delete a repeating plan',
    message: 'Which plans should be deleted?',
    options: options.map((option) => ({ ...option, isDestructive: true })),
  };
}

export function formatContinuation(continuation: Plan, today: DateString, uses24HourClock: boolean): string {
  return `${formatDate(continuation.date, today)}\n${formatTimeRange(continuation, uses24HourClock)}`;
}

/** Prompts whether the action named by `verb` extends to `continuation`, the part after midnight. */
export function createContinuationDialog(
  verb: 'Move' | 'Change' | 'Delete',
  continuation: Plan,
  today: DateString,
  uses24HourClock: boolean,
): Dialog<'both' | 'first'> {
  const isDestructive = verb === 'Delete';
  return {
    title: `${verb} the part after midnight too?`,
    message: formatContinuation(continuation, today, uses24HourClock),
    options: [
      { value: 'both', label: `${verb} both parts`, isDestructive },
      { value: 'first', label: `${verb} only the first part`, isDestructive },
    ],
  };
}

/** Prompts whether to delete `continuation` when its first part no longer ends at midnight. */
export function createDetachedDialog(
  continuation: Plan,
  today: DateString,
  uses24HourClock: boolean,
): Dialog<'keep' | 'delete'> {
  return {
    title: 'Delete the part after midnight?',
    message: formatContinuation(continuation, today, uses24HourClock),
    options: [
      { value: 'delete', label: 'Delete it', isDestructive: true },
      { value: 'keep', label: 'Keep it' },
    ],
  };
}

export function createUnmatchedDialog(
  dates: readonly DateString[],
  today: DateString,
): Dialog<'keep' | 'delete'> {
  const isSingular = dates.length === 1;
  const pronoun = isSingular ? 'it' : 'them';
  return {
    title: `${formatCount(dates.length, 'edited plan')} no longer ${isSingular ? 'fits' : 'fit'} the repeat`,
    message: `The repeat now leaves out ${formatDateList(dates, today)}.`,
    options: [
      { value: 'keep', label: `Keep ${pronoun}` },
      { value: 'delete', label: `Delete ${pronoun}`, isDestructive: true },
    ],
  };
}

export function createSkippedDialog(dates: readonly DateString[], today: DateString): Dialog<true> {
  return {
    title: `${formatCount(dates.length, 'date')} will be skipped`,
    message: `Overlaps in the next 12 months:\n${formatDateList(dates, today)}`,
    options: [{ value: true, label: `Save and skip ${dates.length === 1 ? 'it' : 'them'}` }],
    cancelLabel: 'Keep editing',
  };
}
