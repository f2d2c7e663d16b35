import { saveEggCounts } from '@/db/embryoRepository';
import { follicleScanTable } from '@/db/resultRepository';

import { seedCycle, seedTriggerShot } from '../seeds/cycle';
import { seedEmbryos } from '../seeds/embryo';
import { seedJournal } from '../seeds/journal';
import { seedMedication, seedStimulationMedications } from '../seeds/medication';
import { seedProfile } from '../seeds/profile';
import { seedHormoneResults, seedMonitoringResults } from '../seeds/result';
import { buildFollicleScan } from '../testing/result';
import type { Scenario, Seed } from './scenario';

/** A long protocol of 80 days, measured in pmol/L, with a dual trigger and weeks of support. */
const seedLongCycle: Seed = async (connection, clock) => {
  const { id: cycleId } = await seedCycle(connection, clock, {
    protocol: 'long',
    startDate: '2026-07-01',
    outcome: 'loss',
    endedOn: '2026-09-18',
  });
  const course = { cycleId, takenUntil: clock.now };
  const support = { ...course, startDate: '2026-07-27', endDate: '2026-09-17' };
  await seedMedication(connection, clock, {
    ...course,
    name: 'Buserelin',
    doseAmount: 0.5,
    unit: 'ml',
    startDate: '2026-07-01',
    endDate: '2026-07-23',
  });
  await seedMedication(connection, clock, {
    ...course,
    doseAmount: 187.5,
    startDate: '2026-07-14',
    endDate: '2026-07-23',
  });
  await seedMedication(connection, clock, {
    ...support,
    name: 'Micronised progesterone vaginal capsules',
    route: 'vaginal',
    doseAmount: 200,
    unit: 'mg',
    times: ['07:00', '14:00', '22:00'],
  });
  const dueAt = '2026-07-24T20:30:00Z';
  await seedTriggerShot(connection, clock, {
    cycleId,
    dueAt,
    takenAt: dueAt,
    drugs: [
      { name: 'Gonasi', amount: 10_000, unit: 'IU' },
      { name: 'Decapeptyl', amount: 0.2, unit: 'mg' },
    ],
  });
  await seedHormoneResults(connection, cycleId, [
    { unit: 'pmol/L', value: 70, comparator: '<', sampledOn: '2026-07-14' },
    { unit: 'pmol/L', value: 1101, sampledOn: '2026-07-18' },
    { unit: 'pmol/L', value: 2570, sampledOn: '2026-07-20' },
    { unit: 'pmol/L', value: 5140, sampledOn: '2026-07-23' },
    { marker: 'HCG', unit: 'IU/L', value: 184, sampledOn: '2026-08-09' },
    { marker: 'HCG', unit: 'IU/L', value: 104_500, sampledOn: '2026-09-04' },
  ]);
  await follicleScanTable.insert(connection, [
    buildFollicleScan({ cycleId, scannedOn: '2026-07-18', leftSizesMm: [11], rightSmallCount: 4 }),
    buildFollicleScan({
      cycleId,
      scannedOn: '2026-07-20',
      leftSizesMm: [14, 12],
      rightSizesMm: [11],
    }),
    buildFollicleScan({
      cycleId,
      scannedOn: '2026-07-23',
      leftSizesMm: [19.5, 17.5, 12],
      rightSizesMm: [16, 14, 10.5],
      endometriumMm: 9.6,
    }),
  ]);
  await saveEggCounts(connection, {
    cycleId,
    retrieved: 6,
    mature: 5,
    fertilised: 3,
    blastocysts: 1,
  });
};

const seedAntagonistCycle: Seed = async (connection, clock) => {
  const { id: cycleId } = await seedCycle(connection, clock, {
    startDate: '2027-01-06',
    currentStage: 'transfer',
    outcome: 'freeze_all',
  });
  const stimulationStart = '2027-01-08';
  const dueAt = '2027-01-17T21:30:00Z';
  await seedStimulationMedications(connection, clock, { cycleId, stimulationStart });
  await seedMonitoringResults(connection, { cycleId, stimulationStart, until: clock.today });
  await seedTriggerShot(connection, clock, { cycleId, dueAt, takenAt: dueAt });
  await seedEmbryos(connection, cycleId);
  await seedJournal(connection, { cycleId, start: '2027-01-06', end: '2027-01-25' });
};

export const scenario: Scenario = {
  now: '2027-01-26T09:00:00Z',
  async seed(connection, clock, services) {
    await seedProfile(connection);
    await seedLongCycle(connection, clock, services);
    await seedAntagonistCycle(connection, clock, services);
  },
};
