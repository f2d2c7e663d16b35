import fc from 'fast-check';

import { dateArbitrary } from '@dev/testing/arbitraries';

import { addDays } from '../time/calendar';
import { getCycleDay } from './progress';
import { hasRetrieval } from './protocols';
import { createStagePlan, getRetrievalDateRange, getStageIndexOnDate } from './stagePlan';
import { PROTOCOLS } from './types';

const startDate = '2027-01-01';

function createPlan(protocol, expectedRetrievalDate = null) {
  return createStagePlan({ protocol, startDate, expectedRetrievalDate });
}

function describePlan(stages) {
  return stages
    .map(({ type, plannedStart }) => `${type} ${getCycleDay({ startDate }, plannedStart)}`)
    .join(', ');
}

describe('createStagePlan', () => {
  it.each([
    [
      'long',
      'downregulation 1, stimulation 14, trigger 24, retrieval 26, transfer 31, luteal 32, pregnancy_test 40',
    ],
    [
      'short',
      'baseline 1, stimulation 3, trigger 12, retrieval 14, transfer 19, luteal 20, pregnancy_test 28',
    ],
    [
      'antagonist',
      'baseline 1, stimulation 3, trigger 12, retrieval 14, transfer 19, luteal 20, pregnancy_test 28',
    ],
    [
      'mild_stimulation',
      'baseline 1, stimulation 3, trigger 11, retrieval 13, transfer 18, luteal 19, pregnancy_test 27',
    ],
    ['natural', 'baseline 1, trigger 12, retrieval 14, transfer 17, luteal 18, pregnancy_test 28'],
    ['frozen_transfer', 'baseline 1, transfer 20, luteal 21, pregnancy_test 30'],
  ])('lays out the %s protocol', (protocol, expectedPlan) => {
    expect(describePlan(createPlan(protocol))).toBe(expectedPlan);
  });

  it('moves the trigger and later stages to an expected retrieval date', () => {
    expect(describePlan(createPlan('antagonist', '2027-01-17'))).toBe(
      'baseline 1, stimulation 3, trigger 15, retrieval 17, transfer 22, luteal 23, pregnancy_test 31',
    );
  });

  it('ignores a retrieval date in a frozen transfer', () => {
    expect(createPlan('frozen_transfer', '2027-01-17')).toEqual(createPlan('frozen_transfer'));
  });

  it('keeps stages in strict order for every allowed retrieval date', () => {
    const protocolArbitrary = fc.constantFrom(...PROTOCOLS.filter(hasRetrieval));
    fc.assert(
      fc.property(protocolArbitrary, dateArbitrary, fc.nat(60), (protocol, date, dayCount) => {
        const expectedRetrievalDate = addDays(getRetrievalDateRange(protocol, date).min, dayCount);
        const stages = createStagePlan({ protocol, startDate: date, expectedRetrievalDate });
        const dates = stages.map(({ plannedStart }) => plannedStart);

        expect(dates).toEqual([...new Set(dates)].sort());
        expect(stages).toContainEqual({ type: 'retrieval', plannedStart: expectedRetrievalDate });
      }),
    );
  });
});

describe('getStageIndexOnDate', () => {
  it.each([
    ['2026-12-20', 0],
    ['2027-01-02', 0],
    ['2027-01-03', 1],
    ['2027-03-01', 6],
  ])('puts %s in stage %i', (date, expectedIndex) => {
    expect(getStageIndexOnDate(createPlan('antagonist'), date)).toBe(expectedIndex);
  });
});
