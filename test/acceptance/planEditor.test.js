import { act, screen, within } from '@testing-library/react-native';

import { openOccurrenceEditor, openPlanEditor, typeText } from '../support/planEditor';
import { getPlanTimes } from '../support/records';
import { pressButton, pressControl } from '../support/renderApp';
import { getDailyStarts, getDate, getPlanDates } from '../support/series';

it('check 6: an end before the start shows an error and saves nothing', async () => {
  const app = await openPlanEditor();

  await typeText('End', '8:00');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'End must be after start' })).toBeTruthy();
  expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
});

it('check 8: after a purchase from the repeat option, a repeat every 2 weeks alternates weeks', async () => {
  const app = await openPlanEditor({ isPro: false });

  await pressButton(/^Repeat/);
  await pressButton('Buy Pro for $9.99');
  await pressControl('radio', 'Weekly');
  await pressButton('Increase interval');
  await pressButton('Done');
  await pressButton('Save');

  expect(await getPlanDates(app, 35)).toEqual([0, 14, 28].map(getDate));
});

it('check 10: after Pro is lost, one occurrence saves and "All in series" is locked', async () => {
  const app = await openOccurrenceEditor({ isPro: true });
  act(() => app.stores.settings.setState({ proUnlocked: false }));

  await typeText('Start', '8:00');
  await pressButton('Save');
  expect(within(screen.getByRole('button', { name: 'All in series' })).getByText('Pro')).toBeTruthy();
  await pressButton('This one');

  expect(await getDailyStarts(app, 2)).toEqual(['8:00', '9:00']);
});
