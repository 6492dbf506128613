import { deletePlans } from '../../src/actions/deletePlans';
import { movePlan } from '../../src/actions/gridActions';
import { stopRepeat } from '../../src/actions/seriesActions';
import { getDatePlans } from '../../src/database/planQueries';
import { getOpenedPlan } from '../../src/database/seriesQueries';
import { getRepeat } from '../../src/domain/series';
import { deletePlan, getPlanTimes, insertPlan, insertSeries, toMinutes, toRange } from '../support/records';
import {
  buildInput,
  changeSeries,
  createSeriesApp,
  getDailyStarts,
  getDate,
  getPlanDates,
  getUpcomingPlans,
} from '../support/series';

const AFTERNOON = { changes: toRange('13:00', '15:00') };
const WEEKLY = { freq: 'weekly', weekdays: [2] };

describe('editing the fields of a series', () => {
  it.each(['following', 'all'])('needs Pro for the scope %s', async (scope) => {
    const { app, getId } = await createSeriesApp();
    app.stores.settings.setState({ proUnlocked: false });

    expect(await changeSeries(app, getId(1), scope, AFTERNOON)).toEqual({ ok: false, error: 'proRequired' });
  });

  it.each([
    ['following', ['9:00', '13:00', '13:00']],
    ['all', ['13:00', '13:00', '13:00']],
  ])('applies the scope %s', async (scope, expectedStarts) => {
    const { app, getId } = await createSeriesApp();

    await changeSeries(app, getId(1), scope, AFTERNOON);

    expect(await getDailyStarts(app, 3)).toEqual(expectedStarts);
  });

  it('leaves earlier plans, and so their totals, identical with the scope following', async () => {
    const { app, getId } = await createSeriesApp();
    const earlierPlans = await getUpcomingPlans(app, 5);

    await changeSeries(app, getId(5), 'following', { ...AFTERNOON, repeat: { interval: 2 } });

    expect(await getUpcomingPlans(app, 5)).toEqual(earlierPlans);
  });

  it('applies only the changed fields to a later segment', async () => {
    const { app, getId } = await createSeriesApp();
    await changeSeries(app, getId(4), 'following', AFTERNOON);

    await changeSeries(app, getId(1), 'following', { changes: { note: 'Room 4' } });

    expect(await getDatePlans(app.database, getDate(5))).toMatchObject([
      { ...AFTERNOON.changes, note: 'Room 4' },
    ]);
  });

  it('keeps other exceptions as they are', async () => {
    const { app, getId } = await createSeriesApp();
    await movePlan(app, getId(1), toMinutes('7:00'));
    await deletePlan(app, getId(2));

    await changeSeries(app, getId(0), 'all', AFTERNOON);

    expect(await getDailyStarts(app, 4)).toEqual(['13:00', '7:00', '', '13:00']);
  });

  it('shows the edit on an opened exception without spreading its own times', async () => {
    const { app, getId } = await createSeriesApp();
    await movePlan(app, getId(1), toMinutes('7:00'));

    await changeSeries(app, getId(1), 'all', { changes: { note: 'Room 4' } });

    expect(await getUpcomingPlans(app, 2)).toMatchObject([
      { startMin: toMinutes('9:00'), note: 'Room 4' },
      { startMin: toMinutes('7:00'), note: 'Room 4' },
    ]);
  });

  it('returns an opened exception to the series once they are equal', async () => {
    const { app, getId } = await createSeriesApp();
    await movePlan(app, getId(1), toMinutes('7:00'));

    await changeSeries(app, getId(1), 'all', AFTERNOON);

    expect(await getDatePlans(app.database, getDate(1))).toMatchObject([{ isException: false }]);
  });

  it('moves only the opened occurrence to a changed date', async () => {
    const { app, getId } = await createSeriesApp(WEEKLY);

    await changeSeries(app, getId(7), 'all', { changes: { note: 'Room 4', date: getDate(8) } });

    expect(await getPlanDates(app, 15)).toEqual([0, 8, 14].map(getDate));
  });

  it('rejects a changed date on which the edited series has an occurrence', async () => {
    const { app, getId } = await createSeriesApp();

    const result = await changeSeries(app, getId(1), 'all', {
      changes: { ...AFTERNOON.changes, date: getDate(2) },
    });

    expect(result.error).toBe('overlap');
  });

  it('rejects an edit if the opened occurrence would overlap', async () => {
    const { app, getId } = await createSeriesApp();
    await insertPlan(app, { date: getDate(1), start: '14:00', end: '16:00' });

    expect((await changeSeries(app, getId(1), 'all', AFTERNOON)).error).toBe('overlap');
  });

  it('stores nothing until the skipped dates are accepted', async () => {
    const { app, getId } = await createSeriesApp();
    await insertPlan(app, { date: getDate(200), start: '14:00', end: '16:00' });

    const result = await changeSeries(app, getId(0), 'all', AFTERNOON);

    expect(result).toEqual({ ok: false, error: 'datesSkipped', dates: [getDate(200)] });
    expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
  });

  it('requests no confirmation for a date that was already skipped', async () => {
    const { app, getId } = await createSeriesApp();
    await insertPlan(app, { date: getDate(2) });

    expect((await changeSeries(app, getId(0), 'all', { changes: { note: 'Room 4' } })).ok).toBe(true);
  });

  it('yields to another series after a change of its times', async () => {
    const { app, getId } = await createSeriesApp();
    await insertSeries(app, { anchorDate: getDate(1), start: '14:00', end: '16:00' });

    await changeSeries(app, getId(0), 'all', { ...AFTERNOON, acceptsSkippedDates: true });

    expect(await getDailyStarts(app, 2)).toEqual(['13:00', '14:00']);
  });

  it('keeps its precedence after a change of its note', async () => {
    const { app, getId } = await createSeriesApp();
    await insertSeries(app, { start: '9:30', end: '10:30' });

    await changeSeries(app, getId(1), 'following', { changes: { note: 'Room 4' } });

    expect(await getDailyStarts(app, 3)).toEqual(['9:00', '9:00', '9:00']);
  });
});

