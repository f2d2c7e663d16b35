import { buildClock, buildDoseLog, buildMedication } from '@dev/testing/medication';
import {
  buildReminderSource,
  buildTask,
  buildTiming,
  buildTriggerShot,
} from '@dev/testing/reminder';

import { getSubjectKey } from './payload';
import { planReminders } from './planReminders';
import type { ReminderSource } from './types';

const ORAL = { route: 'oral' } as const;
const QUIET_NIGHTS = buildTiming({ quietStart: '22:00', quietEnd: '07:00' });

function planFrom(fields: Partial<ReminderSource>, now: string, zone = 'UTC') {
  return planReminders(buildReminderSource(fields), buildClock(now, zone)).reminders;
}

function listFireTimes(...parameters: Parameters<typeof planFrom>) {
  return planFrom(...parameters).map(({ fireAt }) => fireAt);
}

describe('clock changes', () => {
  it.each([
    ['skipped', '2027-03-28', '2027-03-27T12:00:00Z', '2027-03-28T01:30:00Z'],
    ['repeated', '2027-10-31', '2027-10-30T12:00:00Z', '2027-10-31T00:30:00Z'],
  ])('plans one reminder for a time that is %s', (_, date, now, expectedInstant) => {
    const medication = buildMedication({ times: ['02:30'], startDate: date, endDate: date }, ORAL);

    expect(listFireTimes({ medications: [medication] }, now, 'Europe/Berlin')).toEqual([
      expectedInstant,
    ]);
  });

  it('keeps the local time across the changeover', () => {
    const medications = [buildMedication({ times: ['07:00'], endDate: '2027-03-28' }, ORAL)];

    expect(listFireTimes({ medications }, '2027-03-26T12:00:00Z', 'Europe/Berlin')).toEqual([
      '2027-03-27T06:00:00Z',
      '2027-03-28T05:00:00Z',
    ]);
  });

  it('keeps the every-other-day rhythm after a late dose and a changeover', () => {
    const log = buildDoseLog(
      { date: '2027-03-12', time: '08:00' },
      { takenAt: '2027-03-12T18:00:00Z' },
    );
    const medication = buildMedication(
      {
        frequency: 'every_other_day',
        times: ['08:00'],
        startDate: '2027-03-12',
        endDate: '2027-03-17',
      },
      { ...ORAL, logs: [log] },
    );

    expect(
      listFireTimes({ medications: [medication] }, '2027-03-12T18:00:00Z', 'America/New_York'),
    ).toEqual(['2027-03-14T12:00:00Z', '2027-03-16T12:00:00Z']);
  });
});

describe('doses', () => {
  const NOW = '2027-01-14T12:00:00Z';
  const LAST_DAY = { endDate: '2027-01-14' };

  it('merges the doses of one minute', () => {
    const medications = ['a', 'b'].map((id) => buildMedication(LAST_DAY, { ...ORAL, id }));

    const keys = planFrom({ medications }, NOW).map(({ entries }) =>
      entries.map(({ subject }) => getSubjectKey(subject)),
    );

    expect(keys).toEqual([['a/2027-01-14/20:00', 'b/2027-01-14/20:00']]);
  });

  it('plans nothing for a dose that was taken early', () => {
    const logs = [buildDoseLog({ date: '2027-01-14', time: '20:00' })];

    expect(planFrom({ medications: [buildMedication(LAST_DAY, { logs })] }, NOW)).toEqual([]);
  });

  it('plans nothing for a stopped medication', () => {
    const stop = { active: false, stoppedAt: { date: '2027-01-14', time: '11:00' } };

    expect(planFrom({ medications: [buildMedication({}, stop)] }, NOW)).toEqual([]);
  });

  it('follows up the injections of the next 48 hours only', () => {
    const medications = [buildMedication({ endDate: '2027-01-16' })];

    expect(listFireTimes({ medications }, NOW)).toEqual([
      '2027-01-14T20:00:00Z',
      '2027-01-14T20:30:00Z',
      '2027-01-15T20:00:00Z',
      '2027-01-15T20:30:00Z',
      '2027-01-16T20:00:00Z',
    ]);
  });

  it('keeps the follow-up of an injection that is already due', () => {
    const medications = [buildMedication(LAST_DAY)];

    expect(listFireTimes({ medications }, '2027-01-14T20:10:00Z')).toEqual([
      '2027-01-14T20:30:00Z',
    ]);
  });

  it.each([
    ['injection', '2027-01-14T23:00:00Z'],
    ['vaginal', '2027-01-14T22:00:00Z'],
  ] as const)('reminds of a 23:00 %s dose in quiet hours at %s', (route, expectedInstant) => {
    const medications = [buildMedication({ ...LAST_DAY, times: ['23:00'] }, { route })];

    expect(listFireTimes({ medications, timing: QUIET_NIGHTS }, NOW)[0]).toBe(expectedInstant);
  });
});

