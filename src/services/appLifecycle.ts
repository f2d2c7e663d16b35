export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
