import type { ClockReading, LocalDate } from '@/domain/time/types';

import {
  getDefaultEffectiveDate,
  getEarliestEffectiveDate,
  getEffectOnToday,
} from './effectiveDate';
import { createPeriod, getRevisionKind, reviseSchedule, type RevisionKind } from './revision';
import type { MedicationRecord, Prescription } from './types';

/** What saving the form would do. */
export interface ScheduleDraft {
  kind: RevisionKind | 'create';
  record: MedicationRecord;
  effectiveDate: LocalDate;
  /** Null when the edit has no effective date for the user to choose. */
  effectiveDateRange: { min: LocalDate; max?: LocalDate } | null;
  /** What the edit would do to today if it started today. */
  effectOnToday: ReturnType<typeof getEffectOnToday>;
  /** The start of a planned change that this edit replaces. */
  replacedStartDate: LocalDate | null;
  error: 'endBeforeChange' | 'effectiveDatePassed' | null;
}

const UNDATED_DRAFT = {
  effectiveDateRange: null,
  effectOnToday: null,
  replacedStartDate: null,
  error: null,
};

export function draftNewSchedule(prescription: Prescription, today: LocalDate): ScheduleDraft {
  const record: MedicationRecord = {
    id: '',
    cycleId: '',
    name: '',
    route: 'oral',
    notes: null,
    enteredOn: today,
    active: true,
    stoppedAt: null,
    supply: null,
    periods: [createPeriod(prescription)],
    logs: [],
    cycleEndedAt: null,
  };
  return { ...UNDATED_DRAFT, kind: 'create', record, effectiveDate: today };
}

/** A null `chosenDate` takes the default effective date. */
export function draftRevision(
  record: MedicationRecord,
  prescription: Prescription,
  chosenDate: LocalDate | null,
  clock: ClockReading,
): ScheduleDraft {
  const kind = getRevisionKind(record, prescription, clock.today);
  const earliestDate = getEarliestEffectiveDate(record, clock.today);
  if (kind === 'replace' || kind === 'endDate') {
    const revised = reviseSchedule(record, prescription, earliestDate, clock);
    return { ...UNDATED_DRAFT, kind, record: revised, effectiveDate: earliestDate };
  }
  const latestPeriod = record.periods.at(-1);
  const latestStartDate = latestPeriod?.startDate ?? earliestDate;
  const isSingleDose =
    kind !== 'restart' && latestPeriod?.frequency === 'once' && prescription.frequency === 'once';
  // A single dose keeps its date, since a later one would schedule a second dose.
  const effectiveDate = isSingleDose
    ? latestStartDate
    : (chosenDate ?? getDefaultEffectiveDate(record, prescription, clock));
  const endsBeforeChange =
    kind !== 'planned' && (prescription.endDate ?? effectiveDate) < effectiveDate;
  const range = { min: earliestDate, max: kind === 'planned' ? latestStartDate : undefined };
  return {
    kind,
    record: reviseSchedule(record, prescription, effectiveDate, clock),
    effectiveDate,
    effectiveDateRange: isSingleDose ? null : range,
    effectOnToday: kind === 'restart' ? null : getEffectOnToday(record, prescription, clock),
    replacedStartDate:
      kind === 'change' && record.periods.length > 1 && effectiveDate < latestStartDate
        ? latestStartDate
        : null,
    error:
      effectiveDate < earliestDate
        ? 'effectiveDatePassed'
        : endsBeforeChange
          ? 'endBeforeChange'
          : null,
  };
}
