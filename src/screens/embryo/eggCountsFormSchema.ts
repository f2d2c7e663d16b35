import type { TFunction } from 'i18next';
import { z } from 'zod';

import { findCountIncrease } from '@/domain/embryo/eggCounts';
import { MAX_EGG_COUNT } from '@/domain/embryo/types';
import type { Formatter } from '@/i18n/formatter';

export function createEggCountsFormSchema(t: TFunction, { parseNumber }: Formatter) {
  const error = t('embryo.counts.errors.invalid', { max: MAX_EGG_COUNT });
  const countSchema = z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseNumber(text) ?? NaN)))
    .pipe(z.int(error).max(MAX_EGG_COUNT, { error, abort: true }).nullable());

  return z
    .object({
      retrieved: countSchema,
      mature: countSchema,
      fertilised: countSchema,
      blastocysts: countSchema,
    })
    .superRefine((counts, context) => {
      const increase = findCountIncrease(counts);
      if (increase) {
        const { step, count } = increase.earlier;
        context.addIssue({
          code: 'custom',
          path: [increase.step],
          message: t('embryo.counts.errors.increase', {
            step: t(`embryo.counts.steps.${step}`),
            value: count,
          }),
        });
      }
    });
}
