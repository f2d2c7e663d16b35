import { updateProfile } from '@/db/profileRepository';
import { saveTask } from '@/db/taskRepository';

import { seedCycle } from '../seeds/cycle';
import { seedMedication } from '../seeds/medication';
import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

/** Back after five days away, shortly after midnight, with the longest names that fit. */
export const scenario: Scenario = {
  now: '2027-01-17T00:20:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    await updateProfile(connection, { nickname: 'Maximiliana-Josefina' });
    const { id: cycleId } = await seedCycle(connection, clock, {
      protocol: 'mild_stimulation',
      startDate: '2027-01-06',
      currentStage: 'stimulation',
    });
    await seedMedication(connection, clock, {
      cycleId,
      name: 'Follitropin alfa and lutropin alfa (pen)',
      times: ['23:00'],
      startDate: '2027-01-08',
      takenUntil: '2027-01-12T00:00:00Z',
    });
    const title = 'Collect the prescription and the sharps bin at the pharmacy';
    await saveTask(
      connection,
      { cycleId, title, type: 'other', dueDate: '2027-01-15', dueTime: null },
      clock,
    );
  },
};
