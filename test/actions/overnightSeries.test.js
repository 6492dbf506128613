import { resizePlan } from '../../src/actions/gridActions';
import { savePlan } from '../../src/actions/planActions';
import { startRepeat, stopRepeat } from '../../src/actions/seriesActions';
import { undo } from '../../src/actions/undo';
import { getDatePlans } from '../../src/database/planQueries';
import { createTestApp } from '../support/createTestApp';
import { deletePlan, getPlanTimes, insertPlan, insertSeries, toMinutes, toRange } from '../support/records';
import { buildInput, buildRepeat, changeSeries, getDate } from '../support/series';

const UNTIL_SEVEN = { start: '23:00', end: '7:00', endsNextDay: true };
const UNTIL_EIGHT = { ...toRange('23:00', '8:00'), endsNextDay: true };
const UNCHANGED_TIMES = { ...toRange('23:00', '7:00'), endsNextDay: true };
const DAY_SHIFT = { ...toRange('7:00', '19:00'), deletesContinuation: true };

let app;

async function getFirstPart(dayIndex) {
  return (await getDatePlans(app.database, getDate(dayIndex))).find(({ endMin }) => endMin === 1440);
}

async function getSecondPart(dayIndex) {
  return (await getDatePlans(app.database, getDate(dayIndex))).find(({ startMin }) => startMin === 0);
}

/** Returns the end hour of the plan at 0:00 on each of `dayCount` dates from tomorrow; null where there is none. */
async function listEndHours(dayCount) {
  const parts = await Promise.all(Array.from({ length: dayCount }, (_, index) => getSecondPart(index + 1)));
  return parts.map((part) => (part ? part.endMin / 60 : null));
}

async function editFirstPart(dayIndex, scope, request) {
  return changeSeries(app, (await getFirstPart(dayIndex)).id, scope, request);
}

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
});

describe('a new end for a daily repeat from 23:00 to 7:00', () => {
  beforeEach(() => startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat()));

  it.each([
    ['all', [8, 8, 8]],
    ['following', [7, 8, 8]],
  ])('applies to the scope %s', async (scope, expectedHours) => {
    await editFirstPart(1, scope, { changes: UNTIL_EIGHT });

    expect(await listEndHours(3)).toEqual(expectedHours);
  });

  it('keeps the edits and deletions of other continuations', async () => {
    await resizePlan(app, (await getSecondPart(2)).id, 'end', toMinutes('10:00'));
    await deletePlan(app, (await getSecondPart(3)).id);

    await editFirstPart(0, 'all', { changes: UNTIL_EIGHT });

    expect(await listEndHours(4)).toEqual([8, 10, null, 8]);
  });

  it('replaces an edit of the opened continuation', async () => {
    await resizePlan(app, (await getSecondPart(1)).id, 'end', toMinutes('10:00'));

    await editFirstPart(0, 'all', { changes: UNTIL_EIGHT });

    expect(await listEndHours(2)).toEqual([8, 8]);
  });

  it('applies a new activity to both parts', async () => {
    await editFirstPart(0, 'all', { changes: { ...UNTIL_EIGHT, activityId: 'sleep' } });

    expect(await getDatePlans(app.database, getDate(2))).toMatchObject([
      { activityId: 'sleep' },
      { activityId: 'sleep' },
    ]);
  });

  it('applies a new rule to both parts', async () => {
    await editFirstPart(0, 'all', { changes: UNTIL_EIGHT, repeat: { freq: 'weekly', weekdays: [2, 4] } });

    expect(await listEndHours(4)).toEqual([8, null, 8, null]);
  });

  it('applies a new end date to both parts', async () => {
    await editFirstPart(0, 'all', { changes: UNTIL_EIGHT, repeat: { untilDate: getDate(1) } });

    expect(await listEndHours(3)).toEqual([8, 8, null]);
  });

  it('refuses a monthly rule on the 28th', async () => {
    const result = await editFirstPart(19, 'following', {
      changes: UNTIL_EIGHT,
      repeat: { freq: 'monthly' },
    });

    expect(result).toEqual({ ok: false, error: 'monthlyOvernight' });
  });

  it('requests a confirmation for an exception after midnight that the new rule omits', async () => {
    await resizePlan(app, (await getSecondPart(2)).id, 'end', toMinutes('10:00'));

    const result = await editFirstPart(0, 'all', { changes: UNTIL_EIGHT, repeat: { interval: 2 } });

    expect(result).toEqual({ ok: false, error: 'unmatchedExceptions', dates: [getDate(2)] });
  });

  it('is refused if the opened continuation would overlap', async () => {
    await insertPlan(app, { date: getDate(1), start: '7:30', end: '9:00' });

    const result = await editFirstPart(0, 'all', { changes: UNTIL_EIGHT });

    expect(result).toEqual({ ok: false, error: 'overlap', date: getDate(1) });
  });

  it('is reverted by one undo', async () => {
    await editFirstPart(1, 'following', { changes: UNTIL_EIGHT });

    await undo(app);

    expect(await listEndHours(3)).toEqual([7, 7, 7]);
  });
});

