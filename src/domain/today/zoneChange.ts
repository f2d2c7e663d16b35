import { listNextDoses } from '@/domain/medication/course';
import type { MedicationRecord, ScheduledDose } from '@/domain/medication/types';
import { getMinutesBetween } from '@/domain/time/instant';
import type { ClockReading, TimeZone } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

interface DoseShift {
  dose: ScheduledDose;
  /** Positive when the dose now comes later than it would have in the previous zone. */
  shiftMinutes: number;
}

/** Returns how far the change from `previousZone` moved the next dose, or null with no dose left. */
export function findNextDoseShift(
  medications: readonly MedicationRecord[],
  previousZone: TimeZone,
  clock: ClockReading,
): DoseShift | null {
  const [dose] = medications
    .flatMap((record) => listNextDoses(record, 1, clock))
    .sort((left, right) => getMinutesBetween(right.dueAt, left.dueAt));
  if (!dose) {
    return null;
  }
  const previousDueAt = toInstant(dose.date, dose.time, previousZone);
  return { dose, shiftMinutes: getMinutesBetween(previousDueAt, dose.dueAt) };
}
