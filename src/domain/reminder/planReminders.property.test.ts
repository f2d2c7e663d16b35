import fc from 'fast-check';

import { dateArbitrary, timeArbitrary, zoneArbitrary } from '@dev/testing/arbitraries';
import { buildClock, buildMedication } from '@dev/testing/medication';
import { buildReminderSource, buildTriggerShot } from '@dev/testing/reminder';
import { getDoseKey, listDoses } from '@/domain/medication/doses';
import { addDays } from '@/domain/time/calendar';
import { addMinutes } from '@/domain/time/instant';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';

import { getSubjectKey } from './payload';
import { planReminders } from './planReminders';
import type { ReminderSource } from './types';

const medicationArbitrary = fc.record({
  route: fc.constantFrom('injection' as const, 'oral' as const),
  frequency: fc.constantFrom('daily' as const, 'every_other_day' as const),
  times: fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 4 }),
  startOffset: fc.integer({ min: -5, max: 12 }),
  dayCount: fc.option(fc.nat(10)),
});

const planArbitrary = fc
  .record({
    date: dateArbitrary,
    time: timeArbitrary,
    zone: zoneArbitrary,
    medications: fc.array(medicationArbitrary, { minLength: 1, maxLength: 8 }),
    reminderLeadMin: fc.nat(60),
    quietTimes: fc.option(fc.uniqueArray(timeArbitrary, { minLength: 2, maxLength: 2 })),
    triggerDelayMinutes: fc.integer({ min: 1, max: 20 * 24 * 60 }),
  })
  .map(({ date, time, zone, medications, reminderLeadMin, quietTimes, triggerDelayMinutes }) => {
    const clock = buildClock(toInstant(date, time, zone), zone);
    const [quietStart = null, quietEnd = null] = quietTimes ?? [];
    const source = buildReminderSource({
      timing: { reminderLeadMin, quietStart, quietEnd },
      triggerShots: [buildTriggerShot({ dueAt: addMinutes(clock.now, triggerDelayMinutes) })],
      medications: medications.map(({ route, startOffset, dayCount, ...schedule }, index) => {
        const startDate = addDays(date, startOffset);
        const endDate = dayCount === null ? null : addDays(startDate, dayCount);
        return buildMedication(
          { ...schedule, startDate, endDate },
          { id: `medication-${index}`, route },
        );
      }),
    });
    const { reminders } = planReminders(source, clock);
    return { clock, source, reminders, entries: reminders.flatMap((reminder) => reminder.entries) };
  });

/** Compares wall-clock times, independently of the planner's arithmetic on instants. */
function isQuiet(instant: string, { timing }: ReminderSource, zone: string): boolean {
  const { quietStart, quietEnd } = timing;
  const { date, time } = toLocalDateTime(instant, zone);
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  // An edge that DST skips moves forward, like any other time.
  const [start, end] = [quietStart, quietEnd].map(
    (edge) => toLocalDateTime(toInstant(date, edge, zone), zone).time,
  ) as [string, string];
  return quietStart < quietEnd ? time > start && time < end : time > start || time < end;
}

it('plans at most 49 notifications, with distinct ids and in the future', () => {
  fc.assert(
    fc.property(planArbitrary, ({ reminders, clock }) => {
      expect(reminders.length).toBeLessThanOrEqual(49);
      expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
      expect(reminders.filter(({ fireAt }) => fireAt <= clock.now)).toEqual([]);
    }),
  );
});

it('always includes the trigger shot at its exact time', () => {
  fc.assert(
    fc.property(planArbitrary, ({ reminders, source }) => {
      const triggerTimes = reminders
        .filter(({ kind }) => kind === 'trigger')
        .map(({ fireAt }) => fireAt);

      expect(triggerTimes).toContain(source.triggerShots[0]!.dueAt);
    }),
  );
});

it('gives no dose two first reminders or two follow-ups', () => {
  fc.assert(
    fc.property(planArbitrary, ({ entries }) => {
      const keys = entries
        .filter(({ subject }) => subject.type === 'dose')
        .map(({ subject, isFollowUp }) => `${getSubjectKey(subject)}/${isFollowUp}`);

      expect(new Set(keys).size).toBe(keys.length);
    }),
  );
});

it('reminds of every future dose that is due up to the renewal notice, and of all without one', () => {
  fc.assert(
    fc.property(planArbitrary, ({ reminders, entries, source, clock }) => {
      const renewalAt = reminders.find(({ kind }) => kind === 'renewal')?.fireAt;
      const remindedKeys = entries.map(({ subject }) => getSubjectKey(subject));
      const range = { start: clock.today, end: addDays(clock.today, 25) };
      // A dose that quiet hours postpone can be due before a notice at the end of those hours.
      const lostDoses = listDoses(source.medications, range, clock.zone).filter(
        (dose) =>
          dose.dueAt > clock.now &&
          (renewalAt === undefined || dose.dueAt <= renewalAt) &&
          !(
            renewalAt &&
            dose.medication.route === 'oral' &&
            isQuiet(dose.dueAt, source, clock.zone)
          ) &&
          !remindedKeys.includes(getDoseKey(dose)),
      );

      expect(lostDoses).toEqual([]);
    }),
  );
});

it('lets only injections and the trigger shot notify in quiet hours', () => {
  fc.assert(
    fc.property(planArbitrary, ({ entries, source, clock }) => {
      const quietEntries = entries.filter(
        ({ subject, fireAt }) =>
          subject.type === 'dose' &&
          subject.dose.medication.route !== 'injection' &&
          isQuiet(fireAt, source, clock.zone),
      );

      expect(quietEntries).toEqual([]);
    }),
  );
});
