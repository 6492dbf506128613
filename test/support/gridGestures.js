import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { toMinutes } from './records';
import { flushUpdates } from './renderApp';

// The geometry of the default settings: visible from 6:00, 64 points per hour.
const START_MIN = 360;
const HOUR_HEIGHT = 64;

function toTouchEvent(time, fields = {}) {
  const y = ((toMinutes(time) - START_MIN) * HOUR_HEIGHT) / 60;
  return { x: 100, y, absoluteY: y, numberOfPointers: 1, ...fields };
}

export function layOutGrid() {
  fireEvent(screen.getByTestId('time-grid'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 2000 } },
  });
}

/** Returns a gesture whose methods take a time, such as "9:05", and wait for the renders that follow. */
export function getGesture(testId) {
  const controller = createGestureController(testId);
  const createStep = (name) => async (time, fields) => {
    act(() => controller[name](toTouchEvent(time, fields)));
    await flushUpdates();
  };
  return Object.fromEntries(
    ['begin', 'activate', 'update', 'end', 'fail', 'cancel'].map((name) => [name, createStep(name)]),
  );
}

/** Starts the gesture at `from`, moves it to `to`, and returns it with the finger still down. */
export async function startDrag(testId, from, to) {
  const gesture = getGesture(testId);
  await gesture.begin(from);
  await gesture.activate(from);
  await gesture.update(to);
  return gesture;
}

export async function performDrag(testId, from, to) {
  const gesture = await startDrag(testId, from, to);
  await gesture.end(to);
}

export async function tapCell(time, fields) {
  const gesture = getGesture('tap-gesture');
  await gesture.begin(time, fields);
  await gesture.activate(time, fields);
  await gesture.end(time, fields);
}
