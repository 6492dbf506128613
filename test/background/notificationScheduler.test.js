import { updateActivity } from '../../src/actions/activityActions';
import { movePlan } from '../../src/actions/gridActions';
import { undo } from '../../src/actions/undo';
import { restartApp } from '../support/createTestApp';
import {
  advanceClock,
  createNotifyingApp,
  getPendingNotifications,
  getTriggerTimes,
} from '../support/notifications';
import { deletePlan, insertActivity, insertPlan, insertRecords, toMinutes } from '../support/records';

/** Returns an app with a 15-minute lead time whose plan at 12:00 is scheduled for 11:45. */
async function createAppWithScheduledPlan() {
  const app = await createNotifyingApp({ settings: { leadMin: 15 } });
  const activity = await insertActivity(app);
  const plan = await insertPlan(app, { start: '12:00', end: '13:00', notify: true, activityId: activity.id });
  await app.tasks.notificationScheduler.flush();
  return { app, activity, plan, service: app.services.notifications };
}

async function restartScheduler(app) {
  const restartedApp = await restartApp(app);
  restartedApp.tasks.notificationScheduler.start();
  return restartedApp;
}

afterEach(() => jest.restoreAllMocks());

describe('changes', () => {
  it('replaces the notification of a moved plan', async () => {
    const { app, plan } = await createAppWithScheduledPlan();

    await movePlan(app, plan.id, toMinutes('15:00'));

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T14:45Z']);
  });

  it('leaves nothing pending after the plan is deleted', async () => {
    const { app, plan } = await createAppWithScheduledPlan();

    await deletePlan(app, plan.id);

    expect(await getTriggerTimes(app)).toEqual([]);
  });

  it('updates the title after the activity is renamed', async () => {
    const { app, activity } = await createAppWithScheduledPlan();

    await updateActivity(app, activity.id, { ...activity, name: 'Writing' });

    expect(await getPendingNotifications(app)).toMatchObject([{ title: 'Writing' }]);
  });

  it('applies a new lead time', async () => {
    const { app } = await createAppWithScheduledPlan();

    app.stores.settings.setState({ leadMin: 5 });

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T11:55Z']);
  });

  it('cancels everything when the setting is turned off', async () => {
    const { app } = await createAppWithScheduledPlan();

    app.stores.settings.setState({ notificationsOn: false });

    expect(await getTriggerTimes(app)).toEqual([]);
  });

  it('submits only the notification that differs', async () => {
    const { app, service } = await createAppWithScheduledPlan();
    service.scheduleCount = 0;

    await insertPlan(app, { start: '14:00', end: '15:00', notify: true });
    await app.tasks.notificationScheduler.flush();

    expect(service.scheduleCount).toBe(1);
  });

  it('submits pending notifications again at launch', async () => {
    const { app, service } = await createAppWithScheduledPlan();
    service.scheduleCount = 0;

    await getPendingNotifications(await restartScheduler(app));

    expect(service.scheduleCount).toBe(1);
  });

  it('restores a notification that the system has dropped', async () => {
    const { app, service } = await createAppWithScheduledPlan();

    service.pendingById.clear();
    app.services.device.emitForeground();

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T11:45Z']);
  });
});

describe('after the lead time', () => {
  it.each([
    ['the app returns to the foreground', ({ app }) => app.services.device.emitForeground()],
    ['the note is edited', ({ app, plan }) => insertRecords(app, [{ ...plan, note: 'Bring keys' }])],
    ['the lead time is shortened', ({ app }) => app.stores.settings.setState({ leadMin: 5 })],
  ])('does not repeat a notification when %s', async (_description, applyChange) => {
    const fixture = await createAppWithScheduledPlan();
    await advanceClock(fixture.app, '2027-03-09T11:50Z');

    await applyChange(fixture);

    expect(await getTriggerTimes(fixture.app)).toEqual([]);
  });

  it('does not repeat a notification when the app restarts', async () => {
    const { app } = await createAppWithScheduledPlan();
    await advanceClock(app, '2027-03-09T11:50Z');

    const restartedApp = await restartScheduler(app);

    expect(await getTriggerTimes(restartedApp)).toEqual([]);
  });

  it('keeps the trigger of a plan saved after its lead time when the app restarts', async () => {
    const app = await createNotifyingApp({ settings: { leadMin: 15 } });
    await insertPlan(app, { start: '10:30', end: '11:00', notify: true });
    await advanceClock(app, '2027-03-09T10:27Z');

    const restartedApp = await restartScheduler(app);

    expect(await getTriggerTimes(restartedApp)).toEqual(['2027-03-09T10:30Z']);
  });

  it('notifies again when a notified plan is moved', async () => {
    const { app, plan } = await createAppWithScheduledPlan();
    await advanceClock(app, '2027-03-09T11:50Z');

    await movePlan(app, plan.id, toMinutes('12:30'));

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T12:15Z']);
  });

  it('notifies at the start when a deletion from before the lead time is undone', async () => {
    const { app, plan } = await createAppWithScheduledPlan();
    await deletePlan(app, plan.id);
    await advanceClock(app, '2027-03-09T11:50Z');

    await undo(app);

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T12:00Z']);
  });

  it('does not cancel a notification that the system has yet to deliver', async () => {
    const { app } = await createAppWithScheduledPlan();

    app.services.clock.nowMs = Date.parse('2027-03-09T12:05Z');
    app.services.device.emitForeground();

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T11:45Z']);
  });
});

