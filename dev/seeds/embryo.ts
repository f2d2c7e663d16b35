import type { Connection } from '@/db/database';
import { listCycleEmbryos, saveEggCounts, saveEmbryo } from '@/db/embryoRepository';
import type { Embryo, EmbryoFields } from '@/domain/embryo/types';

const EMBRYOS: EmbryoFields[] = [
  { day: 5, grade: '4AA', pgtResult: 'euploid', status: 'frozen' },
  { day: 5, grade: '4AB', pgtResult: 'mosaic', status: 'frozen' },
  { day: 6, grade: '3BB', pgtResult: 'pending', status: 'frozen' },
  { day: 6, grade: null, pgtResult: 'not_tested', status: 'not_continued' },
];

/** Seeds all four counts and four embryos, the first three of them frozen. */
export async function seedEmbryos(connection: Connection, cycleId: string): Promise<Embryo[]> {
  const counts = { retrieved: 12, mature: 10, fertilised: 7, blastocysts: 4 };
  await saveEggCounts(connection, { ...counts, cycleId });
  for (const fields of EMBRYOS) {
    await saveEmbryo(connection, { cycleId, fields });
  }
  return listCycleEmbryos(connection, cycleId);
}

/** Seeds the embryos of `sourceCycleId`, and transfers the first, of day 5, in `cycleId`. */
export async function seedTransferredEmbryo(
  connection: Connection,
  sourceCycleId: string,
  cycleId: string,
): Promise<void> {
  const embryos = await seedEmbryos(connection, sourceCycleId);
  for (const embryo of embryos.slice(0, 1)) {
    const fields = { ...embryo, status: 'transferred' } as const;
    await saveEmbryo(connection, { cycleId, embryoId: embryo.id, fields });
  }
}
