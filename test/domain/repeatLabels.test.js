import { formatRepeat } from '../../src/domain/repeatLabels';
import { buildRepeat } from '../support/series';

it.each([
  [{}, '2027-03-09', 'Every day'],
  [{ interval: 3 }, '2027-03-09', 'Every 3 days'],
  [{ freq: 'weekly', interval: 2, weekdays: [2] }, '2027-03-09', 'Every 2 weeks on Tue'],
  [{ freq: 'weekly', weekdays: [0, 1] }, '2027-03-09', 'Every week on Mon, Sun'],
  [{ freq: 'weekly', weekdays: [1, 2, 3, 4, 5] }, '2027-03-09', 'Every week on weekdays'],
  [{ freq: 'monthly' }, '2027-03-11', 'Every month on the 11th'],
  [{ freq: 'monthly', interval: 6 }, '2027-03-22', 'Every 6 months on the 22nd'],
])('formats %j from %s as %j', (fields, anchorDate, expectedLabel) => {
  expect(formatRepeat(buildRepeat(fields), anchorDate, 1)).toBe(expectedLabel);
});
