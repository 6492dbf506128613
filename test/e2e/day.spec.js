import { expect, openPreview, tapButton, test, waitForAnimations } from '../support/browser/preview';
import {
  createFinger,
  dragFinger,
  getCenter,
  getGridPoint,
  LONG_PRESS_HOLD_MS,
  scrollGridTo,
  swipeFinger,
} from '../support/browser/touch';

const getBlock = (page, name) => page.getByRole('button', { name, exact: true });
const getScrollTop = (page) => page.getByTestId('time-grid-scroll').evaluate((element) => element.scrollTop);
const listBlockLabels = (page) =>
  page
    .getByTestId('time-grid')
    .getByRole('button')
    .evaluateAll((blocks) => blocks.map((block) => block.ariaLabel));

async function openWithActivity(page) {
  await openPreview(page);
  await tapButton(page, 'Deep work');
  await tapButton(page, 'Got it');
}

async function paintRange(page, from, to) {
  await dragFinger(page, await getGridPoint(page, from), await getGridPoint(page, to));
  await expect(page.getByTestId('drag-preview')).toBeHidden();
}

async function liftBlock(page, time) {
  const finger = await createFinger(page);
  await finger.press(await getGridPoint(page, time));
  await page.getByTestId('drag-preview').waitFor();
  return finger;
}

async function moveBlock(page, from, to) {
  const finger = await liftBlock(page, from);
  await finger.moveTo(await getGridPoint(page, to));
  await finger.release();
}

test('check 1: a fresh install shows an empty day and "+ Activity"', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByText('Nothing planned yet').first()).toBeVisible();
  await expect(page.getByRole('button', { name: '+ Activity' })).toBeVisible();
});

test('check 2: a new activity paints 9:05 to 10:20 as 9:00 to 10:15', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, '+ Activity');
  await page.getByRole('textbox', { name: 'Name' }).fill('Deep work');
  await page.getByRole('radio', { name: 'Coral' }).tap();
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await paintRange(page, '9:05', '10:20');

  await expect(getBlock(page, 'Deep work, 9:00 to 10:15')).toHaveCSS(
    'background-color',
    'rgb(255, 146, 125)',
  );
});

test('check 3: a long press and drag moves a plan to 13:00', async ({ page }) => {
  await openWithActivity(page);
  await paintRange(page, '9:05', '10:00');

  await moveBlock(page, '9:30', '13:30');

  await expect.poll(() => listBlockLabels(page)).toEqual(['Deep work, 13:00 to 14:00']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('check 4: adjacent plans stay separate after a reload', async ({ page }) => {
  await openWithActivity(page);
  await paintRange(page, '9:05', '10:00');
  await paintRange(page, '10:10', '11:00');
  await expect(getBlock(page, 'Deep work, 10:00 to 11:00')).toBeVisible();

  // The preview's database saves on a timer.
  await page.waitForTimeout(1000);
  await openPreview(page);

  await expect
    .poll(() => listBlockLabels(page))
    .toEqual(['Deep work, 9:00 to 10:00', 'Deep work, 10:00 to 11:00']);
});

test('check 5: a move onto another plan is refused', async ({ page }) => {
  await openWithActivity(page);
  await paintRange(page, '9:05', '10:00');
  await paintRange(page, '10:35', '11:00');

  await moveBlock(page, '9:30', '10:45');

  await expect(page.getByText('Overlaps another plan')).toBeVisible();
  expect(await listBlockLabels(page)).toEqual(['Deep work, 9:00 to 10:00', 'Deep work, 10:30 to 11:00']);
});

test('a tap that paints one step does not open the editor', async ({ page }) => {
  await openWithActivity(page);

  for (const hour of [9, 10, 11, 12, 13]) {
    const { x, y } = await getGridPoint(page, `${hour}:07`);
    await page.touchscreen.tap(x, y);
    await waitForAnimations(page);
  }

  expect(await listBlockLabels(page)).toHaveLength(5);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const [inputName, pressBlock] of [
  ['a tap', (block) => block.tap()],
  ['a mouse click', (block) => block.click()],
  ['the Enter key', (block) => block.press('Enter')],
]) {
  test(`${inputName} on a block opens its editor`, async ({ page }) => {
    await openPreview(page, { fixture: 'sample' });

    await pressBlock(getBlock(page, 'Meetings, 11:00 to 11:45'));

    await waitForAnimations(page);
    await expect(page.getByRole('textbox', { name: 'Start' })).toHaveValue('11:00');
  });
}

test('a tap on the time axis creates nothing', async ({ page }) => {
  await openWithActivity(page);
  const { y } = await getGridPoint(page, '10:07');

  await page.touchscreen.tap(25, y);

  await page.waitForTimeout(LONG_PRESS_HOLD_MS);
  expect(await listBlockLabels(page)).toEqual([]);
});

test('a swipe over a block leaves no highlight', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });

  await swipeFinger(page, await getCenter(getBlock(page, 'Deep work, 9:00 to 11:00')), -80);

  await expect(page.getByTestId('press-highlight')).toBeHidden();
});

test('an activity that is deselected and selected again still paints', async ({ page }) => {
  await openWithActivity(page);
  const chip = page.getByRole('button', { name: 'Deep work', exact: true });
  await chip.tap();
  await chip.tap();

  await paintRange(page, '9:05', '10:00');

  await expect.poll(() => listBlockLabels(page)).toEqual(['Deep work, 9:00 to 10:00']);
});

test('today opens scrolled to the current time', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', now: '2027-03-09T20:00' });

  await expect(page.getByTestId('now-line')).toBeInViewport();
});

