import { createContext, useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const IsInRowContext = createContext(false);

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'tinted' | 'neutral' | 'onTint' | 'text' | 'danger' | 'dangerText';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const isInRow = useContext(IsInRowContext);
  const { foreground, background } = {
    primary: { foreground: colors.onBrand, background: colors.brand },
    tinted: tones.brand,
    neutral: { foreground: colors.text, background: colors.inset },
    onTint: { foreground: colors.text, background: colors.card },
    text: { foreground: colors.brand, background: undefined },
    danger: { foreground: colors.onDanger, background: colors.danger },
    dangerText: { foreground: colors.danger, background: undefined },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isInRow && styles.rowButton, { backgroundColor: background }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side at equal sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      <IsInRowContext value={true}>{children}</IsInRowContext>
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** The spoken name. */
  label: string;
  onPress(): void;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isTinted, isDisabled }: IconButtonProps) {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isTinted && { backgroundColor: tones.brand.background }]}
    >
      <Icon name={icon} size={24} color={isTinted ? colors.brand : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: SPACING.md },
  rowButton: { flex: 1, paddingHorizontal: SPACING.sm },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
