import { z } from 'zod';

import { timeOfDaySchema } from '@/domain/time/types';

export const MAX_NICKNAME_LENGTH = 20;
export const MAX_CLINIC_NAME_LENGTH = 60;
export const MAX_CLINIC_PHONE_LENGTH = 30;
export const MAX_REMINDER_LEAD_MINUTES = 60;

export const profileSchema = z.object({
  id: z.uuid(),
  nickname: z.string().min(1).max(MAX_NICKNAME_LENGTH),
  birthYear: z.int(),
  heightCm: z.number().positive().nullable(),
  weightKg: z.number().positive().nullable(),
  clinic: z.string().max(MAX_CLINIC_NAME_LENGTH).nullable(),
  clinicPhone: z.string().max(MAX_CLINIC_PHONE_LENGTH).nullable(),
  reminderLeadMin: z.int().min(0).max(MAX_REMINDER_LEAD_MINUTES),
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  showsNamesInReminders: z.boolean(),
  locale: z.string(),
});

export type Profile = z.infer<typeof profileSchema>;
export type NewProfile = Pick<
  Profile,
  'nickname' | 'birthYear' | 'clinic' | 'clinicPhone' | 'locale'
>;
export type ProfileChanges = Partial<Omit<Profile, 'id'>>;
