import { getOccurrenceId } from '../../src/domain/seriesIds';
import {
  advanceClock,
  createNotifyingApp,
  getPendingNotifications,
  getTriggerTimes,
} from '../support/notifications';
import { deletePlan, insertActivity, insertPlan, insertSeries } from '../support/records';

const NOON_PLAN = { start: '12:00', end: '13:00', notify: true };

describe('content', () => {
  it('names the activity and the times, and links to the date', async () => {
    const app = await createNotifyingApp({ settings: { leadMin: 5 } });
    const activity = await insertActivity(app, { name: 'Lunch' });

    await insertPlan(app, { ...NOON_PLAN, date: '2027-03-10', activityId: activity.id, note: 'Private' });

    expect(await getPendingNotifications(app)).toMatchObject([
      { title: 'Lunch', body: 'Starts in 5 min · 12:00 – 13:00', url: 'colorblocks://day/2027-03-10' },
    ]);
  });

  it('follows a change to the 12-hour clock', async () => {
    const app = await createNotifyingApp();
    await insertPlan(app, NOON_PLAN);
    await getPendingNotifications(app);

    app.services.device.hourCycle = 12;
    app.services.device.emitForeground();

    expect(await getPendingNotifications(app)).toMatchObject([{ body: 'Starts now · 12:00 – 1:00 PM' }]);
  });
});

describe('selection', () => {
  it('omits a plan with notify off', async () => {
    const app = await createNotifyingApp();

    await insertPlan(app, { ...NOON_PLAN, notify: false });

    expect(await getTriggerTimes(app)).toEqual([]);
  });

  it('omits a plan that has started', async () => {
    const app = await createNotifyingApp();

    await insertPlan(app, { start: '10:25', end: '11:00', notify: true });

    expect(await getTriggerTimes(app)).toEqual([]);
  });

  it('includes each occurrence of a series', async () => {
    const app = await createNotifyingApp();

    await insertSeries(app, { ...NOON_PLAN, freq: 'weekly' });

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T12:00Z', '2027-03-16T12:00Z']);
  });

  it('omits a deleted occurrence', async () => {
    const app = await createNotifyingApp();
    const { seriesId } = await insertSeries(app, { ...NOON_PLAN, freq: 'weekly' });

    await deletePlan(app, getOccurrenceId(seriesId, '2027-03-09'));

    expect(await getTriggerTimes(app)).toEqual(['2027-03-16T12:00Z']);
  });
});

describe('limits', () => {
  async function insertDailySeries(app, seriesCount, fields) {
    for (let hour = 12; hour < 12 + seriesCount; hour++) {
      await insertSeries(app, { start: `${hour}:00`, end: `${hour}:30`, notify: true, ...fields });
    }
  }

  it('ends exactly 14 days from now', async () => {
    const app = await createNotifyingApp();

    await insertPlan(app, { date: '2027-03-23', start: '10:25', end: '10:26', notify: true });
    await insertPlan(app, { date: '2027-03-23', start: '10:26', end: '11:00', notify: true });

    expect(await getTriggerTimes(app)).toEqual(['2027-03-23T10:25Z']);
  });

  it('adds a plan once it is within 14 days', async () => {
    const app = await createNotifyingApp();
    await insertPlan(app, { ...NOON_PLAN, date: '2027-03-25' });

    await advanceClock(app, '2027-03-12T08:00Z');
    app.services.device.emitForeground();

    expect(await getTriggerTimes(app)).toEqual(['2027-03-25T12:00Z']);
  });

  it('schedules the earliest 60', async () => {
    const app = await createNotifyingApp();

    await insertDailySeries(app, 6);

    const triggerTimes = await getTriggerTimes(app);
    expect(triggerTimes).toHaveLength(60);
    expect(triggerTimes.at(-1)).toBe('2027-03-18T17:00Z');
  });

  it('asks to open the app in the 60th when more are due', async () => {
    const app = await createNotifyingApp();

    await insertDailySeries(app, 6);

    const notifications = await getPendingNotifications(app);
    expect(notifications.findIndex(({ body }) => body.includes('Open Color Blocks'))).toBe(59);
  });

  it('does not ask to open the app when exactly 60 are due', async () => {
    const app = await createNotifyingApp();

    await insertDailySeries(app, 6, { untilDate: '2027-03-18' });

    expect((await getPendingNotifications(app))[59].body).toBe('Starts now · 17:00 – 17:30');
  });
});

