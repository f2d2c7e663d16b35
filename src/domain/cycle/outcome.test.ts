import { buildCycle, getStageStatuses } from '@dev/testing/cycle';

import { canStartCycle } from './freeTier';
import { listAvailableOutcomes } from './outcome';
import { findCurrentStage, getActualStart } from './progress';
import { applyOutcome, archiveCycle } from './transitions';

describe('applyOutcome', () => {
  it('skips transfer and what follows it after freeze_all', () => {
    const cycle = applyOutcome(
      buildCycle({ currentStage: 'transfer' }),
      'freeze_all',
      '2027-01-20',
    );

    expect(getStageStatuses(cycle)).toMatchObject({
      retrieval: 'done',
      transfer: 'skipped',
      luteal: 'skipped',
      pregnancy_test: 'skipped',
    });
  });

  it('continues up to retrieval when freeze_all is decided in advance', () => {
    const cycle = applyOutcome(
      buildCycle({ currentStage: 'stimulation' }),
      'freeze_all',
      '2027-01-08',
    );

    expect(getStageStatuses(cycle)).toMatchObject({
      stimulation: 'current',
      retrieval: 'upcoming',
      transfer: 'skipped',
    });
  });

  it('skips the stages that a cancelled cycle did not reach', () => {
    const cycle = applyOutcome(
      buildCycle({ currentStage: 'stimulation' }),
      'cancelled',
      '2027-01-08',
    );

    expect(getStageStatuses(cycle)).toMatchObject({
      stimulation: 'done',
      trigger: 'skipped',
      retrieval: 'skipped',
    });
  });

  it('records no transfer for a cycle cancelled on its transfer day', () => {
    const cycle = applyOutcome(buildCycle({ currentStage: 'transfer' }), 'cancelled', '2027-01-19');

    expect(getActualStart(cycle, 'transfer', '2027-01-19')).toBeNull();
  });

  it('finishes the stages after a test result', () => {
    const cycle = applyOutcome(buildCycle({ currentStage: 'luteal' }), 'negative', '2027-01-27');

    expect(findCurrentStage(cycle)).toBeUndefined();
    expect(getActualStart(cycle, 'pregnancy_test', '2027-01-27')).toBe('2027-01-27');
  });

  it('keeps the cycle active', () => {
    expect(
      applyOutcome(buildCycle({ currentStage: 'luteal' }), 'positive', '2027-01-28').status,
    ).toBe('active');
  });

  it.each(['freeze_all', 'cancelled', 'positive'])(
    'restores the stages when %s is taken back',
    (outcome) => {
      const cycle = buildCycle({ currentStage: 'luteal' });

      expect(
        applyOutcome(applyOutcome(cycle, outcome, '2027-01-28'), 'pending', '2027-01-28'),
      ).toEqual(cycle);
    },
  );

  it('restores the test date when a result recorded early is changed and then taken back', () => {
    const cycle = buildCycle({ currentStage: 'luteal' });
    const positiveCycle = applyOutcome(cycle, 'positive', '2027-01-24');
    const negativeCycle = applyOutcome(positiveCycle, 'negative', '2027-01-24');

    expect(applyOutcome(negativeCycle, 'pending', '2027-01-24')).toEqual(cycle);
  });
});

describe('listAvailableOutcomes', () => {
  it('offers no test result before the transfer date', () => {
    expect(listAvailableOutcomes(buildCycle(), '2027-01-18')).toEqual([
      'freeze_all',
      'cancelled',
      'pending',
    ]);
  });

  it('offers no freeze_all in a frozen transfer', () => {
    expect(
      listAvailableOutcomes(buildCycle({ protocol: 'frozen_transfer' }), '2027-01-20'),
    ).toEqual(['positive', 'negative', 'loss', 'cancelled', 'pending']);
  });
});

describe('archiveCycle', () => {
  it.each([
    ['cancelled', 'cancelled'],
    ['negative', 'completed'],
    ['pending', 'completed'],
  ])('gives outcome %s the status %s', (outcome, expectedStatus) => {
    const clock = { now: '2027-01-30T09:00:00Z', zone: 'UTC', today: '2027-01-30' };

    expect(archiveCycle({ ...buildCycle(), outcome }, clock).status).toBe(expectedStatus);
  });
});

describe('canStartCycle', () => {
  it.each([
    [[], false, true],
    [['completed'], false, true],
    [['active'], false, false],
    [['completed', 'cancelled'], false, false],
    [['active', 'completed', 'cancelled'], true, true],
  ])('with cycles %j and isVip %s returns %s', (statuses, isVip, expected) => {
    expect(
      canStartCycle(
        statuses.map((status) => ({ status })),
        isVip,
      ),
    ).toBe(expected);
  });
});
