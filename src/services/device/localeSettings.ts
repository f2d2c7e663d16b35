import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

import type { LocaleSettings } from '@/domain/locale/localeSettings';

export function getDeviceLocaleSettings(): LocaleSettings {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
    ...getNumberFormatSettings(),
  };
}
