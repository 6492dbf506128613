import fc from 'fast-check';

import { deletePlans } from '../../../src/actions/deletePlans';
import { editSeries, startRepeat } from '../../../src/actions/seriesActions';
import { createTemplate } from '../../../src/actions/templateActions';
import { undo } from '../../../src/actions/undo';
import { getActivities } from '../../../src/database/activityQueries';
import { getPlans } from '../../../src/database/planQueries';
import { getTemplates } from '../../../src/database/templateQueries';
import { addDays } from '../../../src/domain/dates';
import { hasOverlap } from '../../../src/domain/timeRange';
import { exportText, getStoredRecords, restoreText } from '../../support/backups';
import { runCleanups } from '../../support/cleanup';
import { createTestApp, TODAY } from '../../support/createTestApp';
import { insertActivity } from '../../support/records';
import { History } from '../../support/simulation/History';
import { Random } from '../../support/simulation/Random';
import { CHECKED_RANGE, runRandomAction } from '../../support/simulation/randomActions';

const RUN_COUNT = 15;
const ACTION_COUNT = 25;

function createRepeat(random) {
  return { freq: 'daily', interval: random.getInteger(1, 3), weekdays: [], untilDate: null };
}

function shiftPlan(plan, random) {
  const startMin = random.getInteger(16, 28) * 30;
  return { ...plan, startMin, endMin: startMin + 60 };
}

const PRO_ACTIONS = [
  (app, plan, random) => startRepeat(app, null, shiftPlan(plan, random), createRepeat(random)),
  (app, plan, random) => startRepeat(app, plan.seriesId ? null : plan.id, plan, createRepeat(random)),
  (app, plan, random) => deletePlans(app, plan.id, { scope: random.pickItem(['following', 'all']) }),
  (app, plan, random) =>
    editSeries(app, plan.id, {
      scope: random.pickItem(['following', 'all']),
      input: shiftPlan(plan, random),
      repeat: createRepeat(random),
      unmatchedExceptions: random.pickItem(['keep', 'delete']),
      acceptsSkippedDates: true,
    }),
  (app, plan) => createTemplate(app, 'Week', { type: 'period', kind: 'week', date: plan.date }),
];

async function runRandomActions(app, random) {
  for (let index = 0; index < ACTION_COUNT; index++) {
    app.services.clock.nowMs += 1000;
    const plan = random.pickItem(
      await getPlans(app.database, { startDate: TODAY, endDate: addDays(TODAY, 4) }),
    );
    if (plan && random.getBoolean(35)) {
      await random.pickItem(PRO_ACTIONS)(app, plan, random);
    } else {
      await runRandomAction(app, random, new History());
    }
  }
}

/** Returns the inputs of every view, without the timestamps, which no view displays. */
async function getViewData({ database }) {
  const activities = [...(await getActivities(database)).values()].filter(({ deleted }) => !deleted);
  const data = {
    plans: await getPlans(database, CHECKED_RANGE),
    activities,
    templates: await getTemplates(database),
  };
  return JSON.parse(JSON.stringify(data, (key, value) => (key === 'updatedAt' ? undefined : value)));
}

/** Calls `check` with an app after random actions, its backup, and a function that runs further actions. */
function checkRandomBackups(check) {
  const property = fc.asyncProperty(fc.noShrink(fc.nat()), async (seed) => {
    const random = new Random(seed);
    const app = await createTestApp({ isPro: true, services: { createId: () => random.createId() } });
    await insertActivity(app);
    await runRandomActions(app, random);
    await check({ app, text: await exportText(app), editApp: () => runRandomActions(app, random) });
  });
  return fc.assert(property.afterEach(runCleanups), { numRuns: RUN_COUNT });
}

it('reproduces every view in an empty app', () =>
  checkRandomBackups(async ({ app, text }) => {
    const emptyApp = await createTestApp();

    await restoreText(emptyApp, text);

    expect(await getViewData(emptyApp)).toEqual(await getViewData(app));
  }));

it('reproduces every view in an empty app after an undone restore', () =>
  checkRandomBackups(async ({ app, text }) => {
    const emptyApp = await createTestApp();
    await restoreText(emptyApp, text);
    await undo(emptyApp);

    await restoreText(emptyApp, text);

    expect(await getViewData(emptyApp)).toEqual(await getViewData(app));
  }));

it('changes nothing when restoring twice', () =>
  checkRandomBackups(async ({ app, text, editApp }) => {
    await editApp();
    await restoreText(app, text);
    const records = await getStoredRecords(app);

    await restoreText(app, text);

    expect(await getStoredRecords(app)).toEqual(records);
  }));

it('keeps every current stored plan', () =>
  checkRandomBackups(async ({ app, text, editApp }) => {
    await editApp();
    const storedPlans = (await getViewData(app)).plans.filter((plan) => !plan.seriesId || plan.isException);

    await restoreText(app, text);

    expect((await getViewData(app)).plans).toEqual(expect.arrayContaining(storedPlans));
  }));

it('creates no overlap', () =>
  checkRandomBackups(async ({ app, text, editApp }) => {
    await editApp();

    await restoreText(app, text);

    const { plans } = await getViewData(app);
    const overlapsNext = (plan, index) =>
      plans[index + 1]?.date === plan.date && hasOverlap(plan, plans[index + 1]);
    expect(plans.filter(overlapsNext)).toEqual([]);
  }));

it('is reverted by one undo', () =>
  checkRandomBackups(async ({ app, text, editApp }) => {
    await editApp();
    const viewData = await getViewData(app);
    app.stores.undo.setState({ entries: [] });
    await restoreText(app, text);

    await undo(app);

    expect(await getViewData(app)).toEqual(viewData);
  }));
