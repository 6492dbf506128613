import { fireEvent, screen } from '@testing-library/react-native';

import { FakeNotificationService } from '../../dev/FakeNotificationService';
import { getPlan } from '../../src/database/planQueries';
import { createTestApp } from '../support/createTestApp';
import { getTriggerTimes } from '../support/notifications';
import { insertActivity, insertPlan } from '../support/records';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

/** Opens the editor of a 12:00 to 13:00 plan. The clock reads Tuesday 10:25. */
async function renderEditor({ permission, ...planFields } = {}) {
  const app = await createTestApp({
    services: { notifications: new FakeNotificationService({ permission }) },
  });
  const activity = await insertActivity(app);
  const plan = await insertPlan(app, {
    start: '12:00',
    end: '13:00',
    activityId: activity.id,
    ...planFields,
  });
  app.tasks.notificationScheduler.start();
  await app.tasks.notificationScheduler.flush();
  app.stores.view.setState({ selectedDate: plan.date });
  await renderApp(app);
  await pressButton(/^Deep work, 12:00 to 13:00/);
  return { app, plan };
}

describe('acceptance check 11: with permission denied, turning on notify', () => {
  async function renderEditorWithNotifyOn() {
    const fixture = await renderEditor({ permission: 'denied' });
    await pressControl('switch', 'Notify me');
    return fixture;
  }

  it('shows the hint in the editor', async () => {
    await renderEditorWithNotifyOn();

    expect(screen.getByRole('button', { name: /^Allow in system settings/ })).toBeOnTheScreen();
  });

  it('saves the plan', async () => {
    const { app, plan } = await renderEditorWithNotifyOn();

    await pressButton('Save');

    expect((await getPlan(app.database, plan.id)).notify).toBe(true);
  });

  it('shows a hint that opens the system settings after the save', async () => {
    const { app } = await renderEditorWithNotifyOn();
    await pressButton('Save');
    await screen.findByText('Allow in system settings to get notified');

    await pressButton('Open');

    expect(app.services.notifications.openedSettings).toEqual(['permission']);
  });
});

it('schedules a notification after notify is first turned on in the editor', async () => {
  const { app } = await renderEditor();

  await pressControl('switch', 'Notify me');
  await pressButton('Save');

  expect(await getTriggerTimes(app)).toEqual(['2027-03-09T12:00Z']);
});

it('turns on the setting, but not Notify for new plans, from the editor', async () => {
  const { app } = await renderEditor();

  await pressControl('switch', 'Notify me');

  expect(app.stores.settings.getState()).toMatchObject({ notificationsOn: true, notifyByDefault: false });
});

it('offers to turn on the setting for a plan whose notify is already on', async () => {
  const { app } = await renderEditor({ notify: true });

  await pressButton(/^Turn on notifications/);

  expect(await getTriggerTimes(app)).toEqual(['2027-03-09T12:00Z']);
});

it('gives one notification for sleep from Monday 23:00 to 7:00', async () => {
  const { app } = await renderEditor({ date: '2027-03-15' });
  await pressControl('switch', 'Notify me');
  for (const [label, time] of Object.entries({ Start: '23:00', End: '7:00' })) {
    fireEvent.changeText(screen.getByLabelText(label), time);
    fireEvent(screen.getByLabelText(label), 'blur');
  }

  await pressButton('Save');
  await pressButton('Ends next day');

  expect(await getTriggerTimes(app)).toEqual(['2027-03-15T23:00Z']);
});
