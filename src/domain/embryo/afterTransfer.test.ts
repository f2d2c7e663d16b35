import fc from 'fast-check';

import { dateArbitrary } from '@dev/testing/arbitraries';
import { buildHormoneResult } from '@dev/testing/result';

import { getHcgDoubling, getPregnancyDating } from './afterTransfer';

const TRANSFER_DATE = '2027-03-01';

function getDoubling(...results) {
  return getHcgDoubling(
    results.map((fields) => buildHormoneResult({ marker: 'HCG', unit: 'IU/L', ...fields })),
    TRANSFER_DATE,
    'Europe/London',
  );
}

describe('getHcgDoubling', () => {
  const first = { value: 140, sampledOn: '2027-03-11' };
  const second = { value: 310, sampledOn: '2027-03-13' };

  it('returns 41.9 hours for 140 to 310 in two days', () => {
    expect(getDoubling(first, second).doublingHours).toBeCloseTo(41.9, 1);
  });

  it('marks a pair without sample times as approximate', () => {
    expect(getDoubling(first, second).isApproximate).toBe(true);
  });

  it('counts elapsed hours across a clock change when both samples have a time', () => {
    expect(
      getDoubling(
        { value: 100, sampledOn: '2027-03-27', sampledTime: '08:00' },
        { value: 200, sampledOn: '2027-03-29', sampledTime: '08:00' },
      ),
    ).toMatchObject({ doublingHours: 47, isApproximate: false });
  });

  it('uses the last two values', () => {
    expect(getDoubling(first, second, { value: 620, sampledOn: '2027-03-16' }).doublingHours).toBe(
      72,
    );
  });

  it.each([
    ['a single value', [first]],
    ['a flat pair', [first, { ...second, value: 140 }]],
    ['a falling pair', [first, { ...second, value: 90 }]],
    ['a first value of 0', [{ ...first, value: 0 }, second]],
    ['a "<" value', [{ ...first, comparator: '<' }, second]],
    ['a ">" value', [first, { ...second, comparator: '>' }]],
    ['two values of one day without times', [first, { ...second, sampledOn: first.sampledOn }]],
    ['a first value from before the transfer', [{ ...first, sampledOn: '2027-02-24' }, second]],
  ])('returns null for %s', (_description, results) => {
    expect(getDoubling(...results)).toBeNull();
  });
});

describe('getPregnancyDating', () => {
  it.each([
    [3, { weekCount: 2, dayCount: 3, dueDate: '2027-11-19' }],
    [5, { weekCount: 2, dayCount: 5, dueDate: '2027-11-17' }],
    [6, { weekCount: 2, dayCount: 6, dueDate: '2027-11-16' }],
  ])('dates a day-%i embryo on the transfer day', (embryoDay, expected) => {
    expect(getPregnancyDating(TRANSFER_DATE, embryoDay, TRANSFER_DATE)).toEqual(expected);
  });

  it('reaches exactly 40 weeks on the due date', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 1, max: 7 }), (transferDate, embryoDay) => {
        const { dueDate } = getPregnancyDating(transferDate, embryoDay, transferDate);

        expect(getPregnancyDating(transferDate, embryoDay, dueDate)).toMatchObject({
          weekCount: 40,
          dayCount: 0,
        });
      }),
    );
  });
});
