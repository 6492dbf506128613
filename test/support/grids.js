import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { insertActivity } from './records';
import { flushUpdates, openScreen, renderApp } from './renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

export const BLUE = '#88A8FF';
export const VIOLET = '#B09DFB';

/** Stores "Deep work" in `BLUE` and "Reading" in `VIOLET`, with the ids `work` and `reading`. */
export async function insertWorkAndReading(app) {
  await insertActivity(app, { id: 'work', name: 'Deep work', color: BLUE, sortIndex: 0 });
  await insertActivity(app, {
    id: 'reading',
    name: 'Reading',
    color: VIOLET,
    icon: 'book-open',
    sortIndex: 1,
  });
}

/** Renders `app` on the view with `title`. `date` becomes the selected date; the rest is the window. */
export async function renderView(app, title, { date, ...window } = {}) {
  if (date) {
    app.stores.view.setState({ selectedDate: date });
  }
  await renderApp(app, window);
  await openScreen(title);
  await screen.findByTestId(`${title.toLowerCase()}-grid`);
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

export function listGridButtons(period) {
  return within(screen.getByTestId(`${period}-grid`)).getAllByRole('button');
}

export function listGridLabels(period) {
  return listGridButtons(period).map((button) => button.props.accessibilityLabel);
}

export function listHostNodes(period) {
  return screen.getByTestId(`${period}-grid`).findAll((node) => typeof node.type === 'string');
}

/** Returns every rectangle that the paths with `testID` draw, as `{ color, left, top, width, height }`. */
export function listShapes(testID) {
  return screen.queryAllByTestId(testID, INCLUDE_HIDDEN).flatMap(({ props }) => {
    const color = `#${props.fill.payload.toString(16).slice(2).toUpperCase()}`;
    return props.d.match(/M[^M]+/g).map((path) => {
      const readNumber = (pattern) => Number(pattern.exec(path)?.[1] ?? 0);
      const radius = readNumber(/a([\d.]+)/);
      return {
        color,
        left: readNumber(/M([\d.]+)/) - radius,
        top: readNumber(/M[\d.]+ ([\d.]+)/),
        width: readNumber(/h([\d.]+)/) + 2 * radius,
        height: readNumber(/v([\d.]+)/) + 2 * radius,
      };
    });
  });
}

/** Returns the numbers that a grid's canvas draws, as `{ value, x, y }` with a point inside each number. */
function listDrawnNumbers(period) {
  const textNodes = listHostNodes(period).filter((node) => node.type === 'RNSVGText');
  return textNodes.flatMap((node) => {
    const { x, y, font } = node.props;
    const numbers = [];
    [...node.find((child) => child.type === 'RNSVGTSpan').props.content].forEach((digit, index) => {
      const continuesNumber = y[index] === y[index - 1] && x[index] - x[index - 1] < font.fontSize * 0.7;
      if (continuesNumber) {
        numbers.at(-1).value = numbers.at(-1).value * 10 + Number(digit);
      } else {
        numbers.push({ value: Number(digit), x: x[index] + 1, y: y[index] - 1 });
      }
    });
    return numbers;
  });
}

/** Returns the numbers beneath a month's heading in the Year view, each with its `columnIndex`, 0 to 6. */
export function listYearDays(monthName) {
  const headings = listGridButtons('year').map((button) => ({ button, ...getStyle(button) }));
  const heading = headings.find(({ button }) => button.props.accessibilityLabel.startsWith(monthName));
  const bottom = headings.find(({ top }) => top > heading.top)?.top ?? Infinity;
  return listDrawnNumbers('year')
    .filter(
      ({ x, y }) => x > heading.left && x < heading.left + heading.width && y > heading.top && y < bottom,
    )
    .map((day) => ({ ...day, columnIndex: Math.floor(((day.x - heading.left) / heading.width) * 7) }))
    .sort((first, second) => first.value - second.value);
}

export function getYearTint(monthName, day) {
  const { x, y } = listYearDays(monthName)[day - 1];
  return listShapes('year-tint').find(
    ({ left, top, width, height }) => x > left && x < left + width && y > top && y < top + height,
  ).color;
}

export async function pressYearPoint({ x, y }) {
  const target = screen.getByTestId('year-dates');
  fireEvent(target, 'pressIn', { nativeEvent: { locationX: x, locationY: y } });
  fireEvent.press(target);
  await flushUpdates();
}

export async function swipeGrid(translationX, { velocityX = 0, endState = State.END } = {}) {
  act(() =>
    fireGestureHandler(getByGestureTestId('period-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX, velocityX },
    ]),
  );
  await flushUpdates();
}
