import { buildTiming } from '@dev/testing/reminder';

import { findFallbackInstant, findMovedReminderTime } from './quietHours';

const OVERNIGHT = buildTiming({ quietStart: '22:00', quietEnd: '07:00' });

describe('findMovedReminderTime', () => {
  it.each([
    ['23:00', '22:00'],
    ['01:00', '22:00'],
    ['02:30', '22:00'],
    ['05:00', '07:00'],
  ])('moves %s to the nearer edge, %s', (time, expectedTime) => {
    expect(findMovedReminderTime('2027-01-14', time, OVERNIGHT, 'UTC')).toBe(expectedTime);
  });

  it.each(['22:00', '07:00', '12:00'])('leaves %s as it is', (time) => {
    expect(findMovedReminderTime('2027-01-14', time, OVERNIGHT, 'UTC')).toBeNull();
  });

  it('moves a reminder that its lead time puts into quiet hours', () => {
    const timing = { ...OVERNIGHT, reminderLeadMin: 30 };

    expect(findMovedReminderTime('2027-01-14', '07:15', timing, 'UTC')).toBe('07:00');
  });

  it('supports quiet hours within one day', () => {
    const timing = buildTiming({ quietStart: '09:00', quietEnd: '17:00' });

    expect(findMovedReminderTime('2027-01-14', '16:00', timing, 'UTC')).toBe('17:00');
  });
});

describe('findFallbackInstant', () => {
  const timing = buildTiming({ reminderLeadMin: 30 });

  it.each([
    ['the due time once the lead time has passed', '2027-01-14T19:50:00Z', '2027-01-14T20:00:00Z'],
    ['null at the due time', '2027-01-14T20:00:00Z', null],
  ])('returns %s', (_, now, expectedInstant) => {
    expect(findFallbackInstant('2027-01-14T20:00:00Z', timing, { now, zone: 'UTC' })).toBe(
      expectedInstant,
    );
  });

  it('returns the end of quiet hours once their nearer start has passed', () => {
    const clock = { now: '2027-01-14T22:30:00Z', zone: 'UTC' };

    expect(findFallbackInstant('2027-01-14T23:00:00Z', OVERNIGHT, clock)).toBe(
      '2027-01-15T07:00:00Z',
    );
  });
});
