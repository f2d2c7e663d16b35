import { z } from 'zod';

export const MAX_EGG_COUNT = 99;
export const MAX_GRADE_LENGTH = 16;
export const EMBRYO_DAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const EMBRYO_STATUSES = ['frozen', 'transferred', 'not_continued'] as const;
export const PGT_RESULTS = [
  'not_tested',
  'pending',
  'euploid',
  'mosaic',
  'aneuploid',
  'no_result',
] as const;
/** In the order in which the laboratory reports them. */
export const COUNT_STEPS = ['retrieved', 'mature', 'fertilised', 'blastocysts'] as const;

/** Null until the laboratory has reported the step. 0 is a reported count. */
const countSchema = z.int().min(0).max(MAX_EGG_COUNT).nullable();

export const eggCountSchema = z.object({
  id: z.uuid(),
  cycleId: z.uuid(),
  retrieved: countSchema,
  mature: countSchema,
  fertilised: countSchema,
  blastocysts: countSchema,
});

export const embryoSchema = z.object({
  id: z.uuid(),
  /** The cycle in which the embryo was recorded. */
  cycleId: z.uuid(),
  /** Counts from 1 within `cycleId`. */
  number: z.int().positive(),
  /** Days of development at freezing or transfer. */
  day: z.literal(EMBRYO_DAYS),
  grade: z.string().min(1).max(MAX_GRADE_LENGTH).nullable(),
  pgtResult: z.enum(PGT_RESULTS),
  status: z.enum(EMBRYO_STATUSES),
  /** Null unless `status` is `transferred` and a stored cycle holds that transfer. */
  transferCycleId: z.uuid().nullable(),
});

export type CountStep = (typeof COUNT_STEPS)[number];
export type EggCount = z.infer<typeof eggCountSchema>;
export type EggCounts = Pick<EggCount, CountStep>;
export type Embryo = z.infer<typeof embryoSchema>;
export type EmbryoFields = Pick<Embryo, 'day' | 'grade' | 'pgtResult' | 'status'>;
