import { saveEggCounts, saveEmbryo } from '@/db/embryoRepository';
import { updateSupply } from '@/db/medicationRepository';
import { updateProfile } from '@/db/profileRepository';
import { follicleScanTable } from '@/db/resultRepository';
import { saveTask } from '@/db/taskRepository';
import { MAX_TASK_TITLE_LENGTH, MAX_TRIGGER_DRUG_NAME_LENGTH } from '@/domain/cycle/types';
import { MAX_GRADE_LENGTH } from '@/domain/embryo/types';
import { MAX_MEDICATION_NAME_LENGTH, MAX_MEDICATION_NOTES_LENGTH } from '@/domain/medication/types';
import { MAX_CLINIC_NAME_LENGTH, MAX_NICKNAME_LENGTH } from '@/domain/profile/types';
import { MAX_LABEL_LENGTH, MAX_SCAN_NOTE_LENGTH, MAX_UNIT_LENGTH } from '@/domain/result/types';

import { seedCycle, seedTriggerShot } from '../seeds/cycle';
import { seedMedication } from '../seeds/medication';
import { seedProfile } from '../seeds/profile';
import { seedHormoneResults } from '../seeds/result';
import { buildFollicleScan } from '../testing/result';
import type { Scenario } from './scenario';

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length - 1, `${text} `) + 's';
}

/** Trigger night, with every text field at its maximum length. */
export const scenario: Scenario = {
  now: '2027-01-17T19:35:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    await updateProfile(connection, {
      nickname: repeatToLength('Maximiliana-Josefina', MAX_NICKNAME_LENGTH),
      clinic: repeatToLength('Wolfson Centre for Reproductive Medicine', MAX_CLINIC_NAME_LENGTH),
    });
    const { id: cycleId } = await seedCycle(connection, clock, {
      protocol: 'mild_stimulation',
      startDate: '2027-01-06',
      currentStage: 'stimulation',
    });
    const medicationId = await seedMedication(connection, clock, {
      cycleId,
      name: repeatToLength('Hydroxyprogesterone caproate', MAX_MEDICATION_NAME_LENGTH),
      notes: repeatToLength('Let it reach room temperature first.', MAX_MEDICATION_NOTES_LENGTH),
      doseAmount: 99_999.5,
      unit: 'units',
      times: ['08:00', '12:00', '16:00', '20:00'],
      startDate: '2027-01-16',
      takenUntil: '2027-01-17T09:00:00Z',
    });
    await updateSupply(
      connection,
      { id: medicationId, kind: 'count', amount: 999_999, unit: 'units' },
      clock,
    );
    const name = repeatToLength('Choriogonadotropin alfa', MAX_TRIGGER_DRUG_NAME_LENGTH);
    await seedTriggerShot(connection, clock, {
      cycleId,
      dueAt: '2027-01-17T21:45:00Z',
      drugs: [
        { name, amount: 10_000, unit: 'IU' },
        { name: repeatToLength('Leuprorelin acetate', name.length), amount: 80, unit: 'units' },
      ],
    });
    const title = repeatToLength('Collect the prescription', MAX_TASK_TITLE_LENGTH);
    await saveTask(
      connection,
      { cycleId, title, type: 'other', dueDate: clock.today, dueTime: '09:00' },
      clock,
    );
    await seedHormoneResults(connection, cycleId, [
      {
        marker: 'other',
        label: repeatToLength('Thyroid peroxidase antibodies', MAX_LABEL_LENGTH),
        unit: repeatToLength('microunits/litre', MAX_UNIT_LENGTH),
        value: 123_456.5,
        sampledOn: clock.today,
      },
    ]);
    const note = repeatToLength('The left ovary was hard to see.', MAX_SCAN_NOTE_LENGTH);
    await follicleScanTable.insert(connection, [
      buildFollicleScan({ cycleId, scannedOn: clock.today, leftSizesMm: [18.5, 9.5], note }),
    ]);
    const counts = { retrieved: 60, mature: 48, fertilised: 30, blastocysts: 18 };
    await saveEggCounts(connection, { ...counts, cycleId });
    const grade = repeatToLength('Hatching 5AA', MAX_GRADE_LENGTH);
    await saveEmbryo(connection, {
      cycleId,
      fields: { day: 5, grade, pgtResult: 'pending', status: 'not_continued' },
    });
  },
};
