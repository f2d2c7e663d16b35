import type { CrashReporter } from '@/services/crashReporter';

export function createFakeCrashReporter(): CrashReporter {
  return { reportError() {} };
}
