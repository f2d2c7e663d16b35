import { LOCALES } from '@dev/fakes/locales';
import { buildClock, buildMedication } from '@dev/testing/medication';
import {
  buildReminderSource,
  buildTask,
  buildTiming,
  buildTriggerShot,
} from '@dev/testing/reminder';
import { planReminders } from '@/domain/reminder/planReminders';
import type { ReminderSource } from '@/domain/reminder/types';
import { createFormatter } from '@/i18n/formatter';

import { createNotificationRequests } from './notificationText';

function createRequests(fields: Partial<ReminderSource>, zone = 'UTC') {
  const options = { zone, formatter: createFormatter(LOCALES['en-GB']), formatName: null };
  const plan = planReminders(buildReminderSource(fields), buildClock('2027-01-14T12:00:00Z', zone));
  return createNotificationRequests(plan.reminders, options);
}

it('counts the doses of one time, and marks the follow-up', () => {
  const medications = ['a', 'b'].map((id) => buildMedication({ endDate: '2027-01-14' }, { id }));

  expect(createRequests({ medications }).map(({ body }) => body)).toEqual([
    '2 items due at 20:00',
    'Not confirmed yet: 2 items due at 20:00',
  ]);
});

it('names the real day and time of a reminder that quiet hours moved', () => {
  const timing = buildTiming({ quietStart: '22:00', quietEnd: '07:00' });
  const tasks = [buildTask({ dueDate: '2027-01-15', dueTime: '00:30' })];

  expect(createRequests({ tasks, timing })).toMatchObject([
    { fireAt: '2027-01-14T22:00:00Z', body: '1 item due tomorrow at 00:30' },
  ]);
});

it('shows the trigger shot in the current zone, as an alarm', () => {
  const triggerShots = [buildTriggerShot({ dueAt: '2027-06-10T20:30:00Z', zone: 'Europe/London' })];

  expect(createRequests({ triggerShots }, 'Europe/Athens')[2]).toMatchObject({
    fireAt: '2027-06-10T20:30:00Z',
    body: '1 item due at 23:30\nThe exact time matters.',
    urgency: 'alarm',
  });
});

it('asks the user to open the app in the last notification', () => {
  expect(createRequests({ medications: [buildMedication()] }).at(-1)).toMatchObject({
    title: 'Open Tendril to keep your reminders',
    urgency: 'timeSensitive',
  });
});

it('lets the last notification pass Focus also when it names only a task', () => {
  const medications = [buildMedication()];
  const tasks = [buildTask({ dueDate: '2027-01-21', dueTime: '15:00' })];

  expect(createRequests({ medications, tasks }).at(-1)).toMatchObject({
    fireAt: '2027-01-21T15:00:00Z',
    urgency: 'timeSensitive',
  });
});

it('keeps names and treatment words out of discreet notifications', () => {
  const requests = createRequests({
    medications: [buildMedication({}, { name: 'Menopur' })],
    tasks: [buildTask({ title: 'Egg retrieval' })],
    triggerShots: [buildTriggerShot({ id: 'id-1' })],
  });

  const text = requests.map(({ title, body, payload }) => title + body + payload).join();

  expect(requests).toHaveLength(15);
  expect(text).not.toMatch(/menopur|retrieval|ovitrelle|trigger|injection|clinic/i);
});
