import { z } from 'zod';

import { matchUnit, measurementDraftSchema } from '@/domain/result/measurementDraft';
import { getSeriesKey } from '@/domain/result/series';
import {
  MAX_LABEL_LENGTH,
  MAX_UNIT_LENGTH,
  type HormoneResult,
  type Measurement,
} from '@/domain/result/types';
import { convertHormoneValue } from '@/domain/result/units';
import { localDateSchema, type LocalDate } from '@/domain/time/types';

import type { ReportRow } from './types';

const FLAG_CONFIDENCE_THRESHOLD = 0.8;
/** A report in another unit rounds the same sample differently. */
const CONVERTED_VALUE_TOLERANCE = 0.01;

export const reviewRowSchema = measurementDraftSchema.extend({
  sampledOn: localDateSchema.nullable(),
  isFlagged: z.boolean(),
});

export type ReviewRow = z.infer<typeof reviewRowSchema>;

/** A row is flagged when the reader doubts it, or when the user has to complete or correct it. */
export function createReviewRow(
  row: ReportRow,
  today: LocalDate,
  formatNumberInput: (value: number) => string,
): ReviewRow {
  const { marker, comparator, date } = row;
  const unit = matchUnit(marker, row.unit ?? '').slice(0, MAX_UNIT_LENGTH);
  return {
    marker,
    label: row.label.slice(0, MAX_LABEL_LENGTH),
    comparator,
    valueText: formatNumberInput(row.value),
    unit,
    sampledOn: date,
    isFlagged:
      row.confidence < FLAG_CONFIDENCE_THRESHOLD || unit === '' || date === null || date > today,
  };
}

/** True when `savedResults` has the same test, date and value, in any unit. */
export function isAlreadySaved(
  measurement: Measurement,
  sampledOn: LocalDate | null,
  savedResults: readonly HormoneResult[],
): boolean {
  const seriesKey = getSeriesKey(measurement);
  return savedResults.some((saved) => {
    if (
      saved.sampledOn !== sampledOn ||
      saved.comparator !== measurement.comparator ||
      getSeriesKey(saved) !== seriesKey
    ) {
      return false;
    }
    const savedValue = convertHormoneValue(saved, measurement.unit);
    const tolerance = savedValue === saved.value ? 0 : savedValue * CONVERTED_VALUE_TOLERANCE;
    return Math.abs(savedValue - measurement.value) <= tolerance;
  });
}