describe('changing the rule of a series', () => {
  it('replaces later segments', async () => {
    const { app, getId } = await createSeriesApp();
    await changeSeries(app, getId(3), 'following', AFTERNOON);

    await changeSeries(app, getId(1), 'following', { repeat: { interval: 2 } });

    expect(await getDailyStarts(app, 5)).toEqual(['9:00', '9:00', '', '9:00', '']);
  });

  it('keeps the phase of an unchanged interval with the scope all', async () => {
    const { app, getId } = await createSeriesApp({ ...WEEKLY, interval: 2 });

    await changeSeries(app, getId(14), 'all', { repeat: { weekdays: [2, 4] } });

    expect(await getPlanDates(app, 28)).toEqual([0, 2, 14, 16].map(getDate));
  });

  it.each([
    [{ freq: 'daily', interval: 20 }, [1, 21, 41]],
    [{ interval: 2 }, [7, 21, 35, 49]],
    [{ freq: 'monthly' }, [21, 52]],
  ])('keeps the opened date in the series with %j and the scope all', async (repeat, expectedDayIndexes) => {
    const { app, getId } = await createSeriesApp(WEEKLY);

    await changeSeries(app, getId(21), 'all', { repeat });

    expect(await getPlanDates(app, 55)).toEqual(expectedDayIndexes.map(getDate));
  });

  it('drops the opened occurrence if its weekday is removed', async () => {
    const { app, getId } = await createSeriesApp(WEEKLY);

    await changeSeries(app, getId(7), 'following', { repeat: { weekdays: [3] } });

    expect(await getPlanDates(app, 16)).toEqual([0, 8, 15].map(getDate));
  });

  it('requests a confirmation for exceptions whose original date no longer matches', async () => {
    const { app, getId } = await createSeriesApp();
    await movePlan(app, getId(1), toMinutes('7:00'));
    await movePlan(app, getId(2), toMinutes('7:00'));

    const result = await changeSeries(app, getId(0), 'all', { repeat: { interval: 2 } });

    expect(result).toEqual({ ok: false, error: 'unmatchedExceptions', dates: [getDate(1)] });
  });

  it.each([
    ['keep', ['9:00', '7:00', '9:00']],
    ['delete', ['9:00', '', '9:00']],
  ])('applies the choice %s to such exceptions', async (unmatchedExceptions, expectedStarts) => {
    const { app, getId } = await createSeriesApp();
    await movePlan(app, getId(1), toMinutes('7:00'));

    await changeSeries(app, getId(0), 'all', { repeat: { interval: 2 }, unmatchedExceptions });

    expect(await getDailyStarts(app, 3)).toEqual(expectedStarts);
  });

  it('opens a kept exception as a plan that does not repeat', async () => {
    const { app, getId } = await createSeriesApp();
    await movePlan(app, getId(1), toMinutes('7:00'));

    await changeSeries(app, getId(0), 'all', { repeat: { interval: 2 }, unmatchedExceptions: 'keep' });

    expect((await getOpenedPlan(app.database, getId(1))).series).toBeNull();
  });
});

