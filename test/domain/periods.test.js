import { addPeriods, getPeriodRange, PERIODS } from '../../src/domain/periods';

const MONDAY = 1;

describe.each(PERIODS)('paging by %s', (period) => {
  it('stops at the last date', () => {
    expect(addPeriods(period, '9999-12-31', 1)).toBe('9999-12-31');
  });

  it('stops at the first date', () => {
    expect(addPeriods(period, '1000-01-01', -1)).toBe('1000-01-01');
  });
});

it.each([
  ['1000-01-02', { startDate: '1000-01-01', endDate: '1000-01-05' }],
  ['9999-12-30', { startDate: '9999-12-27', endDate: '9999-12-31' }],
])('limits the week of %s to valid dates', (date, expectedRange) => {
  expect(getPeriodRange('week', date, MONDAY)).toEqual(expectedRange);
});
