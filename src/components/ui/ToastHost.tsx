import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStore } from '@/store/createStore';
import { dismissToast, useToastStore, type Toast } from '@/store/toastStore';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the header, whose Back button is often the next thing pressed. */
const BELOW_HEADER_OFFSET = 80;

/** A focused tab and each open sheet mount a host. The last mounted one renders, else the root. */
const useHostStore = createStore<{ hostIds: string[] }>({ hostIds: [] });

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { message, isError, action } = toast;
  const foreground = isError ? colors.onDanger : colors.onBrand;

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

interface ToastHostProps {
  /** Covers a tab's title, and leaves its Add button and its content free. */
  isOverTitle?: boolean;
}

function ToastLayer({ isOverTitle }: ToastHostProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  // Large text needs the full width.
  const clearsAddButton = !useIsLargeText() && isOverTitle;
  const top = insets.top + (isOverTitle ? SPACING.sm : BELOW_HEADER_OFFSET);
  return (
    toast && (
      <View style={[styles.layer, clearsAddButton && styles.titleLayer, { top }]}>
        <ToastCard toast={toast} />
      </View>
    )
  );
}

/** Also announces and times the toast, since the host that draws it can change meanwhile. */
export function RootToastHost() {
  const toast = useToastStore((state) => state.toast);
  const hasOtherHost = useHostStore((state) => state.hostIds.length > 0);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(dismissToast, duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return hasOtherHost ? null : <ToastLayer />;
}

export function ToastHost(props: ToastHostProps) {
  const hostId = useId();
  const isTopHost = useHostStore((state) => state.hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return isTopHost ? <ToastLayer {...props} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  layer: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  titleLayer: { left: SPACING.md, right: SPACING.lg + MIN_TOUCH_SIZE + SPACING.sm },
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
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingRight: SPACING.lg, paddingLeft: SPACING.xs },
  actionLabel: { textDecorationLine: 'underline' },
}));
