import fc from 'fast-check';

import { createSqlJsDriver } from '@dev/fakes/sqlJsDriver';
import { seedCycle } from '@dev/seeds/cycle';

import { findCurrentStage, findStage } from '@/domain/cycle/progress';
import { shiftStages } from '@/domain/cycle/stagePlan';
import {
  applyCycleChanges,
  suggestNextStageStart,
  validateStageDate,
} from '@/domain/cycle/transitions';
import { PROTOCOLS } from '@/domain/cycle/types';
import { addDays } from '@/domain/time/calendar';

import {
  completeStage,
  createCycle,
  endCycle,
  findCycleOrDefault,
  getCycle,
  recordOutcome,
  setStageDate,
  undoStageCompletion,
  updateCycle,
} from './cycleRepository';
import { taskTable } from './cycleTables';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import {
  deleteTask,
  listActiveTasks,
  listCycleTasks,
  listOverdueTasks,
  saveTask,
  setTaskDone,
} from './taskRepository';

const clock = { now: '2027-01-01T09:00:00Z', zone: 'Europe/London', today: '2027-01-01' };
let connection;
let cycle;

beforeEach(async () => {
  connection = createSqlJsDriver();
  await migrateDatabase(createDatabase(connection));
  cycle = await seedCycle(connection, clock);
});

async function listTaskDates(title, cycleId = cycle.id) {
  const tasks = await listCycleTasks(connection, cycleId);
  return tasks.filter((task) => task.title === title).map(({ dueDate }) => dueDate);
}

async function findTask(title) {
  return (await listCycleTasks(connection, cycle.id)).find((task) => task.title === title);
}

function editTask({ id, cycleId, title, type, dueDate, dueTime }, changes) {
  return saveTask(
    connection,
    { taskId: id, cycleId, title, type, dueDate, dueTime, ...changes },
    clock,
  );
}

function moveStageByType(type, date) {
  return setStageDate(connection, { stageId: findStage(cycle, type).id, date }, clock);
}

describe('auto tasks', () => {
  it.each([
    ['Baseline ultrasound', ['2027-01-01']],
    ['Baseline blood test', ['2027-01-01']],
    ['Ultrasound', ['2027-01-07', '2027-01-09', '2027-01-11']],
    ['Blood test', ['2027-01-07', '2027-01-09', '2027-01-11']],
    ['Egg retrieval', ['2027-01-14']],
    ['Embryo transfer', ['2027-01-19']],
    ['Pregnancy blood test', ['2027-01-28']],
  ])('creates %s on %j', async (title, expectedDates) => {
    expect(await listTaskDates(title)).toEqual(expectedDates);
  });

  it('creates none before the day on which the cycle was entered', async () => {
    const input = {
      protocol: 'antagonist',
      startDate: '2026-12-24',
      expectedRetrievalDate: null,
      currentStageIndex: 1,
    };
    const { id } = await createCycle(connection, input, clock);

    expect(await listTaskDates('Ultrasound', id)).toEqual(['2027-01-01', '2027-01-03']);
  });

  it('adds scans when stimulation runs longer', async () => {
    await moveStageByType('trigger', '2027-01-14');

    expect(await listTaskDates('Ultrasound')).toEqual([
      '2027-01-07',
      '2027-01-09',
      '2027-01-11',
      '2027-01-13',
    ]);
  });

  it('leaves a done task where it is', async () => {
    await setTaskDone(connection, { taskId: (await findTask('Ultrasound')).id, done: true }, clock);
    await moveStageByType('stimulation', '2027-01-04');

    expect(await listTaskDates('Ultrasound')).toEqual(['2027-01-07', '2027-01-10', '2027-01-12']);
  });

  it('leaves an edited task where it is', async () => {
    await editTask(await findTask('Egg retrieval'), { dueTime: '08:30' });
    await moveStageByType('retrieval', '2027-01-16');

    expect(await listTaskDates('Egg retrieval')).toEqual(['2027-01-14']);
  });

  it('does not bring back a deleted task', async () => {
    await deleteTask(connection, (await findTask('Embryo transfer')).id);
    await moveStageByType('transfer', '2027-01-17');

    expect(await listTaskDates('Embryo transfer')).toEqual([]);
  });

  it('replaces the suggestion on the date that a scan is moved to', async () => {
    await editTask(await findTask('Ultrasound'), { dueDate: '2027-01-09' });

    expect(await listTaskDates('Ultrasound')).toEqual(['2027-01-09', '2027-01-11']);
  });

  it('drops the suggestions of skipped stages', async () => {
    await recordOutcome(connection, { cycleId: cycle.id, outcome: 'freeze_all' }, clock);

    expect(await listTaskDates('Embryo transfer')).toEqual([]);
  });
});

