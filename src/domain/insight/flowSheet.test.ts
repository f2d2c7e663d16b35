import fc from 'fast-check';

import { addDays, listDates } from '@/domain/time/calendar';
import { buildCycle } from '@dev/testing/cycle';
import { buildLoggedMedication, buildReport } from '@dev/testing/insight';
import { buildHormoneResult } from '@dev/testing/result';

import { listFlowColumns, splitIntoBlocks } from './flowSheet';
import type { CycleReport } from './report';

const TODAY = '2027-04-01';

function listRanges(fields: Partial<CycleReport>) {
  const cycle = buildCycle({ protocol: 'frozen_transfer' });
  return listFlowColumns(buildReport({ cycle, ...fields }), TODAY).map(({ start, end }) => [
    start,
    end,
  ]);
}

describe('listFlowColumns', () => {
  const progynova = buildLoggedMedication('Progynova', ['2027-01-01', '2027-01-10']);

  it('returns no column for a cycle without records', () => {
    expect(listFlowColumns(buildReport(), TODAY)).toEqual([]);
  });

  it('gives each stimulation day and each procedure its own column', () => {
    const medications = [buildLoggedMedication('Gonal-f', ['2027-01-03', '2027-01-06'])];

    const columns = listFlowColumns(buildReport({ medications }), TODAY);

    expect(
      columns.map(({ cycleDay, stimulationDay, events }) => [cycleDay, stimulationDay, ...events]),
    ).toEqual([
      ...[3, 4, 5, 6, 7, 8, 9, 10, 11].map((cycleDay, index) => [cycleDay, index + 1]),
      [12, 10, 'trigger_done'],
      [14, null, 'retrieval_done'],
      [19, null, 'transfer_day'],
    ]);
  });

  it('merges consecutive days with the same doses', () => {
    expect(listRanges({ medications: [progynova] })).toEqual([['2027-01-01', '2027-01-10']]);
  });

  it('splits a run at a result', () => {
    const results = [buildHormoneResult({ sampledOn: '2027-01-04' })];

    expect(listRanges({ medications: [progynova], results })).toEqual([
      ['2027-01-01', '2027-01-03'],
      ['2027-01-04', '2027-01-04'],
      ['2027-01-05', '2027-01-10'],
    ]);
  });

  it('splits a run at a day without a dose', () => {
    const medications = [
      progynova,
      buildLoggedMedication('Progynova', ['2027-01-12', '2027-01-13']),
    ];

    expect(listRanges({ medications })).toEqual([
      ['2027-01-01', '2027-01-10'],
      ['2027-01-12', '2027-01-13'],
    ]);
  });

  it('shows each taken dose on its date, exactly once', () => {
    const courseArbitrary = fc.record({
      name: fc.constantFrom('Gonal-f', 'Menopur'),
      offset: fc.nat(40),
      length: fc.nat(20),
      doseAmount: fc.constantFrom(75, 150),
    });
    fc.assert(
      fc.property(fc.array(courseArbitrary, { maxLength: 4 }), (courses) => {
        const medications = courses.map(({ name, offset, length, doseAmount }) => {
          const start = addDays('2026-12-28', offset);
          return buildLoggedMedication(name, [start, addDays(start, length)], { doseAmount });
        });
        const loggedDoses = medications
          .flatMap(({ logs }) => logs)
          .map(({ scheduledDate, doseAmount }) => `${scheduledDate} ${doseAmount}`);

        const shownDoses = listFlowColumns(buildReport({ medications }), TODAY).flatMap((column) =>
          listDates(column.start, column.end).flatMap((date) =>
            Object.values(column.amountsByMedication)
              .flat()
              .map((amount) => `${date} ${amount}`),
          ),
        );

        expect(shownDoses.sort()).toEqual(loggedDoses.sort());
      }),
    );
  });
});

it.each([
  [0, []],
  [15, [15]],
  [16, [15, 1]],
])('splitIntoBlocks splits %i columns into %j', (columnCount, expected) => {
  expect(splitIntoBlocks(Array(columnCount).fill(0)).map(({ length }) => length)).toEqual(expected);
});
