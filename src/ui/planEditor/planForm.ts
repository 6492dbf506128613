import { getWeekday, type DateString } from '../../domain/dates';
import { pickPlanFields, type PlanFields, type PlanInput } from '../../domain/planInput';
import { succeed, type Result } from '../../domain/result';
import { isEqualRepeat, type Repeat } from '../../domain/series';
import { createTimeInput, parseTimeInput, type TimeInput, type TimeInputError } from '../../domain/timeInput';
import type { TimeRange } from '../../domain/timeRange';

export interface PlanForm extends Omit<PlanFields, 'startMin' | 'endMin'> {
  times: TimeInput;
  repeat: Repeat | null;
  /** The plan is stored as an overnight plan, or the user has chosen "Ends next day". */
  canEndNextDay: boolean;
}

export function createPlanForm(
  fields: PlanFields,
  repeat: Repeat | null,
  continuation?: TimeRange,
): PlanForm {
  const { startMin, endMin, ...otherFields } = pickPlanFields(fields);
  return {
    ...otherFields,
    times: createTimeInput({ startMin, endMin }, continuation),
    repeat,
    canEndNextDay: continuation !== undefined,
  };
}

export function parsePlanForm(form: PlanForm, uses24HourClock: boolean): Result<PlanInput, TimeInputError> {
  const range = parseTimeInput(form.times, uses24HourClock, form.canEndNextDay);
  if (!range.ok) {
    return range;
  }
  const { startMin, endMin } = range.value;
  return succeed({ ...pickPlanFields({ ...form, startMin, endMin }), endsNextDay: endMin < startMin });
}

export function isFormChanged(form: PlanForm, baseForm: PlanForm, uses24HourClock: boolean): boolean {
  const range = parseTimeInput(form.times, uses24HourClock);
  return (
    !range.ok ||
    range.value.startMin !== baseForm.times.startMin ||
    range.value.endMin !== baseForm.times.endMin ||
    form.activityId !== baseForm.activityId ||
    form.date !== baseForm.date ||
    form.note !== baseForm.note ||
    form.notify !== baseForm.notify ||
    !isEqualRepeat(form.repeat, baseForm.repeat)
  );
}

/** For a repeat that is not saved yet: if its only weekday is that of the plan, it follows the plan's date. */
export function moveUnsavedRepeat({ repeat, date }: PlanForm, nextDate: DateString): Partial<PlanForm> {
  const followsDate = repeat?.weekdays.length === 1 && repeat.weekdays[0] === getWeekday(date);
  return followsDate ? { repeat: { ...repeat, weekdays: [getWeekday(nextDate)] } } : {};
}
