import { fireEvent, screen } from '@testing-library/react-native';

import { getDatePlans } from '../../src/database/planQueries';
import { createTestApp, TODAY } from '../support/createTestApp';
import {
  createEditorApp,
  getFieldText,
  isEditorOpen,
  openEditor,
  openPlanEditor,
  typeText,
} from '../support/planEditor';
import { getPlanTimes, insertActivity, insertPlan } from '../support/records';
import { pressButton, pressControl, renderApp, selectMenuItem } from '../support/renderApp';
import { getDailyStarts, getDate } from '../support/series';

describe('editing a plan', () => {
  it('saves typed times and closes', async () => {
    const app = await openPlanEditor();

    await typeText('Start', '907');
    await typeText('End', '1.15 pm');
    await pressButton('Save');

    expect(await getPlanTimes(app)).toEqual(['9:07-13:15']);
    expect(isEditorOpen()).toBe(false);
  });

  it('steps from the typed time', async () => {
    await openPlanEditor();

    await typeText('End', '11');
    await pressButton('End later');

    expect(getFieldText('End')).toBe('11:15');
  });

  it('saves a picked date', async () => {
    const app = await openPlanEditor();

    await pressButton(/^Date/);
    await pressControl('checkbox', 'Thu, March 11');
    await pressButton('Save');

    expect(await getDailyStarts(app, 3)).toEqual(['', '', '9:00']);
    expect(screen.getByText('Saved for Thu, March 11')).toBeTruthy();
  });

  it('opens the picked date from the toast', async () => {
    const app = await openPlanEditor();
    await pressButton(/^Date/);
    await pressControl('checkbox', 'Thu, March 11');
    await pressButton('Save');

    await pressButton('Show');

    expect(app.stores.view.getState().selectedDate).toBe('2027-03-11');
  });

  it('selects an activity that is created from the form', async () => {
    await openPlanEditor();

    await pressButton('New activity');
    await typeText('Name', 'Piano');
    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Piano' })).toBeChecked();
  });

  it('stores nothing on Cancel', async () => {
    const app = await openPlanEditor();

    await typeText('End', '12');
    await pressButton('Cancel');

    expect(await getPlanTimes(app)).toEqual(['9:00-10:00']);
  });

  it.each([
    ['Start', 'soon', 'Enter a start time like 9:30 or 1745'],
    ['End', '25:00', 'Enter an end time like 9:30 or 1745'],
    ['End', '12:30', 'Overlaps another plan'],
    ['Note', 'x'.repeat(501), 'Use 500 characters or fewer'],
  ])('keeps bad input %# in the field %s and shows its message', async (label, text, expectedMessage) => {
    const app = await createEditorApp();
    const plans = [await insertPlan(app), await insertPlan(app, { start: '12:00', end: '13:00' })];
    await openEditor(app);

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeTruthy();
    expect(getFieldText(label)).toBe(text);
    expect(await getDatePlans(app.database, TODAY)).toEqual(plans);
  });

  it('lists the plan that the input overlaps', async () => {
    const app = await createEditorApp();
    await insertPlan(app);
    await insertPlan(app, { start: '12:00', end: '13:00' });
    await insertPlan(app, { start: '15:00', end: '16:00' });
    await openEditor(app);

    await typeText('End', '12:30');
    await pressButton('Save');

    expect(await screen.findByLabelText(/^Overlaps /)).toHaveAccessibleName(
      'Overlaps Deep work, 12:00 to 13:00',
    );
  });

  // On a phone, Save dismisses the keyboard, and the field's blur event arrives after the press.
  it.each(['Start', 'End'])(
    'keeps the message of an invalid %s when the field loses focus',
    async (label) => {
      await openPlanEditor();
      await typeText(label, 'soon');
      await pressButton('Save');

      fireEvent(screen.getByLabelText(label), 'blur');

      expect(screen.getByRole('alert', { name: /time like/ })).toBeTruthy();
    },
  );

  it('keeps the input after a failed write', async () => {
    const app = await openPlanEditor();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    app.services.databaseFile.failWrites();

    await typeText('Note', 'Draft');
    await pressButton('Save');
    warn.mockRestore();

    expect(screen.getByRole('alert', { name: /^Couldn’t save/ })).toBeTruthy();
    expect(getFieldText('Note')).toBe('Draft');
  });
});

