import { screen } from '@testing-library/react-native';

import { createTestApp } from '../support/createTestApp';
import { openScreen, pressButton, pressControl, renderApp } from '../support/renderApp';
import { renderDay } from '../support/renderDay';

it('opens a screen from the drawer', async () => {
  await renderApp(await createTestApp());

  await openScreen('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('selects the date that is picked from the title', async () => {
  await renderApp(await createTestApp());

  await pressButton(/choose date/);
  await pressControl('checkbox', 'Fri, March 19');

  expect(screen.getByRole('button', { name: 'Fri, March 19, choose date' })).toBeOnTheScreen();
});

it('marks the dates that have plans in the date picker', async () => {
  await renderDay({ plans: [['9:00', '10:00']] });

  await pressButton(/choose date/);

  expect(await screen.findByHintText('Has plans')).toHaveAccessibleName('Tue, March 9');
});

it('returns from another date with the Today button', async () => {
  await renderApp(await createTestApp());
  await pressButton('Next day');

  await pressButton('Go to today');

  expect(screen.getByText('Tue, March 9')).toBeOnTheScreen();
});

it('applies the theme colors to text on the phone', async () => {
  await renderApp(await createTestApp({ settings: { theme: 'ocean', appearance: 'dark' } }));

  expect(screen.getByText('Tue, March 9')).toHaveStyle({
    color: '#EAF3FA',
    fontFamily: 'Inter',
    fontSize: 26,
    lineHeight: 32,
  });
});
