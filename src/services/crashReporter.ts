export interface CrashReporter {
  reportError(error: Error): void;
}
