import type { Connection } from '@/db/database';
import { createProfile } from '@/db/profileRepository';

export function seedProfile(connection: Connection): Promise<void> {
  return createProfile(connection, {
    nickname: 'Mia',
    birthYear: 1991,
    clinic: 'Riverside Clinic',
    clinicPhone: '020 7946 0123',
    locale: 'en-GB',
  });
}
