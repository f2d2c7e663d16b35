import { seedCycle } from '@dev/seeds/cycle';
import { seedMedication, type MedicationSeed } from '@dev/seeds/medication';
import { openDatabase } from '@dev/testing/backup';
import { buildClock, buildPrescription } from '@dev/testing/medication';
import { planReminders } from '@/domain/reminder/planReminders';

import { recordOutcome } from './cycleRepository';
import { updateMedication } from './medicationRepository';
import { readReminderSource } from './reminderRepository';

const clock = buildClock('2027-01-14T12:00:00Z');

async function createHarness(medication: Omit<MedicationSeed, 'cycleId'>) {
  const { driver: connection } = await openDatabase();
  const { id: cycleId } = await seedCycle(connection, clock, { startDate: '2026-12-10' });
  const id = await seedMedication(connection, clock, { route: 'oral', ...medication, cycleId });
  async function listFireTimes(): Promise<string[]> {
    const { reminders } = planReminders(await readReminderSource(connection, clock.today), clock);
    return reminders.map(({ fireAt }) => fireAt);
  }
  return { connection, cycleId, id, listFireTimes };
}

it('plans one reminder for a dose that moved later today', async () => {
  const { connection, id, listFireTimes } = await createHarness({ times: ['16:00'] });
  const prescription = buildPrescription({
    times: ['17:50'],
    startDate: clock.today,
    endDate: clock.today,
  });
  const details = { name: 'Estradiol', route: 'oral', notes: null } as const;

  await updateMedication(
    connection,
    { id, details, revision: { prescription, effectiveDate: clock.today } },
    clock,
  );

  expect(await listFireTimes()).toEqual(['2027-01-14T17:50:00Z']);
});

it.each([
  ['2027-01-13', []],
  ['2027-01-14', ['2027-01-14T20:00:00Z']],
])('plans for a medication that ends on %s: %j', async (endDate, expectedTimes) => {
  const { listFireTimes } = await createHarness({ startDate: '2027-01-10', endDate });

  expect(await listFireTimes()).toEqual(expectedTimes);
});

it('keeps reminding after a positive test', async () => {
  const { connection, cycleId, listFireTimes } = await createHarness({ endDate: '2027-01-15' });

  await recordOutcome(connection, { cycleId, outcome: 'positive' }, clock);

  expect(await listFireTimes()).toEqual(['2027-01-14T20:00:00Z', '2027-01-15T20:00:00Z']);
});

it('covers the medications of a second active cycle', async () => {
  const { connection, listFireTimes } = await createHarness({ endDate: clock.today });
  const { id: cycleId } = await seedCycle(connection, clock, { startDate: '2026-12-01' });

  await seedMedication(connection, clock, {
    cycleId,
    route: 'oral',
    times: ['21:00'],
    endDate: clock.today,
  });

  expect(await listFireTimes()).toEqual(['2027-01-14T20:00:00Z', '2027-01-14T21:00:00Z']);
});
