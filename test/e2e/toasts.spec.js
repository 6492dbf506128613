import {
  expect,
  openPreview,
  selectMenuItem,
  tapButton,
  test,
  waitForAnimations,
} from '../support/browser/preview';
import { getCenter, scrollGridTo } from '../support/browser/touch';

test('a double tap on Undo paints no plan beneath the toast', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await tapButton(page, 'Deep work');
  await scrollGridTo(page, '22:00');
  await selectMenuItem(page, 'Clear day');
  await waitForAnimations(page);
  const { x, y } = await getCenter(page.getByRole('button', { name: 'Undo', exact: true }));

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await waitForAnimations(page);

  await expect(page.getByText('7 h 45 min planned')).toBeVisible();
});
