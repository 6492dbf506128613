import { openScreen } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

const EXPECTED_TEXT_BY_STATUS = {
  available: 'Up to date',
  slow: /Syncing · [1-9]/,
  offline: 'You’re offline',
  signedOut: 'Not signed in to the cloud storage',
  full: 'iCloud storage is full',
  accountChanged: 'Your iCloud account changed',
  erased: 'Your iCloud data was erased',
  updateNeeded: 'Update needed',
};

function scrollToSection(page) {
  return page
    .getByRole('heading', { name: 'Sync', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

defineScene('sync-off', { fixture: 'sample' }, async (page) => {
  await openScreen(page, 'Settings');
  await scrollToSection(page);
});

for (const [syncStatus, expectedText] of Object.entries(EXPECTED_TEXT_BY_STATUS)) {
  defineScene(`sync-${syncStatus}`, { fixture: 'sample', syncStatus }, async (page) => {
    await openScreen(page, 'Settings');
    await page.getByRole('switch', { name: /^Sync with iCloud/ }).tap();
    await page.getByText(expectedText).waitFor();
    await scrollToSection(page);
  });
}

defineScene('sync-alert-badge', { fixture: 'sample', syncStatus: 'full' }, async (page) => {
  await openScreen(page, 'Settings');
  await page.getByRole('switch', { name: /^Sync with iCloud/ }).tap();
  await page.getByText(EXPECTED_TEXT_BY_STATUS.full).waitFor();
  await openScreen(page, 'Day');
  await openScreen(page, 'Settings');
});
