import { completeStage } from '@/db/cycleRepository';
import type { Connection } from '@/db/database';
import { logDoseSkipped } from '@/db/doseLogRepository';
import { medicationTable, stopMedications } from '@/db/medicationRepository';
import { updateProfile } from '@/db/profileRepository';
import { saveTask } from '@/db/taskRepository';
import { addDays } from '@/domain/time/calendar';
import type { ClockReading } from '@/domain/time/types';

import { seedCycle } from './cycle';
import { seedTransferredEmbryo } from './embryo';
import { seedHistory } from './history';
import { seedMedication } from './medication';
import { seedHormoneResults } from './result';

async function seedMedicationFields(connection: Connection, clock: ClockReading, cycleId: string) {
  const yesterday = addDays(clock.today, -1);
  const id = await seedMedication(connection, clock, {
    cycleId,
    name: '黄体酮 💉',
    notes: 'Nurse said "warm it first" – Café O’Neil’s tip\nC:\\notes; 100%',
    doseAmount: 0.5,
    unit: 'ml',
    frequency: 'every_other_day',
    startDate: yesterday,
  });
  await logDoseSkipped(connection, { medicationId: id, date: yesterday, time: '20:00' }, clock);
  await medicationTable.update(connection, id, {
    supply: { amount: 10, unit: 'ml', countedAt: clock.now },
  });
  const patchId = await seedMedication(connection, clock, {
    cycleId,
    name: 'Evorel',
    route: 'patch',
    doseAmount: 100,
    unit: 'mcg',
    frequency: 'weekdays',
    weekdays: [1, 4],
    startDate: addDays(clock.today, -14),
    takenUntil: clock.now,
  });
  await stopMedications(connection, [patchId], clock);
}

/** Seeds a history in which every column of every table has a value in some row. */
export async function seedEveryField(connection: Connection, clock: ClockReading): Promise<void> {
  const { today } = clock;
  await seedHistory(connection, clock, 2);
  await updateProfile(connection, {
    heightCm: 168,
    weightKg: 61.5,
    reminderLeadMin: 15,
    quietStart: '22:00',
    quietEnd: '07:00',
    showsNamesInReminders: true,
  });
  const sourceCycle = await seedCycle(connection, clock, {
    protocol: 'long',
    startDate: addDays(today, -200),
    outcome: 'freeze_all',
    endedOn: addDays(today, -172),
  });
  const { id: cycleId, stages } = await seedCycle(connection, clock, {
    protocol: 'frozen_transfer',
    startDate: addDays(today, -19),
    currentStage: 'baseline',
  });
  for (const stage of stages.filter(({ status }) => status === 'current')) {
    await completeStage(connection, { stageId: stage.id, nextStart: today }, clock);
  }
  await seedTransferredEmbryo(connection, sourceCycle.id, cycleId);
  await seedMedicationFields(connection, clock, cycleId);
  await saveTask(
    connection,
    { cycleId, title: 'Collect prescription', type: 'other', dueDate: today, dueTime: '16:30' },
    clock,
  );
  await seedHormoneResults(connection, cycleId, [
    { marker: 'HCG', comparator: '<', value: 5, unit: 'IU/L', sampledOn: today },
    {
      marker: 'other',
      label: 'TSH',
      value: 1.8,
      unit: 'µIU/mL',
      sampledOn: today,
      sampledTime: '08:10',
      source: 'ocr',
    },
  ]);
}
