import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMeasurementParser } from '@/components/result/measurementForm';
import { isBlankDraft, measurementDraftSchema } from '@/domain/result/measurementDraft';
import { localDateSchema, timeOfDaySchema } from '@/domain/time/types';

const bloodDrawSchema = z.object({
  sampledOn: localDateSchema,
  sampledTime: timeOfDaySchema.nullable(),
  rows: z.array(measurementDraftSchema),
});

export type BloodDrawValues = z.infer<typeof bloodDrawSchema>;

/** A form that submits one dated measurement for each row that is not blank. */
export function useBloodDrawForm(defaultValues: BloodDrawValues) {
  const { t } = useTranslation();
  const parseRow = useMeasurementParser();
  const schema = bloodDrawSchema.transform(({ rows, ...sample }, context) => {
    if (rows.every(isBlankDraft)) {
      const path = ['rows', 0, 'valueText'];
      context.addIssue({ code: 'custom', path, message: t('result.draw.noValues') });
    }
    const samples = rows.flatMap((row, index) => {
      const measurement = isBlankDraft(row) ? null : parseRow(row, index, context);
      return measurement ? { ...measurement, ...sample } : [];
    });
    return { samples };
  });
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}
