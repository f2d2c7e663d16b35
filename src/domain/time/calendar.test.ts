import fc from 'fast-check';

import { dateArbitrary } from '@dev/testing/arbitraries';

import { addDays, addMonths, getDaysBetween, getWeekStart, listDates } from './calendar';

it('getDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
      expect(getDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

it('listDates includes both ends across a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

it('listDates returns no date when end precedes start', () => {
  expect(listDates('2027-01-14', '2027-01-10')).toEqual([]);
});

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
  [6, '2027-01-09'],
])('getWeekStart with firstWeekday %i returns %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-14', firstWeekday)).toBe(expected);
});

it('addMonths clamps the day to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});
