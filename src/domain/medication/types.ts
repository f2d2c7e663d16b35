import { z } from 'zod';

import {
  instantSchema,
  localDateSchema,
  timeOfDaySchema,
  type Instant,
  type LocalDate,
  type TimeOfDay,
} from '@/domain/time/types';

export const MAX_MEDICATION_NAME_LENGTH = 40;
export const MAX_MEDICATION_NOTES_LENGTH = 500;
export const MAX_DAILY_DOSE_COUNT = 4;
export const MAX_DOSE_AMOUNT = 100_000;
export const MAX_SUPPLY_AMOUNT = 1_000_000;

export const DOSE_UNITS = ['IU', 'mg', 'mcg', 'ml', 'units', 'tablet', 'other'] as const;
export const ROUTES = ['injection', 'oral', 'vaginal', 'patch', 'nasal'] as const;
export const FREQUENCIES = ['daily', 'every_other_day', 'weekdays', 'once'] as const;
export const INJECTION_SITES = [
  'left_upper_belly',
  'right_upper_belly',
  'left_lower_belly',
  'right_lower_belly',
  'left_thigh',
  'right_thigh',
  'left_buttock',
  'right_buttock',
] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];
export type Route = (typeof ROUTES)[number];
export type InjectionSite = (typeof INJECTION_SITES)[number];

const doseAmountSchema = z.number().positive().max(MAX_DOSE_AMOUNT);
const localDateTimeSchema = z.object({ date: localDateSchema, time: timeOfDaySchema });

/** `amount` is what was in hand at `countedAt`, plus the refills since. */
const supplySchema = z.object({
  amount: z.number().nonnegative(),
  unit: z.enum(DOSE_UNITS),
  countedAt: instantSchema,
});

export const medicationSchema = z
  .object({
    id: z.uuid(),
    cycleId: z.uuid(),
    name: z.string().min(1).max(MAX_MEDICATION_NAME_LENGTH),
    route: z.enum(ROUTES),
    notes: z.string().max(MAX_MEDICATION_NOTES_LENGTH).nullable(),
    enteredOn: localDateSchema,
    active: z.boolean(),
    /** A wall-clock reading, like a dose's time, so that travel cannot move a dose across it. */
    stoppedAt: localDateTimeSchema.nullable(),
    supply: supplySchema.nullable(),
  })
  .refine(
    ({ active, stoppedAt }) => active === (stoppedAt === null),
    'stoppedAt must be null exactly when active is true',
  );

/** What applies from `startDate` to `endDate`, both included. A medication's periods are disjoint. */
export const medicationScheduleSchema = z
  .object({
    id: z.uuid(),
    medicationId: z.uuid(),
    doseAmount: doseAmountSchema,
    unit: z.enum(DOSE_UNITS),
    frequency: z.enum(FREQUENCIES),
    /** Empty unless `frequency` is `weekdays`. */
    weekdays: z.array(z.int().min(0).max(6)).max(7),
    times: z
      .array(timeOfDaySchema)
      .min(1)
      .max(MAX_DAILY_DOSE_COUNT)
      .refine((times) => new Set(times).size === times.length, 'times must be distinct'),
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    /** The date that `every_other_day` counts from, and the only date of `once`. */
    anchorDate: localDateSchema,
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || startDate <= endDate,
    'endDate must not be before startDate',
  );

/** A missed dose has no log: that status follows from the clock. */
export const doseLogSchema = z
  .object({
    id: z.uuid(),
    medicationId: z.uuid(),
    scheduledDate: localDateSchema,
    scheduledTime: timeOfDaySchema,
    /** When the dose was due in the zone in which it was logged. Not part of its identity. */
    scheduledAt: instantSchema,
    status: z.enum(['taken', 'skipped']),
    takenAt: instantSchema.nullable(),
    /** `takenAt` as the phone's clock showed it, which later travel does not change. */
    takenAtLocal: localDateTimeSchema.nullable(),
    confirmedTwice: z.boolean(),
    doseAmount: doseAmountSchema,
    unit: z.enum(DOSE_UNITS),
    injectionSite: z.enum(INJECTION_SITES).nullable(),
  })
  .refine(
    ({ status, confirmedTwice, takenAt, takenAtLocal }) =>
      status === 'taken'
        ? confirmedTwice && takenAt !== null && takenAtLocal !== null
        : takenAt === null && takenAtLocal === null,
    'status taken requires confirmedTwice, takenAt and takenAtLocal; skipped has no time',
  );

export type Supply = z.infer<typeof supplySchema>;
export type Medication = z.infer<typeof medicationSchema>;
export type MedicationSchedule = z.infer<typeof medicationScheduleSchema>;
export type DoseLog = z.infer<typeof doseLogSchema>;

export type Quantity = Pick<MedicationSchedule, 'doseAmount' | 'unit'>;
export type SchedulePeriod = Omit<MedicationSchedule, 'id' | 'medicationId'>;
/** A schedule as the user enters it. */
export type Prescription = Omit<SchedulePeriod, 'anchorDate'>;
export type MedicationDetails = Pick<Medication, 'name' | 'route' | 'notes'>;

/** A medication with all that its doses follow from. */
export interface MedicationRecord extends Medication {
  /** In date order. */
  periods: SchedulePeriod[];
  /** Limited to the date range that was read, if there was one. */
  logs: DoseLog[];
  cycleEndedAt: Instant | null;
}

export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** The identity of a dose. It holds no zone, so travel neither repeats nor reopens a dose. */
export interface DoseReference {
  medicationId: string;
  date: LocalDate;
  time: TimeOfDay;
}

export interface ScheduledDose extends DoseReference, Quantity {
  medication: Medication;
  dueAt: Instant;
  log: DoseLog | null;
}

export type DoseStatus = 'upcoming' | 'due' | 'missed' | 'notRecorded' | 'taken' | 'skipped';
