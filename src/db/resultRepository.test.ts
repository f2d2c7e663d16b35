import { seedCycle } from '@dev/seeds/cycle';
import { seedHormoneResults } from '@dev/seeds/result';
import { BACKUP_CLOCK, openDatabase } from '@dev/testing/backup';

import { findLatestUnits, listHormoneResults } from './resultRepository';

async function openCycle() {
  const { driver } = await openDatabase();
  const { id } = await seedCycle(driver, BACKUP_CLOCK);
  return { connection: driver, cycleId: id };
}

it('listHormoneResults orders by sample date and time, not by entry', async () => {
  const { connection, cycleId } = await openCycle();
  await seedHormoneResults(connection, cycleId, [
    { value: 3, sampledOn: '2027-01-12', sampledTime: '18:00' },
    { value: 2, sampledOn: '2027-01-12', sampledTime: '07:30' },
    { value: 1, sampledOn: '2027-01-10' },
  ]);

  const results = await listHormoneResults(connection, cycleId);

  expect(results.map(({ value }) => value)).toEqual([1, 2, 3]);
});

it('findLatestUnits returns the unit of the latest sample of each marker', async () => {
  const { connection, cycleId } = await openCycle();
  await seedHormoneResults(connection, cycleId, [
    { unit: 'pmol/L', sampledOn: '2027-01-12' },
    { unit: 'pg/mL', sampledOn: '2027-01-10' },
    { marker: 'P4', unit: 'nmol/L' },
  ]);

  expect(await findLatestUnits(connection)).toEqual({ E2: 'pmol/L', P4: 'nmol/L' });
});

it.each([{ value: 0 }, { marker: 'other', label: null }])(
  'the database refuses a result with %j',
  async (fields) => {
    const { connection, cycleId } = await openCycle();

    await expect(seedHormoneResults(connection, cycleId, [fields])).rejects.toThrow(/CHECK/);
  },
);
