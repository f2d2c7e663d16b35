import type { CycleReport } from '@/domain/insight/report';

import { getCycle } from './cycleRepository';
import type { Connection } from './database';
import { getEggCounts, listCycleEmbryos } from './embryoRepository';
import { listCycleMedications } from './medicationRepository';
import { listFollicleScans, listHormoneResults } from './resultRepository';

export async function readCycleReport(
  connection: Connection,
  cycleId: string,
): Promise<CycleReport> {
  return {
    cycle: await getCycle(connection, cycleId),
    medications: await listCycleMedications(connection, cycleId),
    results: await listHormoneResults(connection, cycleId),
    scans: await listFollicleScans(connection, cycleId),
    eggCounts: await getEggCounts(connection, cycleId),
    embryos: await listCycleEmbryos(connection, cycleId),
  };
}