describe('an edit of both parts of a daily repeat from 23:00 to 7:00 that keeps their times', () => {
  beforeEach(() => startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat()));

  it('keeps the times of a later segment', async () => {
    await editFirstPart(2, 'following', { changes: { ...toRange('22:00', '8:00'), endsNextDay: true } });

    await editFirstPart(0, 'all', { changes: { ...UNCHANGED_TIMES, activityId: 'other' } });

    expect(await getPlanTimes(app, getDate(3))).toEqual(['0:00-8:00', '22:00-24:00']);
  });

  it('does not apply the times of the opened exception to the series', async () => {
    await resizePlan(app, (await getFirstPart(0)).id, 'start', toMinutes('20:00'));
    const changes = { ...UNCHANGED_TIMES, startMin: toMinutes('20:00') };

    await editFirstPart(0, 'following', { changes, repeat: { untilDate: getDate(5) } });

    expect(await getPlanTimes(app, getDate(1))).toEqual(['0:00-7:00', '23:00-24:00']);
  });
});

describe('an edit of a night in a repeat that later changes to day shifts', () => {
  beforeEach(async () => {
    await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());
    await editFirstPart(2, 'following', { changes: DAY_SHIFT });
  });

  it('adds no part after midnight to the day shifts with a new end date', async () => {
    await editFirstPart(0, 'following', { changes: UNCHANGED_TIMES, repeat: { untilDate: getDate(9) } });

    expect(await listEndHours(4)).toEqual([7, 7, null, null]);
  });

  it('makes the day shifts whole nights with new times', async () => {
    await editFirstPart(0, 'following', { changes: UNTIL_EIGHT });

    expect(await listEndHours(4)).toEqual([8, 8, 8, 8]);
  });

  it('adds no part after midnight to a deleted day shift', async () => {
    const [dayShift] = await getDatePlans(app.database, getDate(3));
    await deletePlan(app, dayShift.id);

    await editFirstPart(0, 'following', { changes: UNTIL_EIGHT });

    expect(await listEndHours(5)).toEqual([8, 8, 8, null, 8]);
  });
});

it('makes earlier day shifts whole nights when the times of all occurrences change', async () => {
  await startRepeat(app, null, buildInput({ start: '9:00', end: '17:00' }), buildRepeat());
  const [thirdShift] = await getDatePlans(app.database, getDate(2));
  const changes = { ...toRange('23:00', '7:00'), endsNextDay: true };
  await changeSeries(app, thirdShift.id, 'following', { changes });

  await editFirstPart(2, 'all', { changes: UNTIL_EIGHT });

  expect(await listEndHours(4)).toEqual([8, 8, 8, 8]);
});

describe('turning off a daily repeat from 23:00 to 7:00', () => {
  async function stopFromTomorrow(confirmations) {
    const plan = await getFirstPart(1);
    return stopRepeat(app, plan.id, { ...plan, ...UNTIL_EIGHT }, confirmations);
  }

  beforeEach(() => startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat()));

  it('ends both series', async () => {
    await stopFromTomorrow();

    expect(await listEndHours(3)).toEqual([7, 8, null]);
  });

  it('does not duplicate an edited continuation', async () => {
    await resizePlan(app, (await getSecondPart(2)).id, 'end', toMinutes('10:00'));

    await stopFromTomorrow();

    expect(await getPlanTimes(app, getDate(2))).toEqual(['0:00-8:00']);
  });

  it('deletes the later exceptions of the second series on confirmation', async () => {
    await resizePlan(app, (await getSecondPart(3)).id, 'end', toMinutes('10:00'));

    await stopFromTomorrow({ unmatchedExceptions: 'delete' });

    expect(await listEndHours(3)).toEqual([7, 8, null]);
  });
});