describe('a new plan', () => {
  async function addPlan(app) {
    await renderApp(app);
    await selectMenuItem('Add plan');
    await pressButton('Save');
    return (await getDatePlans(app.database, TODAY))[0];
  }

  it('takes the activity that is selected in the palette', async () => {
    const app = await createEditorApp();
    const reading = await insertActivity(app, { name: 'Reading', sortIndex: 1 });
    app.stores.view.setState({ selectedActivityId: reading.id });

    expect((await addPlan(app)).activityId).toBe(reading.id);
  });

  it('takes the first active activity if none is selected', async () => {
    const app = await createEditorApp();
    await insertActivity(app, { name: 'Commute', sortIndex: -1, archived: true });

    expect((await addPlan(app)).activityId).toBe('activity');
  });

  it('takes notifyByDefault', async () => {
    const app = await createEditorApp({ settings: { notifyByDefault: true } });

    expect((await addPlan(app)).notify).toBe(true);
  });

  it('opens the activity editor first if no activity exists', async () => {
    await renderApp(await createTestApp());
    await selectMenuItem('Add plan');

    await typeText('Name', 'Piano');
    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Piano' })).toBeChecked();
  });

  it('does not open the form if the first activity is cancelled', async () => {
    await renderApp(await createTestApp());
    await selectMenuItem('Add plan');

    await pressButton('Cancel');

    expect(isEditorOpen()).toBe(false);
  });
});

