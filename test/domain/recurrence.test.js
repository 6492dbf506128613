import { listOccurrenceDates } from '../../src/domain/recurrence';
import cases from '../fixtures/recurrence.json';

// The expected dates were computed with python-dateutil 2.9.0.
it.each(cases)('lists the dates of: $name', ({ series, rangeStart, rangeEnd, expectedDates }) => {
  expect(listOccurrenceDates(series, rangeStart, rangeEnd)).toEqual(expectedDates);
});