function resumeAt(page, localTime) {
  return page.evaluate((time) => {
    const { clock, device } = window.previewServices;
    clock.getNowMs = () => new Date(time).getTime();
    device.emitForeground();
  }, localTime);
}

test('a resume after hours scrolls to the current time', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', now: '2027-03-09T07:00' });
  await page.getByTestId('now-line').waitFor();

  await resumeAt(page, '2027-03-09T22:00');

  await expect(page.getByText('22:00', { exact: true })).toBeInViewport();
});

test('a resume after minutes keeps the scroll position', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', now: '2027-03-09T07:00' });
  await scrollGridTo(page, '15:00');
  const scrollTop = await getScrollTop(page);

  await resumeAt(page, '2027-03-09T07:20');

  await page.getByText('7:20', { exact: true }).waitFor();
  expect(await getScrollTop(page)).toBe(scrollTop);
});

test('20 swipes over blocks and the time axis scroll and change nothing', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await tapButton(page, 'Deep work');
  const initialLabels = await listBlockLabels(page);
  const scrollTops = new Set();

  for (let index = 0; index < 20; index++) {
    await page.getByTestId('time-grid-scroll').evaluate((element) => element.scrollTo(0, 100));
    const blockCenter = await getCenter(getBlock(page, 'Deep work, 9:00 to 11:00'));
    const from = index % 2 === 0 ? blockCenter : { x: 25, y: blockCenter.y };
    await swipeFinger(page, from, index % 4 < 2 ? -80 : 80);
    scrollTops.add(await getScrollTop(page));
  }

  expect(scrollTops.has(100)).toBe(false);
  expect(await listBlockLabels(page)).toEqual(initialLabels);
  await expect(page.getByRole('button', { name: 'Undo last change' })).toBeDisabled();
});

test('a resize handle stops at the neighbor', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await (await liftBlock(page, '11:20')).release();

  const handle = await getCenter(page.getByTestId('resize-end-handle'));
  await dragFinger(page, handle, { ...handle, y: handle.y + 150 });

  await expect(getBlock(page, 'Meetings, 11:00 to 12:15')).toBeVisible();
});

test('a drag at the bottom edge scrolls and extends the plan', async ({ page }) => {
  await openWithActivity(page);
  const viewport = await page.getByTestId('time-grid-scroll').boundingBox();
  const finger = await createFinger(page);

  await finger.press(await getGridPoint(page, '13:05'));
  await finger.moveTo({ x: 200, y: viewport.y + viewport.height - 5 });
  await expect(page.getByTestId('drag-preview')).toContainText('13:00 – 24:00');
  await finger.release();

  await expect(getBlock(page, 'Deep work, 13:00 to 24:00')).toBeVisible();
});

test('a second finger cancels a paint stroke', async ({ page }) => {
  await openWithActivity(page);
  const finger = await createFinger(page);
  const point = await getGridPoint(page, '11:00');
  await finger.press(await getGridPoint(page, '9:05'));
  await finger.moveTo(point);
  await page.getByTestId('drag-preview').waitFor();

  await finger.dispatchTouch('touchStart', [
    { ...point, id: 0 },
    { x: 25, y: point.y + 100, id: 1 },
  ]);
  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await finger.release();

  await page.waitForTimeout(LONG_PRESS_HOLD_MS);
  expect(await listBlockLabels(page)).toEqual([]);
});

test('a pinch changes the hour height, and a reload keeps it', async ({ page }) => {
  await openWithActivity(page);
  const getGridHeight = async () => (await page.getByTestId('time-grid').boundingBox()).height;
  const initialHeight = await getGridHeight();
  const finger = await createFinger(page);
  const toPoints = (distance) => [-1, 1].map((sign, id) => ({ x: 200, y: 400 + sign * distance, id }));

  await finger.dispatchTouch('touchStart', toPoints(50));
  for (let distance = 55; distance <= 120; distance += 5) {
    await finger.dispatchTouch('touchMove', toPoints(distance));
  }
  await finger.release();
  await expect.poll(getGridHeight).toBeGreaterThan(initialHeight * 1.5);
  expect(await listBlockLabels(page)).toEqual([]);
  await openPreview(page);

  expect(await getGridHeight()).toBeGreaterThan(initialHeight * 1.5);
});

test('a touch that stops a scroll creates nothing', async ({ page }) => {
  await openWithActivity(page);
  await page.getByTestId('time-grid-scroll').evaluate((element) => {
    let frameCount = 0;
    const scrollOneFrame = () => {
      element.scrollTop += ++frameCount % 2 === 0 ? 3 : -3;
      window.scrollFrame = requestAnimationFrame(scrollOneFrame);
    };
    scrollOneFrame();
    document.addEventListener('pointerup', () => cancelAnimationFrame(window.scrollFrame));
  });
  await page.waitForTimeout(500);

  await page.touchscreen.tap(200, 400);

  await page.waitForTimeout(LONG_PRESS_HOLD_MS);
  expect(await listBlockLabels(page)).toEqual([]);
});