describe('Ends next day', () => {
  async function saveOvernight() {
    await typeText('Start', '23');
    await typeText('End', '7');
    await pressButton('Save');
    await pressButton('Ends next day');
  }

  it('saves two plans', async () => {
    const app = await openPlanEditor();

    await saveOvernight();

    expect(await getDailyStarts(app, 2)).toEqual(['23:00', '0:00']);
  });

  it('is still offered after another field changes', async () => {
    await openPlanEditor();
    await typeText('End', '6');
    await pressButton('Save');

    await typeText('Note', 'Ward 4');

    expect(screen.getByRole('button', { name: 'Ends next day' })).toBeTruthy();
  });

  it('names the date of an overlap', async () => {
    const app = await createEditorApp();
    await insertPlan(app);
    await insertPlan(app, { date: getDate(1), start: '6:00' });
    await openEditor(app);

    await saveOvernight();

    expect(screen.getByRole('alert', { name: 'Overlaps another plan on Wed, March 10' })).toBeTruthy();
  });

  it('is not offered for an end equal to the start', async () => {
    await openPlanEditor();

    await typeText('End', '9');
    await pressButton('Save');

    expect(screen.queryByRole('button', { name: 'Ends next day' })).toBeNull();
  });

  it('shows the end of the continuation in the editor of the first part', async () => {
    await openPlanEditor();
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');

    expect(screen.getByText('Continues until 7:00')).toBeTruthy();
  });

  it.each([
    ['Move both parts', ['', '', '23:00', '0:00']],
    ['Move only the first part', ['', '0:00', '23:00', '']],
  ])('changes its date according to the choice "%s"', async (choice, expectedStarts) => {
    const app = await openPlanEditor();
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');
    await pressButton(/^Date/);
    await pressControl('checkbox', 'Thu, March 11');
    await pressButton('Save');
    await pressButton(choice);

    expect(await getDailyStarts(app, 4)).toEqual(expectedStarts);
  });

  it.each([
    ['Change both parts', ['23:00', '0:00 23:00', '0:00 23:00']],
    ['Change only the first part', ['23:00', '0:00 23:00', '23:00']],
  ])('repeats according to the choice "%s"', async (choice, expectedStarts) => {
    const app = await openPlanEditor({ isPro: true });
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');
    await pressButton(/^Repeat/);
    await pressControl('radio', 'Daily');
    await pressButton('Done');
    await pressButton('Save');
    await pressButton(choice);

    expect(await getDailyStarts(app, 3)).toEqual(expectedStarts);
  });

  it('changes the activity of both parts', async () => {
    const app = await createEditorApp();
    const sleep = await insertActivity(app, { name: 'Sleep', sortIndex: 1 });
    await insertPlan(app);
    await openEditor(app);
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');
    await pressControl('radio', 'Sleep');
    await pressButton('Save');
    await pressButton('Change both parts');

    expect(await getDatePlans(app.database, getDate(1))).toMatchObject([{ activityId: sleep.id }]);
  });

  it('saves a new end of an overnight plan without the error', async () => {
    const app = await openPlanEditor();
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');
    await typeText('End', '8');
    await pressButton('Save');

    expect(await getPlanTimes(app, getDate(1))).toEqual(['0:00-8:00']);
  });

  it.each([
    ['Delete it', ['23:00', '']],
    ['Keep it', ['23:00', '0:00']],
  ])('ends before midnight according to the choice "%s"', async (choice, expectedStarts) => {
    const app = await openPlanEditor();
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');
    await typeText('End', '23:30');
    await pressButton('Save');
    await pressButton(choice);

    expect(await getDailyStarts(app, 2)).toEqual(expectedStarts);
  });

  it('ends the repeat of both parts', async () => {
    const app = await openPlanEditor({ isPro: true });
    await pressButton(/^Repeat/);
    await pressControl('radio', 'Daily');
    await pressButton('Done');
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');
    await pressButton(/^Repeat/);
    await pressControl('radio', 'Never');
    await pressButton('Done');
    await pressButton('Save');
    await pressButton('Change both parts');

    expect(await getDailyStarts(app, 3)).toEqual(['23:00', '0:00', '']);
  });

  it.each([
    ['Delete both parts', ['', '']],
    ['Delete only the first part', ['', '0:00']],
  ])('is deleted according to the choice "%s"', async (choice, expectedStarts) => {
    const app = await openPlanEditor();
    await saveOvernight();

    await pressButton('Deep work, 23:00 to 24:00');
    await pressButton('Delete');
    await pressButton(choice);

    expect(await getDailyStarts(app, 2)).toEqual(expectedStarts);
  });
});

describe('the commands', () => {
  it('deletes the plan', async () => {
    const app = await openPlanEditor();

    await pressButton('Delete');

    expect(await getPlanTimes(app)).toEqual([]);
    expect(screen.getByText('Plan deleted')).toBeTruthy();
  });

  it('duplicates the plan', async () => {
    const app = await openPlanEditor();

    await pressButton('Duplicate');

    expect(await getPlanTimes(app)).toEqual(['9:00-10:00', '10:00-11:00']);
  });

  it('disables Duplicate while there is unsaved input', async () => {
    await openPlanEditor();

    await typeText('Note', 'Draft');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeDisabled();
  });

  it('splits the plan at the typed time', async () => {
    const app = await openPlanEditor();

    await pressButton('Split');
    await typeText('Split at', '920');
    await pressButton('Split');

    expect(await getPlanTimes(app)).toEqual(['9:00-9:20', '9:20-10:00']);
    expect(isEditorOpen()).toBe(false);
  });

  it('names the valid range for a split outside the plan', async () => {
    await openPlanEditor();

    await pressButton('Split');
    await typeText('Split at', '11');
    await pressButton('Split');

    expect(screen.getByRole('alert', { name: 'Choose a time between 9:00 and 10:00' })).toBeTruthy();
  });

  it('replaces the editor with Running late', async () => {
    await openPlanEditor();

    await pressButton('Running late');

    expect(screen.getByRole('heading', { name: 'Running late' })).toBeTruthy();
    expect(isEditorOpen()).toBe(false);
  });
});
