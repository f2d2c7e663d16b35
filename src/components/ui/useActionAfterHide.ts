import { useRef } from 'react';

/** Defers an action until a sheet has left. Pass `runPendingAction` as the sheet's `onHidden`. */
export function useActionAfterHide(closeSheet: () => void) {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action: () => void): void {
      pendingAction.current ??= action;
      closeSheet();
    },
    runPendingAction(): void {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
