import { deleteDoseLog, logDoseSkipped } from '@/db/doseLogRepository';
import { stopMedications, updateSupply } from '@/db/medicationRepository';

import { seedCycle } from '../seeds/cycle';
import { seedMedication, seedStimulationMedications } from '../seeds/medication';
import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

/** Stimulation day 7, with a missed and a skipped dose, a low supply and a stopped medication. */
export const scenario: Scenario = {
  now: '2027-01-14T19:35:00Z',
  async seed(connection, clock) {
    await seedProfile(connection);
    const { id: cycleId } = await seedCycle(connection, clock, { startDate: '2027-01-06' });
    const ids = await seedStimulationMedications(connection, clock, {
      cycleId,
      stimulationStart: '2027-01-08',
    });
    const folicAcidDose = { medicationId: ids.folicAcid, time: '08:00' };
    await deleteDoseLog(connection, { ...folicAcidDose, date: '2027-01-13' });
    await logDoseSkipped(connection, { ...folicAcidDose, date: '2027-01-09' }, clock);
    await updateSupply(
      connection,
      { id: ids.gonalF, kind: 'count', amount: 450, unit: 'IU' },
      clock,
    );
    const longNameId = await seedMedication(connection, clock, {
      cycleId,
      name: 'Methylprednisolone gastro-resistant tabs',
      route: 'oral',
      notes: 'With breakfast',
      doseAmount: 1.5,
      unit: 'tablet',
      times: ['08:00', '13:00', '18:00', '22:00'],
      startDate: '2027-01-06',
      takenUntil: '2027-01-07T23:00:00Z',
    });
    await stopMedications(connection, [longNameId], { ...clock, now: '2027-01-07T23:00:00Z' });
  },
};