describe('any sequence of edits', () => {
  const operationArbitrary = fc.record({
    name: fc.constantFrom('move', 'advance', 'undo', 'tick', 'edit', 'delete'),
    index: fc.nat(20),
    dayCount: fc.integer({ min: -4, max: 6 }),
  });

  async function applyOperation(cycleId, { name, index, dayCount }) {
    const storedCycle = await getCycle(connection, cycleId);
    const stage = storedCycle.stages[index % storedCycle.stages.length];
    const date = addDays(stage.plannedStart, dayCount);
    const currentStage = findCurrentStage(storedCycle);
    const tasks = await listCycleTasks(connection, cycleId);
    const task = tasks[index % tasks.length];
    if (name === 'move' && !validateStageDate(storedCycle, stage, date, clock.today)) {
      await setStageDate(connection, { stageId: stage.id, date }, clock);
    } else if (name === 'advance' && currentStage) {
      const nextStart = suggestNextStageStart(storedCycle, clock.today);
      await completeStage(connection, { stageId: currentStage.id, nextStart }, clock);
    } else if (name === 'undo') {
      await undoStageCompletion(connection, cycleId, clock);
    } else if (name === 'tick' && task) {
      await setTaskDone(connection, { taskId: task.id, done: true }, clock);
    } else if (name === 'edit' && task) {
      await editTask(task, { dueTime: '09:15' });
    } else if (name === 'delete' && task) {
      await deleteTask(connection, task.id);
    }
  }

  function assertProperty(assertOnCycle) {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 4, maxLength: 12 });
    return fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...PROTOCOLS),
        operationsArbitrary,
        async (protocol, operations) => {
          const { id } = await seedCycle(connection, clock, { protocol });
          for (const operation of operations) {
            await applyOperation(id, operation);
          }
          await assertOnCycle(await getCycle(connection, id));
        },
      ),
      { numRuns: 40 },
    );
  }

  it('keeps the stages in date order', () =>
    assertProperty(({ stages }) => {
      const dates = stages.map(({ plannedStart }) => plannedStart);
      expect(dates).toEqual([...dates].sort());
    }));

  it('never duplicates a task on one date', () =>
    assertProperty(async ({ id }) => {
      const keys = (await listCycleTasks(connection, id)).map((task) => task.title + task.dueDate);
      expect(keys).toEqual([...new Set(keys)]);
    }));

  it('leaves done, edited and deleted tasks as they are when every date moves', () =>
    assertProperty(async ({ id }) => {
      const selectPinnedTasks = () =>
        taskTable.select(
          connection,
          'WHERE cycleId = ? AND (done OR isEdited OR isDeleted) ORDER BY id',
          [id],
        );
      const expectedTasks = await selectPinnedTasks();
      await updateCycle(connection, id, clock, (storedCycle) =>
        applyCycleChanges(
          storedCycle,
          { stages: shiftStages(storedCycle.stages, 0, addDays(storedCycle.startDate, 2)) },
          clock.today,
        ),
      );
      expect(await selectPinnedTasks()).toEqual(expectedTasks);
    }));
});

describe('completeStage', () => {
  it('advances once when it is repeated', async () => {
    const input = { stageId: cycle.stages[0].id, nextStart: '2027-01-03' };
    await completeStage(connection, input, clock);
    await completeStage(connection, input, clock);

    expect((await getCycle(connection, cycle.id)).currentStageIndex).toBe(1);
  });
});

describe('task lists', () => {
  it('lists open tasks from earlier days as overdue', async () => {
    await setTaskDone(
      connection,
      { taskId: (await findTask('Baseline ultrasound')).id, done: true },
      clock,
    );

    expect((await listOverdueTasks(connection, '2027-01-07')).map(({ title }) => title)).toEqual([
      'Baseline blood test',
    ]);
  });

  it('omits the tasks of an ended cycle', async () => {
    await editTask(await findTask('Egg retrieval'), { dueTime: '08:30' });
    await endCycle(connection, cycle.id, clock);

    expect(await listActiveTasks(connection, '2027-01-01', '2027-02-01')).toEqual([]);
  });
});

describe('findCycleOrDefault', () => {
  it('prefers an active cycle to a later archived one when the id is unknown', async () => {
    await seedCycle(connection, clock, { startDate: '2027-02-01', endedOn: '2027-02-02' });

    expect((await findCycleOrDefault(connection, 'unknown')).id).toBe(cycle.id);
  });
});
