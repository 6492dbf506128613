import {
  fromDateParts,
  fromDayNumber,
  getMonthLength,
  getWeekColumn,
  getWeekday,
  toDateParts,
  toDayNumber,
  toMonthIndex,
  toWeekday,
  type DateString,
} from './dates';
import type { RecurrenceRule } from './records';

/** Returns the dates from `startDate` to `endDate`, both inclusive, that match `rule`, in ascending order. */
export function listOccurrenceDates(
  rule: RecurrenceRule,
  startDate: DateString,
  endDate: DateString,
): DateString[] {
  const firstDate = startDate > rule.anchorDate ? startDate : rule.anchorDate;
  const lastDate = rule.untilDate !== null && rule.untilDate < endDate ? rule.untilDate : endDate;
  if (firstDate > lastDate) {
    return [];
  }
  switch (rule.freq) {
    case 'daily':
      return listCyclicDates(toDayNumber(rule.anchorDate), rule.interval, [0], firstDate, lastDate);
    case 'weekly':
      return listWeeklyDates(rule, firstDate, lastDate);
    case 'monthly':
      return listMonthlyDates(rule, firstDate, lastDate);
  }
}

/** Lists the days at ascending `dayOffsets` within each cycle of `cycleLength` days from `originDay`. */
function listCyclicDates(
  originDay: number,
  cycleLength: number,
  dayOffsets: number[],
  firstDate: DateString,
  lastDate: DateString,
): DateString[] {
  const firstDay = toDayNumber(firstDate);
  const lastDay = toDayNumber(lastDate);
  const dates: DateString[] = [];
  const firstCycleDay = firstDay - ((firstDay - originDay) % cycleLength);
  for (let cycleDay = firstCycleDay; cycleDay <= lastDay; cycleDay += cycleLength) {
    for (const dayOffset of dayOffsets) {
      const day = cycleDay + dayOffset;
      if (day >= firstDay && day <= lastDay) {
        dates.push(fromDayNumber(day));
      }
    }
  }
  return dates;
}

function listWeeklyDates(rule: RecurrenceRule, firstDate: DateString, lastDate: DateString): DateString[] {
  const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [getWeekday(rule.anchorDate)];
  const dayOffsets = [...new Set(weekdays)].map((weekday) => toWeekday(weekday - rule.weekStart)).sort();
  const originDay = toDayNumber(rule.anchorDate) - getWeekColumn(rule.anchorDate, rule.weekStart);
  return listCyclicDates(originDay, rule.interval * 7, dayOffsets, firstDate, lastDate);
}

function listMonthlyDates(rule: RecurrenceRule, firstDate: DateString, lastDate: DateString): DateString[] {
  const { day } = toDateParts(rule.anchorDate);
  const firstIndex = toMonthIndex(firstDate);
  const lastIndex = toMonthIndex(lastDate);
  const firstCycleIndex = firstIndex - ((firstIndex - toMonthIndex(rule.anchorDate)) % rule.interval);
  const dates: DateString[] = [];
  for (let monthIndex = firstCycleIndex; monthIndex <= lastIndex; monthIndex += rule.interval) {
    const year = Math.floor(monthIndex / 12);
    const month = (monthIndex % 12) + 1;
    const date = fromDateParts({ year, month, day });
    if (day <= getMonthLength(year, month) && date >= firstDate && date <= lastDate) {
      dates.push(date);
    }
  }
  return dates;
}
