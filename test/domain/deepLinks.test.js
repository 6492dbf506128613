import { parseDeepLink } from '../../src/domain/deepLinks';

const TODAY = '2027-03-09';

it.each(['day', 'week', 'month', 'year'])('parses a %s link', (period) => {
  expect(parseDeepLink(`colorblocks://${period}/2027-04-20`, TODAY)).toEqual({ period, date: '2027-04-20' });
});

it.each([
  'colorblocks://week/2027-04-20/',
  'colorblocks://week/2027-04-20?source=widget',
  'colorblocks://week/2027-04-20/?date=2030-01-01#top',
  'COLORBLOCKS://Week/2027-04-20',
  'colorblocks:///week/2027-04-20',
  ' colorblocks://week/2027-04-20\n',
])('parses %j like the canonical link', (url) => {
  expect(parseDeepLink(url, TODAY)).toEqual({ period: 'week', date: '2027-04-20' });
});

it.each([
  '',
  'colorblocks://',
  'colorblocks://week',
  'colorblocks://settings/2027-04-20',
  'colorblocks://week/2027-02-30',
  'colorblocks://week/2027-04-200',
  'colorblocks://week/9999-12-31',
  'colorblocks://week/2027-04-20/delete',
  'colorblocks://week/%E0%A4%A',
  'otherapp://week/2027-04-20',
])('returns the Day view of today for %j', (url) => {
  expect(parseDeepLink(url, TODAY)).toEqual({ period: 'day', date: TODAY });
});
