import { buildHormoneResult, buildReportRow } from '@dev/testing/result';

import { createReviewRow, isAlreadySaved } from './review';

const TODAY = '2027-01-14';

describe('createReviewRow', () => {
  it.each([
    [{ confidence: 0.8 }, false],
    [{ confidence: 0.79 }, true],
    [{ unit: null }, true],
    [{ date: null }, true],
    [{ date: '2027-01-15' }, true],
  ])('for a row with %j sets isFlagged to %s', (fields, expected) => {
    expect(createReviewRow(buildReportRow(fields), TODAY, String).isFlagged).toBe(expected);
  });

  it('leaves a unit that the marker does not have for the user to choose', () => {
    expect(createReviewRow(buildReportRow({ unit: 'ng/dL' }), TODAY, String).unit).toBe('');
  });
});

it.each([
  [{}, true],
  [{ value: 3670, unit: 'pmol/L' }, true],
  [{ value: 1001 }, false],
  [{ unit: 'pmol/L' }, false],
  [{ comparator: '>' }, false],
  [{ sampledOn: '2027-01-11' }, false],
  [{ marker: 'LH', unit: 'IU/L' }, false],
])('isAlreadySaved for E2 1000 pg/mL changed by %j is %s', (fields, expected) => {
  const saved = buildHormoneResult({ value: 1000 });
  const candidate = { ...saved, ...fields };

  expect(isAlreadySaved(candidate, candidate.sampledOn, [saved])).toBe(expected);
});
