import { z } from 'zod';

import { localDateSchema } from '@/domain/time/types';

export const MOODS = [1, 2, 3, 4, 5] as const;
export const MOOD_TAGS = [
  'hopeful',
  'calm',
  'grateful',
  'supported',
  'anxious',
  'sad',
  'overwhelmed',
  'lonely',
  'irritable',
  'tired',
  'sore',
  'bloated',
] as const;
export const MAX_MOOD_NOTE_LENGTH = 500;

/** There is at most one entry per date. It belongs to no cycle, so deleting a cycle keeps it. */
export const moodEntrySchema = z.object({
  id: z.uuid(),
  date: localDateSchema,
  mood: z.literal(MOODS),
  tags: z
    .array(z.enum(MOOD_TAGS))
    .refine((tags) => new Set(tags).size === tags.length, 'tags must be distinct'),
  note: z.string().max(MAX_MOOD_NOTE_LENGTH).nullable(),
});

export type MoodEntry = z.infer<typeof moodEntrySchema>;
export type Mood = MoodEntry['mood'];
export type MoodTag = (typeof MOOD_TAGS)[number];
