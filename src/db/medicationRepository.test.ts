import { listDoses } from '@/domain/medication/doses';
import { createSqlJsDriver } from '@dev/fakes/sqlJsDriver';
import { seedCycle } from '@dev/seeds/cycle';
import { seedMedication } from '@dev/seeds/medication';
import { buildClock, buildDoseLog, buildPrescription } from '@dev/testing/medication';

import { endCycle, reopenCycle } from './cycleRepository';
import { createDatabase } from './database';
import {
  countMissedDosesByCycle,
  findDose,
  logDoseSkipped,
  logDoseTaken,
} from './doseLogRepository';
import {
  deleteMedication,
  doseLogTable,
  listActiveCycleMedications,
  listCycleMedications,
  medicationScheduleTable,
  stopMedications,
  updateMedication,
} from './medicationRepository';
import { migrateDatabase } from './migrate';

const CLOCK = buildClock('2027-01-14T15:00:00Z');
const RANGE = { start: '2027-01-13', end: '2027-01-15' };
const DETAILS = { name: 'Gonal-f', route: 'injection', notes: null };

let connection;
let cycleId;
let medicationId;

beforeEach(async () => {
  connection = createSqlJsDriver();
  await migrateDatabase(createDatabase(connection));
  cycleId = (await seedCycle(connection, CLOCK, { startDate: '2027-01-08' })).id;
  medicationId = await seedMedication(connection, CLOCK, { cycleId, startDate: '2027-01-10' });
});

function getReference(date) {
  return { medicationId, date, time: '20:00' };
}

function logTaken(date, fields = {}, clock = CLOCK) {
  const taken = { takenAt: CLOCK.now, confirmedTwice: true, injectionSite: null, ...fields };
  return logDoseTaken(connection, { dose: getReference(date), ...taken }, clock);
}

function reviseFrom(effectiveDate, fields) {
  const revision = { prescription: buildPrescription(fields), effectiveDate };
  return updateMedication(connection, { id: medicationId, details: DETAILS, revision }, CLOCK);
}

async function describeDoses() {
  const doses = listDoses(await listCycleMedications(connection, cycleId), RANGE, 'UTC');
  return doses.map(({ date, doseAmount, log }) => [date, doseAmount, log?.status ?? null]);
}

describe('the doseLog table', () => {
  it('rejects a second log for a dose', async () => {
    await logTaken('2027-01-13');
    const log = buildDoseLog(getReference('2027-01-13'), { medicationId });

    await expect(doseLogTable.insert(connection, [log])).rejects.toThrow('UNIQUE');
  });

  it('rejects a taken log without confirmedTwice', async () => {
    await expect(logTaken('2027-01-13', { confirmedTwice: false })).rejects.toThrow('CHECK');
  });
});

describe('logDoseTaken', () => {
  it('replaces the dose’s earlier log', async () => {
    await logDoseSkipped(connection, getReference('2027-01-13'), CLOCK);
    await logTaken('2027-01-13');

    expect(await doseLogTable.select(connection)).toMatchObject([{ status: 'taken' }]);
  });

  it('keeps the local taken time when only the site is corrected in another zone', async () => {
    await logTaken('2027-01-14');
    await logTaken(
      '2027-01-14',
      { injectionSite: 'left_thigh' },
      buildClock(CLOCK.now, 'Asia/Tokyo'),
    );

    expect(await doseLogTable.select(connection)).toMatchObject([
      { takenAtLocal: { date: '2027-01-14', time: '15:00' }, injectionSite: 'left_thigh' },
    ]);
  });

  it.each([
    [
      'a future time',
      '2027-01-14',
      { takenAt: '2027-01-14T15:00:01Z' },
      'takenAt must not be after',
    ],
    ['a future day’s dose', '2027-01-15', {}, 'dose date must not be after'],
    ['a dose that is not scheduled', '2027-01-09', {}, 'has no dose'],
  ])('rejects %s', async (_, date, fields, message) => {
    await expect(logTaken(date, fields)).rejects.toThrow(message);
  });
});

it('keeps the amount taken when the dose changes', async () => {
  await logTaken('2027-01-13');

  await reviseFrom('2027-01-14', { doseAmount: 150, times: ['19:00'] });

  expect(await describeDoses()).toEqual([
    ['2027-01-13', 225, 'taken'],
    ['2027-01-14', 150, null],
    ['2027-01-15', 150, null],
  ]);
});

it('rejects a change that starts in the past', async () => {
  await expect(reviseFrom('2027-01-13', { doseAmount: 150 })).rejects.toThrow('effectiveDate');
});

it.each([
  ['a stop', () => stopMedications(connection, [medicationId], CLOCK)],
  ['an end date of yesterday', () => reviseFrom('2027-01-14', { endDate: '2027-01-13' })],
  ['the end of the cycle', () => endCycle(connection, cycleId, CLOCK)],
])('keeps logs and lists no further dose after %s', async (_, endCourse) => {
  await logTaken('2027-01-13');

  await endCourse();

  expect(await describeDoses()).toEqual([['2027-01-13', 225, 'taken']]);
});

it('keeps a medication stopped when it is renamed', async () => {
  await stopMedications(connection, [medicationId], CLOCK);

  const details = { ...DETAILS, name: 'Bemfola' };
  await updateMedication(connection, { id: medicationId, details, revision: null }, CLOCK);

  expect(await listCycleMedications(connection, cycleId)).toMatchObject([
    { name: 'Bemfola', active: false },
  ]);
});

it('deletes the schedule and the logs with their medication', async () => {
  await logTaken('2027-01-13');

  await deleteMedication(connection, medicationId);

  expect(await doseLogTable.select(connection)).toEqual([]);
  expect(await medicationScheduleTable.select(connection)).toEqual([]);
});

it('finds no dose at a time that an edit has moved', async () => {
  await reviseFrom('2027-01-14', { times: ['21:00'] });

  expect(await findDose(connection, getReference('2027-01-14'), 'UTC')).toBeNull();
});

it('counts the missed doses of a date range, without the logged ones', async () => {
  await logTaken('2027-01-11');
  const records = await listActiveCycleMedications(connection, RANGE);

  expect(
    await countMissedDosesByCycle(
      connection,
      records,
      { start: '2027-01-11', end: '2027-01-13' },
      'UTC',
    ),
  ).toEqual({ [cycleId]: 2 });
});

it('lists no dose for the days between the end of a cycle and its reopening', async () => {
  await endCycle(connection, cycleId, CLOCK);

  await reopenCycle(connection, cycleId, buildClock('2027-01-18T09:00:00Z'));

  const range = { start: '2027-01-13', end: '2027-01-18' };
  const doses = listDoses(await listCycleMedications(connection, cycleId), range, 'UTC');
  expect(doses.map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-18']);
});
