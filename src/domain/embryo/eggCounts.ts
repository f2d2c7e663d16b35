import { COUNT_STEPS, type CountStep, type EggCounts } from './types';

export const EMPTY_EGG_COUNTS: EggCounts = {
  retrieved: null,
  mature: null,
  fertilised: null,
  blastocysts: null,
};

interface ReportedCount {
  step: CountStep;
  count: number;
}

export function listReportedCounts(counts: EggCounts): ReportedCount[] {
  return COUNT_STEPS.flatMap((step) => {
    const count = counts[step];
    return count === null ? [] : [{ step, count }];
  });
}

/** An embryo can exist without a blastocyst, but not without a fertilised egg. */
export function isEmbryoPossible(counts: EggCounts): boolean {
  return [counts.retrieved, counts.mature, counts.fertilised].every((count) => count !== 0);
}

/** Returns the first count that exceeds the one reported before it, with that earlier one. */
export function findCountIncrease(
  counts: EggCounts,
): { step: CountStep; earlier: ReportedCount } | undefined {
  const reportedCounts = listReportedCounts(counts);
  return reportedCounts.flatMap(({ step, count }, index) => {
    const earlier = reportedCounts[index - 1];
    return earlier && count > earlier.count ? [{ step, earlier }] : [];
  })[0];
}
