import { getMovedRange, getPaintRange, getResizedRange } from '../../src/domain/dragRanges';
import { suggestFreeRange } from '../../src/domain/freeRanges';
import { toMinutes, toRange } from '../support/records';

/** Converts "9:00-10:15" to a range. */
function parseRange(text) {
  return toRange(...text.split('-'));
}

it.each([
  { name: 'snaps a downward stroke', from: '9:05', to: '10:20', expected: '9:00-10:15' },
  { name: 'includes the first cell of an upward stroke', from: '10:20', to: '9:05', expected: '9:00-10:30' },
  { name: 'paints at least one step', from: '9:05', to: '9:05', expected: '9:00-9:15' },
  { name: 'clamps to 24:00', from: '23:00', to: '26:00', expected: '23:00-24:00' },
  {
    name: 'meets a later off-grid neighbor',
    from: '9:00',
    to: '12:00',
    occupied: ['10:07-11:00'],
    expected: '9:00-10:07',
  },
  {
    name: 'meets an earlier off-grid neighbor',
    from: '9:10',
    to: '10:00',
    occupied: ['8:00-9:07'],
    expected: '9:07-10:00',
  },
])('getPaintRange $name', ({ from, to, occupied = [], expected }) => {
  const stroke = { anchorMin: toMinutes(from), pointerMin: toMinutes(to) };

  expect(getPaintRange(stroke, 15, occupied.map(parseRange))).toEqual(parseRange(expected));
});

it('getPaintRange refuses an anchor inside a plan', () => {
  expect(getPaintRange({ anchorMin: 570, pointerMin: 700 }, 15, [parseRange('9:00-10:00')])).toBeNull();
});

it.each([
  { startMin: 787, expected: '13:00-13:50' },
  { startMin: -30, expected: '0:00-0:50' },
  { startMin: 1430, expected: '23:10-24:00' },
])('getMovedRange moves 50 minutes to $expected for startMin $startMin', ({ startMin, expected }) => {
  expect(getMovedRange(parseRange('9:07-9:57'), startMin, 15)).toEqual(parseRange(expected));
});

it.each([
  { edge: 'start', to: '6:00', expected: '8:07-10:00' },
  { edge: 'start', to: '12:00', expected: '9:45-10:00' },
  { edge: 'end', to: '7:00', expected: '9:00-9:15' },
  { edge: 'end', to: '25:00', expected: '9:00-24:00' },
])('getResizedRange gives $expected for the $edge at $to', ({ edge, to, expected }) => {
  const range = getResizedRange(parseRange('9:00-10:00'), edge, toMinutes(to), 15, [parseRange('7:00-8:07')]);

  expect(range).toEqual(parseRange(expected));
});

it.each([
  { from: '10:25', occupied: [], expected: '10:15-11:15' },
  { from: '10:25', occupied: ['10:00-11:00', '11:30-12:00'], expected: '11:00-11:30' },
  { from: '23:30', occupied: ['23:00-24:00'], expected: '0:00-1:00' },
])('suggestFreeRange gives $expected from $from', ({ from, occupied, expected }) => {
  expect(suggestFreeRange(toMinutes(from), 15, occupied.map(parseRange))).toEqual(parseRange(expected));
});
