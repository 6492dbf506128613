import { deletePlans } from '../../src/actions/deletePlans';
import { savePlan } from '../../src/actions/planActions';
import { startRepeat } from '../../src/actions/seriesActions';
import { applyLayout } from '../../src/actions/templateActions';
import { undo } from '../../src/actions/undo';
import { getDatePlans } from '../../src/database/planQueries';
import { getRepeatPreview } from '../../src/database/repeatPreview';
import { getContinuation } from '../../src/database/seriesQueries';
import { getOccurrenceId } from '../../src/domain/seriesIds';
import { exportText, restoreText } from '../support/backups';
import { createTestApp, TODAY } from '../support/createTestApp';
import { deletePlan, getPlanTimes, insertPlan, insertSeries, toRange } from '../support/records';
import { buildInput, buildRepeat, changeSeries, getDate } from '../support/series';

const FIRST_DATE = '1000-01-01';
const LAST_DATE = '9999-12-31';
const NIGHT_SHIFT = { start: '22:00', end: '6:00', endsNextDay: true };

let app;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
});

it.each([FIRST_DATE, LAST_DATE])('restores a plan on %s', async (date) => {
  await insertPlan(app, { date });
  const otherApp = await createTestApp();

  await restoreText(otherApp, await exportText(app));

  expect(await getPlanTimes(otherApp, date)).toEqual(['9:00-10:00']);
});

it.each([FIRST_DATE, LAST_DATE])('copies the plans of %s', async (date) => {
  await insertPlan(app, { date });

  await applyLayout(app, { type: 'period', kind: 'day', date }, { type: 'dates', dates: [TODAY] });

  expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
});

describe('on the last date', () => {
  it('refuses a plan that ends the next day', async () => {
    const result = await savePlan(app, null, buildInput({ ...NIGHT_SHIFT, date: LAST_DATE }));

    expect(result).toEqual({ ok: false, error: 'noNextDate' });
  });

  it('finds no continuation of an all-day plan', async () => {
    const plan = await insertPlan(app, { date: LAST_DATE, start: '0:00', end: '24:00' });

    expect(await getContinuation(app.database, plan)).toBeNull();
  });

  it('skips the continuation of a copied plan', async () => {
    await savePlan(app, null, buildInput(NIGHT_SHIFT));
    const source = { type: 'period', kind: 'day', date: TODAY };

    const result = await applyLayout(app, source, { type: 'dates', dates: [LAST_DATE] });

    expect(result.value).toEqual({ addedCount: 1, skippedCount: 1 });
  });

  it('ends both series of an overnight repeat', async () => {
    await startRepeat(app, null, buildInput(NIGHT_SHIFT), buildRepeat({ untilDate: LAST_DATE }));

    expect(await getPlanTimes(app, getDate(1))).toEqual(['0:00-6:00', '22:00-24:00']);
  });

  it('previews the remaining dates of a repeat', async () => {
    const fields = buildInput({ date: '9999-12-30' });
    const request = { opened: null, fields, repeat: buildRepeat(), weekStart: 1, today: TODAY };

    const { nextDates } = await getRepeatPreview(app.database, request);

    expect(nextDates.map(({ date }) => date)).toEqual(['9999-12-30', LAST_DATE]);
  });
});

describe('a series from the first date', () => {
  it.each(['daily', 'weekly', 'monthly'])('becomes %s throughout', async (freq) => {
    const { seriesId } = await insertSeries(app, { anchorDate: FIRST_DATE, freq: 'monthly', interval: 12 });
    const repeat = { freq, interval: 1, weekdays: [3] };

    await changeSeries(app, getOccurrenceId(seriesId, '2025-01-01'), 'all', { repeat });

    expect(await getPlanTimes(app, FIRST_DATE)).toEqual(['9:00-10:00']);
  });

  it('is deleted throughout', async () => {
    const { seriesId } = await insertSeries(app, { anchorDate: FIRST_DATE });

    await deletePlans(app, getOccurrenceId(seriesId, TODAY), { scope: 'all' });

    expect(await getPlanTimes(app, FIRST_DATE)).toEqual([]);
  });

  it('reports the skipped dates near today and near the edited date only', async () => {
    const { seriesId } = await insertSeries(app, { anchorDate: FIRST_DATE });
    for (const date of [TODAY, '5000-01-01', '9999-12-30']) {
      await insertPlan(app, { date, start: '11:00', end: '12:00' });
    }
    const changes = toRange('11:00', '12:00');

    const result = await changeSeries(app, getOccurrenceId(seriesId, LAST_DATE), 'all', { changes });

    expect(result).toEqual({ ok: false, error: 'datesSkipped', dates: [TODAY, '9999-12-30'] });
  });

  it('undoes an overnight edit with exceptions that are millennia apart', async () => {
    const { seriesId } = await insertSeries(app, { anchorDate: FIRST_DATE, start: '22:00', end: '24:00' });
    await deletePlan(app, getOccurrenceId(seriesId, FIRST_DATE));
    await deletePlan(app, getOccurrenceId(seriesId, '9999-12-30'));
    const changes = { ...toRange('22:00', '6:00'), endsNextDay: true };
    await changeSeries(app, getOccurrenceId(seriesId, TODAY), 'all', { changes });

    await undo(app);

    expect(await getDatePlans(app.database, TODAY)).toMatchObject([toRange('22:00', '24:00')]);
  });
});
