import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureStateManager } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { THEMES } from '../../../src/domain/themes';
import { GridOverlay } from '../../../src/ui/timeGrid/GridOverlay';
import { getGesture, performDrag, startDrag, tapCell } from '../../support/gridGestures';
import { getPlanTimes } from '../../support/records';
import { flushUpdates, pressButton } from '../../support/renderApp';
import { renderDay } from '../../support/renderDay';

const HIDDEN = { includeHiddenElements: true };
const ONE_PLAN = { plans: [['9:00', '10:00']] };

function spyOnBatches(app) {
  return jest.spyOn(app.database.watermelon.adapter, 'batch');
}

/** A re-render gives a host element a new props object, so identical objects prove that none happened. */
function listGridProps() {
  const grid = screen.getByTestId('time-grid');
  const overlayElements = new Set(grid.findByType(GridOverlay).findAll(() => true));
  const elements = grid.findAll(
    (element) => typeof element.type === 'string' && !overlayElements.has(element),
  );
  return elements.map((element) => element.props);
}

describe.each([
  { name: 'paint', testId: 'paint-gesture', from: '13:05' },
  { name: 'move', testId: 'move-gesture', from: '9:30' },
  { name: 'resize', testId: 'resize-end-gesture', from: '10:00' },
])('a $name drag', ({ name, testId, from }) => {
  async function renderGrid() {
    const day = await renderDay({ ...ONE_PLAN, isActivitySelected: true });
    if (name === 'resize') {
      await performDrag('move-gesture', '9:30', '9:30');
    }
    return day;
  }

  it('does not re-render the grid', async () => {
    await renderGrid();
    const initialProps = listGridProps();

    const gesture = await startDrag(testId, from, '14:00');
    for (const time of ['14:30', '15:00', '16:15']) {
      await gesture.update(time);
    }

    expect(screen.getByTestId('drag-preview', HIDDEN)).toBeOnTheScreen();
    expect(listGridProps().filter((props, index) => props !== initialProps[index])).toHaveLength(0);
  });

  it('writes exactly once, on release', async () => {
    const { app } = await renderGrid();
    const batch = spyOnBatches(app);

    const gesture = await startDrag(testId, from, '15:00');
    await gesture.update('16:00');
    expect(batch).not.toHaveBeenCalled();
    await gesture.end('16:00');

    expect(batch).toHaveBeenCalledTimes(1);
  });

  it('removes the preview when the stored block arrives', async () => {
    await renderGrid();

    await performDrag(testId, from, '15:00');

    expect(screen.queryByTestId('drag-preview', HIDDEN)).toBeNull();
  });

  it('writes nothing if the system cancels it', async () => {
    const { app } = await renderGrid();
    const batch = spyOnBatches(app);

    const gesture = await startDrag(testId, from, '15:00');
    await gesture.cancel('15:00');

    expect(batch).not.toHaveBeenCalled();
    expect(screen.queryByTestId('drag-preview', HIDDEN)).toBeNull();
  });

  it('writes nothing if a second pointer goes down', async () => {
    const { app } = await renderGrid();
    const batch = spyOnBatches(app);

    const gesture = await startDrag(testId, from, '15:00');
    await gesture.update('15:30', { numberOfPointers: 2 });
    await gesture.update('16:00');
    await gesture.end('16:00');

    expect(batch).not.toHaveBeenCalled();
  });

  it('shows a failed write and keeps the stored plans', async () => {
    const { app } = await renderGrid();
    app.services.databaseFile.failWrites();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await performDrag(testId, from, '15:00');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.queryByTestId('drag-preview', HIDDEN)).toBeNull();
    expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
  });
});

