import { getBuildNumber, getBundleId, getVersion } from 'react-native-device-info';

import { CONFIG } from '@/config';

import type { CrashReporter } from '../crashReporter';
import { createSentryCrashReporter } from './sentryCrashReporter';

export function createDeviceCrashReporter(): CrashReporter {
  return createSentryCrashReporter({
    dsn: CONFIG.sentryDsn,
    // The release name under which Sentry's build steps upload source maps.
    release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
    dist: getBuildNumber(),
  });
}
