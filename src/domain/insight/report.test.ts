import { applyOutcome } from '@/domain/cycle/transitions';
import type { Embryo } from '@/domain/embryo/types';
import type { MedicationRecord } from '@/domain/medication/types';
import { buildCycle } from '@dev/testing/cycle';
import { buildLoggedMedication, buildReport } from '@dev/testing/insight';
import { buildFollicleScan } from '@dev/testing/result';

import { countEmbryos, getLeadFollicleSize, getStimulation, listMedicationTotals } from './report';

function listTotals(...medications: MedicationRecord[]) {
  return listMedicationTotals(medications).map(({ name, totalAmount, unit }) => [
    name,
    totalAmount,
    unit,
  ]);
}

describe('listMedicationTotals', () => {
  it('adds the doses of one name in any letter case or spacing', () => {
    expect(
      listTotals(
        buildLoggedMedication('gonal F', ['2027-01-06', '2027-01-07'], { doseAmount: 150 }),
        buildLoggedMedication('Gonal-f', ['2027-01-03', '2027-01-05']),
      ),
    ).toEqual([['Gonal-f', 975, 'IU']]);
  });

  it('keeps different units apart', () => {
    expect(
      listTotals(
        buildLoggedMedication('Lupron', ['2027-01-03', '2027-01-04'], {
          doseAmount: 10,
          unit: 'units',
        }),
        buildLoggedMedication('Lupron', ['2027-01-05', '2027-01-05'], {
          doseAmount: 1,
          unit: 'mg',
        }),
      ),
    ).toEqual([
      ['Lupron', 20, 'units'],
      ['Lupron', 1, 'mg'],
    ]);
  });

  it('keeps different routes apart', () => {
    const injection = buildLoggedMedication('Progesterone', ['2027-01-03', '2027-01-03']);

    const totals = listMedicationTotals([injection, { ...injection, route: 'vaginal' }]);

    expect(totals.map(({ route }) => route)).toEqual(['injection', 'vaginal']);
  });

  it('leaves out skipped doses', () => {
    expect(
      listTotals(
        buildLoggedMedication('Gonal-f', ['2027-01-03', '2027-01-05'], { status: 'skipped' }),
      ),
    ).toEqual([]);
  });

  it('adds decimal amounts exactly', () => {
    expect(
      listTotals(
        buildLoggedMedication('Decapeptyl', ['2027-01-03', '2027-01-05'], {
          doseAmount: 0.1,
          unit: 'mg',
        }),
      ),
    ).toEqual([['Decapeptyl', 0.3, 'mg']]);
  });
});

describe('getStimulation', () => {
  const stimulatingCycle = buildCycle({ currentStage: 'stimulation' });
  const cancelledCycle = applyOutcome(stimulatingCycle, 'cancelled', '2027-01-09');

  it('ends on the day before the trigger', () => {
    expect(getStimulation(buildReport(), '2027-01-25')).toEqual({
      start: '2027-01-03',
      end: '2027-01-11',
      dayCount: 9,
      isOngoing: false,
    });
  });

  it('counts to today while it is ongoing', () => {
    expect(getStimulation(buildReport({ cycle: stimulatingCycle }), '2027-01-07')).toMatchObject({
      dayCount: 5,
      isOngoing: true,
    });
  });

  it('ends at the last injection of a cancelled cycle', () => {
    const medications = [buildLoggedMedication('Gonal-f', ['2027-01-03', '2027-01-08'])];

    expect(getStimulation({ cycle: cancelledCycle, medications }, '2027-03-01')).toMatchObject({
      dayCount: 6,
      isOngoing: false,
    });
  });

  it.each([
    ['a cancelled cycle without injections', cancelledCycle],
    ['a cycle at baseline', buildCycle()],
    ['a natural cycle', buildCycle({ protocol: 'natural', currentStage: 'luteal' })],
  ])('returns null for %s', (_, cycle) => {
    expect(getStimulation(buildReport({ cycle }), '2027-01-25')).toBeNull();
  });
});

it.each([
  [{ leftSizesMm: [12, 17], rightSizesMm: [17.5] }, 17.5],
  [{ leftSmallCount: 8 }, null],
])('getLeadFollicleSize(%j) returns %s', (fields, expected) => {
  expect(getLeadFollicleSize(buildFollicleScan(fields))).toBe(expected);
});

describe('countEmbryos', () => {
  const cycle = buildCycle();

  function buildEmbryo(fields: Partial<Embryo>): Embryo {
    const details = {
      id: 'embryo-1',
      number: 1,
      day: 5,
      grade: null,
      pgtResult: 'pending',
    } as const;
    return { ...details, cycleId: cycle.id, status: 'frozen', transferCycleId: null, ...fields };
  }

  it('counts a transfer in the cycle in which it took place', () => {
    const embryos = [
      buildEmbryo({}),
      buildEmbryo({ status: 'transferred', transferCycleId: 'later-cycle' }),
      buildEmbryo({ cycleId: 'earlier-cycle', status: 'transferred', transferCycleId: cycle.id }),
    ];

    expect(countEmbryos({ cycle, embryos })).toEqual({ frozen: 1, transferred: 1 });
  });

  it('returns null, not 0, when no embryo is recorded', () => {
    expect(countEmbryos({ cycle, embryos: [] })).toEqual({ frozen: null, transferred: null });
  });
});