describe('permission', () => {
  it('cancels everything after the permission is revoked', async () => {
    const { app, service } = await createAppWithScheduledPlan();

    service.permission = 'denied';
    app.services.device.emitForeground();

    expect(await getTriggerTimes(app)).toEqual([]);
  });

  it('schedules again after the permission is restored', async () => {
    const { app, service } = await createAppWithScheduledPlan();
    service.permission = 'denied';
    app.services.device.emitForeground();
    await app.tasks.notificationScheduler.flush();

    service.permission = 'granted';
    app.services.device.emitForeground();

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T11:45Z']);
  });

  it('never requests permission by itself', async () => {
    const { app, service } = await createAppWithScheduledPlan();
    service.permission = 'undetermined';

    await getPendingNotifications(await restartScheduler(app));

    expect(service.permission).toBe('undetermined');
  });
});

describe('runs', () => {
  it('coalesces a burst of 50 edits into one submission', async () => {
    const { app, plan, service } = await createAppWithScheduledPlan();
    service.scheduleCount = 0;
    // The delay must not elapse between two edits on a slow machine.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    const startMinutes = Array.from({ length: 50 }, (_, index) => toMinutes('10:45') + index * 15);
    const edits = Promise.all(startMinutes.map((startMin) => movePlan(app, plan.id, startMin)));
    await jest.advanceTimersByTimeAsync(100);
    await edits.finally(() => jest.useRealTimers());

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T22:45Z']);
    expect(service.scheduleCount).toBe(1);
  });

  it('completes a save while the service is unresponsive', async () => {
    const { app, plan, service } = await createAppWithScheduledPlan();
    let resolvePendingIds;
    const pendingIds = new Promise((resolve) => (resolvePendingIds = resolve));
    jest.spyOn(service, 'getPendingIds').mockReturnValueOnce(pendingIds);
    app.services.device.emitForeground();

    const result = await movePlan(app, plan.id, toMinutes('15:00'));
    resolvePendingIds([]);

    expect(result.ok).toBe(true);
  });

  it('runs without the delay when the app goes to the background', async () => {
    const { app, plan, service } = await createAppWithScheduledPlan();
    await deletePlan(app, plan.id);

    app.services.device.emitBackground();
    // A run that has started completes; a run that still awaits its delay is dropped.
    await Promise.resolve();
    await app.tasks.notificationScheduler.stop();

    expect(service.listPending()).toEqual([]);
  });
});

describe('service errors', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  it('do not fail a save', async () => {
    const { app, plan, service } = await createAppWithScheduledPlan();
    service.error = new Error('Service unavailable');
    app.services.device.emitBackground();

    const result = await movePlan(app, plan.id, toMinutes('15:00'));

    expect(result.ok).toBe(true);
  });

  it('are repaired by the next run', async () => {
    const { app, plan, service } = await createAppWithScheduledPlan();
    service.error = new Error('Service unavailable');
    await movePlan(app, plan.id, toMinutes('15:00'));
    await app.tasks.notificationScheduler.flush();

    service.error = null;
    app.services.device.emitForeground();

    expect(await getTriggerTimes(app)).toEqual(['2027-03-09T14:45Z']);
  });

  it('for one notification do not block the others', async () => {
    const app = await createNotifyingApp();
    jest
      .spyOn(app.services.notifications, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('Rejected'));

    await insertPlan(app, { start: '12:00', end: '13:00', notify: true });
    await insertPlan(app, { start: '14:00', end: '15:00', notify: true });

    expect(await getTriggerTimes(app)).toContain('2027-03-09T14:00Z');
  });
});
