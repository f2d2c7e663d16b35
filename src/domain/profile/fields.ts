import type { LocalDate } from '@/domain/time/types';

const MIN_AGE = 16;
const MAX_AGE = 80;
const PHONE_PATTERN = /^\(?\+?[\d\s()./\p{Pd}]+(?:(?:,|x|ext\.?)\s*\d+)?$/iu;
const MIN_PHONE_DIGIT_COUNT = 3;

export function getBirthYearRange(today: LocalDate): { min: number; max: number } {
  const year = Number(today.slice(0, 4));
  return { min: year - MAX_AGE, max: year - MIN_AGE };
}

/** Returns null unless `text` is a four-digit year within `getBirthYearRange`. */
export function parseBirthYear(text: string, today: LocalDate): number | null {
  const digits = text.normalize('NFKC').trim();
  const { min, max } = getBirthYearRange(today);
  const year = Number(digits);
  return /^\d{4}$/.test(digits) && year >= min && year <= max ? year : null;
}

/** Returns the digits to dial, with a pause before an extension, or null for other text. */
export function parsePhoneNumber(text: string): string | null {
  // A number pasted from Contacts is wrapped in invisible direction marks.
  const phone = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!PHONE_PATTERN.test(phone)) {
    return null;
  }
  const dialString = phone
    // The trunk prefix in +44 (0)20 is not dialled after a country code.
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/ext|x/i, ',')
    .replace(/[^\d+,]/g, '');
  return dialString.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT ? dialString : null;
}
