import type { CrashReporter } from '@/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  isEnabled(): boolean;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  let isReportingEnabled = false;
  return {
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled;
    },
    reportError() {},
    isEnabled: () => isReportingEnabled,
  };
}
