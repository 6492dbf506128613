import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../support/createTestApp';
import { pressControl, renderApp } from '../../support/renderApp';

const LANDSCAPE_PHONE = { width: 844, height: 390 };

it.each(['Open navigation', 'Previous day', 'Next day', 'Undo last change', 'More'])(
  'has one "%s" button',
  async (name) => {
    await renderApp(await createTestApp(), LANDSCAPE_PHONE);

    expect(screen.getAllByRole('button', { name })).toHaveLength(1);
  },
);

it('switches the view from the header', async () => {
  await renderApp(await createTestApp(), LANDSCAPE_PHONE);

  await pressControl('radio', 'Month');

  expect(screen.getByRole('button', { name: 'Next month' })).toBeOnTheScreen();
});
