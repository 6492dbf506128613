import { openScreen, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

async function openEditor(page, name) {
  await openScreen(page, 'Activities');
  await tapButton(page, name);
  await waitForAnimations(page);
}

defineScene('activities', { fixture: 'sample' }, (page) => openScreen(page, 'Activities'));

defineScene('activities-empty', {}, (page) => openScreen(page, 'Activities'));

defineScene('activities-extremes', { fixture: 'stress' }, (page) => openScreen(page, 'Activities'));

defineScene('activities-archived', { fixture: 'sample' }, async (page) => {
  await openScreen(page, 'Activities');
  await page.getByRole('button', { name: 'Unarchive Commute' }).scrollIntoViewIfNeeded();
});

defineScene('activities-reorder', { fixture: 'sample' }, async (page) => {
  await openScreen(page, 'Activities');
  await tapButton(page, 'Reorder');
  await tapButton(page, 'Move Meetings up');
});

defineScene('activity-editor', { fixture: 'sample' }, (page) => openEditor(page, 'Reading'));

defineScene('activity-editor-error', { fixture: 'sample' }, async (page) => {
  await openEditor(page, 'New activity');
  await page.getByRole('textbox', { name: 'Name' }).fill('meals');
  await tapButton(page, 'Save');
});

defineScene('activity-editor-archived-name', { fixture: 'sample' }, async (page) => {
  await openEditor(page, 'New activity');
  await page.getByRole('textbox', { name: 'Name' }).fill('Commute');
  await tapButton(page, 'Save');
});

defineScene('activity-custom-color', { fixture: 'sample' }, async (page) => {
  await openEditor(page, 'Reading');
  await tapButton(page, /Custom color/);
  await waitForAnimations(page);
  await page.getByRole('textbox', { name: 'Hex color' }).fill('teal');
  await tapButton(page, 'Done');
});

defineScene('activity-in-use', { fixture: 'sample' }, async (page) => {
  await openEditor(page, 'Reading');
  await tapButton(page, 'Delete');
  await page.getByRole('button', { name: 'Archive instead' }).waitFor();
});
