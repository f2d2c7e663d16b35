import { findMoodEntry, listMoodEntries, moodEntryTable, saveMoodEntry } from '@/db/moodRepository';
import type { LocalDate } from '@/domain/time/types';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

/** The entries from `start` to `end`, both included, earliest first. */
export function useMoodEntries(start: LocalDate, end: LocalDate) {
  return useDatabaseQuery(['moodEntries', start, end], (connection) =>
    listMoodEntries(connection, start, end),
  );
}

export function useMoodEntry(date: LocalDate) {
  return useDatabaseQuery(['moodEntry', date], (connection) => findMoodEntry(connection, date));
}

export function useSaveMoodEntry() {
  return useDatabaseMutation(saveMoodEntry);
}

export function useDeleteMoodEntry() {
  return useDatabaseMutation(moodEntryTable.deleteById);
}
