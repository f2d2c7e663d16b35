import type { MilestoneCard } from '@/domain/milestone/types';

import { createId } from './createId';
import type { Connection } from './database';
import { defineTable } from './table';

export const milestoneCardTable = defineTable<MilestoneCard>('milestoneCard', {
  id: 'scalar',
  cycleId: 'scalar',
  kind: 'scalar',
  message: 'scalar',
  cardStyle: 'scalar',
});

export async function findMilestoneCard(
  connection: Connection,
  { cycleId, kind }: Pick<MilestoneCard, 'cycleId' | 'kind'>,
): Promise<MilestoneCard | null> {
  const [card] = await milestoneCardTable.select(connection, 'WHERE cycleId = ? AND kind = ?', [
    cycleId,
    kind,
  ]);
  return card ?? null;
}

export async function saveMilestoneCard(
  connection: Connection,
  input: Omit<MilestoneCard, 'id'>,
): Promise<void> {
  const card = await findMilestoneCard(connection, input);
  return card
    ? milestoneCardTable.update(connection, card.id, input)
    : milestoneCardTable.insert(connection, [{ ...input, id: createId() }]);
}
