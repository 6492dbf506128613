import { resolveActivity, type ActivityIndex } from '../../../domain/activities';
import { groupBy } from '../../../domain/collections';
import { mixColors } from '../../../domain/colors';
import type { DateString } from '../../../domain/dates';
import type { Plan } from '../../../domain/records';
import type { ThemeColors } from '../../../domain/themes';
import { sumDurationMin } from '../../../domain/timeRange';
import { getDominantActivity } from '../../../domain/totals';
import { createPaint, createPaintLookup, type Paint } from '../period/canvas/shapes';

/** The amount of the activity's color at each intensity level. */
const INTENSITY_AMOUNTS = [0.28, 0.52, 0.76, 1];

export interface IntensityScale {
  activityName: string;
  /** From the lowest level to the highest. */
  paints: Paint[];
  /** The activity's largest total on one date, which has the highest level. */
  maxDurationMin: number;
}

export interface YearTints {
  /** Has no entry for an untinted date. */
  tintByDate: Map<DateString, { paint: Paint; durationMin: number }>;
  scale: IntensityScale | null;
}

/** Tints each date with its dominant activity. `durationMin` is the date's total. */
export function getDominantTints(
  plans: readonly Plan[],
  activities: ActivityIndex,
  colors: ThemeColors,
): YearTints {
  const getPaint = createPaintLookup(colors, null);
  const tintByDate: YearTints['tintByDate'] = new Map();
  for (const [date, datePlans] of groupBy(plans, (plan) => plan.date)) {
    const paint = getPaint(getDominantActivity(datePlans, activities));
    tintByDate.set(date, { paint, durationMin: sumDurationMin(datePlans) });
  }
  return { tintByDate, scale: null };
}

/** Tints each date by the minutes of `activityId`. `durationMin` counts that activity only. */
export function getIntensityTints(
  plans: readonly Plan[],
  activities: ActivityIndex,
  colors: ThemeColors,
  activityId: string,
): YearTints {
  const { name, color } = resolveActivity(activities, activityId);
  const paints = INTENSITY_AMOUNTS.map((amount) => ({
    ...createPaint(mixColors(colors.surfaceMuted, color, amount), colors),
    // All levels share the full color's outline, so a pale level does not look like a different state.
    outline: createPaint(color, colors).outline,
  }));
  const activityPlans = plans.filter((plan) => plan.activityId === activityId);
  const dateTotals = [...groupBy(activityPlans, (plan) => plan.date)].map(([date, datePlans]) => ({
    date,
    durationMin: sumDurationMin(datePlans),
  }));
  const maxDurationMin = Math.max(...dateTotals.map(({ durationMin }) => durationMin));
  const tintByDate: YearTints['tintByDate'] = new Map();
  for (const { date, durationMin } of dateTotals) {
    const levelIndex = Math.ceil((durationMin / maxDurationMin) * paints.length) - 1;
    tintByDate.set(date, { paint: paints[levelIndex]!, durationMin });
  }
  return { tintByDate, scale: { activityName: name, paints, maxDurationMin } };
}
