import { createId } from '@/db/createId';
import type { FollicleScan, HormoneResult } from '@/domain/result/types';
import type { ReportRow } from '@/domain/scan/types';

export function buildHormoneResult(fields: Partial<HormoneResult> = {}): HormoneResult {
  return {
    id: createId(),
    cycleId: createId(),
    marker: 'E2',
    label: null,
    comparator: null,
    value: 150,
    unit: 'pg/mL',
    sampledOn: '2027-01-10',
    sampledTime: null,
    source: 'manual',
    ...fields,
  };
}

export function buildFollicleScan(fields: Partial<FollicleScan> = {}): FollicleScan {
  return {
    id: createId(),
    cycleId: createId(),
    scannedOn: '2027-01-10',
    leftSizesMm: [],
    rightSizesMm: [],
    leftSmallCount: 0,
    rightSmallCount: 0,
    endometriumMm: null,
    note: null,
    ...fields,
  };
}

export function buildReportRow(fields: Partial<ReportRow> = {}): ReportRow {
  return {
    marker: 'E2',
    label: 'Estradiol',
    comparator: null,
    value: 1240,
    unit: 'pg/mL',
    date: '2027-01-14',
    confidence: 0.95,
    ...fields,
  };
}
