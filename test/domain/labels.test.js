import { formatDate, formatDateRange } from '../../src/domain/dateLabels';
import { getRegionWeekStart } from '../../src/domain/regionWeekStart';
import {
  formatCompactDuration,
  formatDuration,
  formatTime,
  formatTimeRange,
} from '../../src/domain/timeLabels';
import { toRange } from '../support/records';

const TODAY = '2027-03-09';

it.each([
  [0, '0:00', '12:00 AM'],
  [725, '12:05', '12:05 PM'],
  [1440, '24:00', '12:00 AM'],
])('formats minute %i as %s and %s', (minute, expected24, expected12) => {
  expect([formatTime(minute, true), formatTime(minute, false)]).toEqual([expected24, expected12]);
});

it.each([
  ['9:00', '10:15', '9:00 – 10:15 AM'],
  ['11:00', '13:00', '11:00 AM – 1:00 PM'],
  ['1:00', '24:00', '1:00 AM – 12:00 AM'],
])('formats %s to %s on a 12-hour clock', (start, end, expected) => {
  expect(formatTimeRange(toRange(start, end), false)).toBe(expected);
});

it.each([
  [1, '1 min', '1 min'],
  [45, '45 min', '0.8 h'],
  [210, '3 h 30 min', '3.5 h'],
  [72_780, '1213 h', '1,213 h'],
])('formats %i minutes as %s and %s', (durationMin, expectedFull, expectedCompact) => {
  expect([formatDuration(durationMin), formatCompactDuration(durationMin)]).toEqual([
    expectedFull,
    expectedCompact,
  ]);
});

it('adds the year to a date outside the current year', () => {
  expect(formatDate('2028-02-29', TODAY)).toBe('Tue, Feb 29, 2028');
});

it('names both months of a range that spans two', () => {
  expect(formatDateRange({ startDate: '2027-03-29', endDate: '2027-04-04' }, TODAY)).toBe('Mar 29 – Apr 4');
});

it.each([
  ['US', 0],
  ['DE', 1],
  ['EG', 6],
  ['MV', 5],
  ['', 1],
])('starts the week in region %j on weekday %i', (regionCode, expected) => {
  expect(getRegionWeekStart(regionCode)).toBe(expected);
});
