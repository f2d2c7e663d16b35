import { useState } from 'react';

import { parseMeasurementDraft } from '@/domain/result/measurementDraft';
import { isAlreadySaved, type ReviewRow } from '@/domain/scan/review';
import { useHormoneResults } from '@/hooks/queries/useResults';
import { useFormatter } from '@/hooks/useFormatter';

/** Returns a function that tells whether a row, as edited so far, repeats a result of the cycle. */
export function useDuplicateCheck(cycleId: string): (row: ReviewRow) => boolean {
  const { parseNumber } = useFormatter();
  const { data } = useHormoneResults(cycleId);
  // Keeps the first read, or every row would be marked as a duplicate of itself once it is saved.
  const [savedResults, setSavedResults] = useState(data);
  if (data && !savedResults) {
    setSavedResults(data);
  }
  return (row) => {
    const outcome = parseMeasurementDraft(row, parseNumber);
    return !('code' in outcome) && isAlreadySaved(outcome, row.sampledOn, savedResults ?? []);
  };
}
