import fc from 'fast-check';

import {
  advanceStage,
  applyOutcome,
  archiveCycle,
  moveStage,
  reopenStage,
} from '@/domain/cycle/transitions';
import { PROTOCOLS, type CycleDetail } from '@/domain/cycle/types';
import { addDays } from '@/domain/time/calendar';
import { buildCycle } from '@dev/testing/cycle';
import { buildClock } from '@dev/testing/medication';

import { listMilestones } from './milestones';

function listKinds(cycle: CycleDetail, today: string) {
  return listMilestones(cycle, today).map(({ kind }) => kind);
}

function buildTriggerCycle(takenAt: string | null): CycleDetail {
  const cycle = buildCycle({ currentStage: 'trigger' });
  const triggerShot = {
    id: 'shot-1',
    cycleId: cycle.id,
    dueAt: '2027-01-13T05:30:00Z',
    zone: 'America/Los_Angeles',
    drugs: [],
    takenAt,
    confirmedTwice: takenAt !== null,
    hasReviewedMedications: false,
  };
  return { ...cycle, triggerShot };
}

describe('listMilestones', () => {
  it('lists each reached milestone with its cycle day, latest first', () => {
    const cycle = applyOutcome(buildCycle({ currentStage: 'luteal' }), 'positive', '2027-01-29');

    expect(listMilestones(cycle, '2027-01-29')).toEqual([
      { kind: 'positive_test', date: '2027-01-28', cycleDay: 28 },
      { kind: 'transfer_day', date: '2027-01-19', cycleDay: 19 },
      { kind: 'retrieval_done', date: '2027-01-14', cycleDay: 14 },
      { kind: 'trigger_done', date: '2027-01-12', cycleDay: 12 },
      { kind: 'stimulation_started', date: '2027-01-03', cycleDay: 3 },
      { kind: 'cycle_started', date: '2027-01-01', cycleDay: 1 },
    ]);
  });

  it('ignores a planned date that has passed without Stage done', () => {
    expect(listKinds(buildCycle(), '2027-01-20')).toEqual(['cycle_started']);
  });

  it('lists nothing for a cycle that ended before its start date', () => {
    const cycle = archiveCycle(buildCycle(), buildClock('2026-12-20T09:00:00Z'));

    expect(listKinds(cycle, '2027-02-01')).toEqual([]);
  });

  it.each([
    ['2027-01-18', 'retrieval_done'],
    ['2027-01-19', 'transfer_day'],
  ])('on %s, with the transfer planned for 19 January, ends with %s', (today, expected) => {
    expect(listKinds(buildCycle({ currentStage: 'transfer' }), today)[0]).toBe(expected);
  });

  it('removes a milestone when its stage is undone', () => {
    const cycle = advanceStage(
      buildCycle({ currentStage: 'retrieval' }),
      '2027-01-19',
      '2027-01-15',
    );

    expect(listKinds(cycle, '2027-01-15')[0]).toBe('retrieval_done');
    expect(listKinds(reopenStage(cycle, '2027-01-15'), '2027-01-15')[0]).toBe('trigger_done');
  });

  it('follows an edited stage date', () => {
    const cycle = buildCycle({ currentStage: 'stimulation' });

    const movedCycle = moveStage(cycle, cycle.stages[1]!, '2027-01-05', '2027-01-06');

    expect(listMilestones(movedCycle, '2027-01-06')[0]).toEqual({
      kind: 'stimulation_started',
      date: '2027-01-05',
      cycleDay: 5,
    });
  });

  it('dates a taken trigger shot in the zone in which it was entered', () => {
    expect(listMilestones(buildTriggerCycle('2027-01-13T05:30:00Z'), '2027-01-13')[0]).toEqual({
      kind: 'trigger_done',
      date: '2027-01-12',
      cycleDay: 12,
    });
  });

  it('omits a trigger shot that is not confirmed', () => {
    expect(listKinds(buildTriggerCycle(null), '2027-01-13')[0]).toBe('stimulation_started');
  });

  it('omits the retrieval during which the cycle was cancelled', () => {
    const cycle = applyOutcome(
      buildCycle({ currentStage: 'retrieval' }),
      'cancelled',
      '2027-01-14',
    );

    expect(listKinds(cycle, '2027-01-14')[0]).toBe('trigger_done');
  });

  it('omits the transfer after a freeze-all', () => {
    const cycle = applyOutcome(
      buildCycle({ currentStage: 'transfer' }),
      'freeze_all',
      '2027-01-20',
    );

    expect(listKinds(cycle, '2027-01-20')[0]).toBe('retrieval_done');
  });

  it('lists a positive test that came before its planned date', () => {
    const cycle = applyOutcome(buildCycle({ currentStage: 'luteal' }), 'positive', '2027-01-26');

    expect(listMilestones(cycle, '2027-01-26')[0]).toEqual({
      kind: 'positive_test',
      date: '2027-01-26',
      cycleDay: 26,
    });
  });

  it.each(['negative', 'loss'] as const)('omits the positive test after outcome %s', (outcome) => {
    const cycle = applyOutcome(buildCycle({ currentStage: 'luteal' }), outcome, '2027-02-20');

    expect(listKinds(cycle, '2027-02-20')[0]).toBe('transfer_day');
  });

  it('returns only dates from the start date to today', () => {
    const dayOffsetArbitrary = fc.integer({ min: -5, max: 50 });
    fc.assert(
      fc.property(fc.constantFrom(...PROTOCOLS), dayOffsetArbitrary, (protocol, dayOffset) => {
        const today = addDays('2027-01-01', dayOffset);

        const milestones = listMilestones(buildCycle({ protocol, currentStage: 'luteal' }), today);

        expect(milestones.filter(({ date }) => date < '2027-01-01' || date > today)).toEqual([]);
      }),
    );
  });
});
