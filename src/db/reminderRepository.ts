import { getReminderRange } from '@/domain/reminder/planReminders';
import type { ReminderSource } from '@/domain/reminder/types';
import type { LocalDate } from '@/domain/time/types';

import type { Connection } from './database';
import { listActiveCycleMedications } from './medicationRepository';
import { findProfile } from './profileRepository';
import { listActiveTasks } from './taskRepository';
import { listActiveTriggerShots } from './triggerShotRepository';

const MAX_DATE = '9999-12-31';

export async function readReminderSource(
  connection: Connection,
  today: LocalDate,
): Promise<ReminderSource> {
  const range = getReminderRange(today);
  const profile = await findProfile(connection);
  return {
    timing: {
      reminderLeadMin: profile?.reminderLeadMin ?? 0,
      quietStart: profile?.quietStart ?? null,
      quietEnd: profile?.quietEnd ?? null,
    },
    showsNames: profile?.showsNamesInReminders ?? false,
    medications: await listActiveCycleMedications(connection, range),
    tasks: await listActiveTasks(connection, range.start, MAX_DATE),
    triggerShots: await listActiveTriggerShots(connection),
  };
}
