import { deletePlans } from '../../src/actions/deletePlans';
import { commit } from '../../src/database/commit';
import { runWriter } from '../../src/database/database';
import { getDatePlans } from '../../src/database/planQueries';
import { createStandalonePlan } from '../../src/domain/plans';
import { getSegmentId } from '../../src/domain/seriesIds';
import { formatTime } from '../../src/domain/timeLabels';
import { TODAY } from './createTestApp';

/** Converts "9:30" to 570. */
export function toMinutes(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

export function toRange(start, end) {
  return { startMin: toMinutes(start), endMin: toMinutes(end) };
}

/** Stores `records` without validation and without an undo entry, and returns the stored versions. */
export async function insertRecords(app, records) {
  const changes = await runWriter(app.database, () =>
    commit(app.database, records, app.services.clock.getNowMs()),
  );
  return changes.map(({ after }) => after);
}

export async function insertActivity(app, fields = {}) {
  const [activity] = await insertRecords(app, [
    {
      type: 'activity',
      id: app.services.createId(),
      name: 'Deep work',
      color: '#88A8FF',
      icon: 'laptop',
      sortIndex: 0,
      archived: false,
      createdAt: 0,
      updatedAt: 0,
      deleted: false,
      ...fields,
    },
  ]);
  return activity;
}

function createBlockFields(start, end) {
  return { activityId: 'activity', note: '', notify: false, ...toRange(start, end) };
}

export async function insertPlan(app, { start = '9:00', end = '10:00', date = TODAY, ...fields } = {}) {
  const plan = createStandalonePlan(app.services.createId(), date, createBlockFields(start, end));
  const [storedPlan] = await insertRecords(app, [{ ...plan, ...fields }]);
  return storedPlan;
}

/** Stores one segment; by default a daily series from `TODAY`. */
export async function insertSeries(
  app,
  { start = '9:00', end = '10:00', anchorDate = TODAY, seriesId = app.services.createId(), ...fields } = {},
) {
  const [segment] = await insertRecords(app, [
    {
      type: 'series',
      id: getSegmentId(seriesId, anchorDate),
      seriesId,
      ...createBlockFields(start, end),
      freq: 'daily',
      interval: 1,
      weekdays: [],
      anchorDate,
      untilDate: null,
      weekStart: 1,
      scheduleUpdatedAt: app.services.clock.getNowMs(),
      isEndMarker: false,
      updatedAt: 0,
      deleted: false,
      ...fields,
    },
  ]);
  return segment;
}

/** Deletes one plan or one occurrence, as the user does. */
export function deletePlan(app, planId) {
  return deletePlans(app, planId, { scope: 'one' });
}

/** Returns the displayed plans of `date` as strings such as "9:00-10:15". */
export async function getPlanTimes(app, date = TODAY) {
  const plans = await getDatePlans(app.database, date);
  return plans.map((plan) => `${formatTime(plan.startMin, true)}-${formatTime(plan.endMin, true)}`);
}
