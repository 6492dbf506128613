import { screen } from '@testing-library/react-native';

import { createTestApp } from '../support/createTestApp';
import { getPlanTimes, insertActivity, insertPlan, insertSeries } from '../support/records';
import { pressButton, pressControl, renderApp, selectMenuItem } from '../support/renderApp';

let app;

async function insertNamedSeries(name, fields) {
  const activity = await insertActivity(app, { name });
  await insertSeries(app, { activityId: activity.id, ...fields });
}

async function previewDelay(delayMin) {
  await renderApp(app);
  await selectMenuItem('Running late');
  await pressControl('radio', `${delayMin} minutes`);
}

// At 10:25, the current plan displaces today's Standup.
beforeEach(async () => {
  app = await createTestApp();
  await insertPlan(app, { start: '10:00', end: '11:00' });
  await insertNamedSeries('Standup', { start: '9:45', end: '10:15', scheduleUpdatedAt: 1 });
});

it('lists an occurrence that the delay reveals', async () => {
  await previewDelay(15);

  expect(screen.getByText('Standup comes back')).toBeOnTheScreen();
});

it('omits an occurrence that the delayed plan still overlaps', async () => {
  await previewDelay(10);

  expect(screen.queryByText(/comes back/)).toBeNull();
});

describe('with a newer series that overlaps the revealed occurrence', () => {
  beforeEach(() => insertNamedSeries('Email', { start: '9:30', end: '10:00', scheduleUpdatedAt: 2 }));

  it('lists the occurrence that is displaced', async () => {
    await previewDelay(15);

    expect(screen.getByText('Email is skipped')).toBeOnTheScreen();
  });

  it('applies the previewed changes', async () => {
    await previewDelay(15);

    await pressButton('Apply');

    expect(await getPlanTimes(app)).toEqual(['9:45-10:15', '10:15-11:15']);
  });
});
