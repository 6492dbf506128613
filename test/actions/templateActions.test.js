import { deleteActivity } from '../../src/actions/activityActions';
import {
  applyLayout,
  createTemplate,
  deleteTemplate,
  renameTemplate,
} from '../../src/actions/templateActions';
import { undo } from '../../src/actions/undo';
import { subscribeToChanges } from '../../src/database/database';
import { getDatePlans, getPlans } from '../../src/database/planQueries';
import { getTemplates } from '../../src/database/templateQueries';
import { addDays } from '../../src/domain/dates';
import { createTestApp, TODAY } from '../support/createTestApp';
import { getPlanTimes, insertActivity, insertPlan, insertSeries } from '../support/records';
import { getBlockTimes, getTemplateNames, insertTemplate } from '../support/templates';

const SUNDAY = 0;
const MONDAY = 1;
const THIS_DAY = { type: 'period', kind: 'day', date: TODAY };
const THIS_WEEK = { type: 'period', kind: 'week', date: TODAY };
const EMPTY_DAY = { type: 'empty', kind: 'day' };

const toTarget = (...dates) => ({ type: 'dates', dates });

let app;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
});

async function listPlanDates() {
  const plans = await getPlans(app.database, { startDate: '2027-01-01', endDate: '2030-12-31' });
  return plans.map((plan) => plan.date);
}

describe('createTemplate', () => {
  it("saves a day's plans and occurrences", async () => {
    await insertPlan(app, { start: '7:05', end: '7:50' });
    await insertSeries(app, { start: '9:00', end: '10:00' });

    await createTemplate(app, 'Workday', THIS_DAY);

    expect(await getBlockTimes(app)).toEqual(['7:05-7:50', '9:00-10:00']);
  });

  it('saves a week by weekday', async () => {
    await insertPlan(app, { date: '2027-03-08' });
    await insertPlan(app, { date: '2027-03-14', start: '11:00', end: '12:00' });
    await insertPlan(app, { date: '2027-03-15', start: '13:00', end: '14:00' });

    await createTemplate(app, 'Week A', THIS_WEEK);

    expect(await getBlockTimes(app, MONDAY)).toEqual(['9:00-10:00']);
    expect(await getBlockTimes(app, SUNDAY)).toEqual(['11:00-12:00']);
  });

  it('creates an empty template with a trimmed name', async () => {
    await createTemplate(app, '  Late\nshift ', { type: 'empty', kind: 'week' });

    expect(await getTemplates(app.database)).toMatchObject([
      { name: 'Late shift', kind: 'week', blocks: [] },
    ]);
  });

  it('makes a duplicate that outlives the original', async () => {
    const original = await insertTemplate(app);

    await createTemplate(app, 'Copy', original.source);
    await deleteTemplate(app, original.id);

    expect(await getBlockTimes(app)).toEqual(['9:00-10:00']);
  });

  it.each([
    ['   ', 'nameEmpty'],
    ['x'.repeat(41), 'nameTooLong'],
  ])('rejects the name %j', async (name, error) => {
    expect(await createTemplate(app, name, EMPTY_DAY)).toEqual({ ok: false, error });
    expect(await getTemplateNames(app)).toEqual([]);
  });
});

describe('renameTemplate and deleteTemplate', () => {
  it('orders templates by their current name', async () => {
    const template = await insertTemplate(app, { name: 'Early' });
    await insertTemplate(app, { name: 'Late' });

    await renameTemplate(app, template.id, 'night');

    expect(await getTemplateNames(app)).toEqual(['Late', 'night']);
  });

  it('does not revive a deleted template by renaming it', async () => {
    const template = await insertTemplate(app);
    await deleteTemplate(app, template.id);

    expect(await renameTemplate(app, template.id, 'Other')).toEqual({ ok: false, error: 'templateNotFound' });
  });

  it('keeps the plans that a deleted template created', async () => {
    const template = await insertTemplate(app);
    await applyLayout(app, template.source, toTarget(TODAY));

    await deleteTemplate(app, template.id);

    expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
  });

  it("releases a deleted template's activities", async () => {
    const activity = await insertActivity(app);
    const template = await insertTemplate(app, { blocks: [{ activityId: activity.id }] });

    await deleteTemplate(app, template.id);

    expect(await deleteActivity(app, activity.id)).toMatchObject({ ok: true });
  });

  it('restores a template with its blocks on undo', async () => {
    const template = await insertTemplate(app);
    await deleteTemplate(app, template.id);

    await undo(app);

    expect(await getBlockTimes(app)).toEqual(['9:00-10:00']);
  });
});

