import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createProfileFieldSchemas } from '@/components/profile/profileFieldSchemas';
import type { LocalDate } from '@/domain/time/types';
import type { Formatter } from '@/i18n/formatter';

/** Wide enough for any adult, and narrow enough to catch metres, feet and stone. */
const HEIGHT_RANGE_CM = { min: 90, max: 250 };
const WEIGHT_RANGE_KG = { min: 25, max: 350 };

export function createProfileFormSchema(t: TFunction, today: LocalDate, formatter: Formatter) {
  function createMeasurementSchema({ min, max }: { min: number; max: number }, message: string) {
    return z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : (formatter.parseNumber(text) ?? NaN)))
      .pipe(z.number(message).min(min, message).max(max, message).nullable());
  }

  return z.object({
    ...createProfileFieldSchemas(t, today),
    heightCm: createMeasurementSchema(
      HEIGHT_RANGE_CM,
      t('me.profile.invalidHeight', HEIGHT_RANGE_CM),
    ),
    weightKg: createMeasurementSchema(
      WEIGHT_RANGE_KG,
      t('me.profile.invalidWeight', WEIGHT_RANGE_KG),
    ),
  });
}
