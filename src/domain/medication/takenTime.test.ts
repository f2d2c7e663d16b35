import { buildClock } from '@dev/testing/medication';

import { getDefaultTakenAt, resolveTakenTime } from './takenTime';

const toJanuaryInstant = (dayAndTime) =>
  dayAndTime && `2027-01-${dayAndTime.replace(' ', 'T')}:00Z`;

it.each([
  ['now for a missed dose of today', '14 08:00', '14 22:00', '14 22:00'],
  ['now for last night’s dose', '13 23:00', '14 00:20', '14 00:20'],
  ['the due time for an older dose', '13 08:00', '14 09:00', '13 08:00'],
])('getDefaultTakenAt returns %s', (_, dueAt, now, expected) => {
  expect(getDefaultTakenAt(toJanuaryInstant(dueAt), buildClock(toJanuaryInstant(now)))).toBe(
    toJanuaryInstant(expected),
  );
});

it.each([
  ['13 23:00', '23:50', '14 00:20', '13 23:50'],
  ['13 23:00', '00:10', '14 00:20', '14 00:10'],
  ['13 20:00', '09:00', '14 10:00', '14 09:00'],
  ['14 00:30', '23:50', '14 08:00', '13 23:50'],
  ['14 08:00', '21:00', '14 22:00', '14 21:00'],
  ['14 20:00', '09:00', '14 10:00', '14 09:00'],
  ['14 08:00', '10:00', '14 09:00', null],
])('resolveTakenTime for a dose due %s reads %s, at %s, as %s', (dueAt, time, now, expected) => {
  expect(resolveTakenTime(toJanuaryInstant(dueAt), time, buildClock(toJanuaryInstant(now)))).toBe(
    toJanuaryInstant(expected),
  );
});
