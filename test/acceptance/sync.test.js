import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeCloud } from '../../dev/FakeCloud';
import { FakeNotificationService } from '../../dev/FakeNotificationService';
import { FakeSyncStore } from '../../dev/FakeSyncStore';
import { paintPlan } from '../../src/actions/gridActions';
import { getActivities } from '../../src/database/activityQueries';
import { createTestApp, TODAY } from '../support/createTestApp';
import {
  deletePlan,
  getPlanTimes,
  insertActivity,
  insertPlan,
  insertSeries,
  toMinutes,
} from '../support/records';
import { renderApp } from '../support/renderApp';
import { syncApps } from '../support/syncDevices';

/** Starts every background task, so edits and change notices trigger sync as they do on a device. */
async function startApp(cloud, settings = { syncOn: true }) {
  const services = {
    syncStore: new FakeSyncStore({ cloud }),
    notifications: new FakeNotificationService({ permission: 'granted' }),
  };
  const app = await createTestApp({ services, settings });
  app.start();
  return app;
}

function waitForAssertion(assertion) {
  return waitFor(assertion, { timeout: 20_000 });
}

function waitForPlanTimes(app, expectedTimes) {
  return waitForAssertion(async () => expect(await getPlanTimes(app)).toEqual(expectedTimes));
}

it('check 12: a plan from the phone appears on the tablet, and its deletion there reaches the phone', async () => {
  const cloud = new FakeCloud();
  const [phone, tablet] = [await startApp(cloud), await startApp(cloud)];
  const activity = await insertActivity(phone);

  const stroke = { anchorMin: toMinutes('9:00'), pointerMin: toMinutes('10:00') };
  const { value: plan } = await paintPlan(phone, TODAY, activity.id, stroke);
  await waitForPlanTimes(tablet, ['9:00-10:00']);

  await deletePlan(tablet, plan.id);
  await waitForPlanTimes(phone, []);
});

it.each(['phone', 'tablet'])(
  'an empty tablet leaves the plans on both if the %s turns sync on first',
  async (firstName) => {
    const cloud = new FakeCloud();
    const [phone, tablet] = [await startApp(cloud, {}), await startApp(cloud, {})];
    const activity = await insertActivity(phone);
    await insertPlan(phone, { activityId: activity.id, start: '9:00', end: '10:00' });
    await insertSeries(phone, { activityId: activity.id, start: '13:00', end: '14:00' });

    for (const app of firstName === 'phone' ? [phone, tablet] : [tablet, phone]) {
      await app.tasks.syncEngine.setEnabled(true);
    }
    await syncApps(tablet, phone);

    for (const app of [phone, tablet]) {
      expect(await getPlanTimes(app)).toEqual(['9:00-10:00', '13:00-14:00']);
      expect((await getActivities(app.database)).get(activity.id)).toEqual(activity);
    }
  },
);

describe('a pull', () => {
  async function createPlanOnPhone(cloud) {
    const phone = await startApp(cloud);
    const activity = await insertActivity(phone, { name: 'Deep work' });
    await insertPlan(phone, { activityId: activity.id, start: '13:00', end: '14:00', notify: true });
    await syncApps(phone);
  }

  it('updates the open view', async () => {
    const cloud = new FakeCloud();
    const tablet = await startApp(cloud);
    await renderApp(tablet);

    await act(async () => {
      await createPlanOnPhone(cloud);
      await syncApps(tablet);
    });

    expect(await screen.findByLabelText('Deep work, 13:00 to 14:00')).toBeOnTheScreen();
  });

  it('schedules the notification', async () => {
    const cloud = new FakeCloud();
    const tablet = await startApp(cloud, { syncOn: true, notificationsOn: true });
    await tablet.tasks.notificationScheduler.flush();

    await createPlanOnPhone(cloud);

    const expectedNotification = { triggerAtMs: Date.parse(`${TODAY}T13:00:00Z`) };
    await waitForAssertion(() =>
      expect(tablet.services.notifications.listPending()).toMatchObject([expectedNotification]),
    );
  });

  it('updates the widget snapshot', async () => {
    const cloud = new FakeCloud();
    const tablet = await startApp(cloud);
    await tablet.tasks.widgetPublisher.flush();

    await createPlanOnPhone(cloud);

    const getBlocks = () => tablet.services.widgets.snapshot.days.find(({ date }) => date === TODAY).blocks;
    await waitForAssertion(() =>
      expect(getBlocks()).toMatchObject([{ name: 'Deep work', startMin: toMinutes('13:00') }]),
    );
  });
});

it('makes no cloud call with sync off', async () => {
  const app = await startApp(new FakeCloud(), { syncOn: false });
  const { device, syncStore } = app.services;

  await insertPlan(app);
  device.emitBackground();
  device.emitForeground();
  device.emitReconnect();
  await syncApps(app);

  expect(syncStore.calls).toEqual([]);
});
