import { findFrameAt, listBlockFrames, listLineMinutes } from '../../../src/ui/timeGrid/geometry';
import { getAutoScrollSpeed } from '../../../src/ui/timeGrid/useAutoScroll';
import { toRange } from '../../support/records';

const SCALE = { hours: toRange('6:00', '24:00'), hourHeight: 60 };

function listFrames(...times) {
  return listBlockFrames(
    times.map(([start, end], index) => ({ id: `block${index}`, ...toRange(start, end) })),
    SCALE,
  );
}

it('leaves a 2-point gap between adjacent blocks', () => {
  const [first, second] = listFrames(['9:00', '10:00'], ['10:00', '11:00']);

  expect(second.top - (first.top + first.height)).toBe(2);
});

it('keeps a 1-minute block visible beside its neighbors', () => {
  const [, short, next] = listFrames(['9:00', '10:00'], ['10:00', '10:01'], ['10:01', '11:00']);

  expect(short.height).toBeGreaterThanOrEqual(3);
  expect(next.top).toBeGreaterThan(short.top + short.height);
});

it('clips a block to the displayed hours', () => {
  expect(listFrames(['5:00', '7:00'])).toMatchObject([{ top: 1, height: 58 }]);
});

it('omits a block outside the displayed hours', () => {
  expect(listFrames(['5:00', '6:00'])).toEqual([]);
});

it('lists one grid line per snap step', () => {
  expect(listLineMinutes(toRange('9:00', '10:00'), 15, [])).toEqual([540, 555, 570, 585, 600]);
});

it('omits the grid lines that a block covers or touches', () => {
  const frames = listFrames(['9:15', '9:50']);

  expect(listLineMinutes(toRange('9:00', '10:00'), 15, frames)).toEqual([540, 600]);
});

it('keeps the grid lines beside a block that is narrower than the grid', () => {
  const frames = listFrames(['9:00', '10:00'], ['9:45', '10:30']);

  expect(listLineMinutes(toRange('9:00', '10:00'), 30, frames)).toEqual([540, 570, 600]);
});

it('finds the touched one of two side-by-side blocks', () => {
  const frames = listFrames(['9:00', '10:00'], ['9:30', '10:30']);

  expect([0.25, 0.75].map((xFraction) => findFrameAt(frames, xFraction, 225).id)).toEqual([
    'block0',
    'block1',
  ]);
});

it.each([
  { fingerY: 300, expectedSign: 0 },
  { fingerY: 10, expectedSign: -1 },
  { fingerY: 590, expectedSign: 1 },
])('auto-scrolls with sign $expectedSign for a finger at $fingerY of 600', ({ fingerY, expectedSign }) => {
  expect(Math.sign(getAutoScrollSpeed(fingerY, 600))).toBe(expectedSign);
});
