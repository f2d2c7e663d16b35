import type { MoodEntry } from '@/domain/mood/types';
import type { ClockReading, LocalDate } from '@/domain/time/types';

import { createId } from './createId';
import type { Connection } from './database';
import { defineTable } from './table';

type MoodEntryInput = Pick<MoodEntry, 'date' | 'mood'> & Partial<Pick<MoodEntry, 'tags' | 'note'>>;

export const moodEntryTable = defineTable<MoodEntry>('moodEntry', {
  id: 'scalar',
  date: 'scalar',
  mood: 'scalar',
  tags: 'json',
  note: 'scalar',
});

/** Returns the entries from `start` to `end`, both included, earliest first. */
export function listMoodEntries(
  connection: Connection,
  start: LocalDate,
  end: LocalDate,
): Promise<MoodEntry[]> {
  return moodEntryTable.select(connection, 'WHERE date BETWEEN ? AND ? ORDER BY date', [
    start,
    end,
  ]);
}

export async function findMoodEntry(
  connection: Connection,
  date: LocalDate,
): Promise<MoodEntry | null> {
  const [entry] = await listMoodEntries(connection, date, date);
  return entry ?? null;
}

/** Creates or updates the entry for `input.date`. An omitted field keeps its stored value. */
export async function saveMoodEntry(
  connection: Connection,
  input: MoodEntryInput,
  { today }: ClockReading,
): Promise<void> {
  const entry = await findMoodEntry(connection, input.date);
  if (entry) {
    return moodEntryTable.update(connection, entry.id, input);
  }
  if (input.date > today) {
    throw new RangeError(`date must not be after ${today}, received ${input.date}`);
  }
  return moodEntryTable.insert(connection, [{ id: createId(), tags: [], note: null, ...input }]);
}
