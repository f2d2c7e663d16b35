import { follicleScanTable } from '@/db/resultRepository';
import type { HormoneResult } from '@/domain/result/types';
import { addDays } from '@/domain/time/calendar';

import { seedCycle } from '../seeds/cycle';
import { seedProfile } from '../seeds/profile';
import { seedHormoneResults } from '../seeds/result';
import { buildFollicleScan } from '../testing/result';
import type { Scenario } from './scenario';

const START_DATE = '2026-11-02';
const HCG = { marker: 'HCG', unit: 'IU/L' } as const;

const RESULTS: Partial<HormoneResult>[] = [
  ...Array.from({ length: 40 }, (_, index) => ({
    value: Math.round(60 + 3200 * Math.exp(-((index - 22) ** 2) / 60) + (index % 3) * 70),
    sampledOn: addDays(START_DATE, index),
  })),
  { marker: 'LH', unit: 'IU/L', value: 12.4, sampledOn: '2026-11-13' },
  { marker: 'LH', unit: 'IU/L', value: 38, sampledOn: '2026-11-13' },
  { marker: 'P4', unit: 'ng/mL', value: 0.6, sampledOn: '2026-11-10', sampledTime: '07:45' },
  { marker: 'P4', unit: 'nmol/L', value: 62, sampledOn: '2026-11-20', source: 'ocr' },
  { ...HCG, comparator: '<', value: 5, sampledOn: '2026-11-22' },
  { ...HCG, value: 160, sampledOn: '2026-11-29' },
  { ...HCG, value: 372, sampledOn: '2026-12-01' },
  { ...HCG, value: 18_400, sampledOn: '2026-12-13' },
  { ...HCG, value: 200_000, sampledOn: '2027-01-09' },
  {
    marker: 'other',
    label: 'Thyroid peroxidase antibodies (anti-TPO)',
    unit: 'kIU/L',
    value: 12.5,
    sampledOn: '2026-10-20',
  },
];

/** The smallest and largest series that the charts have to draw. */
export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    const { id: cycleId } = await seedCycle(connection, clock, { startDate: START_DATE });
    await seedHormoneResults(connection, cycleId, RESULTS);
    const scans = Array.from({ length: 14 }, (_, day) => {
      const sizesMm = Array.from(
        { length: 12 + day },
        (_size, index) => 3 + day + (index % 15) / 2,
      );
      return buildFollicleScan({
        cycleId,
        scannedOn: addDays(START_DATE, day),
        leftSizesMm: sizesMm,
        rightSizesMm: sizesMm.slice(8),
        rightSmallCount: 8,
      });
    });
    const liningScan = buildFollicleScan({ cycleId, scannedOn: '2026-11-19', endometriumMm: 11 });
    await follicleScanTable.insert(connection, [...scans, liningScan]);
  },
};
