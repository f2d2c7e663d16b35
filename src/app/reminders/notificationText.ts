import { encodePayload } from '@/domain/reminder/payload';
import type { Reminder, ReminderEntry, ReminderSubject } from '@/domain/reminder/types';
import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate, TimeOfDay, TimeZone } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';
import type { NotificationRequest, NotificationUrgency } from '@/services/notificationScheduler';

interface TextOptions {
  zone: TimeZone;
  formatter: Formatter;
  /** Null keeps the text discreet. */
  formatName: ((subject: ReminderSubject) => string) | null;
}

interface Line {
  date: LocalDate;
  time: TimeOfDay | null;
  isFollowUp: boolean;
  subjects: ReminderSubject[];
}

function getDueTime(subject: ReminderSubject, zone: TimeZone): Pick<Line, 'date' | 'time'> {
  switch (subject.type) {
    case 'dose':
      return { date: subject.dose.date, time: subject.dose.time };
    case 'task':
      return { date: subject.task.dueDate, time: subject.task.dueTime };
    case 'trigger':
      return toLocalDateTime(subject.shot.dueAt, zone);
  }
}

/** Subjects that are due at the same time share a line. */
function groupEntries(entries: ReminderEntry[], zone: TimeZone): Line[] {
  const lineByKey = new Map<string, Line>();
  for (const { subject, isFollowUp } of entries) {
    const { date, time } = getDueTime(subject, zone);
    const key = `${date}/${time}/${isFollowUp}`;
    const line = lineByKey.get(key) ?? { date, time, isFollowUp, subjects: [] };
    line.subjects.push(subject);
    lineByKey.set(key, line);
  }
  return [...lineByKey.values()];
}

function formatLine(line: Line, fireDate: LocalDate, { formatter, formatName }: TextOptions) {
  const dayCount = getDaysBetween(fireDate, line.date);
  const day = dayCount === 0 ? 'today' : dayCount > 0 ? 'tomorrow' : 'yesterday';
  const text = i18n.t(`reminder.notification.${line.time ? 'timed' : 'untimed'}.${day}`, {
    time: line.time && formatter.formatTime(line.time),
    subject: formatName
      ? line.subjects.map(formatName).join(', ')
      : i18n.t('reminder.notification.itemCount', { count: line.subjects.length }),
  });
  return line.isFollowUp ? i18n.t('reminder.notification.followUp', { text }) : text;
}

function getUrgency({ kind, entries }: Reminder): NotificationUrgency {
  if (kind === 'trigger') {
    return 'alarm';
  }
  const hasDose = entries.some(({ subject }) => subject.type === 'dose');
  return hasDose ? 'timeSensitive' : 'standard';
}

export function createNotificationRequest(
  reminder: Reminder,
  options: TextOptions,
): NotificationRequest {
  const { id, kind, fireAt, entries } = reminder;
  const fireDate = toLocalDateTime(fireAt, options.zone).date;
  const lines = groupEntries(entries, options.zone).map((line) =>
    formatLine(line, fireDate, options),
  );
  const notes = kind === 'routine' ? [] : [i18n.t(`reminder.notification.notes.${kind}`)];
  return {
    id,
    fireAt,
    title: i18n.t(`reminder.notification.titles.${kind}`),
    body: [...lines, ...notes].join('\n'),
    urgency: getUrgency(reminder),
    payload: encodePayload(reminder),
  };
}
