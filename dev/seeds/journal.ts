import { createId } from '@/db/createId';
import type { Connection } from '@/db/database';
import { saveMilestoneCard } from '@/db/milestoneRepository';
import { moodEntryTable } from '@/db/moodRepository';
import type { MoodEntry } from '@/domain/mood/types';
import { listDates } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

type DayEntry = Pick<MoodEntry, 'mood'> & Partial<Pick<MoodEntry, 'tags' | 'note'>>;

/** One item per day, repeated as needed. Null is a day without an entry. */
const DAY_ENTRIES: (DayEntry | null)[] = [
  { mood: 4, tags: ['hopeful'], note: 'Baseline scan done. It finally feels real.' },
  { mood: 4 },
  { mood: 2, tags: ['anxious'], note: 'Took me twenty minutes to do the first injection.' },
  { mood: 3, tags: ['tired'] },
  null,
  { mood: 1, tags: ['overwhelmed', 'sore'], note: 'Cried in the car park. Early night.' },
  { mood: 3, tags: ['bloated', 'tired'] },
  { mood: 5, tags: ['supported', 'grateful'], note: 'A long walk and no talk of clinics.' },
  { mood: 4, tags: ['calm'] },
  { mood: 3 },
  { mood: 3, tags: ['bloated'] },
  { mood: 2, tags: ['anxious'] },
  null,
  { mood: 4, tags: ['sore', 'hopeful'], note: 'Home, with a hot-water bottle.' },
  { mood: 5 },
];

interface JournalSeedOptions {
  cycleId: string;
  start: LocalDate;
  end: LocalDate;
}

/** Seeds mood entries for most days from `start` to `end`, and the cycle's first card. */
export async function seedJournal(
  connection: Connection,
  { cycleId, start, end }: JournalSeedOptions,
): Promise<void> {
  const entries = listDates(start, end).flatMap((date, index) => {
    const entry = DAY_ENTRIES[index % DAY_ENTRIES.length];
    return entry ? [{ id: createId(), date, tags: [], note: null, ...entry }] : [];
  });
  await moodEntryTable.insert(connection, entries);
  await saveMilestoneCard(connection, {
    cycleId,
    kind: 'cycle_started',
    message: 'One day at a time.',
    cardStyle: 'dawn',
  });
}
