import { alignStagesToTrigger } from '@/domain/cycle/transitions';
import type { TriggerShot } from '@/domain/cycle/types';
import type { ClockReading, Instant } from '@/domain/time/types';

import { createId } from './createId';
import { updateCycle } from './cycleRepository';
import { IS_IN_ACTIVE_CYCLE, triggerShotTable } from './cycleTables';
import type { Connection } from './database';

export function listActiveTriggerShots(connection: Connection): Promise<TriggerShot[]> {
  return triggerShotTable.select(connection, `WHERE ${IS_IN_ACTIVE_CYCLE}`);
}

/** Creates or replaces the cycle's trigger shot. A new time also moves the stages that follow it. */
export async function saveTriggerShot(
  connection: Connection,
  fields: Pick<TriggerShot, 'cycleId' | 'dueAt' | 'zone' | 'drugs'>,
  clock: ClockReading,
): Promise<void> {
  const [shot] = await triggerShotTable.select(connection, 'WHERE cycleId = ?', [fields.cycleId]);
  if (shot) {
    await triggerShotTable.update(connection, shot.id, fields);
  } else {
    const state = { takenAt: null, confirmedTwice: false, hasReviewedMedications: false };
    await triggerShotTable.insert(connection, [{ ...fields, ...state, id: createId() }]);
  }
  if (shot?.dueAt !== fields.dueAt) {
    await updateCycle(connection, fields.cycleId, clock, (cycle, today) =>
      alignStagesToTrigger(cycle, fields, today),
    );
  }
}

/** Records or corrects the taken time. The table rejects it unless `confirmedTwice` is true. */
export async function confirmTriggerShot(
  connection: Connection,
  input: { triggerShotId: string; takenAt: Instant; confirmedTwice: boolean },
  clock: ClockReading,
): Promise<void> {
  const { triggerShotId, ...changes } = input;
  if (changes.takenAt > clock.now) {
    throw new RangeError(`takenAt must be at most ${clock.now}, received ${changes.takenAt}`);
  }
  await triggerShotTable.update(connection, triggerShotId, changes);
}

export function undoTriggerShot(connection: Connection, triggerShotId: string): Promise<void> {
  return triggerShotTable.update(connection, triggerShotId, {
    takenAt: null,
    confirmedTwice: false,
    hasReviewedMedications: false,
  });
}

export function markMedicationsReviewed(
  connection: Connection,
  triggerShotId: string,
): Promise<void> {
  return triggerShotTable.update(connection, triggerShotId, { hasReviewedMedications: true });
}

export function deleteTriggerShot(connection: Connection, triggerShotId: string): Promise<void> {
  return triggerShotTable.deleteById(connection, triggerShotId);
}
