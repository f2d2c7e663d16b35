import { z } from 'zod';

import {
  COMPARATORS,
  isZeroAllowed,
  MAX_HORMONE_VALUE,
  type Comparator,
  type Measurement,
} from './types';
import { getUnits, MARKERS, type Marker } from './units';

const MIN_POSITIVE_VALUE = 0.0001;

/** A measurement as it stands in a form. An empty `unit` is one not chosen yet. */
export const measurementDraftSchema = z.object({
  marker: z.enum(MARKERS),
  label: z.string(),
  comparator: z.enum(COMPARATORS).nullable(),
  valueText: z.string(),
  unit: z.string(),
});

export type MeasurementDraft = z.infer<typeof measurementDraftSchema>;

export interface DraftProblem {
  field: 'label' | 'valueText' | 'unit';
  code: 'noLabel' | 'noValue' | 'notNumber' | 'notPositive' | 'tooLarge' | 'noUnit';
}

export function createBlankDraft(marker: Marker, unit = ''): MeasurementDraft {
  return { marker, label: '', comparator: null, valueText: '', unit };
}

export function createDraft(
  { marker, label, comparator, value, unit }: Measurement,
  formatNumberInput: (value: number) => string,
): MeasurementDraft {
  return { marker, label: label ?? '', comparator, valueText: formatNumberInput(value), unit };
}

export function isBlankDraft({ valueText, label }: MeasurementDraft): boolean {
  return `${valueText}${label}`.trim() === '';
}

/** Returns the unit of `marker` that `unit` spells, or an empty string when there is none. */
export function matchUnit(marker: Marker, unit: string): string {
  if (marker === 'other') {
    return unit.trim();
  }
  return getUnits(marker).find((item) => item.toLowerCase() === unit.trim().toLowerCase()) ?? '';
}

/** Separates a typed or pasted leading `<` or `>` from the rest of `text`. */
export function splitComparator(text: string): { comparator: Comparator | null; rest: string } {
  const trimmedText = text.trimStart();
  const comparator = COMPARATORS.find((item) => item === trimmedText.charAt(0).normalize('NFKC'));
  return comparator
    ? { comparator, rest: trimmedText.slice(1).trimStart() }
    : { comparator: null, rest: text };
}

export function parseMeasurementDraft(
  draft: MeasurementDraft,
  parseNumber: (text: string) => number | null,
): Measurement | DraftProblem {
  const { marker, comparator, valueText } = draft;
  const label = marker === 'other' ? draft.label.trim() : null;
  const value = parseNumber(valueText);
  const unit = matchUnit(marker, draft.unit);
  if (label === '') {
    return { field: 'label', code: 'noLabel' };
  }
  if (value === null) {
    return { field: 'valueText', code: valueText.trim() === '' ? 'noValue' : 'notNumber' };
  }
  if (value < MIN_POSITIVE_VALUE && !(value === 0 && isZeroAllowed(marker))) {
    return { field: 'valueText', code: 'notPositive' };
  }
  if (value > MAX_HORMONE_VALUE) {
    return { field: 'valueText', code: 'tooLarge' };
  }
  if (unit === '' && marker !== 'other') {
    return { field: 'unit', code: 'noUnit' };
  }
  return { marker, label, comparator, value, unit };
}
