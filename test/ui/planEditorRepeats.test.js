import { screen } from '@testing-library/react-native';

import { movePlan } from '../../src/actions/gridActions';
import { getOccurrenceId } from '../../src/domain/seriesIds';
import {
  createEditorApp,
  getFieldText,
  openEditor,
  openOccurrenceEditor,
  openPlanEditor,
  typeText,
} from '../support/planEditor';
import { insertPlan, insertSeries, toMinutes } from '../support/records';
import { pressButton, pressControl } from '../support/renderApp';
import { getDailyStarts, getDate, getPlanDates } from '../support/series';

async function chooseFrequency(label) {
  await pressButton(/^Repeat/);
  await pressControl('radio', label);
}

describe('the repeat form', () => {
  it('lists the next five dates', async () => {
    await openPlanEditor({ isPro: true });

    await chooseFrequency('Monthly');

    expect(screen.getByText('Every month on the 9th')).toBeTruthy();
    expect(screen.getAllByText(/^\w{3}, (April|May|June|July|August) 9$/)).toHaveLength(4);
  });

  it('saves a preset rule', async () => {
    const app = await openPlanEditor({ isPro: true });
    await pressButton(/^Repeat/);

    await pressButton('Every 2 weeks on Tue');
    await pressButton('Done');
    await pressButton('Save');

    expect(await getPlanDates(app, 29)).toEqual([0, 14, 28].map(getDate));
  });

  it('counts the dates that are skipped for overlap', async () => {
    const app = await createEditorApp({ isPro: true });
    await Promise.all([0, 1, 30].map((dayIndex) => insertPlan(app, { date: getDate(dayIndex) })));
    await openEditor(app);

    await chooseFrequency('Daily');

    expect(await screen.findByText('2 dates in the next 90 days skipped due to overlap')).toBeTruthy();
  });

  it('warns about months without the day', async () => {
    await openPlanEditor({ isPro: true });
    await pressButton(/^Date/);
    await pressControl('checkbox', 'Wed, March 31');

    await chooseFrequency('Monthly');

    expect(screen.getByText('Months without a 31st are skipped')).toBeTruthy();
  });

  it.each([
    ['interval 0', () => typeText('Interval', '0'), 'Enter a number from 1 to 99'],
    ['interval 100', () => typeText('Interval', '100'), 'Enter a number from 1 to 99'],
    ['no weekday', () => pressControl('checkbox', 'Tuesday'), 'Choose at least one day'],
    [
      'an end date before the start',
      async () => {
        await pressControl('switch', 'End date');
        await pressButton(/^Until/);
        for (let index = 0; index < 3; index++) {
          await pressButton('Previous month');
        }
        await pressControl('checkbox', 'Mon, March 8');
      },
      'The end date can’t be before the plan’s date',
    ],
  ])('stays open with a message for %s', async (_name, enterInput, expectedMessage) => {
    await openPlanEditor({ isPro: true });
    await chooseFrequency('Weekly');

    await enterInput();
    await pressButton('Done');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeTruthy();
  });

  it('moves the weekday of an unsaved repeat with the date', async () => {
    await openPlanEditor({ isPro: true });
    await chooseFrequency('Weekly');
    await pressButton('Done');

    await pressButton(/^Date/);
    await pressControl('checkbox', 'Thu, March 11');

    expect(screen.getByText('Every week on Thu')).toBeTruthy();
  });

  it('turns a repeat off', async () => {
    const app = await openOccurrenceEditor();

    await chooseFrequency('Never');
    await pressButton('Done');
    await pressButton('Save');

    expect(await getDailyStarts(app, 2)).toEqual(['9:00', '']);
  });
});

describe('saving an occurrence', () => {
  it.each([
    ['This one', ['8:00', '9:00']],
    ['This and following', ['8:00', '8:00']],
    ['Cancel', ['9:00', '9:00']],
  ])('applies the choice "%s"', async (choice, expectedStarts) => {
    const app = await openOccurrenceEditor();

    await typeText('Start', '8');
    await pressButton('Save');
    await pressButton(choice);

    expect(await getDailyStarts(app, 2)).toEqual(expectedStarts);
  });

  it('asks for no scope if only the date changed', async () => {
    const app = await openOccurrenceEditor();

    await pressButton(/^Date/);
    await pressControl('checkbox', 'Mon, March 8');
    await pressButton('Save');

    expect(await getDailyStarts(app, 2)).toEqual(['', '9:00']);
  });

  it('resumes a locked scope after the purchase', async () => {
    const app = await openOccurrenceEditor({ isPro: false });
    await typeText('Start', '8');
    await pressButton('Save');

    await pressButton('All in series');
    await pressButton('Buy Pro for $9.99');

    expect(await getDailyStarts(app, 2)).toEqual(['8:00', '8:00']);
  });

  it('keeps the input if the paywall is dismissed', async () => {
    await openOccurrenceEditor({ isPro: false });
    await typeText('Note', 'Room 4');
    await pressButton('Save');

    await pressButton('All in series');
    await pressButton('Not now');

    expect(getFieldText('Note')).toBe('Room 4');
  });

  it('saves after the skipped dates are confirmed', async () => {
    const app = await createEditorApp({ isPro: true });
    await insertSeries(app);
    await insertPlan(app, { date: getDate(1), start: '7:00', end: '8:30' });
    await openEditor(app);
    await typeText('Start', '8');
    await pressButton('Save');
    await pressButton('All in series');

    await screen.findByRole('heading', { name: '1 date will be skipped' });
    await pressButton('Save and skip it');

    expect(await getDailyStarts(app, 3)).toEqual(['8:00', '7:00', '8:00']);
  });

  it('deletes an exception that no longer matches, on request', async () => {
    const app = await createEditorApp({ isPro: true });
    const { seriesId } = await insertSeries(app);
    await movePlan(app, getOccurrenceId(seriesId, getDate(1)), toMinutes('7:00'));
    await openEditor(app);
    await chooseFrequency('Weekly');
    await pressButton('Done');
    await pressButton('Save');

    await pressButton('This and following');
    await pressButton('Delete it');

    expect(await getPlanDates(app, 8)).toEqual([0, 7].map(getDate));
  });
});

it('deletes this and following without Pro', async () => {
  const app = await openOccurrenceEditor({ isPro: false });

  await pressButton('Delete');
  await pressButton('This and following');

  expect(await getPlanDates(app, 9)).toEqual([]);
});
