import { openScreen, tapButton } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

async function openEditor(page, name) {
  await openScreen(page, 'Activities');
  await tapButton(page, name);
}

defineScene('activities', { fixture: 'sample' }, (page) => openScreen(page, 'Activities'));

defineScene('activities-empty', {}, (page) => openScreen(page, 'Activities'));

defineScene('activities-extremes', { fixture: 'stress' }, (page) => openScreen(page, 'Activities'));

defineScene('activities-reorder', { fixture: 'sample' }, async (page) => {
  await openScreen(page, 'Activities');
  await tapButton(page, 'Reorder');
  await tapButton(page, 'Move Meetings up');
});

defineScene('activity-editor', { fixture: 'sample' }, (page) => openEditor(page, 'Reading'));

defineScene('activity-editor-error', { fixture: 'sample' }, async (page) => {
  await openEditor(page, 'New activity');
  await page.getByRole('textbox', { name: 'Name' }).fill('meals');
  await tapButton(page, /Custom color/);
  await tapButton(page, 'Save');
});

defineScene('activity-in-use', { fixture: 'sample' }, async (page) => {
  await openEditor(page, 'Reading');
  await tapButton(page, 'Delete');
  await page.getByRole('button', { name: 'Archive instead' }).waitFor();
});
