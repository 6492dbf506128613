import { screen } from '@testing-library/react-native';

import { openPlanEditor } from '../support/planEditor';
import { pressButton, pressControl } from '../support/renderApp';

it.each([
  [0, 'Su Mo Tu We Th Fr Sa'],
  [1, 'Mo Tu We Th Fr Sa Su'],
  [2, 'Tu We Th Fr Sa Su Mo'],
  [3, 'We Th Fr Sa Su Mo Tu'],
  [4, 'Th Fr Sa Su Mo Tu We'],
  [5, 'Fr Sa Su Mo Tu We Th'],
  [6, 'Sa Su Mo Tu We Th Fr'],
])('orders the weekdays of a repeat from weekStart %i', async (weekStart, expectedOrder) => {
  await openPlanEditor({ isPro: true, settings: { weekStart } });

  await pressButton(/^Repeat/);
  await pressControl('radio', 'Weekly');

  const labels = screen.getAllByText(/^(Su|Mo|Tu|We|Th|Fr|Sa)$/).map((text) => text.props.children);
  expect(labels.join(' ')).toBe(expectedOrder);
});
