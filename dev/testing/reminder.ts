import type { Task, TriggerShot } from '@/domain/cycle/types';
import type { ReminderTiming } from '@/domain/reminder/quietHours';
import type { ReminderSource } from '@/domain/reminder/types';

export function buildTiming(fields: Partial<ReminderTiming> = {}): ReminderTiming {
  return { reminderLeadMin: 0, quietStart: null, quietEnd: null, ...fields };
}

export function buildReminderSource(fields: Partial<ReminderSource> = {}): ReminderSource {
  const source = { timing: buildTiming(), showsNames: false };
  return { ...source, medications: [], tasks: [], triggerShots: [], ...fields };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    cycleId: 'cycle-1',
    stageId: null,
    title: 'Egg retrieval',
    type: 'visit',
    dueDate: '2027-01-15',
    dueTime: null,
    auto: false,
    done: false,
    doneAt: null,
    autoKey: null,
    isEdited: false,
    isDeleted: false,
    ...fields,
  };
}

export function buildTriggerShot(fields: Partial<TriggerShot> = {}): TriggerShot {
  return {
    id: 'trigger-1',
    cycleId: 'cycle-1',
    dueAt: '2027-01-17T21:45:00Z',
    zone: 'UTC',
    drugs: [{ name: 'Ovitrelle', amount: 250, unit: 'mcg' }],
    takenAt: null,
    confirmedTwice: false,
    hasReviewedMedications: false,
    ...fields,
  };
}
