import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { createEditorApp, isEditorOpen, openPlanEditor } from '../support/planEditor';
import { getPlanTimes } from '../support/records';
import { flushUpdates, openScreen, pressButton, renderApp, selectMenuItem } from '../support/renderApp';
import { renderDay } from '../support/renderDay';

function getNativeSheet() {
  return screen.UNSAFE_getByType(TrueSheet).instance;
}

function getToastOffset() {
  return StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom;
}

/** Keeps the open sheet in its dismiss animation until the returned function is called. */
function deferDismissal() {
  let resolveDismissal;
  const dismissal = new Promise((resolve) => (resolveDismissal = resolve));
  getNativeSheet().dismiss.mockReturnValueOnce(dismissal);
  return async () => {
    resolveDismissal();
    await flushUpdates();
  };
}

describe('a sheet', () => {
  it('stays mounted during its dismissal after a second tap on Cancel', async () => {
    await openPlanEditor();
    deferDismissal();

    await pressButton('Cancel');
    await pressButton('Cancel');

    expect(isEditorOpen()).toBe(true);
  });

  it('closes when the native dismissal is rejected', async () => {
    await openPlanEditor();
    getNativeSheet().dismiss.mockRejectedValueOnce(new Error('SHEET_NOT_FOUND'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await pressButton('Cancel');

    expect(isEditorOpen()).toBe(false);
  });

  it('is shorter than an upright tablet', async () => {
    await renderApp(await createEditorApp(), { width: 820, height: 1180 });

    await selectMenuItem('Add plan');

    const [fraction] = screen.UNSAFE_getByType(TrueSheet).props.detents;
    expect(fraction * 1180).toBeCloseTo(880);
  });

  it('is dismissed when it is unmounted while open', async () => {
    await openPlanEditor();
    const nativeSheet = getNativeSheet();

    await openScreen('Settings');

    expect(nativeSheet.dismiss).toHaveBeenCalledTimes(1);
  });
});

it('ignores a dialog option that is tapped during the dismissal', async () => {
  const { app } = await renderDay({ plans: [['9:00', '10:00']] });
  await pressButton('More');
  const finishDismissal = deferDismissal();

  await pressButton('Cancel');
  await pressButton('Clear day');
  await finishDismissal();

  expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
});

it('shows a toast above the keyboard', async () => {
  await renderDay({ plans: [['9:00', '10:00']] });
  await selectMenuItem('Clear day');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  expect(getToastOffset()).toBeGreaterThan(336);
});

describe('the offset of a toast', () => {
  const PALETTE_HEIGHT = 88;

  async function showToastAbovePalette() {
    await renderDay({ plans: [['9:00', '10:00']] });
    fireEvent(screen.getByTestId('palette'), 'layout', {
      nativeEvent: { layout: { height: PALETTE_HEIGHT } },
    });
    await selectMenuItem('Clear day');
  }

  it('clears the palette', async () => {
    await showToastAbovePalette();

    expect(getToastOffset()).toBeGreaterThan(PALETTE_HEIGHT);
  });

  it('is smaller on a screen without a palette', async () => {
    await showToastAbovePalette();

    await openScreen('Settings');

    expect(getToastOffset()).toBeLessThan(PALETTE_HEIGHT);
  });
});

it('opens the date of an undone change from the toast', async () => {
  await renderDay({ plans: [['9:00', '10:00']] });
  await selectMenuItem('Clear day');
  await pressButton('Next day');
  await openScreen('Activities');
  await pressButton('Undo');
  expect(screen.getByText('Undone on Tue, March 9')).toBeOnTheScreen();

  await pressButton('Show');

  expect(screen.getByRole('button', { name: 'Deep work, 9:00 to 10:00' })).toBeOnTheScreen();
});

it('hides a toast with a button when a sheet opens', async () => {
  await renderDay({ plans: [['9:00', '10:00']] });
  await selectMenuItem('Clear day');

  await pressButton(/choose date/);

  expect(screen.queryByTestId('toast')).toBeNull();
});

it('hides an error toast when a sheet opens', async () => {
  const { app } = await renderDay({ plans: [['9:00', '10:00']] });
  app.services.databaseFile.failWrites();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await selectMenuItem('Clear day');
  await screen.findByText(/^Couldn’t save/);

  await pressButton(/choose date/);

  expect(screen.queryByTestId('toast')).toBeNull();
});
