import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createDoseAmountSchema } from '@/components/dose/amountSchemas';
import {
  DOSE_UNITS,
  FREQUENCIES,
  MAX_MEDICATION_NAME_LENGTH,
  MAX_MEDICATION_NOTES_LENGTH,
  ROUTES,
  type MedicationRecord,
} from '@/domain/medication/types';
import type { LocalDate } from '@/domain/time/types';
import type { Formatter } from '@/i18n/formatter';

/** A choice that starts empty and must be made. */
function requireChoice<Schema extends z.ZodType<string, string>>(schema: Schema) {
  return z.string().nullable().pipe(schema);
}

function createPrescriptionSchema(t: TFunction, formatter: Formatter) {
  return z
    .object({
      doseAmount: createDoseAmountSchema(t, formatter),
      unit: requireChoice(z.enum(DOSE_UNITS, t('medication.errors.unitRequired'))),
      frequency: z.enum(FREQUENCIES),
      weekdays: z.array(z.number()),
      times: z
        .array(requireChoice(z.string(t('medication.errors.timeRequired'))))
        .superRefine((times, context) =>
          times.forEach((time, index) => {
            if (times.indexOf(time) < index) {
              const message = t('medication.errors.timeRepeated');
              context.addIssue({ code: 'custom', path: [index], message });
            }
          }),
        ),
      startDate: z.string(),
      endDate: z.string().nullable(),
    })
    .refine(({ frequency, weekdays }) => frequency !== 'weekdays' || weekdays.length > 0, {
      path: ['weekdays'],
      message: t('medication.errors.weekdayRequired'),
    })
    .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
      path: ['endDate'],
      message: t('medication.errors.endBeforeStart'),
    });
}

export function createMedicationFormSchema(t: TFunction, formatter: Formatter) {
  const createTextSchema = (count: number) =>
    z.string().trim().max(count, t('medication.errors.tooLong', { count }));
  return z.object({
    name: createTextSchema(MAX_MEDICATION_NAME_LENGTH).min(1, t('medication.errors.nameRequired')),
    route: requireChoice(z.enum(ROUTES, t('medication.errors.routeRequired'))),
    notes: createTextSchema(MAX_MEDICATION_NOTES_LENGTH).transform((notes) => notes || null),
    prescription: createPrescriptionSchema(t, formatter),
    /** Null follows the default, which depends on the other fields. */
    effectiveDate: z.string().nullable(),
    isRestarting: z.boolean(),
  });
}

export type MedicationFormSchema = ReturnType<typeof createMedicationFormSchema>;
export type MedicationFormValues = z.input<MedicationFormSchema>;
export type MedicationFormOutput = z.output<MedicationFormSchema>;

/** An existing medication opens on its latest period. A new one has no default amount or time. */
export function getInitialValues(
  record: MedicationRecord | null,
  today: LocalDate,
  { formatNumberInput }: Formatter,
): MedicationFormValues {
  const period = record?.periods.at(-1);
  const endDate = period?.frequency === 'once' ? null : (period?.endDate ?? null);
  return {
    name: record?.name ?? '',
    route: record?.route ?? null,
    notes: record?.notes ?? '',
    prescription: {
      doseAmount: period ? formatNumberInput(period.doseAmount) : '',
      unit: period?.unit ?? null,
      frequency: period?.frequency ?? 'daily',
      weekdays: period?.weekdays ?? [],
      times: period?.times ?? [null],
      startDate: record?.periods[0]?.startDate ?? today,
      // A restart does not inherit a last day that has passed.
      endDate: endDate !== null && endDate >= today ? endDate : null,
    },
    effectiveDate: null,
    isRestarting: false,
  };
}
