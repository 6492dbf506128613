import { resolveActivity, type ActivityIndex } from './activities';
import { splitIntoChunks } from './collections';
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
import { createDateSummarizer, formatDateSummary, type DateSummary } from './dateSummaries';
import { getMonthRange, getPeriodRange, listMonthRows } from './periods';
import type { Plan } from './records';
import type { Settings } from './settings';
import { THEMES, type ColorScheme } from './themes';
import { formatBlockLabel, formatCompactDuration, formatTime, formatTimeRange } from './timeLabels';
import { sumDurationMin } from './timeRange';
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

function createDay(summary: DateSummary, weekMaxMin: number, input: SnapshotInput): WidgetDay {
  const { date, plans, totalMin, totals } = summary;
  return {
    date,
    // The widget displays a title only on its own date, so it never needs the year.
    title: formatDate(date, date),
    dayLabel: String(toDateParts(date).day),
    weekdayLabel: getWeekdayName(getWeekday(date)).charAt(0),
    totalLabel: formatCompactDuration(totalMin),
    accessibilityLabel: formatDateSummary(summary),
    barFraction: totalMin === 0 ? 0 : totalMin / weekMaxMin,
    segments: totals.map(({ activity, durationMin }) => ({
      color: activity.color,
      fraction: durationMin / totalMin,
    })),
    blocks: plans.map((plan) => createBlock(plan, input)),
  };
}

function createWeek(summaries: readonly DateSummary[]): WidgetWeek {
  const plans = summaries.flatMap((summary) => summary.plans);
  return {
    dates: summaries.map(({ date }) => date),
    totalLabel: formatCompactDuration(sumDurationMin(plans)),
    hasPlans: plans.length > 0,
  };
}

function createMonth(date: DateString, input: SnapshotInput): WidgetMonth {
  const range = getMonthRange(date);
  const plans = input.plans.filter((plan) => isDateInRange(plan.date, range));
  return {
    ...range,
    title: getMonthName(toDateParts(date).month),
    totalLabel: formatCompactDuration(sumDurationMin(plans)),
    hasPlans: plans.length > 0,
    rows: listMonthRows(date, input.settings.weekStart),
  };
}

/** Computes every total, label and color that the widgets draw. The result holds no notes. */
export function createWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const { settings, today } = input;
  const dates = listDates(getSnapshotRange(today, settings.weekStart));
  const summariesByWeek = splitIntoChunks(dates.map(createDateSummarizer(input.plans, input.activities)), 7);

  return {
    version: SNAPSHOT_VERSION,
    generatedAt: input.nowMs,
    weekStart: settings.weekStart,
    uses24HourClock: input.uses24HourClock,
    lightColors: getWidgetColors(settings, 'light'),
    darkColors: getWidgetColors(settings, 'dark'),
    days: summariesByWeek.flatMap((summaries) => {
      const weekMaxMin = Math.max(...summaries.map(({ totalMin }) => totalMin));
      return summaries.map((summary) => createDay(summary, weekMaxMin, input));
    }),
    weeks: summariesByWeek.map(createWeek),
    months: [createMonth(today, input), createMonth(addMonths(today, 1), input)],
  };
}
