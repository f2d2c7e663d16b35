import fc from 'fast-check';

import { getMonthStart, getWeekday, listDates } from '@/domain/time/calendar';
import { dateArbitrary } from '@dev/testing/arbitraries';

import { getMonthEnd, listMonthWeeks } from './calendar';

it.each([
  ['2027-02-01', '2027-02-28'],
  ['2028-02-01', '2028-02-29'],
  ['2027-12-01', '2027-12-31'],
])('getMonthEnd(%s) returns %s', (monthStart, expected) => {
  expect(getMonthEnd(monthStart)).toBe(expected);
});

describe('listMonthWeeks', () => {
  it.each([
    [1, ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']],
    [0, ['2027-01-31', '2027-02-07', '2027-02-14', '2027-02-21', '2027-02-28']],
  ])('starts each week on weekday %i', (firstWeekday, expected) => {
    expect(listMonthWeeks('2027-02-01', firstWeekday).map(([date]) => date)).toEqual(expected);
  });

  it('holds each date of the month once, in the column of its weekday', () => {
    fc.assert(
      fc.property(dateArbitrary.map(getMonthStart), fc.nat(6), (monthStart, firstWeekday) => {
        const dates = listMonthWeeks(monthStart, firstWeekday).flat();

        expect(dates.filter((date) => getMonthStart(date) === monthStart)).toEqual(
          listDates(monthStart, getMonthEnd(monthStart)),
        );
        expect(dates.map(getWeekday)).toEqual(dates.map((_, index) => (firstWeekday + index) % 7));
      }),
    );
  });
});
