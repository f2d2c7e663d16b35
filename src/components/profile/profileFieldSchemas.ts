import type { TFunction } from 'i18next';
import { z } from 'zod';

import { getBirthYearRange, parseBirthYear, parsePhoneNumber } from '@/domain/profile/fields';
import {
  MAX_CLINIC_NAME_LENGTH,
  MAX_CLINIC_PHONE_LENGTH,
  MAX_NICKNAME_LENGTH,
} from '@/domain/profile/types';
import type { LocalDate } from '@/domain/time/types';

/** The rules of `ProfileFields`: each takes the typed text and outputs the profile's value. */
export function createProfileFieldSchemas(t: TFunction, today: LocalDate) {
  const createTextSchema = (max: number) =>
    z.string().trim().max(max, t('onboarding.errors.tooLong', { max }));
  return {
    nickname: createTextSchema(MAX_NICKNAME_LENGTH).min(1, t('onboarding.errors.nickname')),
    birthYear: z
      .string()
      .transform((text) => parseBirthYear(text, today))
      .pipe(z.number(t('onboarding.errors.birthYear', getBirthYearRange(today)))),
    clinic: createTextSchema(MAX_CLINIC_NAME_LENGTH).transform((text) => text || null),
    clinicPhone: createTextSchema(MAX_CLINIC_PHONE_LENGTH)
      .refine((text) => text === '' || parsePhoneNumber(text), t('onboarding.errors.clinicPhone'))
      .transform((text) => text || null),
  };
}
