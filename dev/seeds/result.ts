import type { Connection } from '@/db/database';
import { follicleScanTable, hormoneResultTable } from '@/db/resultRepository';
import type { FollicleScan, HormoneResult } from '@/domain/result/types';
import { getBaseUnit, KNOWN_MARKERS, type KnownMarker } from '@/domain/result/units';
import { addDays } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { buildFollicleScan, buildHormoneResult } from '../testing/result';

interface Visit {
  /** Days after the first day of stimulation. */
  dayOffset: number;
  values: Partial<Record<KnownMarker, number>>;
  scan: Partial<FollicleScan>;
}

const VISITS: Visit[] = [
  {
    dayOffset: -2,
    values: { E2: 42, LH: 4.8, FSH: 6.9, P4: 0.4, AMH: 2.6 },
    scan: { leftSmallCount: 6, rightSmallCount: 6, endometriumMm: 3.8 },
  },
  {
    dayOffset: 2,
    values: { E2: 240, LH: 3.1 },
    scan: { leftSizesMm: [11, 10], rightSizesMm: [10], leftSmallCount: 4, rightSmallCount: 5 },
  },
  {
    dayOffset: 4,
    values: { E2: 500, LH: 2.9, P4: 0.6 },
    scan: {
      leftSizesMm: [15, 12, 11.5, 10],
      rightSizesMm: [14, 12, 11, 10],
      leftSmallCount: 2,
      rightSmallCount: 3,
      endometriumMm: 7.4,
    },
  },
  {
    dayOffset: 6,
    values: { E2: 1020, LH: 2.4, P4: 0.8 },
    scan: {
      leftSizesMm: [18, 15, 14, 12, 11, 8],
      rightSizesMm: [16, 14, 13, 10, 9, 7],
      endometriumMm: 9.2,
      note: 'Back on Saturday for another scan.',
    },
  },
  {
    dayOffset: 8,
    values: { E2: 2150, LH: 1.9, P4: 1.1 },
    scan: {
      leftSizesMm: [21, 19, 17.5, 15, 14, 10],
      rightSizesMm: [20, 18, 16, 13, 12, 9],
      endometriumMm: 10.5,
    },
  },
];

interface MonitoringOptions {
  cycleId: string;
  stimulationStart: LocalDate;
  /** Visits after this date are left out. */
  until: LocalDate;
  /** Multiplies the E2 values, so that cycles differ. */
  responseFactor?: number;
}

/** Writes the blood draws and scans of up to five monitoring visits. */
export async function seedMonitoringResults(
  connection: Connection,
  { cycleId, stimulationStart, until, responseFactor = 1 }: MonitoringOptions,
): Promise<void> {
  const visits = VISITS.map((visit) => ({
    ...visit,
    date: addDays(stimulationStart, visit.dayOffset),
  })).filter(({ date }) => date <= until);
  await seedHormoneResults(
    connection,
    cycleId,
    visits.flatMap(({ date, values }) =>
      KNOWN_MARKERS.flatMap((marker) => {
        const value = values[marker];
        if (value === undefined) {
          return [];
        }
        const scaledValue = marker === 'E2' ? Math.round(value * responseFactor) : value;
        return { marker, value: scaledValue, unit: getBaseUnit(marker), sampledOn: date };
      }),
    ),
  );
  await follicleScanTable.insert(
    connection,
    visits.map(({ date, scan }) => buildFollicleScan({ ...scan, cycleId, scannedOn: date })),
  );
}

export function seedHormoneResults(
  connection: Connection,
  cycleId: string,
  results: readonly Partial<HormoneResult>[],
): Promise<void> {
  return hormoneResultTable.insert(
    connection,
    results.map((fields) => buildHormoneResult({ ...fields, cycleId })),
  );
}
