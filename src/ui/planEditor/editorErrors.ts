import { formatDate } from '../../domain/dateLabels';
import type { DateString } from '../../domain/dates';
import { parsePlanInput, type PlanFields, type PlanInput } from '../../domain/planInput';
import type { TimeInputError } from '../../domain/timeInput';
import { EDITOR_MESSAGES, REPEAT_MESSAGES } from './editorMessages';
import type { SaveFailure } from './useSavePlan';

/** The current error, keyed by the form section that shows it. */
export interface EditorErrors {
  times?: TimeInputError;
  save?: string;
  /** The part of the input that overlaps another plan, if that is the `save` error. */
  overlappingPart?: PlanFields;
  repeat?: string;
}

function findPartOnDate(input: PlanInput, date: DateString): PlanFields | undefined {
  const parts = parsePlanInput(input);
  if (!parts.ok) {
    return undefined;
  }
  const { first, second } = parts.value;
  return (second ? [first, second] : [first]).find((part) => part.date === date);
}

export function toEditorErrors(failure: SaveFailure, input: PlanInput, today: DateString): EditorErrors {
  const message = EDITOR_MESSAGES[failure.error];
  if (failure.error === 'overlap') {
    const needsDate = input.endsNextDay || failure.date !== input.date;
    return {
      save: needsDate ? `${message} on ${formatDate(failure.date, today)}` : message,
      overlappingPart: findPartOnDate(input, failure.date),
    };
  }
  return failure.error in REPEAT_MESSAGES ? { repeat: message } : { save: message };
}