describe('tasks', () => {
  const timing = buildTiming({ reminderLeadMin: 30 });

  it.each([
    [null, '2027-01-15T08:00:00Z'],
    ['10:15', '2027-01-15T09:45:00Z'],
  ])('reminds of a task with time %s at %s', (dueTime, expectedInstant) => {
    expect(
      listFireTimes({ tasks: [buildTask({ dueTime })], timing }, '2027-01-14T12:00:00Z'),
    ).toEqual([expectedInstant]);
  });

  it('plans nothing for a task that is done', () => {
    expect(planFrom({ tasks: [buildTask({ done: true })] }, '2027-01-14T12:00:00Z')).toEqual([]);
  });
});

describe('trigger shot', () => {
  it('notifies 60 and 10 minutes before, on time and 10 minutes after, in quiet hours too', () => {
    const triggerShots = [buildTriggerShot({ dueAt: '2027-01-18T01:00:00Z' })];

    expect(listFireTimes({ triggerShots, timing: QUIET_NIGHTS }, '2027-01-14T12:00:00Z')).toEqual([
      '2027-01-18T00:00:00Z',
      '2027-01-18T00:50:00Z',
      '2027-01-18T01:00:00Z',
      '2027-01-18T01:10:00Z',
    ]);
  });

  it('plans nothing once it is taken', () => {
    const triggerShots = [buildTriggerShot({ takenAt: '2027-01-17T21:44:00Z' })];

    expect(planFrom({ triggerShots }, '2027-01-17T21:44:00Z')).toEqual([]);
  });
});

describe('limits', () => {
  it('fills 49 with the trigger shot beyond day 7, the imminent dose and the soonest others', () => {
    const medications = [
      ['08:00', '09:00', '10:00', '11:00'],
      ['12:00', '13:00', '14:00', '15:00'],
      ['16:00', '17:00'],
    ].map((times, index) => buildMedication({ times }, { ...ORAL, id: `medication-${index}` }));
    const triggerShots = [buildTriggerShot({ dueAt: '2027-01-23T21:00:00Z' })];
    const timing = buildTiming({ reminderLeadMin: 30 });

    const reminders = planFrom({ medications, triggerShots, timing }, '2027-01-14T07:50:00Z');

    expect(reminders).toHaveLength(49);
    expect(reminders[2]).toMatchObject({ kind: 'trigger', fireAt: '2027-01-23T21:00:00Z' });
    expect(reminders[4]).toMatchObject({ kind: 'routine', fireAt: '2027-01-14T08:00:00Z' });
    expect(reminders[48]).toMatchObject({ kind: 'renewal', fireAt: '2027-01-18T11:30:00Z' });
  });

  it('ends 7 days with a renewal notice at the time of the first dose beyond them', () => {
    const medications = [buildMedication({ times: ['08:00', '20:00'] }, ORAL)];

    const reminders = planFrom({ medications }, '2027-04-01T07:00:00Z');

    expect(reminders).toHaveLength(15);
    expect(reminders[14]).toMatchObject({ kind: 'renewal', fireAt: '2027-04-08T08:00:00Z' });
  });

  it('plans a renewal notice for a medication that starts in a month', () => {
    const medications = [buildMedication({ startDate: '2027-02-14' })];

    expect(planFrom({ medications }, '2027-01-14T12:00:00Z')).toMatchObject([
      { kind: 'renewal', fireAt: '2027-02-14T20:00:00Z' },
    ]);
  });
});
