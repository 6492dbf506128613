import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTestApp } from '../../support/createTestApp';
import { insertActivity } from '../../support/records';
import { openScreen, pressButton, pressControl, renderApp, selectMenuItem } from '../../support/renderApp';
import { getBlockTimes, insertTemplate } from '../../support/templates';

const MONDAY = 1;
const TUESDAY = 2;
const FRIDAY = 5;
const MORNING_LABEL = 'Deep work, 9:00 to 10:00';

let app;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
  const { id: activityId } = await insertActivity(app);
  await insertTemplate(app, {
    name: 'Week A',
    kind: 'week',
    blocks: [
      { activityId, dayOffset: MONDAY, start: '9:00', end: '10:00' },
      { activityId, dayOffset: MONDAY, start: '13:00', end: '14:00' },
      { activityId, dayOffset: TUESDAY, start: '18:00', end: '19:00' },
    ],
  });
  await renderApp(app);
  await openScreen('Templates');
});

afterEach(() => jest.restoreAllMocks());

function openEditor() {
  return pressButton(/^Week A,/);
}

async function saveMorningEnd(text) {
  await pressButton(MORNING_LABEL);
  fireEvent.changeText(screen.getByLabelText('End'), text);
  await pressButton('Save');
}

it('shows the blocks of the selected weekday only', async () => {
  await openEditor();

  await pressControl('radio', /^Tuesday/);

  expect(screen.getByRole('button', { name: 'Deep work, 18:00 to 19:00' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: MORNING_LABEL })).toBeNull();
});

it('adds a block in the next free hour without a drag', async () => {
  await openEditor();

  await selectMenuItem('Add block');
  await pressButton('Save');

  expect(await getBlockTimes(app, MONDAY)).toEqual(['9:00-10:00', '10:00-11:00', '13:00-14:00']);
});

it('stores a typed time', async () => {
  await openEditor();

  await saveMorningEnd('1047');

  expect(await screen.findByRole('button', { name: 'Deep work, 9:00 to 10:47' })).toBeOnTheScreen();
});

it.each([
  ['8:00', 'End must be after start'],
  ['13:30', 'Overlaps another plan'],
])('refuses the end time %s', async (text, message) => {
  await openEditor();

  await saveMorningEnd(text);

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  expect(await getBlockTimes(app, MONDAY)).toEqual(['9:00-10:00', '13:00-14:00']);
});

it('keeps the overlap message when the field loses focus', async () => {
  await openEditor();
  await saveMorningEnd('13:30');

  fireEvent(screen.getByLabelText('End'), 'blur');

  expect(screen.getByRole('alert', { name: 'Overlaps another plan' })).toBeOnTheScreen();
});

it('moves a block by its accessibility action', async () => {
  await openEditor();

  fireEvent(screen.getByRole('button', { name: MORNING_LABEL }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveLater' },
  });

  expect(await screen.findByRole('button', { name: 'Deep work, 9:15 to 10:15' })).toBeOnTheScreen();
});

it('deletes a block from its sheet', async () => {
  await openEditor();

  await pressButton(MORNING_LABEL);
  await pressButton('Delete');

  expect(await getBlockTimes(app, MONDAY)).toEqual(['13:00-14:00']);
});

it('copies a weekday to another', async () => {
  await openEditor();

  await selectMenuItem('Copy Monday to…');
  await pressControl('checkbox', 'Friday');
  await pressButton('Copy');

  expect(await getBlockTimes(app, FRIDAY)).toEqual(['9:00-10:00', '13:00-14:00']);
});

it('continues in the copy after Duplicate', async () => {
  await openEditor();

  await selectMenuItem('Duplicate');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Week B');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Week B' })).toBeOnTheScreen();
});

it('selects an activity that is created from the sheet of a block', async () => {
  await openEditor();
  await pressButton(MORNING_LABEL);

  await pressButton('New activity');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Chemistry');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'Chemistry' })).toBeChecked();
});

it('returns to the list when the template is deleted', async () => {
  await openEditor();

  await selectMenuItem('Delete template');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});

it('returns to the list on Android Back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEditor();
  const [, handleBack] = addListener.mock.lastCall;

  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.getByRole('button', { name: 'Apply Week A' })).toBeOnTheScreen();
});
