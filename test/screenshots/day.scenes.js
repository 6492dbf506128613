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
  // A stopped clock keeps the press from becoming a long press.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await (await createFinger(page)).press(await getGridPoint(page, '11:20'));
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
