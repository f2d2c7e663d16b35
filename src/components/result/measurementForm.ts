import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { parseMeasurementDraft, type MeasurementDraft } from '@/domain/result/measurementDraft';
import type { Measurement } from '@/domain/result/types';
import { useFormatter } from '@/hooks/useFormatter';

/** The part of a form's values that the measurement fields edit. */
export interface MeasurementFormValues {
  rows: MeasurementDraft[];
}

/** Returns a parser for a form's schema: it reports a row's problem as an issue, and gives null. */
export function useMeasurementParser() {
  const { t } = useTranslation();
  const { parseNumber, formatNumber } = useFormatter();
  return function parseRow(
    draft: MeasurementDraft,
    rowIndex: number,
    context: z.RefinementCtx,
  ): Measurement | null {
    const outcome = parseMeasurementDraft(draft, parseNumber);
    if (!('code' in outcome)) {
      return outcome;
    }
    context.addIssue({
      code: 'custom',
      path: ['rows', rowIndex, outcome.field],
      message: t(`result.measurement.problem.${outcome.code}`, { example: formatNumber(0.5) }),
    });
    return null;
  };
}
