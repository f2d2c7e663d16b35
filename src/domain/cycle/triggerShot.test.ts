import { buildTriggerShot } from '@dev/testing/reminder';

import { toInstant, toLocalDateTime } from '../time/zone';
import { estimateRetrievalTime, getTriggerPhase, resolveTriggerTime } from './triggerShot';

describe('estimateRetrievalTime', () => {
  it.each([
    ['2027-01-16', '2027-01-18', '09:45'],
    ['2027-03-27', '2027-03-29', '10:45'],
    ['2027-10-30', '2027-11-01', '08:45'],
  ])('counts 36 elapsed hours from 21:45 on %s', (triggerDate, date, time) => {
    const dueAt = toInstant(triggerDate, '21:45', 'Europe/London');

    expect(toLocalDateTime(estimateRetrievalTime({ dueAt }), 'Europe/London')).toEqual({
      date,
      time,
    });
  });
});

describe('resolveTriggerTime', () => {
  const storedShot = { dueAt: '2027-06-10T20:30:00Z', zone: 'Europe/London' };

  it('keeps the stored zone when the time is saved unchanged from another zone', () => {
    expect(
      resolveTriggerTime({ date: '2027-06-10', time: '23:30' }, 'Europe/Athens', storedShot),
    ).toEqual(storedShot);
  });

  it('reads a changed time in the current zone', () => {
    expect(
      resolveTriggerTime({ date: '2027-06-10', time: '22:00' }, 'Europe/Athens', storedShot),
    ).toEqual({ dueAt: '2027-06-10T19:00:00Z', zone: 'Europe/Athens' });
  });
});

describe('getTriggerPhase', () => {
  it.each([
    ['2027-01-16T21:44:00Z', null],
    ['2027-01-16T21:45:00Z', 'countdown'],
    ['2027-01-17T21:45:00Z', 'due'],
    ['2027-01-17T21:54:00Z', 'due'],
    ['2027-01-17T21:55:00Z', 'late'],
    ['2027-01-19T09:45:00Z', null],
  ])('at %s returns %s for a shot at 21:45 on 2027-01-17', (now, expectedPhase) => {
    expect(getTriggerPhase(buildTriggerShot(), now)).toBe(expectedPhase);
  });

  it('returns null once the shot is taken', () => {
    const shot = buildTriggerShot({ takenAt: '2027-01-17T21:45:00Z' });

    expect(getTriggerPhase(shot, '2027-01-17T22:00:00Z')).toBeNull();
  });
});