it('shows the times and the duration while painting', async () => {
  await renderDay({ isActivitySelected: true });

  await startDrag('paint-gesture', '13:20', '14:45');

  expect(screen.getByText('13:15 – 14:45', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('1 h 30 min', HIDDEN)).toBeOnTheScreen();
});

it('triggers one haptic tick per snap step', async () => {
  const { app } = await renderDay({ isActivitySelected: true });

  const gesture = await startDrag('paint-gesture', '13:00', '13:30');
  await gesture.update('13:32');
  await gesture.update('13:45');

  expect(app.services.device.haptics).toEqual(['tick', 'tick', 'tick']);
});

it('disables painting while no activity is selected', async () => {
  await renderDay();

  expect(getByGestureTestId('paint-gesture').config.enabled).toBe(false);
});

it('creates a plan of one step on a tap with an activity selected', async () => {
  const { app } = await renderDay({ isActivitySelected: true });

  await tapCell('13:20');

  expect(await getPlanTimes(app)).toEqual(['13:15-13:30']);
});

it('opens the editor at the tapped time with no activity selected', async () => {
  await renderDay();

  await tapCell('13:20');

  expect(screen.getByLabelText('Start')).toHaveDisplayValue('13:15');
});

it('keeps an off-grid plan where it is on a long press without movement', async () => {
  const { app } = await renderDay({ plans: [['9:07', '10:07']] });

  await performDrag('move-gesture', '9:30', '9:32');

  expect(await getPlanTimes(app)).toEqual(['9:07-10:07']);
});

it('marks a move target that overlaps another plan', async () => {
  await renderDay({ plans: [...ONE_PLAN.plans, ['11:00', '12:00']] });

  await startDrag('move-gesture', '9:30', '11:00');

  expect(screen.getByTestId('dragged-block', HIDDEN)).toHaveStyle({
    outlineColor: THEMES.paper.light.danger,
  });
});

it('keeps a moved plan inside the visible hours', async () => {
  const { app } = await renderDay({ plans: [['9:00', '9:50']], settings: { visibleEndHour: 22 } });

  await performDrag('move-gesture', '9:30', '23:30');

  expect(await getPlanTimes(app)).toEqual(['21:00-21:50']);
});

it('opens a 1-minute plan on a tap just beside it', async () => {
  await renderDay({ plans: [['9:00', '9:01']], isActivitySelected: true });

  await tapCell('9:07');

  expect(screen.getByLabelText('End')).toHaveDisplayValue('9:01');
});

describe.each([
  { testId: 'paint-gesture', expected: ['9:00-9:05', '9:05-10:00'] },
  { testId: 'move-gesture', expected: ['9:45-9:50'] },
])('a touch just below a short plan, which begins both pan gestures', ({ testId, expected }) => {
  it(`is applied by ${testId} if that one activates`, async () => {
    const { app } = await renderDay({ plans: [['9:00', '9:05']], isActivitySelected: true });
    const gestures = {
      'paint-gesture': getGesture('paint-gesture'),
      'move-gesture': getGesture('move-gesture'),
    };
    await gestures['paint-gesture'].begin('9:08');
    await gestures['move-gesture'].begin('9:08');

    await gestures[testId].activate('9:08');
    await gestures[testId].update('9:55');
    await gestures[testId].end('9:55');

    expect(await getPlanTimes(app)).toEqual(expected);
  });
});

it('moves nothing if the move gesture activates after it failed on an empty cell', async () => {
  const { app } = await renderDay(ONE_PLAN);
  jest.spyOn(GestureStateManager, 'fail').mockImplementationOnce(() => {});
  const earlierTouch = getGesture('move-gesture');
  await earlierTouch.begin('9:30');
  await earlierTouch.fail('9:30');

  await performDrag('move-gesture', '13:00', '15:00');

  expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
});

describe('a press on a block', () => {
  it.each([false, true])('opens its editor when isActivitySelected is %s', async (isActivitySelected) => {
    await renderDay({ ...ONE_PLAN, isActivitySelected });

    await tapCell('9:30');

    expect(screen.getByLabelText('Start')).toHaveDisplayValue('9:00');
  });

  // The cells are 316 wide, so the two columns meet at 158.
  it.each([
    { x: 152, expectedStart: '9:00' },
    { x: 164, expectedStart: '9:15' },
  ])('opens the overlapping plan at x = $x', async ({ x, expectedStart }) => {
    await renderDay({ plans: [...ONE_PLAN.plans, ['9:15', '10:15']] });

    await tapCell('9:30', { x });

    expect(screen.getByLabelText('Start')).toHaveDisplayValue(expectedStart);
  });

  it.each(['onAccessibilityTap', 'onClick'])('opens its editor through %s', async (propName) => {
    await renderDay(ONE_PLAN);

    act(() => screen.getByRole('button', { name: 'Deep work, 9:00 to 10:00' }).props[propName]());
    await flushUpdates();

    expect(screen.getByLabelText('Start')).toHaveDisplayValue('9:00');
  });

  it('opens its editor if the finger lifts just below it', async () => {
    await renderDay({ ...ONE_PLAN, isActivitySelected: true });
    const tap = getGesture('tap-gesture');
    await tap.begin('9:57');

    await tap.activate('10:04');
    await tap.end('10:04');

    expect(screen.getByLabelText('Start')).toHaveDisplayValue('9:00');
  });

  it('highlights the block', async () => {
    await renderDay(ONE_PLAN);

    await getGesture('tap-gesture').begin('9:30');

    expect(screen.getByTestId('press-highlight')).toHaveStyle({ top: 3 * 64 + 1, height: 62 });
  });

  it('does not re-render the grid', async () => {
    await renderDay(ONE_PLAN);
    const initialProps = listGridProps();

    await getGesture('tap-gesture').begin('9:30');

    expect(listGridProps().filter((props, index) => props !== initialProps[index])).toHaveLength(0);
  });

  it('removes the highlight when the tap fails', async () => {
    await renderDay(ONE_PLAN);
    const tap = getGesture('tap-gesture');
    await tap.begin('9:30');

    await tap.fail('9:45');

    expect(screen.queryByTestId('press-highlight')).toBeNull();
  });
});

describe('resize handles', () => {
  it('does not ignore a tap after their block is gone', async () => {
    const { app } = await renderDay({ isActivitySelected: true });
    await performDrag('paint-gesture', '9:05', '10:00');
    await performDrag('move-gesture', '9:30', '9:30');
    await pressButton('Undo last change');

    await tapCell('13:20');

    expect(await getPlanTimes(app)).toEqual(['13:15-13:30']);
  });

  it.each([
    { edge: 'end', from: '10:00', to: '11:20', expected: '9:00-11:15' },
    { edge: 'start', from: '9:00', to: '7:55', expected: '8:00-10:00' },
  ])('resizes the $edge after a long press', async ({ edge, from, to, expected }) => {
    const { app } = await renderDay(ONE_PLAN);
    await performDrag('move-gesture', '9:30', '9:30');

    await performDrag(`resize-${edge}-gesture`, from, to);

    expect(await getPlanTimes(app)).toEqual([expected]);
  });

  it('hides them on a tap on an empty cell, and creates nothing', async () => {
    const { app } = await renderDay({ ...ONE_PLAN, isActivitySelected: true });
    await performDrag('move-gesture', '9:30', '9:30');

    await tapCell('13:00');

    expect(screen.queryByTestId('resize-end-handle', HIDDEN)).toBeNull();
    expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
  });
});

it('stores the hour height when a pinch ends', async () => {
  const { app } = await renderDay();
  const pinch = getGesture('pinch-gesture');

  await pinch.begin('9:00');
  await pinch.activate('9:00', { focalY: 200, scale: 1 });
  await pinch.update('9:00', { focalY: 200, scale: 1.5 });
  await pinch.end('9:00');

  expect(app.stores.settings.getState().hourHeight).toBe(96);
  expect(screen.getByTestId('time-grid')).toHaveStyle({ height: 18 * 96 });
});

it.each([
  { actionName: 'moveEarlier', expected: ['8:45-9:45'] },
  { actionName: 'moveLater', expected: ['9:15-10:15'] },
  { actionName: 'delete', expected: [] },
])('applies the accessibility action $actionName', async ({ actionName, expected }) => {
  const { app } = await renderDay(ONE_PLAN);

  act(() =>
    fireEvent(screen.getByRole('button', { name: 'Deep work, 9:00 to 10:00' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
  await flushUpdates();

  expect(await getPlanTimes(app)).toEqual(expected);
});
