import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../support/createTestApp';
import { getPlanTimes, insertPlan } from '../../support/records';
import { openScreen, pressButton, pressControl, renderApp, selectMenuItem } from '../../support/renderApp';
import { getTemplateNames, insertTemplate } from '../../support/templates';

const TWO_BLOCKS = [{}, { start: '13:00', end: '14:00' }];

let app;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
});

async function openApplySheet(templateFields) {
  await insertTemplate(app, templateFields);
  await renderApp(app);
  await openScreen('Templates');
  await pressButton('Apply Focus day');
}

function pressDate(label) {
  return pressControl('checkbox', label);
}

function expectRefusal(message) {
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(app.stores.undo.getState().entries).toEqual([]);
}

describe('picked dates', () => {
  it('previews the added and skipped counts', async () => {
    await insertPlan(app, { date: '2027-03-19' });
    await openApplySheet({ blocks: TWO_BLOCKS });

    await pressDate('Fri, March 19');

    expect(await screen.findByLabelText('3 blocks to add')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 block skipped for overlap')).toBeOnTheScreen();
  });

  it('applies to dates in different months', async () => {
    await openApplySheet();

    await pressButton('Next month');
    await pressDate('Fri, April 2');
    await pressButton('Apply');

    expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
    expect(await getPlanTimes(app, '2027-04-02')).toEqual(['9:00-10:00']);
  });

  it('names a picked date outside the displayed month', async () => {
    await openApplySheet();

    await pressButton('Next month');

    expect(screen.getByText('1 date · Mar 9')).toBeOnTheScreen();
  });

  it('marks the dates that have plans', async () => {
    await insertPlan(app, { date: '2027-03-19' });
    await openApplySheet();

    expect(await screen.findByHintText('Has plans')).toHaveAccessibleName('Fri, March 19');
  });

  it('picks whole weeks for a week template', async () => {
    await openApplySheet({ kind: 'week' });

    await pressDate('Wed, March 24');

    expect(screen.getByRole('checkbox', { name: 'Sun, March 28' })).toBeChecked();
    expect(screen.getByText('2 weeks · Mar 8 – Mar 28')).toBeOnTheScreen();
  });

  it('reports skipped blocks', async () => {
    await insertPlan(app, { start: '8:00', end: '18:00' });
    await openApplySheet({ blocks: [...TWO_BLOCKS, { start: '20:00', end: '21:00' }] });

    await pressButton('Apply');

    expect(await screen.findByText('2 blocks skipped due to overlap')).toBeOnTheScreen();
  });

  it('offers no Undo if every block was skipped', async () => {
    await openApplySheet();
    await pressButton('Apply');

    await pressButton('Apply Focus day');
    await pressButton('Apply');

    expect(await screen.findByText('1 block skipped due to overlap')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('refuses an empty selection', async () => {
    await openApplySheet();

    await pressButton('Clear');
    await pressButton('Apply');

    expectRefusal('Pick at least one date');
  });

  it('refuses an empty template', async () => {
    await openApplySheet({ blocks: [] });

    await pressButton('Apply');

    expectRefusal('There are no blocks to apply. Add some first.');
  });

  it('keeps the selection through a paywall that follows a refund', async () => {
    await openApplySheet();
    await pressDate('Fri, March 19');
    app.services.purchases.refundPurchase();
    await act(async () => app.tasks.purchaseMonitor.start());

    await pressButton('Apply');
    await pressButton('Buy Pro for $9.99');

    expect(await screen.findByText('2 blocks added')).toBeOnTheScreen();
  });
});

describe('until a date', () => {
  beforeEach(async () => {
    await openApplySheet();
    await pressControl('radio', 'Until a date');
  });

  it('applies to every second week', async () => {
    await pressButton('Increase interval');
    await pressControl('radio', '12 weeks');
    await pressButton('Apply');

    expect(await screen.findByText('6 blocks added')).toBeOnTheScreen();
  });

  it('lists the weeks that receive the template', async () => {
    await openApplySheet({ kind: 'week' });
    await pressControl('radio', 'Until a date');

    await pressButton('Increase interval');

    expect(screen.getByText('2 times: Mar 8 · Mar 22')).toBeOnTheScreen();
  });

  it.each(['0', '100', 'two', ''])('refuses the interval %j', async (text) => {
    fireEvent.changeText(screen.getByLabelText('Interval'), text);

    await pressButton('Apply');

    expectRefusal('Enter a number from 1 to 99');
  });

  it('refuses an end date before the start', async () => {
    await pressButton(/^Until,/);
    await pressButton('Previous month');
    await pressDate('Mon, March 8');

    await pressButton('Apply');

    expectRefusal('The end date can’t be before the start');
  });

  it('refuses a range over two years', async () => {
    await pressButton(/^Until,/);
    const nextMonthButton = screen.getByRole('button', { name: 'Next month' });
    for (let monthIndex = 0; monthIndex < 23; monthIndex++) {
      fireEvent.press(nextMonthButton);
    }
    await pressDate('Sat, Mar 10, 2029');

    await pressButton('Apply');

    expectRefusal('Choose dates within 2 years of each other');
  });
});

describe('Day and Week menus', () => {
  beforeEach(() => insertPlan(app));

  it('copies the day', async () => {
    await renderApp(app);

    await selectMenuItem('Copy day to…');
    await pressDate('Fri, March 19');
    await pressButton('Copy');

    expect(await getPlanTimes(app, '2027-03-19')).toEqual(['9:00-10:00']);
  });

  it('copies the week', async () => {
    await renderApp(app);
    await openScreen('Week');

    await selectMenuItem('Copy week to…');
    await pressDate('Fri, March 19');
    await pressButton('Copy');

    expect(await getPlanTimes(app, '2027-03-16')).toEqual(['9:00-10:00']);
  });

  it('starts a repeated copy one interval after its source', async () => {
    await renderApp(app);
    await selectMenuItem('Copy day to…');

    await pressControl('radio', 'Until a date');
    await pressButton('Increase interval');
    await pressButton('Copy');

    expect(await getPlanTimes(app, '2027-03-16')).toEqual([]);
    expect(await getPlanTimes(app, '2027-03-23')).toEqual(['9:00-10:00']);
  });

  it('keeps a picked start date when the interval changes', async () => {
    await renderApp(app);
    await selectMenuItem('Copy day to…');
    await pressControl('radio', 'Until a date');
    await pressButton(/^From,/);
    await pressDate('Fri, March 19');

    await pressButton('Increase interval');

    expect(screen.getByRole('button', { name: 'From, Fri, March 19' })).toBeOnTheScreen();
  });

  it('previews the part of an overnight plan after midnight', async () => {
    const { activityId } = await insertPlan(app, { start: '22:00', end: '24:00' });
    await insertPlan(app, { activityId, date: '2027-03-10', start: '0:00', end: '6:00' });
    await renderApp(app);

    await selectMenuItem('Copy day to…');

    expect(await screen.findByText(/continues until 6:00 the next day$/)).toBeOnTheScreen();
    expect(screen.getByText('3 blocks · 9 h')).toBeOnTheScreen();
  });

  it('proposes the weekday as the name of a saved day', async () => {
    await renderApp(app);

    await selectMenuItem('Save as template');
    await pressButton('Save');

    expect(await getTemplateNames(app)).toEqual(['Tuesday']);
  });

  it('applies a chosen template to the displayed date', async () => {
    await insertTemplate(app);
    await renderApp(app);
    await pressButton('Next day');

    await selectMenuItem('Apply template');
    await pressButton(/^Focus day,/);
    await pressButton('Apply');

    expect(await getPlanTimes(app, '2027-03-10')).toEqual(['9:00-10:00']);
  });

  it('offers no week template for a day', async () => {
    await insertTemplate(app, { kind: 'week' });
    await renderApp(app);

    await selectMenuItem('Apply template');

    expect(await screen.findByText('No day templates yet')).toBeOnTheScreen();
  });
});