describe('applyLayout', () => {
  it('copies every field of a block into a standalone plan', async () => {
    const fields = { activityId: 'reading', note: 'Chapter 3', notify: true };
    const { source } = await insertTemplate(app, { blocks: [fields] });

    await applyLayout(app, source, toTarget(TODAY));

    expect(await getDatePlans(app.database, TODAY)).toMatchObject([{ ...fields, seriesId: null }]);
  });

  it('skips an overlapping block whole and adds an adjacent one', async () => {
    await insertPlan(app, { start: '9:59', end: '11:00' });
    const { source } = await insertTemplate(app, {
      blocks: [
        { start: '9:00', end: '10:00' },
        { start: '11:00', end: '12:00' },
      ],
    });

    const result = await applyLayout(app, source, toTarget(TODAY));

    expect(result.value).toEqual({ addedCount: 1, skippedCount: 1 });
    expect(await getPlanTimes(app)).toEqual(['9:59-11:00', '11:00-12:00']);
  });

  it('does not displace an occurrence', async () => {
    await insertSeries(app, { start: '9:30', end: '10:30' });
    const { source } = await insertTemplate(app);

    await applyLayout(app, source, toTarget('2028-06-01'));

    expect(await getPlanTimes(app, '2028-06-01')).toEqual(['9:30-10:30']);
  });

  it('adds only the first of two template blocks that sync made overlap', async () => {
    const { source } = await insertTemplate(app, { blocks: [{}, { start: '9:30', end: '11:00' }] });

    await applyLayout(app, source, toTarget(TODAY));

    expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
  });

  it('adds nothing when it is applied twice', async () => {
    const { source } = await insertTemplate(app);
    await applyLayout(app, source, toTarget(TODAY));

    const result = await applyLayout(app, source, toTarget(TODAY));

    expect(result.value).toEqual({ addedCount: 0, skippedCount: 1 });
  });

  it('puts one day on thirteen irregular dates as one undo step', async () => {
    const { source } = await insertTemplate(app);
    const dates = [0, 1, 4, 9, 10, 11, 17, 23, 24, 38, 40, 55, 71].map((dayCount) =>
      addDays(TODAY, dayCount),
    );

    await applyLayout(app, source, toTarget(...dates));
    expect(await listPlanDates()).toEqual(dates);
    await undo(app);
    expect(await listPlanDates()).toEqual([]);
  });

  it('lays out a two-week timetable from two week templates', async () => {
    const weekA = await insertTemplate(app, { kind: 'week', blocks: [{ dayOffset: 1 }] });
    const weekB = await insertTemplate(app, { kind: 'week', blocks: [{ dayOffset: 3 }] });
    const term = { type: 'interval', intervalWeeks: 2, untilDate: '2027-04-04' };

    await applyLayout(app, weekA.source, { ...term, startDate: '2027-03-08' });
    await applyLayout(app, weekB.source, { ...term, startDate: '2027-03-15' });

    expect(await listPlanDates()).toEqual(['2027-03-08', '2027-03-17', '2027-03-22', '2027-03-31']);
  });

  it('applies to 52 weeks in one transaction', async () => {
    const { source } = await insertTemplate(app, {
      kind: 'week',
      blocks: [{ dayOffset: 1 }, { dayOffset: 5 }],
    });
    const batchSizes = [];
    subscribeToChanges(app.database, ({ changes }) => batchSizes.push(changes.length));

    await applyLayout(app, source, {
      type: 'interval',
      startDate: TODAY,
      intervalWeeks: 1,
      untilDate: '2028-03-05',
    });

    expect(batchSizes).toEqual([104]);
  });

  it('keeps Monday on Monday after the week start changes', async () => {
    await insertPlan(app, { date: '2027-03-08' });
    const { value: template } = await createTemplate(app, 'Week', THIS_WEEK);
    app.stores.settings.setState({ weekStart: SUNDAY });

    await applyLayout(app, { type: 'template', templateId: template.id }, toTarget('2027-03-17'));

    expect(await listPlanDates()).toEqual(['2027-03-08', '2027-03-15']);
  });

  it('copies an occurrence as a plan that does not repeat', async () => {
    await insertSeries(app, { freq: 'monthly' });

    await applyLayout(app, THIS_DAY, toTarget('2027-03-10'));

    expect(await getDatePlans(app.database, '2027-03-10')).toMatchObject([{ seriesId: null, startMin: 540 }]);
  });

  it('copies a week to another week', async () => {
    await insertPlan(app, { date: '2027-03-12' });

    await applyLayout(app, THIS_WEEK, toTarget('2027-03-22'));

    expect(await listPlanDates()).toEqual(['2027-03-12', '2027-03-26']);
  });

  it('rejects an empty template', async () => {
    const { source } = await insertTemplate(app, { blocks: [] });

    expect(await applyLayout(app, source, toTarget(TODAY))).toEqual({ ok: false, error: 'layoutEmpty' });
  });

  it('stores nothing for a range over two years', async () => {
    const { source } = await insertTemplate(app);

    expect(await applyLayout(app, source, toTarget(TODAY, '2029-03-10'))).toEqual({
      ok: false,
      error: 'rangeTooLong',
    });
    expect(await listPlanDates()).toEqual([]);
  });
});

describe('without Pro', () => {
  beforeEach(() => app.stores.settings.setState({ proUnlocked: false }));

  it.each([
    ['saving a template', () => createTemplate(app, 'Workday', THIS_DAY)],
    ['creating an empty template', () => createTemplate(app, 'Workday', EMPTY_DAY)],
    ['renaming a template', (template) => renameTemplate(app, template.id, 'Other')],
    ['applying a template', (template) => applyLayout(app, template.source, toTarget('2027-03-10'))],
    ['copying a day', () => applyLayout(app, THIS_DAY, toTarget('2027-03-10'))],
  ])('rejects %s', async (_, runAction) => {
    await insertPlan(app);
    const template = await insertTemplate(app);

    expect(await runAction(template)).toEqual({ ok: false, error: 'proRequired' });
    expect(app.stores.undo.getState().entries).toEqual([]);
  });

  it('deletes a template', async () => {
    const template = await insertTemplate(app);

    await deleteTemplate(app, template.id);

    expect(await getTemplateNames(app)).toEqual([]);
  });
});
