import { clearPlans } from '../../src/actions/gridActions';
import { savePlan } from '../../src/actions/planActions';
import { applyLayout } from '../../src/actions/templateActions';
import { getDatePlans } from '../../src/database/planQueries';
import { toSingleDateRange } from '../../src/domain/dates';
import { createTestApp, TODAY } from '../support/createTestApp';
import { getPlanTimes, insertPlan, toMinutes } from '../support/records';
import { getDate } from '../support/series';

const THIS_DAY = { type: 'period', kind: 'day', date: TODAY };

let app;
let shift;

/** Stores a shift from 19:00 on the date `dayOffset` days after today to 7:00, and returns its first part. */
async function insertNightShift(dayOffset) {
  await insertPlan(app, { date: getDate(dayOffset + 1), start: '0:00', end: '7:00' });
  return insertPlan(app, { date: getDate(dayOffset), start: '19:00', end: '24:00' });
}

function listPlanTimes(...dayOffsets) {
  return Promise.all(dayOffsets.map((dayOffset) => getPlanTimes(app, getDate(dayOffset))));
}

function copyToday(...dayOffsets) {
  return applyLayout(app, THIS_DAY, { type: 'dates', dates: dayOffsets.map((offset) => getDate(offset)) });
}

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
  shift = await insertNightShift(0);
});

describe('copying a day that ends with an overnight plan', () => {
  it('copies the continuation to the date after each target', async () => {
    await copyToday(5, 6);

    expect(await listPlanTimes(5, 6, 7)).toEqual([
      ['19:00-24:00'],
      ['0:00-7:00', '19:00-24:00'],
      ['0:00-7:00'],
    ]);
  });

  it('omits the continuation of the previous date', async () => {
    await insertNightShift(-1);

    await copyToday(5);

    expect(await listPlanTimes(5)).toEqual([['19:00-24:00']]);
  });

  it('skips the continuation of a skipped block', async () => {
    await insertPlan(app, { date: getDate(5), start: '20:00', end: '21:00' });

    await copyToday(5);

    expect(await listPlanTimes(6)).toEqual([[]]);
  });

  it('skips both parts if the continuation overlaps a plan after the last target', async () => {
    await insertPlan(app, { date: getDate(6), start: '6:00', end: '8:00' });

    expect((await copyToday(5)).value).toEqual({ addedCount: 0, skippedCount: 2 });
  });

  it('adds the first part before a continuation that is already planned', async () => {
    await insertPlan(app, { date: getDate(6), start: '0:00', end: '7:00' });

    await copyToday(5);

    expect(await listPlanTimes(5, 6)).toEqual([['19:00-24:00'], ['0:00-7:00']]);
  });

  it('skips a block that overlaps a copied continuation', async () => {
    await insertPlan(app, { start: '6:00', end: '8:00' });

    await copyToday(5, 6);

    expect(await listPlanTimes(6)).toEqual([['0:00-7:00', '19:00-24:00']]);
  });
});

it('copies one date from a run of all-day plans', async () => {
  for (const dayOffset of [7, 8, 9]) {
    await insertPlan(app, { date: getDate(dayOffset), start: '0:00', end: '24:00' });
  }

  await applyLayout(app, { ...THIS_DAY, date: getDate(8) }, { type: 'dates', dates: [getDate(20)] });

  expect(await listPlanTimes(20, 21)).toEqual([['0:00-24:00'], []]);
});

