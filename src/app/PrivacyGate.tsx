import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppCoveredContext } from '@/components/ui';
import { useServices } from '@/services/appServices';
import { CRASH_REPORTS_SETTING } from '@/store/privacySettings';
import { useSetting } from '@/store/settingsStore';

import { LaunchView } from './LaunchView';
import { LockView } from './LockView';
import { useAppLock } from './useAppLock';

/**
 * Applies the privacy settings. `children` stay mounted under the lock, so that unsaved input and
 * a pressed notification are still there after unlocking.
 */
export function PrivacyGate({ children }: { children: ReactNode }) {
  const { crashReporter, fileSharing } = useServices();
  const [areCrashReportsEnabled] = useSetting(CRASH_REPORTS_SETTING);
  const { isLocked, isCovered, requestUnlock } = useAppLock();

  useEffect(() => {
    crashReporter.setEnabled(areCrashReportsEnabled);
  }, [crashReporter, areCrashReportsEnabled]);

  useEffect(() => {
    fileSharing.deleteTemporaryFiles().catch(crashReporter.reportError);
  }, [crashReporter, fileSharing]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <AppCoveredContext value={isCovered}>
      {/* Not collapsable, since flattening the view would reparent the native screens. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? <LockView onUnlock={requestUnlock} /> : <LaunchView />}
        </View>
      )}
    </AppCoveredContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
