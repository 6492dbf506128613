import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../support/createTestApp';
import { openScreen, pressButton, pressControl, renderApp, selectMenuItem } from '../../support/renderApp';
import { insertTemplate } from '../../support/templates';

function getLabels(role, options) {
  return screen.getAllByRole(role, options).map((control) => control.props.accessibilityLabel);
}

function getWeekdays(role) {
  return getLabels(role, { name: /^\w+day/ }).map((label) => label.slice(0, 3));
}

describe.each([
  [0, 'Sun Mon Tue Wed Thu Fri Sat', 'Sun, March 21', 'Sat, March 27'],
  [1, 'Mon Tue Wed Thu Fri Sat Sun', 'Mon, March 22', 'Sun, March 28'],
  [2, 'Tue Wed Thu Fri Sat Sun Mon', 'Tue, March 23', 'Mon, March 29'],
  [3, 'Wed Thu Fri Sat Sun Mon Tue', 'Wed, March 24', 'Tue, March 30'],
  [4, 'Thu Fri Sat Sun Mon Tue Wed', 'Thu, March 18', 'Wed, March 24'],
  [5, 'Fri Sat Sun Mon Tue Wed Thu', 'Fri, March 19', 'Thu, March 25'],
  [6, 'Sat Sun Mon Tue Wed Thu Fri', 'Sat, March 20', 'Fri, March 26'],
])('with week start %i', (weekStart, weekdayOrder, firstDateLabel, lastDateLabel) => {
  const expectedWeekdays = weekdayOrder.split(' ');

  beforeEach(async () => {
    const app = await createTestApp({ isPro: true });
    app.stores.settings.setState({ weekStart });
    await insertTemplate(app, { name: 'Week A', kind: 'week', blocks: [{ dayOffset: weekStart }] });
    await renderApp(app);
    await openScreen('Templates');
  });

  it('orders the weekdays of the editor', async () => {
    await pressButton(/^Week A,/);

    expect(getWeekdays('radio')).toEqual(expectedWeekdays);
  });

  it('orders the target weekdays of a copy', async () => {
    await pressButton(/^Week A,/);

    await selectMenuItem(/^Copy \w+ to…/);

    expect(getWeekdays('checkbox')).toEqual(expectedWeekdays.slice(1));
  });

  it('picks the whole week of a pressed date', async () => {
    await pressButton('Apply Week A');
    await pressButton('Clear');

    await pressControl('checkbox', 'Wed, March 24');

    const pickedLabels = getLabels('checkbox', { checked: true });
    expect([pickedLabels[0], pickedLabels.at(-1)]).toEqual([firstDateLabel, lastDateLabel]);
  });
});