describe('copying a week that ends with an overnight plan', () => {
  const [MONDAY, SUNDAY] = [-1, 5];

  function copyThisWeek(...weekCounts) {
    const dates = weekCounts.map((weekCount) => getDate(weekCount * 7));
    return applyLayout(app, { type: 'period', kind: 'week', date: TODAY }, { type: 'dates', dates });
  }

  beforeEach(() => insertNightShift(SUNDAY));

  it('copies the continuation to the Monday after the target week', async () => {
    await copyThisWeek(2);

    expect(await listPlanTimes(SUNDAY + 14, SUNDAY + 15)).toEqual([['19:00-24:00'], ['0:00-7:00']]);
  });

  it('omits the continuation of the previous Sunday', async () => {
    await insertNightShift(MONDAY - 1);

    await copyThisWeek(2);

    expect(await listPlanTimes(MONDAY + 14)).toEqual([[]]);
  });

  it('keeps an overnight plan within the week whole', async () => {
    await copyThisWeek(2);

    expect(await listPlanTimes(14, 15)).toEqual([['19:00-24:00'], ['0:00-7:00']]);
  });

  it('skips the continuation of a skipped block within the week', async () => {
    await insertPlan(app, { date: getDate(14), start: '20:00', end: '21:00' });

    await copyThisWeek(2);

    expect(await listPlanTimes(15)).toEqual([[]]);
  });

  it('skips nothing between consecutive weeks', async () => {
    await insertNightShift(MONDAY - 1);

    expect((await copyThisWeek(1, 2)).value).toEqual({ addedCount: 8, skippedCount: 0 });
  });
});

describe('saving a plan that has a continuation with endsNextDay', () => {
  it('changes the end of the continuation', async () => {
    await savePlan(app, shift.id, { ...shift, endMin: toMinutes('8:00'), endsNextDay: true });

    expect(await listPlanTimes(0, 1)).toEqual([['19:00-24:00'], ['0:00-8:00']]);
  });

  it('keeps a note that only the continuation has', async () => {
    const [continuation] = await getDatePlans(app.database, getDate(1));
    await savePlan(app, continuation.id, { ...continuation, note: 'Handover' });

    await savePlan(app, shift.id, { ...shift, endMin: toMinutes('8:00'), endsNextDay: true });

    expect(await getDatePlans(app.database, getDate(1))).toMatchObject([{ note: 'Handover' }]);
  });

  it('moves both parts to another date', async () => {
    await savePlan(app, shift.id, {
      ...shift,
      date: getDate(1),
      endMin: toMinutes('7:00'),
      endsNextDay: true,
    });

    expect(await listPlanTimes(0, 1, 2)).toEqual([[], ['19:00-24:00'], ['0:00-7:00']]);
  });
});

describe('saving an overnight plan with an end before midnight', () => {
  const DAY_SHIFT = { startMin: toMinutes('6:00'), endMin: toMinutes('18:00') };

  it('keeps the continuation by default', async () => {
    await savePlan(app, shift.id, { ...shift, ...DAY_SHIFT });

    expect(await listPlanTimes(0, 1)).toEqual([['6:00-18:00'], ['0:00-7:00']]);
  });

  it('deletes the continuation with deletesContinuation', async () => {
    await savePlan(app, shift.id, { ...shift, ...DAY_SHIFT, deletesContinuation: true });

    expect(await listPlanTimes(0, 1)).toEqual([['6:00-18:00'], []]);
  });

  it('can move into the time of the deleted continuation', async () => {
    await savePlan(app, shift.id, { ...shift, ...DAY_SHIFT, date: getDate(1), deletesContinuation: true });

    expect(await listPlanTimes(0, 1)).toEqual([[], ['6:00-18:00']]);
  });
});

describe('clearing a date that ends with an overnight plan', () => {
  it('keeps the continuation by default', async () => {
    await clearPlans(app, toSingleDateRange(TODAY));

    expect(await listPlanTimes(0, 1)).toEqual([[], ['0:00-7:00']]);
  });

  it('deletes only the continuation from the next date with includesContinuation', async () => {
    await insertPlan(app, { date: getDate(1), start: '8:00', end: '15:00' });

    await clearPlans(app, toSingleDateRange(TODAY), { includesContinuation: true });

    expect(await listPlanTimes(0, 1)).toEqual([[], ['8:00-15:00']]);
  });
});
