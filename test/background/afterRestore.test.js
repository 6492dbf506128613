import { FakeNotificationService } from '../../dev/FakeNotificationService';
import { exportText, restoreText } from '../support/backups';
import { createTestApp, TODAY } from '../support/createTestApp';
import { getPendingNotifications } from '../support/notifications';
import { insertPlan } from '../support/records';

/** Restores one plan into an app whose task `taskName` has finished its first run. */
async function restoreWithTask(taskName) {
  const source = await createTestApp();
  await insertPlan(source, { start: '13:00', end: '14:00', notify: true });
  const notifications = new FakeNotificationService({ permission: 'granted' });
  const app = await createTestApp({ settings: { notificationsOn: true }, services: { notifications } });
  app.tasks[taskName].start();
  await app.tasks[taskName].flush();
  await restoreText(app, await exportText(source));
  await app.tasks[taskName].flush();
  return app;
}

it('schedules the notification of a restored plan', async () => {
  const app = await restoreWithTask('notificationScheduler');

  expect(await getPendingNotifications(app)).toHaveLength(1);
});

it('publishes a restored plan to the widgets', async () => {
  const app = await restoreWithTask('widgetPublisher');

  expect(app.services.widgets.snapshot.days.find(({ date }) => date === TODAY).blocks).toHaveLength(1);
});
