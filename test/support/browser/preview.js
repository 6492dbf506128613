import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, extended to fail on any console error or uncaught exception in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Opens the preview on Tuesday 2027-03-09 at 10:25. `settings` is an object; other parameters are strings. */
export async function openPreview(page, { settings, ...parameters } = {}) {
  const query = new URLSearchParams({ now: '2027-03-09T10:25', ...parameters });
  if (settings) {
    query.set('settings', JSON.stringify(settings));
  }
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor({ timeout: 45_000 });
}

/** Opens a screen by its title in the drawer, on a phone or a tablet. */
export async function openScreen(page, title) {
  const drawerButton = page.getByRole('button', { name: 'Open navigation' });
  const hasOverlayDrawer = await drawerButton.isVisible();
  if (hasOverlayDrawer) {
    await drawerButton.tap();
  }
  await page.getByRole('tab', { name: title }).tap();
  await waitForAnimations(page);
}

/** Taps the visible button whose accessible name is `name`, a string or a regular expression. */
export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

export async function selectMenuItem(page, name) {
  await tapButton(page, 'More');
  await tapButton(page, name);
}

/** One transition can start another, so this waits until a whole interval has passed without any. */
export async function waitForAnimations(page) {
  let animationCount;
  do {
    await page.waitForTimeout(250);
    animationCount = await page.evaluate(async () => {
      const animations = document
        .getAnimations()
        .filter(
          ({ playState, effect }) => playState === 'running' && effect.getTiming().iterations !== Infinity,
        );
      await Promise.allSettled(animations.map(({ finished }) => finished));
      return animations.length;
    });
  } while (animationCount > 0);
}
