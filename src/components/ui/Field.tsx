import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, RADII, SPACING, TEXT_VARIANTS } from '@/theme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { LineMarker } from './LineMarker';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  return (
    <Column style={styles.field}>
      <View style={styles.label}>
        <Text variant="captionStrong" style={styles.shrink}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" tone="neutral">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useFieldStyles();
  return (
    <Row gap="xs" style={styles.error}>
      <LineMarker>
        <Icon name="alert-circle-outline" size={18} tone="danger" />
      </LineMarker>
      <Text role="alert" variant="caption" tone="danger" style={styles.shrink}>
        {message}
      </Text>
    </Row>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  label: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  shrink: { flexShrink: 1 },
  error: { alignItems: 'flex-start' },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.md,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { paddingRight: SPACING.md },
}));
