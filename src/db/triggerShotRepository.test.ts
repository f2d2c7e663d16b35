import { createSqlJsDriver } from '@dev/fakes/sqlJsDriver';
import { seedCycle, seedTriggerShot } from '@dev/seeds/cycle';

import { deleteCycle, getCycle, setStageDate } from './cycleRepository';
import { stageTable, taskTable, triggerShotTable } from './cycleTables';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import { confirmTriggerShot } from './triggerShotRepository';

const clock = { now: '2027-01-01T09:00:00Z', zone: 'Europe/London', today: '2027-01-01' };
const laterClock = { ...clock, now: '2027-01-12T21:40:00Z', today: '2027-01-12' };
let connection;
let cycle;
let triggerShotId;

beforeEach(async () => {
  connection = createSqlJsDriver();
  await migrateDatabase(createDatabase(connection));
  cycle = await seedCycle(connection, clock);
  await seedTriggerShot(connection, clock, { cycleId: cycle.id, dueAt: '2027-01-12T21:30:00Z' });
  triggerShotId = (await getCycle(connection, cycle.id)).triggerShot.id;
});

describe('a trigger shot', () => {
  it('keeps its instant when stage dates move', async () => {
    await setStageDate(connection, { stageId: cycle.stages[1].id, date: '2027-01-06' }, clock);

    expect((await getCycle(connection, cycle.id)).triggerShot.dueAt).toBe('2027-01-12T21:30:00Z');
  });

  it('is rejected by the database as taken without confirmedTwice', async () => {
    const input = { triggerShotId, takenAt: '2027-01-12T21:30:00Z', confirmedTwice: false };

    await expect(confirmTriggerShot(connection, input, laterClock)).rejects.toThrow(
      'CHECK constraint',
    );
  });

  it('rejects a taken time in the future', async () => {
    const input = { triggerShotId, takenAt: '2027-01-12T21:41:00Z', confirmedTwice: true };

    await expect(confirmTriggerShot(connection, input, laterClock)).rejects.toThrow(
      'takenAt must be at most',
    );
  });

  it('is deleted with its cycle, like the stages and tasks', async () => {
    await deleteCycle(connection, cycle.id);

    const rows = await Promise.all(
      [stageTable, taskTable, triggerShotTable].map((table) => table.select(connection)),
    );
    expect(rows).toEqual([[], [], []]);
  });
});
