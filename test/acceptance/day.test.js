import { screen } from '@testing-library/react-native';

import { getDatePlans } from '../../src/database/planQueries';
import { createTestApp, restartApp, TODAY } from '../support/createTestApp';
import { performDrag } from '../support/gridGestures';
import { getPlanTimes, toRange } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { renderDay } from '../support/renderDay';

it('check 1: opens a fresh install on an empty day with the "+ Activity" prompt and no sign-in', async () => {
  await renderApp(await createTestApp());

  expect(screen.getByText(/Nothing planned yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '+ Activity' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign in/i)).toBeNull();
});

it('check 2: paints 9:05 to 10:20 as a plan from 9:00 to 10:15 in the activity color', async () => {
  const { activity } = await renderDay();
  await pressButton('Deep work');

  await performDrag('paint-gesture', '9:05', '10:20');

  expect(screen.getByRole('button', { name: 'Deep work, 9:00 to 10:15' })).toHaveStyle({
    backgroundColor: activity.color,
  });
});

it('check 3: moves a plan from 9:00 to 13:00 and keeps its id', async () => {
  const { app, plans } = await renderDay({ plans: [['9:00', '10:00']] });

  await performDrag('move-gesture', '9:30', '13:30');

  expect(await getDatePlans(app.database, TODAY)).toMatchObject([
    { id: plans[0].id, ...toRange('13:00', '14:00') },
  ]);
});

it('check 4: keeps two adjacent plans of one activity separate after a restart', async () => {
  const { app, view } = await renderDay({ isActivitySelected: true });
  await performDrag('paint-gesture', '9:05', '10:00');
  await performDrag('paint-gesture', '10:05', '11:00');

  view.unmount();
  await renderApp(await restartApp(app));

  expect(screen.getByRole('button', { name: 'Deep work, 9:00 to 10:00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Deep work, 10:00 to 11:00' })).toBeOnTheScreen();
});

it('check 5: refuses a move onto another plan with the overlap message', async () => {
  const { app } = await renderDay({
    plans: [
      ['9:00', '10:00'],
      ['10:30', '11:00'],
    ],
  });

  await performDrag('move-gesture', '9:30', '10:45');

  expect(screen.getByText('Overlaps another plan')).toBeOnTheScreen();
  expect(await getPlanTimes(app)).toEqual(['9:00-10:00', '10:30-11:00']);
});
