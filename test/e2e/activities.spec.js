import {
  expect,
  openPreview,
  openScreen,
  tapButton,
  test,
  waitForAnimations,
} from '../support/browser/preview';
import { createFinger, dragFinger, getCenter, LONG_PRESS_HOLD_MS } from '../support/browser/touch';

test('dragging a handle reorders the palette', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await openScreen(page, 'Activities');
  const handle = await getCenter(page.getByTestId('reorder-handle').first());

  const finger = await createFinger(page);
  await finger.press(handle);
  await page.waitForTimeout(LONG_PRESS_HOLD_MS);
  await finger.moveTo({ ...handle, y: handle.y + 130 });
  await page.waitForTimeout(LONG_PRESS_HOLD_MS);
  await finger.release();
  await expect(page.getByRole('button', { name: 'Undo last change' })).toBeEnabled();
  await openScreen(page, 'Day');

  await expect(page.getByRole('button', { name: /^(Deep work|Meetings|Meals)$/ })).toHaveText([
    /Meetings$/,
    /Meals$/,
    /Deep work$/,
  ]);
});

test('a long press on a palette item opens its editor', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  const item = await getCenter(page.getByRole('button', { name: 'Meals', exact: true }));

  const finger = await createFinger(page);
  await finger.press(item);
  await page.getByRole('dialog').waitFor();
  await finger.release();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Meals');
});

test('the color picker sets a custom color by touch', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await openScreen(page, 'Activities');
  await tapButton(page, 'Reading');
  await tapButton(page, /Custom color/);
  const hexField = page.getByRole('textbox', { name: 'Hex color' });
  await waitForAnimations(page);
  const { y } = await getCenter(hexField);

  await dragFinger(page, { x: 200, y: y + 120 }, { x: 100, y: y + 120 });

  await expect(hexField).not.toHaveValue('#B09DFB');
});

test('a downward drag in the color picker changes the color and keeps the sheet open', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await openScreen(page, 'Activities');
  await tapButton(page, 'Reading');
  await waitForAnimations(page);
  await tapButton(page, /Custom color/);
  await waitForAnimations(page);
  const hexField = page.getByRole('textbox', { name: 'Hex color' });
  const { y } = await getCenter(hexField);

  await dragFinger(page, { x: 200, y: y + 80 }, { x: 200, y: y + 250 });
  await waitForAnimations(page);

  await expect(hexField).not.toHaveValue('#B09DFB');
  await expect(page.getByText('Discard your changes?')).toBeHidden();
});
