import {
  expect,
  openPreview,
  openScreen,
  tapButton,
  test,
  waitForAnimations,
} from '../support/browser/preview';

const MIN_TARGET_SIZE = 44;

/** Runs in the page. Lists the controls of the top sheet, or else of the screen, that are smaller than `minSize`. */
function listSmallTargets(minSize) {
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
  const roles = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role="${role}"]`)].join();
  // Blocks and the Week view's columns are grid cells, which are exempt.
  const exemptSelector = '[data-testid="time-grid"], [data-testid="week-grid"], [inert]';
  return [...root.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest(exemptSelector))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      (element) =>
        `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}x${element.offsetHeight}`,
    );
}

const SCREENS = [
  { title: 'Day', buttons: ['Next day'] },
  { title: 'Day', buttons: ['More'] },
  { title: 'Day', buttons: [/choose date/] },
  { title: 'Day', buttons: [/^Deep work, 9:00/] },
  { title: 'Day', buttons: [/^Deep work, 9:00/, /^Repeat/] },
  { title: 'Day', buttons: ['More', 'Running late'] },
  { title: 'Day', buttons: ['+ Activity'] },
  { title: 'Week', buttons: [] },
  { title: 'Month', buttons: [] },
  { title: 'Year', buttons: [] },
  { title: 'Activities', buttons: ['Reorder'] },
  { title: 'Templates', buttons: [] },
  { title: 'Templates', buttons: [/^Regular week,/] },
  { title: 'Templates', buttons: ['Apply Focus day'] },
  { title: 'Settings', buttons: [] },
];

/** The narrowest width of each of the two phone layouts, and a common phone. */
const WIDTHS = [320, 360, 390];

for (const { title, buttons } of SCREENS) {
  test(`touch targets are 44 points in ${[title, ...buttons].join(' > ')}`, async ({ page }) => {
    await openPreview(page, { fixture: 'sample', pro: '1' });
    await openScreen(page, title);
    for (const name of buttons) {
      await tapButton(page, name);
      await waitForAnimations(page);
    }

    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: 700 });
      await waitForAnimations(page);

      expect(await page.evaluate(listSmallTargets, MIN_TARGET_SIZE), `width ${width}`).toEqual([]);
    }
  });
}
