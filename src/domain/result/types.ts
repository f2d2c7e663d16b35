import { z } from 'zod';

import { localDateSchema, timeOfDaySchema } from '@/domain/time/types';

import { getUnits, MARKERS, type Marker } from './units';

export const MAX_HORMONE_VALUE = 10_000_000;
export const MAX_LABEL_LENGTH = 40;
export const MAX_UNIT_LENGTH = 16;
export const MIN_FOLLICLE_SIZE_MM = 1;
export const MAX_FOLLICLE_SIZE_MM = 40;
export const MAX_FOLLICLES_PER_SIDE = 40;
export const MAX_ENDOMETRIUM_MM = 40;
export const MAX_SCAN_NOTE_LENGTH = 500;

export const COMPARATORS = ['<', '>'] as const;

/** Laboratories report a negative pregnancy test as 0; no other marker can be 0. */
export function isZeroAllowed(marker: Marker): boolean {
  return marker === 'HCG';
}

export const hormoneResultSchema = z
  .object({
    id: z.uuid(),
    cycleId: z.uuid(),
    marker: z.enum(MARKERS),
    /** The name of the test when `marker` is `other`, and null otherwise. */
    label: z.string().min(1).max(MAX_LABEL_LENGTH).nullable(),
    comparator: z.enum(COMPARATORS).nullable(),
    value: z.number().min(0).max(MAX_HORMONE_VALUE),
    /** Free text, possibly empty, when `marker` is `other`. */
    unit: z.string().max(MAX_UNIT_LENGTH),
    sampledOn: localDateSchema,
    sampledTime: timeOfDaySchema.nullable(),
    source: z.enum(['manual', 'ocr']),
  })
  .refine(({ marker, label }) => (marker === 'other') === (label !== null), {
    path: ['label'],
    error: 'label must be set exactly when marker is other',
  })
  .refine(({ marker, unit }) => marker === 'other' || getUnits(marker).includes(unit), {
    path: ['unit'],
    error: 'unit must be one of the units of marker',
  })
  .refine(({ marker, value }) => value > 0 || isZeroAllowed(marker), {
    path: ['value'],
    error: 'value must be greater than 0 unless marker is HCG',
  });

const sizesSchema = z
  .array(z.number().min(MIN_FOLLICLE_SIZE_MM).max(MAX_FOLLICLE_SIZE_MM))
  .max(MAX_FOLLICLES_PER_SIDE);
const smallCountSchema = z.int().min(0).max(MAX_FOLLICLES_PER_SIDE);

export const follicleScanSchema = z.object({
  id: z.uuid(),
  cycleId: z.uuid(),
  scannedOn: localDateSchema,
  leftSizesMm: sizesSchema,
  rightSizesMm: sizesSchema,
  /** Follicles under 10 mm that were counted but not measured. */
  leftSmallCount: smallCountSchema,
  rightSmallCount: smallCountSchema,
  endometriumMm: z.number().positive().max(MAX_ENDOMETRIUM_MM).nullable(),
  note: z.string().max(MAX_SCAN_NOTE_LENGTH).nullable(),
});

export type Comparator = (typeof COMPARATORS)[number];
export type HormoneResult = z.infer<typeof hormoneResultSchema>;
export type NewHormoneResult = Omit<HormoneResult, 'id'>;
/** What a laboratory reports for one test. */
export type Measurement = Pick<HormoneResult, 'marker' | 'label' | 'comparator' | 'value' | 'unit'>;
export type FollicleScan = z.infer<typeof follicleScanSchema>;
export type NewFollicleScan = Omit<FollicleScan, 'id'>;
