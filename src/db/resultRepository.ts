import type {
  FollicleScan,
  HormoneResult,
  NewFollicleScan,
  NewHormoneResult,
} from '@/domain/result/types';
import { KNOWN_MARKERS, type Marker } from '@/domain/result/units';

import { createId } from './createId';
import type { Connection } from './database';
import { defineTable } from './table';

export const hormoneResultTable = defineTable<HormoneResult>('hormoneResult', {
  id: 'scalar',
  cycleId: 'scalar',
  marker: 'scalar',
  label: 'scalar',
  comparator: 'scalar',
  value: 'scalar',
  unit: 'scalar',
  sampledOn: 'scalar',
  sampledTime: 'scalar',
  source: 'scalar',
});

export const follicleScanTable = defineTable<FollicleScan>('follicleScan', {
  id: 'scalar',
  cycleId: 'scalar',
  scannedOn: 'scalar',
  leftSizesMm: 'json',
  rightSizesMm: 'json',
  leftSmallCount: 'scalar',
  rightSmallCount: 'scalar',
  endometriumMm: 'scalar',
  note: 'scalar',
});

/** Returns the cycle's results, earliest sample first. */
export function listHormoneResults(
  connection: Connection,
  cycleId: string,
): Promise<HormoneResult[]> {
  return hormoneResultTable.select(
    connection,
    'WHERE cycleId = ? ORDER BY sampledOn, sampledTime, rowid',
    [cycleId],
  );
}

const LATEST_RESULT_ID =
  '(SELECT id FROM hormoneResult WHERE marker = ? ORDER BY sampledOn DESC, rowid DESC LIMIT 1)';

/** Returns the unit of each marker's latest result, in any cycle. */
export async function findLatestUnits(
  connection: Connection,
): Promise<Partial<Record<Marker, string>>> {
  const results = await hormoneResultTable.select(
    connection,
    `WHERE id IN (${KNOWN_MARKERS.map(() => LATEST_RESULT_ID).join(', ')})`,
    [...KNOWN_MARKERS],
  );
  return Object.fromEntries(results.map(({ marker, unit }) => [marker, unit]));
}

export function createHormoneResults(
  connection: Connection,
  results: readonly NewHormoneResult[],
): Promise<void> {
  return hormoneResultTable.insert(
    connection,
    results.map((result) => ({ ...result, id: createId() })),
  );
}

export function updateHormoneResult(
  connection: Connection,
  { id, ...changes }: HormoneResult,
): Promise<void> {
  return hormoneResultTable.update(connection, id, changes);
}

/** Returns the cycle's scans, earliest first. */
export function listFollicleScans(
  connection: Connection,
  cycleId: string,
): Promise<FollicleScan[]> {
  return follicleScanTable.select(connection, 'WHERE cycleId = ? ORDER BY scannedOn, rowid', [
    cycleId,
  ]);
}

/** Updates the scan with `id`, or creates one when `id` is absent. */
export function saveFollicleScan(
  connection: Connection,
  { id, ...fields }: NewFollicleScan & { id?: string },
): Promise<void> {
  return id === undefined
    ? follicleScanTable.insert(connection, [{ ...fields, id: createId() }])
    : follicleScanTable.update(connection, id, fields);
}
