import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import type { CrashReporter } from '../crashReporter';

const BUNDLE_FILE_NAME = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;
const ERROR_CLASS_NAME = /^[A-Za-z]*Error$/;

function sanitizeException({ type = '', mechanism, stacktrace }: Sentry.Exception) {
  // The SDK can parse a line of a multi-line message as a frame, so only the bundle's are kept.
  const frames = stacktrace?.frames?.filter(({ filename = '' }) => BUNDLE_FILE_NAME.test(filename));
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: frames?.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  };
}

/** Rebuilds `event` from an allowlist. Messages are omitted, since they can quote health data. */
function sanitizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}

/** The SDK starts on the first opt-in, so it does nothing at all for a user who never opts in. */
export function createSentryCrashReporter(
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'release' | 'dist' | 'transport'>,
): CrashReporter {
  let isReportingEnabled = false;
  let isInitialized = false;
  return {
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled;
      if (isEnabled && !isInitialized) {
        isInitialized = true;
        Sentry.init({
          ...options,
          // The native SDKs bypass `beforeSend` and queue their reports on disk.
          enableNative: false,
          enableNativeNagger: false,
          enableAutoSessionTracking: false,
          sendClientReports: false,
          maxBreadcrumbs: 0,
          beforeSend: (event) => (isReportingEnabled ? sanitizeEvent(event) : null),
        });
      }
    },
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
