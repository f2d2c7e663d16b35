import { z } from 'zod';

import { MAX_DOSE_AMOUNT } from '@/domain/medication/types';
import { instantSchema, localDateSchema, timeOfDaySchema } from '@/domain/time/types';

export const PROTOCOLS = [
  'long',
  'short',
  'antagonist',
  'mild_stimulation',
  'natural',
  'frozen_transfer',
] as const;
const STAGE_TYPES = [
  'baseline',
  'downregulation',
  'stimulation',
  'trigger',
  'retrieval',
  'transfer',
  'luteal',
  'pregnancy_test',
] as const;
const OUTCOMES = ['pending', 'positive', 'negative', 'loss', 'freeze_all', 'cancelled'] as const;
/** The `trigger_shot` task is a `TriggerShot`, since it needs a zone, drugs and a confirmation. */
export const TASK_TYPES = ['visit', 'ultrasound', 'bloodwork', 'other'] as const;
export const TRIGGER_UNITS = ['mcg', 'IU', 'mg', 'ml', 'units'] as const;

export const MAX_TASK_TITLE_LENGTH = 60;
export const MAX_TRIGGER_DRUG_COUNT = 2;
export const MAX_TRIGGER_DRUG_NAME_LENGTH = 40;

export const cycleSchema = z.object({
  id: z.uuid(),
  protocol: z.enum(PROTOCOLS),
  startDate: localDateSchema,
  status: z.enum(['active', 'completed', 'cancelled']),
  outcome: z.enum(OUTCOMES),
  /** Equals the stage count once the last stage is done. */
  currentStageIndex: z.int().min(0).max(STAGE_TYPES.length),
  createdAt: instantSchema,
  endedAt: instantSchema.nullable(),
  /** The local date of `endedAt`, which must not change with the zone. */
  endedOn: localDateSchema.nullable(),
  /** Each stage's start before the last Stage done or test result. Any other change clears it. */
  previousStageDates: z.array(localDateSchema).max(STAGE_TYPES.length).nullable(),
});

export const stageSchema = z.object({
  id: z.uuid(),
  cycleId: z.uuid(),
  type: z.enum(STAGE_TYPES),
  order: z.int().min(0),
  /** An estimate while the stage is upcoming. Stage done replaces it with the actual start. */
  plannedStart: localDateSchema,
  plannedEnd: localDateSchema.nullable(),
  status: z.enum(['upcoming', 'current', 'done', 'skipped']),
});

export const taskSchema = z.object({
  id: z.uuid(),
  cycleId: z.uuid(),
  stageId: z.uuid().nullable(),
  title: z.string().min(1).max(MAX_TASK_TITLE_LENGTH),
  type: z.enum(TASK_TYPES),
  dueDate: localDateSchema,
  dueTime: timeOfDaySchema.nullable(),
  auto: z.boolean(),
  done: z.boolean(),
  doneAt: instantSchema.nullable(),
  /** Identifies an auto task within its cycle across regenerations. */
  autoKey: z.string().nullable(),
  isEdited: z.boolean(),
  /** A deleted auto task keeps its row, so that regeneration does not create it again. */
  isDeleted: z.boolean(),
});

function isTimeZone(zone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: zone }));
  } catch {
    return false;
  }
}

const triggerDrugSchema = z.object({
  name: z.string().min(1).max(MAX_TRIGGER_DRUG_NAME_LENGTH),
  amount: z.number().positive().max(MAX_DOSE_AMOUNT),
  unit: z.enum(TRIGGER_UNITS),
});

export const triggerShotSchema = z.object({
  id: z.uuid(),
  cycleId: z.uuid(),
  dueAt: instantSchema,
  /** The zone in which the time was entered. */
  zone: z.string().refine(isTimeZone),
  drugs: z.array(triggerDrugSchema).min(1).max(MAX_TRIGGER_DRUG_COUNT),
  takenAt: instantSchema.nullable(),
  confirmedTwice: z.boolean(),
  /** True once the user has answered which medications stop after the shot. */
  hasReviewedMedications: z.boolean(),
});

export type Cycle = z.infer<typeof cycleSchema>;
export type Stage = z.infer<typeof stageSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TriggerShot = z.infer<typeof triggerShotSchema>;
export type Protocol = Cycle['protocol'];
export type Outcome = Cycle['outcome'];
export type StageType = Stage['type'];
export type TaskType = Task['type'];

/** A cycle with its stages in order, and its trigger shot once that has a time. */
export interface CycleDetail extends Cycle {
  stages: Stage[];
  triggerShot: TriggerShot | null;
}
