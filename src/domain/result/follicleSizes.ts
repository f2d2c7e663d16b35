import { MAX_FOLLICLE_SIZE_MM, MIN_FOLLICLE_SIZE_MM } from './types';

// A comma separates sizes only when a space follows it, so `12,5` is always one size.
const SIZE_SEPARATOR = /,?\s+|[;、]/;
const TRAILING_SEPARATOR = /[\s;、]$/;
const SIZE = /^(\d+)(?:[.,](\d)?)?$/;
const DIGITS_WITH_MARKS = /^\d+[.,][\d.,]+$/;

export interface SizeProblem {
  code: 'notSize' | 'tooManyDecimals' | 'outOfRange';
  /** The part of the input that has the problem. */
  text: string;
}

/** True when the last character typed ends a size. */
export function endsWithSizeSeparator(text: string): boolean {
  return TRAILING_SEPARATOR.test(text);
}

/** Parses one size in millimetres or a pasted list of them, or returns the first problem. */
export function parseFollicleSizes(input: string): number[] | SizeProblem {
  const sizesMm: number[] = [];
  const tokens = input.normalize('NFKC').replace(/\s*mm/gi, '').split(SIZE_SEPARATOR);
  for (const text of tokens.filter((token) => token !== '')) {
    const [, integerPart, decimalDigit = '0'] = SIZE.exec(text) ?? [];
    if (integerPart === undefined) {
      return { code: DIGITS_WITH_MARKS.test(text) ? 'tooManyDecimals' : 'notSize', text };
    }
    const sizeMm = Number(`${integerPart}.${decimalDigit}`);
    if (sizeMm < MIN_FOLLICLE_SIZE_MM || sizeMm > MAX_FOLLICLE_SIZE_MM) {
      return { code: 'outOfRange', text };
    }
    sizesMm.push(sizeMm);
  }
  return sizesMm;
}
