import type { TFunction } from 'i18next';
import { z } from 'zod';

import { formatStageDateError } from '@/components/cycle/cycleLabels';
import { createDoseAmountSchema } from '@/components/dose/amountSchemas';
import { findStage } from '@/domain/cycle/progress';
import { validateTriggerDate } from '@/domain/cycle/transitions';
import { canMoveTriggerShot, resolveTriggerTime } from '@/domain/cycle/triggerShot';
import {
  MAX_TRIGGER_DRUG_NAME_LENGTH,
  TRIGGER_UNITS,
  type CycleDetail,
} from '@/domain/cycle/types';
import type { ClockReading } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import type { Formatter } from '@/i18n/formatter';

export const EMPTY_DRUG = { name: '', amount: '', unit: null };

export function createTriggerSchema(
  t: TFunction,
  formatter: Formatter,
  cycle: CycleDetail,
  { now, zone }: ClockReading,
) {
  const shot = cycle.triggerShot;
  const drugSchema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t('cycle.trigger.drugNameError'))
      .max(
        MAX_TRIGGER_DRUG_NAME_LENGTH,
        t('cycle.task.tooLong', { max: MAX_TRIGGER_DRUG_NAME_LENGTH }),
      ),
    amount: createDoseAmountSchema(t, formatter),
    unit: z
      .enum(TRIGGER_UNITS)
      .nullable()
      .pipe(z.enum(TRIGGER_UNITS, t('cycle.trigger.unitError'))),
  });
  return z
    .object({
      date: z.string().superRefine((date, context) => {
        const error = validateTriggerDate(cycle, date);
        if (error) {
          context.addIssue({
            code: 'custom',
            message: formatStageDateError(error, cycle.protocol, formatter),
          });
        }
      }),
      time: z
        .string()
        .nullable()
        .pipe(z.string(t('cycle.trigger.timeError'))),
      drugs: z.array(drugSchema),
    })
    .refine(
      (values) =>
        !shot || canMoveTriggerShot(shot, resolveTriggerTime(values, zone, shot).dueAt, now),
      { path: ['time'], message: t('cycle.trigger.takenError') },
    );
}

export type TriggerValues = z.input<ReturnType<typeof createTriggerSchema>>;

/** A new shot has no default time: only the clinic's own time is safe. */
export function getTriggerDefaults(
  cycle: CycleDetail,
  formatter: Formatter,
  { today, zone }: ClockReading,
): TriggerValues {
  const shot = cycle.triggerShot;
  if (!shot) {
    const plannedDate = findStage(cycle, 'trigger')?.plannedStart ?? today;
    return { date: plannedDate > today ? plannedDate : today, time: null, drugs: [EMPTY_DRUG] };
  }
  return {
    ...toLocalDateTime(shot.dueAt, zone),
    drugs: shot.drugs.map((drug) => ({
      ...drug,
      amount: formatter.formatNumberInput(drug.amount),
    })),
  };
}
