import { act, render, screen } from '@testing-library/react-native';

import { RootProviders } from '../../src/ui/RootProviders';
import { createTestApp } from '../support/createTestApp';
import { openScreen, pressButton } from '../support/renderApp';
import { renderDay } from '../support/renderDay';

const ERROR_TITLE = 'Couldn’t show this screen';

/** Renders the Day view, then makes it throw by selecting a value that is not a date. */
async function renderFailedDay() {
  const { app } = await renderDay();
  const { selectedDate } = app.stores.view.getState();
  await act(async () => app.stores.view.setState({ selectedDate: null }));
  return { restoreDate: () => act(() => app.stores.view.setState({ selectedDate })) };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

it('shows a message and the drawer button in place of a screen that throws', async () => {
  await renderFailedDay();

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open navigation' })).toBeOnTheScreen();
});

it('opens another screen after a screen has thrown', async () => {
  await renderFailedDay();

  await openScreen('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('renders the screen again on "Retry"', async () => {
  const { restoreDate } = await renderFailedDay();
  restoreDate();

  await pressButton('Retry');

  expect(screen.getByTestId('time-grid')).toBeOnTheScreen();
});

it('shows the message after an error outside the screens', async () => {
  const { stores, services } = await createTestApp();
  function ThrowingComponent() {
    throw new Error('Render failed');
  }

  render(
    <RootProviders settings={stores.settings} device={services.device}>
      <ThrowingComponent />
    </RootProviders>,
  );

  expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
});
