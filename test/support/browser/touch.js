const STEP_COUNT = 8;

export const LONG_PRESS_HOLD_MS = 700;

/** Returns one finger that dispatches real touch input. Points are `{ x, y }` in CSS pixels. */
export async function createFinger(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position;
  return {
    dispatchTouch,
    async press(point) {
      position = point;
      await dispatchTouch('touchStart', [point]);
    },
    async moveTo(target) {
      const origin = position;
      for (let step = 1; step <= STEP_COUNT; step++) {
        const fraction = step / STEP_COUNT;
        position = {
          x: origin.x + (target.x - origin.x) * fraction,
          y: origin.y + (target.y - origin.y) * fraction,
        };
        await dispatchTouch('touchMove', [position]);
      }
    },
    release: () => dispatchTouch('touchEnd', []),
    cancel: () => dispatchTouch('touchCancel', []),
  };
}

/** Presses at `from`, waits `holdMs`, moves to `to` and releases. */
export async function dragFinger(page, from, to, { holdMs = 0 } = {}) {
  const finger = await createFinger(page);
  await finger.press(from);
  await page.waitForTimeout(holdMs);
  await finger.moveTo(to);
  await finger.release();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the point of a time such as "9:05" in the time grid, which spans `startHour` to `endHour`. */
export async function getGridPoint(page, time, { startHour = 6, endHour = 24 } = {}) {
  const { x, y, width, height } = await page.getByTestId('time-grid').boundingBox();
  const [hour, minute] = time.split(':').map(Number);
  return { x: x + width * 0.6, y: y + (height * (hour + minute / 60 - startHour)) / (endHour - startHour) };
}

/** Scrolls the time grid so that `time` is in the upper part of its viewport. */
export async function scrollGridTo(page, time, hours) {
  const { y } = await getGridPoint(page, time, hours);
  await page.getByTestId('time-grid-scroll').evaluate(async (element, pointY) => {
    const { top, height } = element.getBoundingClientRect();
    element.scrollTop += pointY - top - height * 0.3;
    await new Promise((resolve) => setTimeout(resolve, 300));
  }, y);
}

/** Swipes vertically. The events are sent without waiting, so that a slow machine does not turn it into a long press. */
export async function swipeFinger(page, from, distance) {
  const finger = await createFinger(page);
  const moves = [0.25, 0.5, 0.75, 1].map((fraction) => ({ x: from.x, y: from.y + distance * fraction }));
  await Promise.all([
    finger.press(from),
    ...moves.map((point) => finger.dispatchTouch('touchMove', [point])),
  ]);
  // A pause before the release prevents a fling.
  await page.waitForTimeout(150);
  await finger.release();
}
