import { editSeries } from '../../src/actions/seriesActions';
import { getPlans } from '../../src/database/planQueries';
import { getOpenedPlan } from '../../src/database/seriesQueries';
import { addDays } from '../../src/domain/dates';
import { getRepeat } from '../../src/domain/series';
import { getOccurrenceId } from '../../src/domain/seriesIds';
import { formatTime } from '../../src/domain/timeLabels';
import { createTestApp, TODAY } from './createTestApp';
import { insertSeries, toRange } from './records';

/** Returns the date `dayIndex` days after `TODAY`, a Tuesday. */
export function getDate(dayIndex) {
  return addDays(TODAY, dayIndex);
}

export function buildInput({ start = '9:00', end = '10:00', ...fields } = {}) {
  return { activityId: 'activity', date: TODAY, note: '', notify: false, ...toRange(start, end), ...fields };
}

export function buildRepeat(fields = {}) {
  return { freq: 'daily', interval: 1, weekdays: [], untilDate: null, ...fields };
}

/** Creates a Pro app with one series, by default daily from `TODAY`. `getId(dayIndex)` is an occurrence id. */
export async function createSeriesApp(seriesFields) {
  const app = await createTestApp({ isPro: true });
  const { seriesId } = await insertSeries(app, seriesFields);
  return { app, seriesId, getId: (dayIndex) => getOccurrenceId(seriesId, getDate(dayIndex)) };
}

/** Calls `editSeries` as the editor does: with the current values, overridden by `changes` and `repeat`. */
export async function changeSeries(app, planId, scope, { changes, repeat, ...confirmations }) {
  const { plan, series } = await getOpenedPlan(app.database, planId);
  return editSeries(app, planId, {
    scope,
    input: { ...plan, ...changes },
    repeat: { ...getRepeat(series), ...repeat },
    ...confirmations,
  });
}

/** Returns the displayed plans of `dayCount` days from `TODAY`. */
export function getUpcomingPlans(app, dayCount) {
  return getPlans(app.database, { startDate: TODAY, endDate: getDate(dayCount - 1) });
}

/** Returns the date of each displayed plan of `dayCount` days from `TODAY`. */
export async function getPlanDates(app, dayCount) {
  return (await getUpcomingPlans(app, dayCount)).map(({ date }) => date);
}

/** Returns one string per day from `TODAY` with the starts of its plans, such as "9:00 13:00". */
export async function getDailyStarts(app, dayCount) {
  const plans = await getUpcomingPlans(app, dayCount);
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    plans
      .filter(({ date }) => date === getDate(dayIndex))
      .map(({ startMin }) => formatTime(startMin, true))
      .join(' '),
  );
}
