import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_DOSE_AMOUNT } from '@/domain/medication/types';
import type { Formatter } from '@/i18n/formatter';

/** Amounts are displayed with this precision, so a finer one would be shown as another dose. */
const MAX_FRACTION_DIGITS = 3;

/** Parses a typed amount from 0 to `maxAmount`. */
export function createAmountSchema(
  t: TFunction,
  { formatNumber, parseNumber }: Formatter,
  maxAmount: number,
) {
  return z
    .string()
    .trim()
    .min(1, t('medication.errors.amountRequired'))
    .transform(parseNumber)
    .pipe(
      z
        .number(t('common.number.invalid', { example: formatNumber(0.25) }))
        .max(maxAmount, t('medication.errors.amountTooLarge', { max: formatNumber(maxAmount) }))
        .refine(
          (amount) => Number(amount.toFixed(MAX_FRACTION_DIGITS)) === amount,
          t('medication.errors.amountTooPrecise', { count: MAX_FRACTION_DIGITS }),
        ),
    );
}

export function createDoseAmountSchema(t: TFunction, formatter: Formatter) {
  return createAmountSchema(t, formatter, MAX_DOSE_AMOUNT).refine(
    (amount) => amount > 0,
    t('medication.errors.amountNotPositive'),
  );
}
