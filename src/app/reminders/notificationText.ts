import { encodePayload } from '@/domain/reminder/payload';
import type { Reminder, ReminderEntry, ReminderSubject } from '@/domain/reminder/types';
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

type NotificationKey =
  | `${'timed' | 'untimed'}.${'yesterday' | 'today' | 'tomorrow'}`
  | `titles.${Reminder['kind']}`
  | `notes.${'trigger' | 'renewal'}`
  | 'itemCount'
  | 'followUp';

type TextValues = { subject?: string; time?: string; count?: number };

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

function getUrgency({ kind, entries }: Reminder): NotificationUrgency {
  if (kind === 'trigger') {
    return 'alarm';
  }
  const hasDose = entries.some(({ subject }) => subject.type === 'dose');
  return hasDose || kind === 'renewal' ? 'timeSensitive' : 'standard';
}

export function createNotificationRequests(
  reminders: readonly Reminder[],
  { zone, formatter, formatName }: TextOptions,
): NotificationRequest[] {
  // Translation is the main cost of a refresh, and most texts repeat across notifications.
  const textByKey = new Map<string, string>();
  function translate(key: NotificationKey, values: TextValues = {}): string {
    const cacheKey = key + JSON.stringify(values);
    const text = textByKey.get(cacheKey) ?? i18n.t(`reminder.notification.${key}`, values);
    textByKey.set(cacheKey, text);
    return text;
  }

  function formatLine({ date, time, isFollowUp, subjects }: Line, fireDate: LocalDate): string {
    const day = date === fireDate ? 'today' : date > fireDate ? 'tomorrow' : 'yesterday';
    const subject = formatName
      ? subjects.map(formatName).join(', ')
      : translate('itemCount', { count: subjects.length });
    if (time === null) {
      return translate(`untimed.${day}`, { subject });
    }
    const values = { subject, time: formatter.formatTime(time) };
    return translate(isFollowUp ? 'followUp' : `timed.${day}`, values);
  }

  return reminders.map((reminder) => {
    const { id, kind, fireAt, entries } = reminder;
    const fireDate = toLocalDateTime(fireAt, zone).date;
    const lines = groupEntries(entries, zone).map((line) => formatLine(line, fireDate));
    const notes = kind === 'routine' ? [] : [translate(`notes.${kind}`)];
    return {
      id,
      fireAt,
      title: translate(`titles.${kind}`),
      body: [...lines, ...notes].join('\n'),
      urgency: getUrgency(reminder),
      payload: encodePayload(reminder),
    };
  });
}
