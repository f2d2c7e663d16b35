import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStore } from '@/store/createStore';
import { dismissToast, useToastStore, type Toast } from '@/store/toastStore';
import { createStyles, RADII, SPACING, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the header, whose Back and Add buttons are often the next thing pressed. */
const TOP_OFFSET = 80;

/** Each open sheet mounts a host, since it covers the root one. The last mounted host renders. */
const useHostStore = createStore<{ hostIds: string[] }>({ hostIds: [] });

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { message, isError, action } = toast;
  const foreground = isError ? colors.onDanger : colors.onBrand;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(dismissToast, duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.toast, isError && styles.errorToast]}
    >
      <Touchable onPress={dismissToast} style={styles.message}>
        {isError && <Icon name="alert-circle" color={foreground} />}
        <Text variant="captionStrong" color={foreground} style={styles.text}>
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
          <Text variant="bodyStrong" color={foreground} style={styles.actionLabel}>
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
    <View style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      <ToastCard toast={toast} />
    </View>
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  toast: {
    flexDirection: 'row',
    borderRadius: RADII.button,
    backgroundColor: colors.brand,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
  errorToast: { backgroundColor: colors.danger },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
