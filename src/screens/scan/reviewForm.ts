import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMeasurementParser } from '@/components/result/measurementForm';
import { createReviewRow, reviewRowSchema } from '@/domain/scan/review';
import type { ReportRow } from '@/domain/scan/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

const reviewSchema = z.object({ rows: z.array(reviewRowSchema) });

export type ReviewValues = z.infer<typeof reviewSchema>;

/** A form that starts from `reportRows` and submits one dated measurement for each row. */
export function useReviewForm(reportRows: readonly ReportRow[]) {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatter();
  const today = useToday();
  const parseRow = useMeasurementParser();
  const schema = reviewSchema.transform(({ rows }, context) => ({
    samples: rows.flatMap(({ sampledOn, ...draft }, index) => {
      const measurement = parseRow(draft, index, context);
      if (sampledOn === null || sampledOn > today) {
        const message = t(sampledOn === null ? 'scan.review.noDate' : 'scan.review.futureDate');
        context.addIssue({ code: 'custom', path: ['rows', index, 'sampledOn'], message });
        return [];
      }
      return measurement ? { ...measurement, sampledOn } : [];
    }),
  }));
  return useForm({
    resolver: zodResolver(schema),
    // A missing unit or date has no input to focus, so the list scrolls to the row instead.
    shouldFocusError: false,
    defaultValues: {
      rows: reportRows.map((row) => createReviewRow(row, today, formatNumberInput)),
    },
  });
}
