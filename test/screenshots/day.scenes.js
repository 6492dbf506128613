import { tapButton } from '../support/browser/preview';
import { defineScene } from '../support/browser/scenes';
import { createFinger, getGridPoint, LONG_PRESS_HOLD_MS, scrollGridTo } from '../support/browser/touch';

async function holdFinger(page, from, to, holdMs = 0) {
  await scrollGridTo(page, from);
  const finger = await createFinger(page);
  await finger.press(await getGridPoint(page, from));
  await page.waitForTimeout(holdMs);
  if (to) {
    await finger.moveTo(await getGridPoint(page, to));
  }
  return finger;
}

defineScene('day', { fixture: 'sample' }, (page) => tapButton(page, 'Deep work'));

defineScene('day-first-launch', {});

defineScene('day-paint-hint', {}, async (page) => {
  await tapButton(page, 'Deep work');
  await page.getByText('Drag on the grid to paint').waitFor();
});

defineScene('day-painting', { fixture: 'sample' }, async (page) => {
  await tapButton(page, 'Deep work');
  await holdFinger(page, '13:20', '14:45');
});

defineScene('day-move-refused', { fixture: 'sample' }, (page) =>
  holdFinger(page, '11:20', '13:05', LONG_PRESS_HOLD_MS),
);

defineScene('day-block-pressed', { fixture: 'sample' }, async (page) => {
  await scrollGridTo(page, '11:20');
  // Without timers of 300 ms or more, the press neither times out nor becomes a long press.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => (delayMs >= 300 ? 0 : setTimeout(callback, delayMs));
  });
  await (await createFinger(page)).press(await getGridPoint(page, '11:20'));
  await page.getByTestId('press-highlight').waitFor();
});

defineScene('day-resize-handles', { fixture: 'sample' }, async (page) => {
  const finger = await holdFinger(page, '11:20', null, LONG_PRESS_HOLD_MS);
  await finger.release();
});

defineScene('day-extremes', { fixture: 'stress' });

defineScene('day-hidden-plans', { fixture: 'stress' }, (page) => scrollGridTo(page, '6:00'));

defineScene('day-five-minute-plans', { fixture: 'stress', settings: { snap: 5 } }, (page) =>
  tapButton(page, 'Next day'),
);
