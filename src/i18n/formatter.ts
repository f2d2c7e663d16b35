import { formatDecimal, formatDecimalInput, parseDecimal } from '@/domain/locale/decimal';
import { getFirstWeekday, type LocaleSettings } from '@/domain/locale/localeSettings';
import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate, TimeOfDay, Weekday } from '@/domain/time/types';

import { i18n } from './index';

const DATE_STYLES = {
  /** 14 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thu 14 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 14 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** These appear inside sentences, and are short enough to wrap as one word. */
const UNBROKEN_DATE_STYLES: readonly DateStyle[] = ['short', 'medium', 'withYear'];

/** Formats dates, times and numbers in English, with the conventions of the phone's region. */
export interface Formatter {
  locale: LocaleSettings;
  firstWeekday: Weekday;
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** Returns "Today", "Tomorrow" or "Yesterday", and otherwise the date in `style`. */
  formatRelativeDate(date: LocalDate, today: LocalDate, style?: DateStyle): string;
  formatTime(time: TimeOfDay): string;
  formatDuration(minuteCount: number): string;
  formatNumber(value: number, maxFractionDigits?: number): string;
  formatNumberInput(value: number): string;
  parseNumber(text: string): number | null;
}

const RELATIVE_DATE_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

function formatTwelveHourTime(time: TimeOfDay): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

function formatDuration(minuteCount: number): string {
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) {
    return i18n.t('common.duration.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.duration.hours', { hours })
    : i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}

export function createFormatter(locale: LocaleSettings): Formatter {
  // Constructing a DateTimeFormat is slow on Hermes.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: LocalDate, style: DateStyle = 'short'): string {
    const dateFormat = (dateFormats[style] ??= new Intl.DateTimeFormat(`en-${locale.countryCode}`, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }));
    const text = dateFormat.format(Date.parse(date));
    return UNBROKEN_DATE_STYLES.includes(style) ? text.replaceAll(' ', '\u00a0') : text;
  }

  return {
    locale,
    firstWeekday: getFirstWeekday(locale.countryCode),
    formatDate,
    formatRelativeDate(date, today, style = 'medium') {
      const key = RELATIVE_DATE_KEYS[getDaysBetween(today, date) + 1];
      return key ? i18n.t(key) : formatDate(date, style);
    },
    formatTime: (time) => (locale.uses24HourClock ? time : formatTwelveHourTime(time)),
    formatDuration,
    formatNumber: (value, maxFractionDigits = 3) => formatDecimal(value, locale, maxFractionDigits),
    formatNumberInput: (value) => formatDecimalInput(value, locale),
    parseNumber: (text) => parseDecimal(text, locale),
  };
}