describe('the end date of a series', () => {
  it('is copied to later segments, which keep their fields', async () => {
    const { app, getId } = await createSeriesApp();
    await changeSeries(app, getId(2), 'following', AFTERNOON);

    await changeSeries(app, getId(0), 'following', { repeat: { untilDate: getDate(2) } });

    expect(await getDailyStarts(app, 4)).toEqual(['9:00', '9:00', '13:00', '']);
  });

  it('is the day before an end marker', async () => {
    const { app, getId } = await createSeriesApp();

    await deletePlans(app, getId(3), { scope: 'following' });

    expect(getRepeat((await getOpenedPlan(app.database, getId(0))).series).untilDate).toBe(getDate(2));
  });

  it('stays at the end marker after a rule change', async () => {
    const { app, getId } = await createSeriesApp();
    await deletePlans(app, getId(3), { scope: 'following' });

    await changeSeries(app, getId(0), 'all', { repeat: { interval: 2 } });

    expect(await getPlanDates(app, 9)).toEqual([0, 2].map(getDate));
  });

  it('can be moved past an end marker', async () => {
    const { app, getId } = await createSeriesApp();
    await deletePlans(app, getId(1), { scope: 'following' });

    await changeSeries(app, getId(0), 'following', { repeat: { untilDate: getDate(2) } });

    expect(await getPlanDates(app, 9)).toEqual([0, 1, 2].map(getDate));
  });
});

describe('making a series end the next day', () => {
  const OVERNIGHT = { changes: { ...toRange('23:00', '7:00'), endsNextDay: true } };

  it('adds a second series from the opened date', async () => {
    const { app, getId } = await createSeriesApp({ start: '5:00', end: '6:00' });

    await changeSeries(app, getId(1), 'following', OVERNIGHT);

    expect(await getDailyStarts(app, 4)).toEqual(['5:00', '23:00', '0:00 23:00', '0:00 23:00']);
  });

  it('adds no second part after a deleted occurrence or an end marker', async () => {
    const { app, getId } = await createSeriesApp();
    await deletePlan(app, getId(1));
    await deletePlans(app, getId(3), { scope: 'following' });

    await changeSeries(app, getId(0), 'all', OVERNIGHT);

    expect(await getDailyStarts(app, 5)).toEqual(['23:00', '0:00', '23:00', '0:00', '']);
  });
});

describe('stopRepeat', () => {
  it('ends the series and keeps the opened occurrence as a standalone plan, without Pro', async () => {
    const { app, seriesId, getId } = await createSeriesApp();
    app.stores.settings.setState({ proUnlocked: false });

    await stopRepeat(app, getId(1), buildInput({ date: getDate(1) }));

    expect(await getUpcomingPlans(app, 9)).toMatchObject([
      { seriesId },
      { seriesId: null, date: getDate(1) },
    ]);
  });

  it('does not duplicate an opened exception', async () => {
    const { app, getId } = await createSeriesApp();
    const { value: exception } = await movePlan(app, getId(0), toMinutes('7:00'));

    await stopRepeat(app, exception.id, exception);

    expect(await getDailyStarts(app, 2)).toEqual(['7:00', '']);
  });

  it('requests a confirmation for later exceptions', async () => {
    const { app, getId } = await createSeriesApp();
    await movePlan(app, getId(2), toMinutes('7:00'));

    expect((await stopRepeat(app, getId(0), buildInput())).error).toBe('unmatchedExceptions');
  });
});
