import fc from 'fast-check';

import { buildCycle, getStageDates, getStageStatuses } from '@dev/testing/cycle';

import { addDays } from '../time/calendar';
import { findCurrentStage, findStage, getActualStart } from './progress';
import {
  advanceStage,
  alignStagesToTrigger,
  moveStage,
  reopenStage,
  suggestNextStageStart,
  validateStageDate,
} from './transitions';
import { PROTOCOLS } from './types';

const TODAY = '2027-01-10';
const stimulatingCycle = buildCycle({ currentStage: 'stimulation' });

function moveStageByType(cycle, type, date) {
  return moveStage(cycle, findStage(cycle, type), date, TODAY);
}

describe('moveStage', () => {
  it('moves the later stages by the same number of days', () => {
    expect(getStageDates(moveStageByType(stimulatingCycle, 'retrieval', '2027-01-16'))).toEqual({
      baseline: '2027-01-01',
      stimulation: '2027-01-03',
      trigger: '2027-01-12',
      retrieval: '2027-01-16',
      transfer: '2027-01-21',
      luteal: '2027-01-22',
      pregnancy_test: '2027-01-30',
    });
  });

  it('keeps the dates of later stages that were already entered', () => {
    const cycle = moveStageByType(stimulatingCycle, 'baseline', '2026-12-31');

    expect(getStageDates(cycle)).toMatchObject({
      baseline: '2026-12-31',
      stimulation: '2027-01-03',
    });
  });

  it('moves the cycle start with the first stage', () => {
    expect(moveStageByType(buildCycle(), 'baseline', '2027-01-05').startDate).toBe('2027-01-05');
  });

  it('extends the previous stage up to the new date', () => {
    const cycle = moveStageByType(stimulatingCycle, 'trigger', '2027-01-15');

    expect(findStage(cycle, 'stimulation').plannedEnd).toBe('2027-01-14');
  });
});

describe('validateStageDate', () => {
  it.each([
    ['retrieval', '2027-01-11', 'beforeStage'],
    ['baseline', '2027-01-04', 'afterStage'],
    ['transfer', '2028-01-19', 'tooDistant'],
    ['stimulation', '2027-01-01', undefined],
  ])('for %s on %s returns %s', (type, date, expectedReason) => {
    const stage = findStage(stimulatingCycle, type);

    expect(validateStageDate(stimulatingCycle, stage, date, TODAY)?.reason).toBe(expectedReason);
  });

  it('rejects a future date for a done stage', () => {
    const cycle = buildCycle({ currentStage: 'transfer' });

    expect(
      validateStageDate(cycle, findStage(cycle, 'retrieval'), '2027-01-16', '2027-01-15'),
    ).toEqual({ reason: 'inFuture' });
  });
});

describe('advanceStage', () => {
  it('marks the current stage done and the next one current', () => {
    expect(getStageStatuses(advanceStage(buildCycle(), '2027-01-03', TODAY))).toMatchObject({
      baseline: 'done',
      stimulation: 'current',
      trigger: 'upcoming',
    });
  });

  it('keeps the date on which the next stage really began', () => {
    const cycle = advanceStage(buildCycle(), '2027-01-05', TODAY);

    expect(getActualStart(cycle, 'stimulation', TODAY)).toBe('2027-01-05');
  });

  it('gives a current stage no actual start before its date', () => {
    const cycle = advanceStage(
      buildCycle({ currentStage: 'retrieval' }),
      '2027-01-19',
      '2027-01-14',
    );

    expect(getActualStart(cycle, 'transfer', '2027-01-18')).toBeNull();
  });

  it('records a stage that is done early as today', () => {
    const cycle = advanceStage(
      buildCycle({ currentStage: 'transfer' }),
      '2027-01-18',
      '2027-01-17',
    );

    expect(getStageDates(cycle)).toMatchObject({
      transfer: '2027-01-17',
      pregnancy_test: '2027-01-26',
    });
  });

  it('leaves no current stage after the last one', () => {
    const cycle = buildCycle({ currentStage: 'pregnancy_test' });

    expect(findCurrentStage(advanceStage(cycle, '2027-01-28', '2027-01-28'))).toBeUndefined();
  });
});

describe('suggestNextStageStart', () => {
  it('suggests the planned date of an appointment', () => {
    expect(suggestNextStageStart(buildCycle({ currentStage: 'retrieval' }), '2027-01-14')).toBe(
      '2027-01-19',
    );
  });

  it('suggests the date of the shot for a trigger with a time', () => {
    const triggerShot = { dueAt: '2027-01-11T21:30:00Z', zone: 'Europe/London' };

    expect(suggestNextStageStart({ ...stimulatingCycle, triggerShot }, TODAY)).toBe('2027-01-11');
  });

  it('suggests today for a trigger with no time', () => {
    expect(suggestNextStageStart(stimulatingCycle, TODAY)).toBe(TODAY);
  });
});

describe('reopenStage', () => {
  it('restores the cycle exactly, whatever date Stage done was given', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...PROTOCOLS),
        fc.integer({ min: -10, max: 40 }),
        fc.nat(20),
        (protocol, todayOffset, startOffset) => {
          const cycle = buildCycle({ protocol });
          const today = addDays(cycle.startDate, todayOffset);

          expect(
            reopenStage(advanceStage(cycle, addDays(today, startOffset), today), today),
          ).toEqual(cycle);
        },
      ),
    );
  });

  it('keeps a date that was edited after Stage done', () => {
    const cycle = moveStageByType(
      advanceStage(buildCycle(), '2027-01-03', TODAY),
      'trigger',
      '2027-01-15',
    );

    expect(getStageDates(reopenStage(cycle, TODAY)).trigger).toBe('2027-01-15');
  });
});

describe('alignStagesToTrigger', () => {
  it.each([
    ['2027-01-13T21:30:00Z', '2027-01-13', '2027-01-15'],
    ['2027-01-14T00:30:00Z', '2027-01-14', '2027-01-15'],
  ])('for a shot at %s puts the trigger on %s and retrieval on %s', (dueAt, trigger, retrieval) => {
    const cycle = alignStagesToTrigger(stimulatingCycle, { dueAt, zone: 'Europe/London' }, TODAY);

    expect(getStageDates(cycle)).toMatchObject({ trigger, retrieval });
  });

  it('leaves stages that are done', () => {
    const cycle = buildCycle({ currentStage: 'transfer' });
    const shot = { dueAt: '2027-01-11T21:30:00Z', zone: 'Europe/London' };

    expect(alignStagesToTrigger(cycle, shot, '2027-01-16')).toEqual(cycle);
  });
});
