import type { CrashReporter } from '../crashReporter';

export function createDeviceCrashReporter(): CrashReporter {
  return { reportError() {} };
}
