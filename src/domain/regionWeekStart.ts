import type { Weekday } from './dates';

// First day of the week by ISO 3166 region, from Unicode CLDR week data. Hermes has no `Intl.Locale`.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';
const FRIDAY_REGIONS = 'MV';

export function getRegionWeekStart(regionCode: string): Weekday {
  const isListed = (regions: string) => regions.split(' ').includes(regionCode);
  if (isListed(SUNDAY_REGIONS)) {
    return 0;
  }
  if (isListed(SATURDAY_REGIONS)) {
    return 6;
  }
  return isListed(FRIDAY_REGIONS) ? 5 : 1;
}
