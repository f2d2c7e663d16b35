import { EMPTY_EGG_COUNTS, findCountIncrease, listReportedCounts } from './eggCounts';

it('listReportedCounts includes a count of 0', () => {
  expect(listReportedCounts({ ...EMPTY_EGG_COUNTS, retrieved: 0 })).toEqual([
    { step: 'retrieved', count: 0 },
  ]);
});

it('findCountIncrease accepts equal counts', () => {
  expect(
    findCountIncrease({ retrieved: 4, mature: 4, fertilised: 4, blastocysts: 0 }),
  ).toBeUndefined();
});

it('findCountIncrease compares across an unreported step', () => {
  expect(findCountIncrease({ ...EMPTY_EGG_COUNTS, retrieved: 4, fertilised: 5 })).toEqual({
    step: 'fertilised',
    earlier: { step: 'retrieved', count: 4 },
  });
});
