import { FakeClock } from '../../dev/FakeClock';
import { FakeNotificationService } from '../../dev/FakeNotificationService';
import { createTestApp, TODAY } from './createTestApp';

/** Creates an app with notifications on, permission granted, and a running scheduler and clock ticker. */
export async function createNotifyingApp({ now = `${TODAY}T10:25Z`, timeZone, settings, isPro } = {}) {
  const app = await createTestApp({
    isPro,
    settings: { notificationsOn: true, ...settings },
    services: {
      clock: new FakeClock(Date.parse(now), timeZone),
      notifications: new FakeNotificationService({ permission: 'granted' }),
    },
  });
  app.tasks.clockTicker.start();
  app.tasks.notificationScheduler.start();
  return app;
}

/** Completes a requested scheduler run, then returns the pending notifications in trigger order. */
export async function getPendingNotifications(app) {
  await app.tasks.notificationScheduler.flush();
  return app.services.notifications.listPending();
}

/** Returns the pending triggers as UTC strings such as "2027-03-09T11:00Z". */
export async function getTriggerTimes(app) {
  const notifications = await getPendingNotifications(app);
  return notifications.map(({ triggerAtMs }) => `${new Date(triggerAtMs).toISOString().slice(0, 16)}Z`);
}

/** Completes a requested scheduler run, sets the clock to `now` and delivers what is due. */
export async function advanceClock(app, now) {
  await app.tasks.notificationScheduler.flush();
  app.services.clock.nowMs = Date.parse(now);
  app.services.notifications.deliverUntil(app.services.clock.nowMs);
}
