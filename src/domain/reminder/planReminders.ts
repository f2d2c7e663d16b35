import { listNextDoses } from '@/domain/medication/course';
import { listDoses } from '@/domain/medication/doses';
import type { DateRange, MedicationRecord, ScheduledDose } from '@/domain/medication/types';
import { addDays } from '@/domain/time/calendar';
import { addMinutes, getMinutesBetween } from '@/domain/time/instant';
import type { ClockReading, Instant, LocalDate } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

import { findReminderInstant, type ReminderTiming } from './quietHours';
import type {
  Reminder,
  ReminderEntry,
  ReminderPlan,
  ReminderSource,
  ReminderSubject,
} from './types';

/** iOS silently drops pending notifications beyond 64. */
const MAX_PENDING_NOTIFICATION_COUNT = 50;
const HORIZON_DAYS = 7;
const MINUTES_PER_DAY = 24 * 60;
const FOLLOW_UP_DELAY_MINUTES = 30;
const FOLLOW_UP_HORIZON_MINUTES = 48 * 60;
const TRIGGER_OFFSETS_MINUTES = [-60, -10, 0, 10];
const UNTIMED_TASK_TIME = '08:00';

/** One day wider than the horizon on each side, since lead time and quiet hours cross midnight. */
export function getReminderRange(today: LocalDate): DateRange {
  return { start: addDays(today, -1), end: addDays(today, HORIZON_DAYS + 1) };
}

/** Returns the unlogged doses of the range, and the next one of a medication that pauses beyond it. */
function listOpenDoses(medications: MedicationRecord[], { today, zone }: ClockReading) {
  const range = getReminderRange(today);
  const doses = listDoses(medications, range, zone);
  const lastDayDoses = doses.filter(({ date }) => date === range.end);
  const nextDay = addDays(range.end, 1);
  const nextDayClock = { now: toInstant(nextDay, '00:00', zone), zone, today: nextDay };
  const laterDoses = medications
    .filter(({ id }) => !lastDayDoses.some(({ medicationId }) => medicationId === id))
    .flatMap((record) => listNextDoses(record, 1, nextDayClock));
  return [...doses, ...laterDoses].filter(
    ({ log, date, medication }) => log === null && date >= medication.enteredOn,
  );
}

type Firing = Pick<ReminderEntry, 'fireAt' | 'isFollowUp'>;

function listFirstFiring(dueAt: Instant, timing: ReminderTiming, clock: ClockReading): Firing[] {
  const fireAt = findReminderInstant(dueAt, timing, clock);
  return fireAt ? [{ fireAt, isFollowUp: false }] : [];
}

function listDoseFirings(dose: ScheduledDose, timing: ReminderTiming, clock: ClockReading) {
  if (dose.medication.route !== 'injection') {
    return listFirstFiring(dose.dueAt, timing, clock);
  }
  const firings = listFirstFiring(
    dose.dueAt,
    { ...timing, quietStart: null, quietEnd: null },
    clock,
  );
  return getMinutesBetween(clock.now, dose.dueAt) <= FOLLOW_UP_HORIZON_MINUTES
    ? [...firings, { fireAt: addMinutes(dose.dueAt, FOLLOW_UP_DELAY_MINUTES), isFollowUp: true }]
    : firings;
}

function listFirings(
  subject: ReminderSubject,
  timing: ReminderTiming,
  clock: ClockReading,
): Firing[] {
  switch (subject.type) {
    case 'dose':
      return listDoseFirings(subject.dose, timing, clock);
    case 'task': {
      const { dueDate, dueTime } = subject.task;
      const dueAt = toInstant(dueDate, dueTime ?? UNTIMED_TASK_TIME, clock.zone);
      return listFirstFiring(dueAt, dueTime ? timing : { ...timing, reminderLeadMin: 0 }, clock);
    }
    case 'trigger':
      return TRIGGER_OFFSETS_MINUTES.map((offset) => ({
        fireAt: addMinutes(subject.shot.dueAt, offset),
        isFollowUp: offset > 0,
      }));
  }
}

/** Returns one reminder per minute, soonest first. Within one, follow-ups come last. */
function mergeEntries(kind: Reminder['kind'], entries: ReminderEntry[]): Reminder[] {
  const reminderByInstant = new Map<Instant, Reminder>();
  const firstEntries = entries.filter(({ isFollowUp }) => !isFollowUp);
  for (const entry of [...firstEntries, ...entries.filter(({ isFollowUp }) => isFollowUp)]) {
    const { fireAt } = entry;
    const reminder = reminderByInstant.get(fireAt);
    if (reminder) {
      reminder.entries.push(entry);
    } else {
      reminderByInstant.set(fireAt, { id: `${kind}/${fireAt}`, kind, fireAt, entries: [entry] });
    }
  }
  return [...reminderByInstant.values()].sort((left, right) =>
    left.fireAt < right.fireAt ? -1 : 1,
  );
}

/** Keeps the soonest reminders that fit. The first one left out becomes the renewal notice. */
function limitReminders(reminders: Reminder[], capacity: number, horizon: Instant): Reminder[] {
  const withinHorizon = reminders.filter(({ fireAt }) => fireAt <= horizon);
  if (withinHorizon.length === reminders.length && reminders.length <= capacity) {
    return reminders;
  }
  const renewalIndex = Math.min(withinHorizon.length, capacity - 1);
  return reminders
    .slice(0, renewalIndex + 1)
    .map((reminder, index) =>
      index === renewalIndex ? { ...reminder, kind: 'renewal' } : reminder,
    );
}

export function listOpenSubjects(source: ReminderSource, clock: ClockReading): ReminderSubject[] {
  const shots = source.triggerShots.filter(({ takenAt }) => takenAt === null);
  const medications = source.medications.filter(({ active }) => active);
  const tasks = source.tasks.filter(({ done }) => !done);
  return [
    ...shots.map((shot) => ({ type: 'trigger', shot }) as const),
    ...listOpenDoses(medications, clock).map((dose) => ({ type: 'dose', dose }) as const),
    ...tasks.map((task) => ({ type: 'task', task }) as const),
  ];
}

export function planReminders(source: ReminderSource, clock: ClockReading): ReminderPlan {
  const openSubjects = listOpenSubjects(source, clock);
  const entries = openSubjects.flatMap((subject) =>
    listFirings(subject, source.timing, clock)
      .filter(({ fireAt }) => fireAt > clock.now)
      .map((firing) => ({ ...firing, subject })),
  );
  const triggerReminders = mergeEntries(
    'trigger',
    entries.filter(({ subject }) => subject.type === 'trigger'),
  ).slice(0, MAX_PENDING_NOTIFICATION_COUNT - 1);
  const routineReminders = limitReminders(
    mergeEntries(
      'routine',
      entries.filter(({ subject }) => subject.type !== 'trigger'),
    ),
    MAX_PENDING_NOTIFICATION_COUNT - triggerReminders.length,
    addMinutes(clock.now, HORIZON_DAYS * MINUTES_PER_DAY),
  );
  return { reminders: [...triggerReminders, ...routineReminders], openSubjects };
}
