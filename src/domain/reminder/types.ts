import type { Task, TriggerShot } from '@/domain/cycle/types';
import type { MedicationRecord, ScheduledDose } from '@/domain/medication/types';
import type { Instant } from '@/domain/time/types';

import type { ReminderTiming } from './quietHours';

/** What reminders follow from, across all active cycles. */
export interface ReminderSource {
  timing: ReminderTiming;
  showsNames: boolean;
  medications: MedicationRecord[];
  tasks: Task[];
  triggerShots: TriggerShot[];
}

/** Something that the user has yet to do. */
export type ReminderSubject =
  | { type: 'dose'; dose: ScheduledDose }
  | { type: 'task'; task: Task }
  | { type: 'trigger'; shot: TriggerShot };

export interface ReminderEntry {
  fireAt: Instant;
  subject: ReminderSubject;
  /** True for a repeat after the due time. */
  isFollowUp: boolean;
}

/** One notification. `renewal` is the last one, which asks the user to open the app. */
export interface Reminder {
  id: string;
  kind: 'routine' | 'trigger' | 'renewal';
  fireAt: Instant;
  entries: ReminderEntry[];
}

export interface ReminderPlan {
  /** In order of priority: trigger shots, then soonest first. */
  reminders: Reminder[];
  /** A delivered notification stays in the tray only while it names one of these. */
  openSubjects: ReminderSubject[];
}
