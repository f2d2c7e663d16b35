import { useFormContext, useWatch } from 'react-hook-form';

import { draftNewSchedule, draftRevision, type ScheduleDraft } from '@/domain/medication/draft';
import type { MedicationRecord } from '@/domain/medication/types';
import { useClock } from '@/hooks/useClock';

import type { MedicationFormSchema, MedicationFormValues } from './medicationForm';

/** Returns what saving the form would schedule, or null while the prescription is incomplete. */
export function useScheduleDraft(
  schema: MedicationFormSchema,
  record: MedicationRecord | null,
): ScheduleDraft | null {
  const { control } = useFormContext<MedicationFormValues>();
  const [values, chosenDate] = useWatch({ control, name: ['prescription', 'effectiveDate'] });
  const clock = useClock();
  const prescription = schema.shape.prescription.safeParse(values).data;
  if (!prescription) {
    return null;
  }
  return record
    ? draftRevision(record, prescription, chosenDate, clock)
    : draftNewSchedule(prescription, clock.today);
}
