import type { Cycle } from './types';

const MAX_FREE_ARCHIVED_CYCLE_COUNT = 1;

/** A free user may start a cycle with no active cycle and at most one archived. */
export function canStartCycle(cycles: readonly Pick<Cycle, 'status'>[], isVip: boolean): boolean {
  const hasActiveCycle = cycles.some(({ status }) => status === 'active');
  return isVip || (!hasActiveCycle && cycles.length <= MAX_FREE_ARCHIVED_CYCLE_COUNT);
}

/** Reopening adds no cycle, so it only needs to leave a free user with one active cycle. */
export function canReopenCycle(cycles: readonly Pick<Cycle, 'status'>[], isVip: boolean): boolean {
  return isVip || cycles.every(({ status }) => status !== 'active');
}
