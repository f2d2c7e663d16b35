import type { Comparator } from '@/domain/result/types';
import type { Marker } from '@/domain/result/units';
import type { LocalDate } from '@/domain/time/types';

/** One result as the server read it. A unit or date that it could not read is null. */
export interface ReportRow {
  marker: Marker;
  /** The test's name as printed. */
  label: string;
  comparator: Comparator | null;
  value: number;
  unit: string | null;
  date: LocalDate | null;
  /** From 0 to 1. */
  confidence: number;
}
