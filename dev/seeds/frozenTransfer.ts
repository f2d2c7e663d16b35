import type { Connection } from '@/db/database';
import type { Outcome } from '@/domain/cycle/types';
import type { ClockReading } from '@/domain/time/types';

import { seedCycle } from './cycle';
import { seedTransferredEmbryo } from './embryo';
import { seedMedication } from './medication';
import { seedProfile } from './profile';
import { seedHormoneResults } from './result';

const HCG_RESULTS = [
  { sampledOn: '2027-03-11', value: 140 },
  { sampledOn: '2027-03-13', value: 310 },
];

/** A freeze-all cycle, then a frozen transfer on 2027-03-01 with its test planned for 03-11. */
export async function seedFrozenTransfer(
  connection: Connection,
  clock: ClockReading,
  outcome?: Outcome,
): Promise<void> {
  await seedProfile(connection);
  const source = await seedCycle(connection, clock, {
    startDate: '2027-01-06',
    currentStage: 'retrieval',
    outcome: 'freeze_all',
    endedOn: '2027-01-26',
  });
  const { id: cycleId } = await seedCycle(connection, clock, {
    protocol: 'frozen_transfer',
    startDate: '2027-02-10',
    outcome,
  });
  await seedTransferredEmbryo(connection, source.id, cycleId);
  await seedMedication(connection, clock, {
    cycleId,
    name: 'Cyclogest',
    route: 'vaginal',
    doseAmount: 400,
    unit: 'mg',
    times: ['08:00', '20:00'],
    startDate: '2027-02-24',
    takenUntil: clock.now,
  });
  await seedHormoneResults(
    connection,
    cycleId,
    HCG_RESULTS.filter(({ sampledOn }) => sampledOn <= clock.today).map((result) => ({
      ...result,
      marker: 'HCG',
      unit: 'IU/L',
    })),
  );
}
