import * as v from 'valibot';

import { buildWeeklySeries } from '../../dev/fixtures/builders';
import { recordSchema } from '../../src/domain/recordSchema';
import { createOccurrence } from '../../src/domain/schedule';
import { createEndMarker } from '../../src/domain/seriesEdits';

const segment = buildWeeklySeries('gym', '2027-03-09', [0, 9, 10]);
const exception = { ...createOccurrence(segment, '2027-03-16'), isException: true };

it.each([
  ['a segment', segment],
  ['an end marker', createEndMarker(segment, '2027-03-23')],
  ['a moved exception', { ...exception, date: '2027-03-17' }],
])('accepts %s', (_name, record) => {
  expect(v.is(recordSchema, record)).toBe(true);
});

it.each([
  ['a segment whose id has another anchor', { ...segment, anchorDate: '2027-03-16' }],
  ['an end marker with the id of a segment', { ...segment, isEndMarker: true }],
  ['an exception whose id has another series', { ...exception, seriesId: 'yoga' }],
  ['an exception whose id has an invalid date', { ...exception, id: 'gym_20270230' }],
  ['a standalone plan with the id of an occurrence', { ...exception, seriesId: null, isException: false }],
])('rejects %s', (_name, record) => {
  expect(v.is(recordSchema, record)).toBe(false);
});
