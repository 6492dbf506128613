import { expect, openPreview, tapButton, test, waitForAnimations } from '../support/browser/preview';
import { createFinger } from '../support/browser/touch';

test('a sheet with unsaved input keeps its height after a quick downward swipe', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await tapButton(page, /^Meetings, 11:00/);
  await waitForAnimations(page);
  await tapButton(page, 'End later');
  await waitForAnimations(page);
  const sheet = page.locator('[role="dialog"]').first();
  const { y } = await sheet.boundingBox();
  // The sheet ignores a swipe in the first 500 ms after it opens.
  const startMs = Date.now() + 1000;
  const finger = await createFinger(page);

  // The sheet computes the swipe's velocity from `Date`.
  await page.clock.setFixedTime(startMs);
  await finger.press({ x: 110, y: y + 30 });
  await finger.dispatchTouch('touchMove', [{ x: 110, y: y + 42 }]);
  await page.clock.setFixedTime(startMs + 12);
  await finger.release();
  await waitForAnimations(page);

  expect((await sheet.boundingBox()).y).toBe(y);
});
