import { openScreen, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

const BUY_LABEL = 'Buy Pro for $9.99';

async function openPaywall(page) {
  await openScreen(page, 'Templates');
  await tapButton(page, 'Unlock Pro');
  await waitForAnimations(page);
}

async function buyPro(page) {
  await openPaywall(page);
  await tapButton(page, BUY_LABEL);
}

async function holdStoreResponses(page) {
  await page.evaluate(() => {
    window.previewServices.purchases.holdResponses();
  });
}

async function openProSettings(page) {
  await openScreen(page, 'Settings');
  await page.getByRole('button', { name: 'Restore purchases' }).scrollIntoViewIfNeeded();
}

defineScene('paywall', { fixture: 'sample' }, openPaywall);

defineScene('paywall-loading', {}, async (page) => {
  await holdStoreResponses(page);
  await openPaywall(page);
});

defineScene('paywall-buying', {}, async (page) => {
  await openPaywall(page);
  await page.getByRole('button', { name: BUY_LABEL }).waitFor();
  await holdStoreResponses(page);
  await tapButton(page, BUY_LABEL);
});

defineScene('paywall-success', { fixture: 'sample' }, async (page) => {
  await buyPro(page);
  await page.getByTestId('toast').waitFor();
});

for (const purchaseResult of ['cancelled', 'pending', 'refused']) {
  defineScene(`paywall-${purchaseResult}`, { purchaseResult }, buyPro);
}

defineScene('paywall-unavailable', { purchaseResult: 'unavailable' }, openPaywall);

defineScene('paywall-nothing-to-restore', {}, async (page) => {
  await openPaywall(page);
  await tapButton(page, 'Restore purchases');
});

defineScene('settings-pro-locked', {}, openProSettings);

defineScene('settings-pro-unlocked', { pro: '1' }, openProSettings);
