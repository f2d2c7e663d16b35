import type { NewProfile, Profile, ProfileChanges } from '@/domain/profile/types';

import { createId } from './createId';
import type { Connection } from './database';
import { defineTable } from './table';

export const profileTable = defineTable<Profile>('profile', {
  id: 'scalar',
  nickname: 'scalar',
  birthYear: 'scalar',
  heightCm: 'scalar',
  weightKg: 'scalar',
  clinic: 'scalar',
  clinicPhone: 'scalar',
  reminderLeadMin: 'scalar',
  quietStart: 'scalar',
  quietEnd: 'scalar',
  showsNamesInReminders: 'boolean',
  locale: 'scalar',
});

export async function findProfile(connection: Connection): Promise<Profile | null> {
  const [profile] = await profileTable.select(connection);
  return profile ?? null;
}

export async function createProfile(connection: Connection, fields: NewProfile): Promise<void> {
  await profileTable.insert(connection, [
    {
      id: createId(),
      heightCm: null,
      weightKg: null,
      reminderLeadMin: 0,
      quietStart: null,
      quietEnd: null,
      showsNamesInReminders: false,
      ...fields,
    },
  ]);
}

export async function updateProfile(
  connection: Connection,
  changes: ProfileChanges,
): Promise<void> {
  const profile = await findProfile(connection);
  if (!profile) {
    throw new Error('profile has no row to update');
  }
  await profileTable.update(connection, profile.id, changes);
}
