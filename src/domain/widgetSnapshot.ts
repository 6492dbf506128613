import { resolveActivity, type ActivityIndex } from './activities';
import { groupBy, splitIntoChunks } from './collections';
import { getTextColor } from './colors';
import { formatDate, getMonthName, getWeekdayName } from './dateLabels';
import {
  addMonths,
  getWeekday,
  isDateInRange,
  listDates,
  toDateParts,
  type DateRange,
  type DateString,
  type Weekday,
} from './dates';
import { formatDateSummary } from './dateSummaries';
import { getMonthRange, getPeriodRange, listMonthRows } from './periods';
import type { Plan } from './records';
import type { Settings } from './settings';
import { THEMES, type ColorScheme } from './themes';
import { formatBlockLabel, formatCompactDuration, formatTime, formatTimeRange } from './timeLabels';
import { getDurationMin } from './timeRange';
import { listActivityTotals } from './totals';
import type {
  WidgetBlock,
  WidgetColors,
  WidgetDay,
  WidgetMonth,
  WidgetSnapshot,
  WidgetWeek,
} from './widgetSnapshotTypes';

const SNAPSHOT_VERSION = 1;

export type WidgetSettings = Pick<Settings, 'theme' | 'appearance' | 'weekStart'>;

interface SnapshotInput {
  /** The plans of `getSnapshotRange`, ordered by date and start. */
  plans: readonly Plan[];
  activities: ActivityIndex;
  settings: WidgetSettings;
  today: DateString;
  uses24HourClock: boolean;
  nowMs: number;
}

/** Returns the whole weeks from the start of the month of `today` to the end of the next month. */
export function getSnapshotRange(today: DateString, weekStart: Weekday): DateRange {
  return {
    startDate: getPeriodRange('week', getMonthRange(today).startDate, weekStart).startDate,
    endDate: getPeriodRange('week', getMonthRange(addMonths(today, 1)).endDate, weekStart).endDate,
  };
}

function sumDurations(plans: readonly Plan[]): number {
  return plans.reduce((totalMin, plan) => totalMin + getDurationMin(plan), 0);
}

function getWidgetColors({ theme, appearance }: WidgetSettings, systemScheme: ColorScheme): WidgetColors {
  const { surface, surfaceMuted, text, textMuted, accent } =
    THEMES[theme][appearance === 'system' ? systemScheme : appearance];
  return { surface, surfaceMuted, text, textMuted, accent };
}

function createBlock(plan: Plan, { activities, uses24HourClock }: SnapshotInput): WidgetBlock {
  const { name, color, icon } = resolveActivity(activities, plan.activityId);
  return {
    startMin: plan.startMin,
    endMin: plan.endMin,
    name,
    color,
    textColor: getTextColor(color),
    icon,
    startLabel: formatTime(plan.startMin, uses24HourClock),
    rangeLabel: formatTimeRange(plan, uses24HourClock),
    untilLabel: `until ${formatTime(plan.endMin, uses24HourClock)}`,
    accessibilityLabel: formatBlockLabel(name, plan, uses24HourClock),
  };
}

function createDay(date: DateString, plans: Plan[], weekMaxMin: number, input: SnapshotInput): WidgetDay {
  const totalMin = sumDurations(plans);
  const totalLabel = formatCompactDuration(totalMin);
  const totals = listActivityTotals(plans, input.activities);
  return {
    date,
    // The widget displays a title only on its own date, so it never needs the year.
    title: formatDate(date, date),
    dayLabel: String(toDateParts(date).day),
    weekdayLabel: getWeekdayName(getWeekday(date)).charAt(0),
    totalLabel,
    accessibilityLabel: formatDateSummary({ date, plans, totalMin, totals }),
    barFraction: totalMin === 0 ? 0 : totalMin / weekMaxMin,
    segments: totals.map(({ activity, durationMin }) => ({
      color: activity.color,
      fraction: durationMin / totalMin,
    })),
    blocks: plans.map((plan) => createBlock(plan, input)),
  };
}

function createWeek(dates: DateString[], plans: readonly Plan[]): WidgetWeek {
  return { dates, totalLabel: formatCompactDuration(sumDurations(plans)), hasPlans: plans.length > 0 };
}

function createMonth(date: DateString, input: SnapshotInput): WidgetMonth {
  const range = getMonthRange(date);
  const plans = input.plans.filter((plan) => isDateInRange(plan.date, range));
  return {
    ...range,
    title: getMonthName(toDateParts(date).month),
    totalLabel: formatCompactDuration(sumDurations(plans)),
    hasPlans: plans.length > 0,
    rows: listMonthRows(date, input.settings.weekStart),
  };
}

/** Computes every total, label and color that the widgets draw. The result holds no notes. */
export function createWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const { settings, today } = input;
  const plansByDate = groupBy(input.plans, (plan) => plan.date);
  const listPlans = (date: DateString) => plansByDate.get(date) ?? [];
  const datesByWeek = splitIntoChunks(listDates(getSnapshotRange(today, settings.weekStart)), 7);

  return {
    version: SNAPSHOT_VERSION,
    generatedAt: input.nowMs,
    weekStart: settings.weekStart,
    uses24HourClock: input.uses24HourClock,
    lightColors: getWidgetColors(settings, 'light'),
    darkColors: getWidgetColors(settings, 'dark'),
    days: datesByWeek.flatMap((dates) => {
      const weekMaxMin = Math.max(...dates.map((date) => sumDurations(listPlans(date))));
      return dates.map((date) => createDay(date, listPlans(date), weekMaxMin, input));
    }),
    weeks: datesByWeek.map((dates) => createWeek(dates, dates.flatMap(listPlans))),
    months: [createMonth(today, input), createMonth(addMonths(today, 1), input)],
  };
}
