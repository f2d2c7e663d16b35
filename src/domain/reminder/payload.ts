import { z } from 'zod';

import { getDoseKey } from '@/domain/medication/doses';
import { instantSchema } from '@/domain/time/types';

import type { Reminder, ReminderSubject } from './types';

/** The system stores the payload, so it holds ids and times but no names. */
const payloadSchema = z.object({ fireAt: instantSchema, subjectKeys: z.array(z.string()) });

type ReminderPayload = z.infer<typeof payloadSchema>;

/** Includes the due time, so that a notification which names an earlier time no longer matches. */
export function getSubjectKey(subject: ReminderSubject): string {
  switch (subject.type) {
    case 'dose':
      return getDoseKey(subject.dose);
    case 'task':
      return [subject.task.id, subject.task.dueDate, subject.task.dueTime].join('/');
    case 'trigger':
      return `${subject.shot.id}/${subject.shot.dueAt}`;
  }
}

export function encodePayload({ fireAt, entries }: Reminder): string {
  const subjectKeys = entries.map(({ subject }) => getSubjectKey(subject));
  return JSON.stringify({ fireAt, subjectKeys } satisfies ReminderPayload);
}

/** Returns null for a notification that is not a reminder, such as Android's group summary. */
export function decodePayload(text: string): ReminderPayload | null {
  try {
    return payloadSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function decodeSubjectKeys(payload: string): string[] {
  return decodePayload(payload)?.subjectKeys ?? [];
}

/** Returns the first of `subjectKeys` that is still open. */
export function findOpenSubject(
  subjectKeys: readonly string[],
  openSubjects: readonly ReminderSubject[],
): ReminderSubject | undefined {
  const subjectByKey = new Map(openSubjects.map((subject) => [getSubjectKey(subject), subject]));
  return subjectKeys.map((key) => subjectByKey.get(key)).find((subject) => subject !== undefined);
}