describe('lead time', () => {
  it.each([
    [0, '2027-03-09T12:00Z'],
    [5, '2027-03-09T11:55Z'],
    [10, '2027-03-09T11:50Z'],
    [15, '2027-03-09T11:45Z'],
  ])('triggers %i minutes before the start', async (leadMin, expected) => {
    const app = await createNotifyingApp({ settings: { leadMin } });

    await insertPlan(app, NOON_PLAN);

    expect(await getTriggerTimes(app)).toEqual([expected]);
  });

  it("crosses midnight and still links to the plan's date", async () => {
    const app = await createNotifyingApp({ settings: { leadMin: 15 } });

    await insertPlan(app, { date: '2027-03-10', start: '0:05', end: '1:00', notify: true });

    expect(await getPendingNotifications(app)).toMatchObject([
      { triggerAtMs: Date.parse('2027-03-09T23:50Z'), url: 'colorblocks://day/2027-03-10' },
    ]);
  });

  it('triggers at the start of a plan saved after its lead time', async () => {
    const app = await createNotifyingApp({ settings: { leadMin: 15 } });

    await insertPlan(app, { start: '10:30', end: '11:00', notify: true });

    expect(await getPendingNotifications(app)).toMatchObject([
      { triggerAtMs: Date.parse('2027-03-09T10:30Z'), body: 'Starts now · 10:30 – 11:00' },
    ]);
  });
});

describe('time zones', () => {
  it.each([
    ['2027-03-27', ['2027-03-27T08:00Z', '2027-03-28T07:00Z'], '2027-03-28'],
    ['2027-10-30', ['2027-10-30T07:00Z', '2027-10-31T08:00Z'], '2027-10-31'],
  ])('triggers at 9:00 local time across the transition after %s', async (date, expected, untilDate) => {
    const app = await createNotifyingApp({ now: `${date}T00:00Z`, timeZone: 'Europe/Berlin' });

    await insertSeries(app, { anchorDate: date, untilDate, start: '9:00', end: '10:00', notify: true });

    expect(await getTriggerTimes(app)).toEqual(expected);
  });

  it('triggers once for a start in the skipped hour', async () => {
    const app = await createNotifyingApp({ now: '2027-03-27T12:00Z', timeZone: 'Europe/Berlin' });

    await insertPlan(app, { date: '2027-03-28', start: '2:30', end: '4:00', notify: true });

    expect(await getTriggerTimes(app)).toEqual(['2027-03-28T01:30Z']);
  });

  it('triggers once for a start in the repeated hour', async () => {
    const app = await createNotifyingApp({ now: '2027-10-30T12:00Z', timeZone: 'Europe/Berlin' });
    await insertPlan(app, { date: '2027-10-31', start: '2:30', end: '4:00', notify: true });

    await advanceClock(app, '2027-10-31T01:10Z');
    app.services.device.emitForeground();
    await advanceClock(app, '2027-10-31T03:00Z');

    expect(app.services.notifications.delivered).toHaveLength(1);
  });

  it('keeps the local time when the zone changes while the app is running', async () => {
    const app = await createNotifyingApp();
    await insertPlan(app, NOON_PLAN);
    await getPendingNotifications(app);

    app.services.clock.timeZone = 'America/New_York';
    app.stores.time.setState({ timeZone: 'America/New_York' });

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T17:00Z']);
  });
});
