import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStore } from '@/store/createStore';
import { dismissToast, useToastStore, type Toast } from '@/store/toastStore';
import { createStyles, RADII, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/** Each open sheet mounts a host, since it covers the root one. The last mounted host renders. */
const useHostStore = createStore<{ hostIds: string[] }>({ hostIds: [] });

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { message, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(dismissToast, duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View entering={FadeInUp.duration(180)} style={styles.toast}>
      <Touchable onPress={dismissToast} style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          tone={isError ? 'danger' : 'brand'}
        />
        <Text variant="captionStrong" style={styles.text}>
          {message}
        </Text>
      </Touchable>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" tone="brand">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastHost() {
  const hostId = useId();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const isTopHost = useHostStore((state) => state.hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return toast && isTopHost ? (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <ToastCard toast={toast} />
    </View>
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  toast: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.brandBorder,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
