import { selectMenuItem, tapButton, waitForAnimations } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';

const SAMPLE = { fixture: 'sample' };

async function openSheet(page) {
  await selectMenuItem(page, 'Running late');
  await page.getByLabel('Delay in minutes').waitFor();
  await waitForAnimations(page);
}

async function enterDelay(page, delayText) {
  await openSheet(page);
  await page.getByLabel('Delay in minutes').fill(delayText);
}

function pinPlan(page, name) {
  return page.getByRole('switch', { name: `Keep fixed: ${name}` }).tap();
}

defineScene('running-late', SAMPLE, async (page) => {
  await openSheet(page);
  await page.getByRole('radio', { name: '40 minutes' }).tap();
});

defineScene('running-late-shortened', SAMPLE, async (page) => {
  await enterDelay(page, '50');
  await pinPlan(page, 'Meals');
});

defineScene('running-late-no-time-left', SAMPLE, async (page) => {
  await enterDelay(page, '90');
  await pinPlan(page, 'Meals');
});

defineScene('running-late-invalid-delay', SAMPLE, (page) => enterDelay(page, '1.5'));

defineScene('running-late-first-plan', SAMPLE, async (page) => {
  await openSheet(page);
  await tapButton(page, /^From/);
});

defineScene('running-late-long-names', { fixture: 'stress', now: '2027-03-09T07:10' }, async (page) => {
  await enterDelay(page, '20');
  await pinPlan(page, '16');
});

defineScene('running-late-applied', SAMPLE, async (page) => {
  await enterDelay(page, '40');
  await tapButton(page, 'Apply');
  await page.getByTestId('toast').waitFor();
});
