import { useState } from 'react';

/**
 * Keeps the last non-null `subject`, so that a sheet has content while it leaves. `openCount`
 * changes each time the sheet opens or its `key` changes. `clearSubject` is the sheet's `onHidden`:
 * it unmounts the content, whose queries every write would otherwise refresh.
 */
export function useSheetSubject<Subject>(subject: Subject | null, key: string | null) {
  const [state, setState] = useState({ subject, key, openCount: 0 });
  if (key !== state.key) {
    setState(key === null ? { ...state, key } : { subject, key, openCount: state.openCount + 1 });
  }
  const clearSubject = () =>
    setState((current) => (current.key === null ? { ...current, subject: null } : current));
  return { subject: state.subject, openCount: state.openCount, clearSubject };
}
