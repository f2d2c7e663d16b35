import { EMPTY_EGG_COUNTS } from '@/domain/embryo/eggCounts';
import type { EggCount, EggCounts, Embryo, EmbryoFields } from '@/domain/embryo/types';

import { createId } from './createId';
import { cycleTable } from './cycleTables';
import type { Connection } from './database';
import { defineTable } from './table';

export const eggCountTable = defineTable<EggCount>('eggCount', {
  id: 'scalar',
  cycleId: 'scalar',
  retrieved: 'scalar',
  mature: 'scalar',
  fertilised: 'scalar',
  blastocysts: 'scalar',
});

export const embryoTable = defineTable<Embryo>('embryo', {
  id: 'scalar',
  cycleId: 'scalar',
  number: 'scalar',
  day: 'scalar',
  grade: 'scalar',
  pgtResult: 'scalar',
  status: 'scalar',
  transferCycleId: 'scalar',
});

export async function getEggCounts(connection: Connection, cycleId: string): Promise<EggCounts> {
  const [counts] = await eggCountTable.select(connection, 'WHERE cycleId = ?', [cycleId]);
  return counts ?? EMPTY_EGG_COUNTS;
}

export async function saveEggCounts(
  connection: Connection,
  counts: EggCounts & { cycleId: string },
): Promise<void> {
  await connection.execute('DELETE FROM eggCount WHERE cycleId = ?', [counts.cycleId]);
  await eggCountTable.insert(connection, [{ ...counts, id: createId() }]);
}

/** Returns the embryos that were recorded or transferred in the cycle. */
export function listCycleEmbryos(connection: Connection, cycleId: string): Promise<Embryo[]> {
  return embryoTable.select(
    connection,
    'WHERE cycleId = ? OR transferCycleId = ? ORDER BY number',
    [cycleId, cycleId],
  );
}

/** Returns the frozen embryos of every cycle, the oldest cycle first. */
export function listFrozenEmbryos(connection: Connection): Promise<Embryo[]> {
  return embryoTable.select(
    connection,
    `JOIN cycle ON cycle.id = embryo.cycleId WHERE embryo.status = 'frozen'
     ORDER BY cycle.startDate, cycle.id, embryo.number`,
  );
}

/** `cycleId` is the cycle on screen, which takes the transfer unless it is a freeze-all cycle. */
export async function saveEmbryo(
  connection: Connection,
  { cycleId, embryoId, fields }: { cycleId: string; embryoId?: string; fields: EmbryoFields },
): Promise<void> {
  const { outcome } = await cycleTable.getById(connection, cycleId);
  const transferCycleId =
    fields.status === 'transferred' && outcome !== 'freeze_all' ? cycleId : null;
  if (embryoId === undefined) {
    const [lastEmbryo] = await embryoTable.select(
      connection,
      'WHERE cycleId = ? ORDER BY number DESC LIMIT 1',
      [cycleId],
    );
    const number = (lastEmbryo?.number ?? 0) + 1;
    await embryoTable.insert(connection, [
      { ...fields, id: createId(), cycleId, number, transferCycleId },
    ]);
    return;
  }
  const { status } = await embryoTable.getById(connection, embryoId);
  const changes = status === fields.status ? fields : { ...fields, transferCycleId };
  await embryoTable.update(connection, embryoId, changes);
}
