import fc from 'fast-check';

import { archiveCycle, moveStage } from '@/domain/cycle/transitions';
import { PROTOCOLS } from '@/domain/cycle/types';
import { addDays, listDates } from '@/domain/time/calendar';
import { buildCycle } from '@dev/testing/cycle';
import { buildClock } from '@dev/testing/medication';

import { groupMoodsByStage, layoutTrend, type StageMoods } from './trend';
import type { Mood, MoodEntry } from './types';

function buildEntry(date: string, mood: Mood = 3): MoodEntry {
  return { id: date, date, mood, tags: [], note: null };
}

function listRanges(stages: StageMoods[]) {
  return stages.map(({ type, start, end }) => [type, start, end]);
}

describe('groupMoodsByStage', () => {
  const cycle = buildCycle({ currentStage: 'stimulation' });

  it('extends the current stage past its planned end to today', () => {
    expect(listRanges(groupMoodsByStage(cycle, [], '2027-01-15'))).toEqual([
      ['baseline', '2027-01-01', '2027-01-02'],
      ['stimulation', '2027-01-03', '2027-01-15'],
    ]);
  });

  it('ends the last stage when the cycle ended', () => {
    const endedCycle = archiveCycle(cycle, buildClock('2027-01-08T09:00:00Z'));

    expect(groupMoodsByStage(endedCycle, [], '2027-03-01')[1]?.end).toBe('2027-01-08');
  });

  it('omits a stage that began on the same day as the next', () => {
    const movedCycle = moveStage(cycle, cycle.stages[1]!, '2027-01-01', '2027-01-05');

    expect(listRanges(groupMoodsByStage(movedCycle, [], '2027-01-05'))).toEqual([
      ['stimulation', '2027-01-01', '2027-01-05'],
    ]);
  });

  it('returns no stage before the cycle starts', () => {
    expect(groupMoodsByStage(buildCycle(), [], '2026-12-31')).toEqual([]);
  });

  it('rounds the mean of each stage, and returns null for a stage without entries', () => {
    const entries = [
      buildEntry('2027-01-03', 1),
      buildEntry('2027-01-04', 2),
      buildEntry('2027-01-05', 5),
    ];

    const stages = groupMoodsByStage(cycle, entries, '2027-01-06');

    expect(stages.map(({ averageMood }) => averageMood)).toEqual([null, 3]);
  });

  it('assigns each entry of the cycle to exactly one stage', () => {
    fc.assert(
      fc.property(fc.constantFrom(...PROTOCOLS), fc.nat(60), (protocol, dayCount) => {
        const today = addDays('2027-01-01', dayCount);
        const entries = listDates('2027-01-01', today).map((date) => buildEntry(date));
        const lateCycle = buildCycle({ protocol, currentStage: 'luteal' });

        const stages = groupMoodsByStage(lateCycle, entries, today);

        expect(stages.flatMap((stage) => stage.entries)).toEqual(entries);
      }),
    );
  });
});

describe('layoutTrend', () => {
  const entries = [buildEntry('2027-01-01', 2), buildEntry('2027-01-10', 5)];
  const stages = groupMoodsByStage(
    buildCycle({ currentStage: 'stimulation' }),
    entries,
    '2027-01-10',
  );

  it('gives each band a minimum width, and the rest by its day count', () => {
    expect(layoutTrend(stages, 132).bands).toEqual([
      { x: 0, width: 36 },
      { x: 36, width: 96 },
    ]);
  });

  it('centres each point on its day', () => {
    expect(layoutTrend(stages, 132).points).toEqual([
      { x: 11, mood: 2 },
      { x: 122.5, mood: 5 },
    ]);
  });
});
