import type { LocaleSettings } from './localeSettings';

type Separators = Pick<LocaleSettings, 'decimalSeparator' | 'groupingSeparator'>;

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
// The last group has three digits; earlier ones may have two, as in the Indian 1,20,000.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

/** NFKC maps full-width digits and no-break spaces to ASCII. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').trim();
}

/** True for text such as `1,200`, which is 1200 or 1.2 depending on the locale. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_NUMBER.test(normalizeText(text));
}

/**
 * Parses a typed non-negative number with either decimal mark, or returns null.
 * `separators` decides only the ambiguous form.
 */
export function parseDecimal(text: string, separators: Separators): number | null {
  const normalizedText = normalizeText(text);
  const ambiguousMark = AMBIGUOUS_NUMBER.exec(normalizedText)?.[1];
  if (PLAIN_NUMBER.test(normalizedText) && ambiguousMark !== separators.groupingSeparator) {
    return Number(normalizedText.replace(',', '.'));
  }
  const [, integerPart, , fractionPart = '0'] = GROUPED_NUMBER.exec(normalizedText) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) : null;
}

/** Formats `value` for display: grouped, and rounded to at most `maxFractionDigits`. */
export function formatDecimal(
  value: number,
  separators: Separators,
  maxFractionDigits: number,
): string {
  const [integerPart = '', fractionPart = ''] = value.toFixed(maxFractionDigits).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, separators.groupingSeparator);
  const significantFraction = fractionPart.replace(/0+$/, '');
  return significantFraction
    ? `${groupedPart}${separators.decimalSeparator}${significantFraction}`
    : groupedPart;
}

/** Formats `value` as the initial text of a field: ungrouped, so that it parses back unchanged. */
export function formatDecimalInput(value: number, separators: Separators): string {
  return formatDecimal(value, { ...separators, groupingSeparator: '' }, 8);
}