it('repeats a stored overnight plan, whose continuation becomes the first occurrence', async () => {
  await savePlan(app, null, buildInput(UNTIL_SEVEN));
  const plan = await getFirstPart(0);

  await startRepeat(app, plan.id, { ...plan, ...UNTIL_EIGHT }, buildRepeat());

  expect(await getPlanTimes(app, getDate(1))).toEqual(['0:00-8:00', '23:00-24:00']);
});

it('changes the continuation of an overnight plan whose date the new repeat omits', async () => {
  await savePlan(app, null, buildInput(UNTIL_SEVEN));
  const plan = await getFirstPart(0);

  await startRepeat(
    app,
    plan.id,
    { ...plan, ...UNTIL_EIGHT },
    buildRepeat({ freq: 'weekly', weekdays: [4] }),
  );

  expect(await listEndHours(3)).toEqual([8, null, 8]);
});

it('stores no exception for a continuation that an edit of one occurrence leaves unchanged', async () => {
  await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());
  const plan = await getFirstPart(1);

  await savePlan(app, plan.id, { ...plan, ...toRange('22:00', '7:00'), endsNextDay: true });

  expect(await getSecondPart(2)).toMatchObject({ endMin: toMinutes('7:00'), isException: false });
});

it('replaces a standalone continuation when its series becomes overnight', async () => {
  await insertSeries(app, { start: '23:00', end: '24:00' });
  await insertPlan(app, { date: getDate(1), start: '0:00', end: '7:00' });

  await editFirstPart(0, 'all', { changes: UNTIL_EIGHT });

  expect(await listEndHours(2)).toEqual([8, 8]);
});

describe('an end before midnight with deletesContinuation', () => {
  it.each([
    ['all', [null, null, null]],
    ['following', [7, null, null]],
  ])('ends the second series for the scope %s', async (scope, expectedHours) => {
    await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());

    await editFirstPart(1, scope, { changes: DAY_SHIFT });

    expect(await listEndHours(3)).toEqual(expectedHours);
  });

  it('requests a confirmation for a later exception of the second series', async () => {
    await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());
    await resizePlan(app, (await getSecondPart(3)).id, 'end', toMinutes('6:00'));

    const result = await editFirstPart(1, 'following', { changes: DAY_SHIFT });

    expect(result).toEqual({ ok: false, error: 'unmatchedExceptions', dates: [getDate(3)] });
  });

  it('deletes an edited continuation of the opened plan without a confirmation', async () => {
    await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());
    await resizePlan(app, (await getSecondPart(2)).id, 'end', toMinutes('6:00'));

    await editFirstPart(1, 'following', { changes: DAY_SHIFT });

    expect(await listEndHours(3)).toEqual([7, null, null]);
  });

  it('frees the time of the second series for the first', async () => {
    await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());

    await editFirstPart(1, 'all', { changes: { ...DAY_SHIFT, startMin: toMinutes('6:00') } });

    expect(await getPlanTimes(app, getDate(1))).toEqual(['6:00-19:00']);
  });

  it('deletes one continuation with an edit of one occurrence', async () => {
    await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());
    const plan = await getFirstPart(1);

    await savePlan(app, plan.id, { ...plan, ...DAY_SHIFT });

    expect(await listEndHours(3)).toEqual([7, null, 7]);
  });

  it('ends the second series when the repeat is turned off', async () => {
    await startRepeat(app, null, buildInput(UNTIL_SEVEN), buildRepeat());
    const plan = await getFirstPart(1);

    await stopRepeat(app, plan.id, { ...plan, ...DAY_SHIFT });

    expect(await listEndHours(3)).toEqual([7, null, null]);
  });

  it('deletes the continuation of a plan that starts to repeat', async () => {
    await savePlan(app, null, buildInput(UNTIL_SEVEN));
    const plan = await getFirstPart(0);

    await startRepeat(app, plan.id, { ...plan, ...DAY_SHIFT }, buildRepeat());

    expect(await listEndHours(1)).toEqual([null]);
  });
});
