import { getBuildNumber, getBundleId, getVersion } from 'react-native-device-info';

import { CONFIG } from '@/config';

import type { CrashReporter } from '../crashReporter';
import { createSentryCrashReporter } from './sentryCrashReporter';

export function createDeviceCrashReporter(): CrashReporter {
  return createSentryCrashReporter({
    dsn: CONFIG.sentryDsn,
    // Source maps must be uploaded under this release name (docs/release.md).
    release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
    dist: getBuildNumber(),
  });
}
