import type { LocaleSettings } from '@/domain/locale/localeSettings';

const POINT_DECIMALS = { decimalSeparator: '.', groupingSeparator: ',' };
const COMMA_DECIMALS = { decimalSeparator: ',', groupingSeparator: '.' };

export const LOCALES = {
  'en-GB': { languageTag: 'en-GB', countryCode: 'GB', uses24HourClock: true, ...POINT_DECIMALS },
  'en-US': { languageTag: 'en-US', countryCode: 'US', uses24HourClock: false, ...POINT_DECIMALS },
  'de-DE': { languageTag: 'de-DE', countryCode: 'DE', uses24HourClock: true, ...COMMA_DECIMALS },
} satisfies Record<string, LocaleSettings>;

export type LocaleName = keyof typeof LOCALES;
