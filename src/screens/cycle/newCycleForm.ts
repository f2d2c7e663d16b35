import type { TFunction } from 'i18next';
import { z } from 'zod';

import { hasRetrieval } from '@/domain/cycle/protocols';
import { getRetrievalDateRange, MAX_PLAN_OFFSET_DAYS } from '@/domain/cycle/stagePlan';
import { PROTOCOLS } from '@/domain/cycle/types';
import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';
import type { Formatter } from '@/i18n/formatter';

export function createNewCycleSchema(t: TFunction, formatter: Formatter, today: LocalDate) {
  return z
    .object({
      protocol: z
        .enum(PROTOCOLS)
        .nullable()
        .pipe(z.enum(PROTOCOLS, t('cycle.create.protocolError'))),
      startDate: z
        .string()
        .refine(
          (date) => Math.abs(getDaysBetween(today, date)) <= MAX_PLAN_OFFSET_DAYS,
          t('cycle.create.startDateError'),
        ),
      expectedRetrievalDate: z.string().nullable(),
    })
    .superRefine(({ protocol, startDate, expectedRetrievalDate: date }, context) => {
      const { min, max } = getRetrievalDateRange(protocol, startDate);
      if (date !== null && hasRetrieval(protocol) && (date < min || date > max)) {
        context.addIssue({
          code: 'custom',
          path: ['expectedRetrievalDate'],
          message: t('cycle.create.retrievalError', {
            min: formatter.formatDate(min, 'withYear'),
            max: formatter.formatDate(max, 'withYear'),
          }),
        });
      }
    });
}

export type NewCycleValues = z.input<ReturnType<typeof createNewCycleSchema>>;
