import { openScreen, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

const SAMPLE = { fixture: 'sample' };
const DENIED = { ...SAMPLE, notificationPermission: 'denied' };

function turnOnNotify(page) {
  return page.getByRole('switch', { name: 'Notify me' }).tap();
}

async function turnOnInSettings(page) {
  await openScreen(page, 'Settings');
  await turnOnNotify(page);
  await page
    .getByRole('button', { name: /^Lead time/ })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

async function turnOnInEditor(page) {
  await tapButton(page, /^Meetings, 11:00/);
  await page.getByRole('switch', { name: 'Notify me' }).waitFor();
  await waitForAnimations(page);
  await turnOnNotify(page);
  await page.getByRole('button', { name: /^Allow in system settings/ }).scrollIntoViewIfNeeded();
}

defineScene('notifications-on', { ...SAMPLE, settings: { leadMin: 5 } }, turnOnInSettings);

defineScene('notifications-denied', DENIED, turnOnInSettings);

defineScene('notifications-inexact', SAMPLE, async (page) => {
  await page.evaluate(() => (window.previewServices.notifications.canScheduleExactAlarms = false));
  await turnOnInSettings(page);
});

defineScene('notifications-lead-time', SAMPLE, async (page) => {
  await turnOnInSettings(page);
  await tapButton(page, /^Lead time/);
});

defineScene('notifications-editor-denied', DENIED, turnOnInEditor);

defineScene('notifications-saved-denied', DENIED, async (page) => {
  await turnOnInEditor(page);
  await tapButton(page, 'Save');
  await page.getByTestId('toast').waitFor();
});
