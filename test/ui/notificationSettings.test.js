import { act, screen } from '@testing-library/react-native';

import { FakeNotificationService } from '../../dev/FakeNotificationService';
import { createTestApp } from '../support/createTestApp';
import { flushUpdates, openScreen, pressButton, pressControl, renderApp } from '../support/renderApp';

const PERMISSION_HINT = /^Allow in system settings/;

async function renderSettings({ permission, settings, canScheduleExactAlarms = true } = {}) {
  const notifications = new FakeNotificationService({ permission });
  notifications.canScheduleExactAlarms = canScheduleExactAlarms;
  const app = await createTestApp({ settings, services: { notifications } });
  app.tasks.notificationScheduler.start();
  await app.tasks.notificationScheduler.flush();
  await renderApp(app);
  await openScreen('Settings');
  return app;
}

async function changeSystemPermission(app, permission) {
  app.services.notifications.permission = permission;
  act(() => app.services.device.emitForeground());
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

it('asks for permission when Notify me is turned on', async () => {
  const app = await renderSettings();

  await pressControl('switch', 'Notify me');

  expect(app.services.notifications.permission).toBe('granted');
});

it('turns on Notify for new plans together with Notify me', async () => {
  await renderSettings();

  await pressControl('switch', 'Notify me');

  expect(screen.getByRole('switch', { name: 'Notify for new plans' })).toBeChecked();
});

it('turns off Notify for new plans alone', async () => {
  const app = await renderSettings({ settings: { notificationsOn: true, notifyByDefault: true } });

  await pressControl('switch', 'Notify for new plans');

  expect(app.stores.settings.getState()).toMatchObject({ notificationsOn: true, notifyByDefault: false });
});

it('changes the lead time', async () => {
  await renderSettings();

  await pressButton('Lead time, At start');
  await pressControl('radio', '10 min before');

  expect(screen.getByRole('button', { name: 'Lead time, 10 min before' })).toBeOnTheScreen();
});

it('opens the system settings from the hint when permission is denied', async () => {
  const app = await renderSettings({ permission: 'denied' });
  await pressControl('switch', 'Notify me');

  await pressButton(PERMISSION_HINT);

  expect(app.services.notifications.openedSettings).toEqual(['permission']);
});

it('reports system settings that fail to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderSettings({ permission: 'denied', settings: { notificationsOn: true } });
  jest
    .spyOn(app.services.notifications, 'openPermissionSettings')
    .mockRejectedValue(new Error('No activity'));

  await pressButton(PERMISSION_HINT);

  expect(screen.getByText(/Couldn’t open system settings/)).toBeOnTheScreen();
});

it('shows the hint when the permission is revoked later', async () => {
  const app = await renderSettings({ permission: 'granted', settings: { notificationsOn: true } });

  await changeSystemPermission(app, 'denied');

  expect(screen.getByRole('button', { name: PERMISSION_HINT })).toBeOnTheScreen();
});

it('hides the hint after the permission is granted in the system settings', async () => {
  const app = await renderSettings({ permission: 'denied', settings: { notificationsOn: true } });

  await changeSystemPermission(app, 'granted');

  expect(screen.queryByRole('button', { name: PERMISSION_HINT })).toBeNull();
});

it('offers the system prompt when the setting is on and the permission is undetermined', async () => {
  const app = await renderSettings({ settings: { notificationsOn: true } });

  await pressButton(/^Allow notifications/);

  expect(app.services.notifications.permission).toBe('granted');
});

it('opens the exact alarm settings when exact alarms are withheld', async () => {
  const app = await renderSettings({ canScheduleExactAlarms: false });
  await pressControl('switch', 'Notify me');

  await pressButton(/^Allow exact alarms/);

  expect(app.services.notifications.openedSettings).toEqual(['exactAlarm']);
});
