import fc from 'fast-check';

import { MS_PER_MINUTE } from '../../src/domain/dates';
import { toInstantMs, toLocalTime } from '../../src/domain/localTime';
import { toMinutes } from '../support/records';

const TIME_ZONES = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];

describe('toInstantMs', () => {
  it.each([
    ['a zone east of UTC', 'Asia/Kathmandu', '2027-03-09', '0:00', '2027-03-08T18:15Z'],
    ['a zone west of UTC', 'America/Los_Angeles', '2027-03-09', '23:59', '2027-03-10T07:59Z'],
    ['9:00 on the day that loses an hour', 'Europe/Berlin', '2027-03-28', '9:00', '2027-03-28T07:00Z'],
    ['9:00 on the day that gains an hour', 'Europe/Berlin', '2027-10-31', '9:00', '2027-10-31T08:00Z'],
    ['a skipped time to the time after the gap', 'Europe/Berlin', '2027-03-28', '2:30', '2027-03-28T01:30Z'],
    ['a repeated time to its first instant', 'Europe/Berlin', '2027-10-31', '2:30', '2027-10-31T00:30Z'],
    ['a skipped midnight', 'America/Santiago', '2027-09-05', '0:00', '2027-09-05T04:00Z'],
  ])('converts %s', (_description, timeZone, date, time, expected) => {
    expect(toInstantMs({ date, minuteOfDay: toMinutes(time) }, timeZone)).toBe(Date.parse(expected));
  });

  it('returns an instant that has the given local time', () => {
    const minuteOfYear = fc.integer({ min: 0, max: 365 * 1440 });
    fc.assert(
      fc.property(minuteOfYear, fc.constantFrom(...TIME_ZONES), (minute, timeZone) => {
        const localTime = toLocalTime(Date.UTC(2027, 0) + minute * MS_PER_MINUTE, timeZone);

        expect(toLocalTime(toInstantMs(localTime, timeZone), timeZone)).toEqual(localTime);
      }),
    );
  });
});

it("converts in the system's zone if Intl rejects the zone's name", () => {
  const instantMs = Date.parse('2027-03-09T10:25Z');
  const systemTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(toLocalTime(instantMs, 'GMT+05:30')).toEqual(toLocalTime(instantMs, systemTimeZone));
});
