import { getWeekday, type DateString, type Weekday } from '../../domain/dates';
import { parseInterval } from '../../domain/intervals';
import type { Frequency } from '../../domain/records';
import { normalizeRepeat, type Repeat } from '../../domain/series';

export interface RepeatForm {
  freq: Frequency | null;
  intervalText: string;
  weekdays: Weekday[];
  untilDate: DateString | null;
}

export function createRepeatForm(repeat: Repeat | null, anchorDate: DateString): RepeatForm {
  return {
    freq: repeat?.freq ?? null,
    intervalText: String(repeat?.interval ?? 1),
    weekdays: repeat?.freq === 'weekly' ? repeat.weekdays : [getWeekday(anchorDate)],
    untilDate: repeat?.untilDate ?? null,
  };
}

export function toRepeat({ freq, intervalText, weekdays, untilDate }: RepeatForm): Repeat | null {
  return freq && normalizeRepeat({ freq, interval: parseInterval(intervalText), weekdays, untilDate });
}
