import { getNextDate, type DateString } from './dates';
import { pickBlockFields, type BlockFields } from './records';
import { fail, succeed, type Result } from './result';
import { parseNote } from './text';
import { isValidTimeRange, MINUTES_PER_DAY } from './timeRange';

/** The fields of a plan that the user edits. */
export interface PlanFields extends BlockFields {
  date: DateString;
}

export interface BlockInput extends BlockFields {
  /** `endMin`, which must then be below `startMin`, is on the next date. */
  endsNextDay?: boolean;
}

export interface PlanInput extends BlockInput, PlanFields {
  /** Deletes the part after midnight of the edited plan. Ignored if the input ends on the next date. */
  deletesContinuation?: boolean;
}

interface Parts<Fields> {
  first: Fields;
  /** The part after midnight of an input that ends on the next date. */
  second: Fields | null;
}

export type PlanParts = Parts<PlanFields>;

type BlockInputError = 'endNotAfterStart' | 'noteTooLong';

export function pickPlanFields(fields: PlanFields): PlanFields {
  return { ...pickBlockFields(fields), date: fields.date };
}

export function hasEqualBlockFields(first: BlockFields, second: BlockFields): boolean {
  return Object.keys(getChangedFields(first, second)).length === 0;
}

/** The times are one field, so that applying the result to another block keeps its start before its end. */
export function getChangedFields(previous: BlockFields, next: BlockFields): Partial<BlockFields> {
  const hasChangedTimes = previous.startMin !== next.startMin || previous.endMin !== next.endMin;
  return {
    ...(hasChangedTimes && { startMin: next.startMin, endMin: next.endMin }),
    ...(previous.activityId !== next.activityId && { activityId: next.activityId }),
    ...(previous.note !== next.note && { note: next.note }),
    ...(previous.notify !== next.notify && { notify: next.notify }),
  };
}

/** The editor shows the note of the first part only, so a different note on `continuation` must not be lost. */
export function getContinuationNote(
  first: BlockFields,
  continuation: BlockFields,
  editedNote: string,
): string {
  return continuation.note === first.note ? editedNote : continuation.note;
}

/** Validates `input` and splits it at midnight if it ends on the next date. Only the first part notifies. */
export function parseBlockInput(input: BlockInput): Result<Parts<BlockFields>, BlockInputError> {
  const note = parseNote(input.note);
  if (!note.ok) {
    return note;
  }
  const fields = { ...pickBlockFields(input), note: note.value };
  if (!input.endsNextDay || input.endMin >= input.startMin) {
    return isValidTimeRange(fields) ? succeed({ first: fields, second: null }) : fail('endNotAfterStart');
  }
  const first = { ...fields, endMin: MINUTES_PER_DAY };
  const second = { ...fields, startMin: 0, notify: false };
  return isValidTimeRange(first) && isValidTimeRange(second)
    ? succeed({ first, second })
    : fail('endNotAfterStart');
}

/** Like `parseBlockInput`, and assigns each part its date. */
export function parsePlanInput(input: PlanInput): Result<PlanParts, BlockInputError | 'noNextDate'> {
  const parts = parseBlockInput(input);
  if (!parts.ok) {
    return parts;
  }
  const first = { ...parts.value.first, date: input.date };
  if (!parts.value.second) {
    return succeed({ first, second: null });
  }
  const nextDate = getNextDate(input.date);
  return nextDate
    ? succeed({ first, second: { ...parts.value.second, date: nextDate } })
    : fail('noNextDate');
}
