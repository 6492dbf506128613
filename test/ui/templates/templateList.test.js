import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../support/createTestApp';
import { insertPlan } from '../../support/records';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';
import { getBlockTimes, getTemplateNames, insertTemplate } from '../../support/templates';

async function openTemplates(app) {
  await renderApp(app);
  await openScreen('Templates');
}

async function saveName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function selectTemplateItem(label) {
  await pressButton('More for Focus day');
  await pressButton(label);
}

describe('with Pro', () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp({ isPro: true });
  });

  it('lists a template with its block count and duration', async () => {
    await insertTemplate(app, { blocks: [{}, { start: '13:00', end: '15:30' }] });

    await openTemplates(app);

    expect(await screen.findByRole('button', { name: 'Focus day, 2 blocks · 3 h 30 min' })).toBeOnTheScreen();
  });

  it('does not offer to save a day that has no plans', async () => {
    await openTemplates(app);

    expect(
      await screen.findByRole('button', { name: 'Save this day, Tue, March 9 has no plans' }),
    ).toBeDisabled();
  });

  it('saves the selected day', async () => {
    await insertPlan(app);
    await openTemplates(app);

    await pressButton('New template');
    await pressButton(/^Save this day/);
    await saveName('Workday');

    expect(await screen.findByRole('button', { name: 'Workday, 1 block · 1 h' })).toBeOnTheScreen();
  });

  it('opens a new empty template in the editor', async () => {
    await openTemplates(app);

    await pressButton(/^Empty week/);
    await saveName('Week A');

    expect(await screen.findByRole('heading', { name: 'Week A' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Monday, No blocks yet' })).toBeChecked();
  });

  it('keeps a name that is too long and explains the limit', async () => {
    await openTemplates(app);
    await pressButton(/^Empty day/);

    await saveName('x'.repeat(41));

    expect(screen.getByRole('alert', { name: 'Use 40 characters or fewer' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));
  });

  it('renames a template', async () => {
    await insertTemplate(app);
    await openTemplates(app);

    await selectTemplateItem('Rename');
    await saveName('Late shift');

    expect(await screen.findByRole('button', { name: 'Apply Late shift' })).toBeOnTheScreen();
  });

  it('duplicates a template', async () => {
    await insertTemplate(app);
    await openTemplates(app);

    await selectTemplateItem('Duplicate');
    await pressButton('Save');

    expect(await getTemplateNames(app)).toEqual(['Focus day', 'Focus day copy']);
  });

  it("brings a deleted template back with the toast's Undo", async () => {
    await insertTemplate(app);
    await openTemplates(app);

    await selectTemplateItem('Delete template');
    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await getBlockTimes(app)).toEqual(['9:00-10:00']);
  });
});

describe('without Pro', () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp();
    await insertTemplate(app);
    await openTemplates(app);
  });

  it('shows the unlock prompt above the existing templates', async () => {
    expect(await screen.findByText('Templates are part of Pro')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply Focus day' })).toBeOnTheScreen();
  });

  it('continues to the apply sheet after a purchase', async () => {
    await pressButton('Apply Focus day');

    await pressButton('Buy Pro for $9.99');

    expect(await screen.findByRole('heading', { name: 'Apply day' })).toBeOnTheScreen();
  });

  it('does not open the editor if the paywall is dismissed', async () => {
    await pressButton(/^Focus day,/);

    await pressButton('Not now');

    expect(screen.queryByRole('button', { name: 'Back to templates' })).toBeNull();
  });

  it('deletes a template', async () => {
    await selectTemplateItem('Delete template');

    expect(await getTemplateNames(app)).toEqual([]);
  });
});
