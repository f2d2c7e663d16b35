import { useState } from 'react';

/**
 * Keeps the last non-null `subject`, so that a sheet has content while it leaves. `openCount`
 * changes each time the sheet opens or its `key` changes.
 */
export function useSheetSubject<Subject>(subject: Subject | null, key: string | null) {
  const [state, setState] = useState({ subject, key, openCount: 0 });
  if (key !== state.key) {
    setState(key === null ? { ...state, key } : { subject, key, openCount: state.openCount + 1 });
  }
  return state;
}
