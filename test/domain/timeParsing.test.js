import { formatTime } from '../../src/domain/timeLabels';
import { parseTime } from '../../src/domain/timeParsing';
import { toMinutes } from '../support/records';

const START_24 = { edge: 'start', uses24HourClock: true, startMin: 540 };

describe('on the 24-hour clock', () => {
  it.each([
    ['9', '9:00'],
    ['12', '12:00'],
    ['21', '21:00'],
    ['930', '9:30'],
    ['130', '1:30'],
    ['0930', '9:30'],
    ['1745', '17:45'],
    ['09:30', '9:30'],
    ['9.30', '9:30'],
    ['9,30', '9:30'],
    ['9 30', '9:30'],
    ['9h30', '9:30'],
    ['9h', '9:00'],
    ['  9 : 30\n', '9:30'],
    ['9:30 pm', '21:30'],
    ['9:30\u202FPM', '21:30'],
    ['930p', '21:30'],
    ['9 p.m.', '21:00'],
    ['17:00 pm', '17:00'],
    ['12 am', '0:00'],
    ['12:15 pm', '12:15'],
    ['Noon', '12:00'],
    ['24:00', '24:00'],
    ['９：３０', '9:30'],
    ['٩:٣٠', '9:30'],
  ])('parses %j as %s', (text, expectedTime) => {
    expect(parseTime(text, START_24)).toBe(toMinutes(expectedTime));
  });

  it.each([
    '',
    'soon',
    '25',
    '24:01',
    '9:60',
    '975',
    '9.5',
    '-9',
    '13 am',
    '24 pm',
    '12345',
    '9:30 x',
    '9-10',
  ])('rejects %j', (text) => {
    expect(parseTime(text, START_24)).toBeNull();
  });

  it.each(['0', '00:00', '24', '12 am', 'midnight'])('parses the end %j as 1440', (text) => {
    expect(parseTime(text, { ...START_24, edge: 'end' })).toBe(1440);
  });
});

describe('on the 12-hour clock, without AM or PM', () => {
  it.each([
    ['start', '9:00', '10', '10:00'],
    ['start', '11:00', '1', '13:00'],
    ['start', '19:00', '9', '21:00'],
    ['start', '19:00', '09:00', '9:00'],
    ['start', '9:00', '21', '21:00'],
    ['end', '9:00', '1030', '10:30'],
    ['end', '9:00', '5', '17:00'],
    ['end', '9:00', '8', '8:00'],
    ['end', '1:00', '12', '12:00'],
    ['end', '21:00', '12', '24:00'],
    ['end', '23:00', '7', '7:00'],
  ])('reads the %s of a plan from %s typed as %j as %s', (edge, start, text, expectedTime) => {
    const context = { edge, uses24HourClock: false, startMin: toMinutes(start) };

    expect(parseTime(text, context)).toBe(toMinutes(expectedTime));
  });
});

it.each([true, false])(
  'parses every displayed end back to its value (24-hour clock: %s)',
  (uses24HourClock) => {
    const endMins = Array.from({ length: 1440 }, (_, index) => index + 1);
    const context = { edge: 'end', uses24HourClock, startMin: 0 };

    expect(endMins.map((endMin) => parseTime(formatTime(endMin, uses24HourClock), context))).toEqual(endMins);
  },
);
