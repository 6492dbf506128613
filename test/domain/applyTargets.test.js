import { resolveTarget } from '../../src/domain/applyTargets';
import { parseInterval } from '../../src/domain/intervals';

const SUNDAY = 0;
const MONDAY = 1;

function createInterval(fields) {
  return { type: 'interval', startDate: '2027-03-09', intervalWeeks: 1, untilDate: '2027-03-30', ...fields };
}

function listTargetDates(kind, target, weekStart = MONDAY) {
  return resolveTarget(kind, target, weekStart).value.dates;
}

it('sorts picked dates and drops duplicates', () => {
  const dates = ['2027-04-02', '2027-03-09', '2027-04-02'];

  expect(listTargetDates('day', { type: 'dates', dates })).toEqual(['2027-03-09', '2027-04-02']);
});

it.each([
  [MONDAY, '2027-03-08', '2027-03-14'],
  [SUNDAY, '2027-03-07', '2027-03-13'],
])('with week start %i, a picked date resolves to %s to %s', (weekStart, startDate, endDate) => {
  const { value } = resolveTarget('week', { type: 'dates', dates: ['2027-03-09'] }, weekStart);

  expect(value.range).toEqual({ startDate, endDate });
});

it('counts two dates of one week as one week', () => {
  expect(listTargetDates('week', { type: 'dates', dates: ['2027-03-09', '2027-03-11'] })).toHaveLength(7);
});

it('repeats a day on its weekday, up to and including the end date', () => {
  const target = createInterval({ intervalWeeks: 3 });

  expect(listTargetDates('day', target)).toEqual(['2027-03-09', '2027-03-30']);
});

it('alternates whole weeks and stops at the end date', () => {
  const dates = listTargetDates('week', createInterval({ intervalWeeks: 2, untilDate: '2027-03-23' }));

  expect(dates.map((date) => Number(date.slice(8)))).toEqual([8, 9, 10, 11, 12, 13, 14, 22, 23]);
});

it('accepts a range of exactly two years', () => {
  expect(listTargetDates('day', createInterval({ untilDate: '2029-03-09' }))).toHaveLength(105);
});

it.each([
  ['noDates', { type: 'dates', dates: [] }],
  ['rangeTooLong', { type: 'dates', dates: ['2027-03-09', '2029-03-10'] }],
  ['rangeTooLong', createInterval({ untilDate: '2029-03-10' })],
  ['rangeTooLong', createInterval({ untilDate: '9999-12-31' })],
  ['untilBeforeStart', createInterval({ untilDate: '2027-03-08' })],
  ['intervalInvalid', createInterval({ intervalWeeks: 0 })],
  ['intervalInvalid', createInterval({ intervalWeeks: 100 })],
  ['intervalInvalid', createInterval({ intervalWeeks: 1.5 })],
  ['intervalInvalid', createInterval({ intervalWeeks: NaN })],
])('fails with %s for %j', (error, target) => {
  expect(resolveTarget('day', target, MONDAY)).toEqual({ ok: false, error });
});

it.each([
  [' 02 ', 2],
  ['１２', 12],
  ['١٢', 12],
  ['', NaN],
  ['1e1', NaN],
  ['-1', NaN],
  ['2.5', NaN],
])('parses the interval text %j as %d', (text, expectedInterval) => {
  expect(parseInterval(text)).toBe(expectedInterval);
});
