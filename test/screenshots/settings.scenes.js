import { openScreen, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

defineScene('settings', { fixture: 'sample' }, (page) => openScreen(page, 'Settings'));

defineScene('settings-about', { fixture: 'sample' }, async (page) => {
  await openScreen(page, 'Settings');
  await page.getByText('Set in Inter').scrollIntoViewIfNeeded();
});

defineScene('settings-visible-hours', { fixture: 'sample' }, async (page) => {
  await openScreen(page, 'Settings');
  await tapButton(page, /Visible hours/);
  await waitForAnimations(page);
  await page.getByRole('radio', { name: /^Start 7(:00| AM)/ }).tap();
  await page.getByRole('radio', { name: /^End (22:00|10 PM)/ }).tap();
});
