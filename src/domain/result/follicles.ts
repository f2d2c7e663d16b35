import type { FollicleScan } from './types';

export const SIZE_BANDS = ['under10', 'from10', 'from14', 'from18'] as const;
export const SIDES = ['left', 'right'] as const;

/** It catches typing errors, and is not a clinical threshold. */
export const ENDOMETRIUM_RECHECK_LIMIT_MM = 25;

export type SizeBand = (typeof SIZE_BANDS)[number];
export type Side = (typeof SIDES)[number];

export function getSizeBand(sizeMm: number): SizeBand {
  if (sizeMm < 14) {
    return sizeMm < 10 ? 'under10' : 'from10';
  }
  return sizeMm < 18 ? 'from14' : 'from18';
}

export function listSizes(scan: FollicleScan): number[] {
  return [...scan.leftSizesMm, ...scan.rightSizesMm];
}

export function countByBand(scan: FollicleScan): Record<SizeBand, number> {
  const smallCount = scan.leftSmallCount + scan.rightSmallCount;
  const counts = { under10: smallCount, from10: 0, from14: 0, from18: 0 };
  for (const sizeMm of listSizes(scan)) {
    counts[getSizeBand(sizeMm)] += 1;
  }
  return counts;
}

export function countSideFollicles(scan: FollicleScan, side: Side): number {
  return scan[`${side}SizesMm`].length + scan[`${side}SmallCount`];
}

export function countFollicles(scan: FollicleScan): number {
  return countSideFollicles(scan, 'left') + countSideFollicles(scan, 'right');
}
