import type { Weekday } from '@/domain/time/types';

export interface LocaleSettings {
  /** BCP 47 tag of the phone's first language, such as `de-DE`. */
  languageTag: string;
  /** ISO 3166 code of the phone's region. */
  countryCode: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
  groupingSeparator: string;
}

// Unicode CLDR `firstDay` data. Hermes has no `Intl.Locale` to read it from.
const SUNDAY_COUNTRY_CODES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_COUNTRY_CODES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

export function getFirstWeekday(countryCode: string): Weekday {
  if (SUNDAY_COUNTRY_CODES.includes(countryCode)) {
    return 0;
  }
  return SATURDAY_COUNTRY_CODES.includes(countryCode) ? 6 : 1;
}
