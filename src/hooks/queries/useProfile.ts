import { createProfile, findProfile, updateProfile } from '@/db/profileRepository';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useProfile() {
  return useDatabaseQuery(['profile'], findProfile, { isAppWide: true });
}

export function useCreateProfile() {
  return useDatabaseMutation(createProfile);
}

export function useUpdateProfile() {
  return useDatabaseMutation(updateProfile);
}
