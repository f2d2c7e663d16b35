import { createContext, useContext } from 'react';

export const RestartContext = createContext<() => void>(() => {});

/** Returns a function that drops all in-memory state and starts again from storage. */
export function useRestartApp(): () => void {
  return useContext(RestartContext);
}
