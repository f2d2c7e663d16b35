export interface NetworkStatus {
  /** False only when the phone is known to have no connection. */
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
