import { buildCycle } from '@dev/testing/cycle';
import { buildLoggedMedication, buildReport } from '@dev/testing/insight';
import { buildFollicleScan, buildHormoneResult } from '@dev/testing/result';

import {
  alignMedicationTotals,
  compareCycles,
  findDefaultCounterpart,
  findDefaultDay,
} from './comparison';

const TODAY = '2027-03-01';

describe('compareCycles', () => {
  const antagonistReport = buildReport({
    results: [buildHormoneResult({ sampledOn: '2027-01-07', value: 500 })],
  });

  it('aligns protocols by stimulation day, in the first cycle’s unit', () => {
    const longReport = buildReport({
      cycle: buildCycle({ protocol: 'long', currentStage: 'luteal' }),
      results: [buildHormoneResult({ sampledOn: '2027-01-18', value: 3671, unit: 'pmol/L' })],
    });

    expect(compareCycles([antagonistReport, longReport], TODAY)).toMatchObject({
      dayKind: 'stimulation',
      estradiolUnit: 'pg/mL',
      estradiol: [[{ day: 5, value: 500 }], [{ day: 5, value: 1000 }]],
    });
  });

  it('aligns by cycle day when a protocol has no stimulation', () => {
    const frozenReport = buildReport({ cycle: buildCycle({ protocol: 'frozen_transfer' }) });

    expect(compareCycles([antagonistReport, frozenReport], TODAY)).toMatchObject({
      dayKind: 'cycle',
      estradiol: [[{ day: 7, value: 500 }], []],
    });
  });

  it('keeps only E2 from stimulation day 1 to the retrieval', () => {
    const results = [
      ...['2027-01-02', '2027-01-03', '2027-01-14', '2027-01-15'].map((sampledOn) =>
        buildHormoneResult({ sampledOn }),
      ),
      buildHormoneResult({ marker: 'LH', unit: 'IU/L', sampledOn: '2027-01-05' }),
    ];

    const { estradiol } = compareCycles([buildReport({ results })], TODAY);

    expect(estradiol[0]?.map(({ day }) => day)).toEqual([1, 12]);
  });

  it('plots the largest follicle of each scan that has a measurement', () => {
    const scans = [
      buildFollicleScan({ scannedOn: '2027-01-05', leftSmallCount: 6 }),
      buildFollicleScan({ scannedOn: '2027-01-09', leftSizesMm: [14], rightSizesMm: [11, 16] }),
    ];

    expect(compareCycles([buildReport({ scans })], TODAY).leadFollicle).toEqual([
      [{ day: 7, value: 16, comparator: null }],
    ]);
  });
});

it('alignMedicationTotals returns null for a cycle without the medication', () => {
  const rows = alignMedicationTotals([
    { medications: [buildLoggedMedication('Gonal-f', ['2027-01-03', '2027-01-04'])] },
    {
      medications: [
        buildLoggedMedication('Menopur', ['2026-09-03', '2026-09-03']),
        buildLoggedMedication('GONAL-F', ['2026-09-03', '2026-09-05']),
      ],
    },
  ]);

  expect(rows.map(({ name, amounts }) => [name, amounts])).toEqual([
    ['Gonal-f', [450, 675]],
    ['Menopur', [null, 225]],
  ]);
});

describe('findDefaultCounterpart', () => {
  const cycle = buildCycle();
  const frozenCycle = buildCycle({ protocol: 'frozen_transfer' });
  const longCycle = buildCycle({ protocol: 'long' });

  it('prefers a cycle that also has a retrieval', () => {
    expect(findDefaultCounterpart([cycle, frozenCycle, longCycle], cycle)).toBe(longCycle);
  });

  it('falls back to any other cycle', () => {
    expect(findDefaultCounterpart([cycle, frozenCycle], cycle)).toBe(frozenCycle);
  });
});

it.each([
  [[5, 7, 9], [5, 7, 10], 7],
  [[5, 9], [10], 10],
  [[], [], undefined],
])('findDefaultDay for days %j and %j returns %s', (firstDays, secondDays, expected) => {
  const valuesByCycle = [firstDays, secondDays].map((days) =>
    days.map((day) => ({ day, value: 1, comparator: null })),
  );

  expect(findDefaultDay(valuesByCycle)).toBe(expected);
});
