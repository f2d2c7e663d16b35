export interface CrashReporter {
  /** Reporting is off until this is called with true. No report is ever queued on disk. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: Error): void;
}
