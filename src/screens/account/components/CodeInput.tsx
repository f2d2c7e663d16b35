import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Field, Text } from '@/components/ui';
import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '@/domain/entitlement/signIn';
import { createStyles, RADII, SPACING, useTheme } from '@/theme';

interface CodeInputProps {
  code: string;
  hint: string;
  error?: string;
  onChange(code: string): void;
}

/** One text input over a row of cells, so that autofill, paste and screen readers all work. */
export function CodeInput({ code, hint, error, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('account.signIn.codeLabel');
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : null;
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                error !== undefined && styles.invalidCell,
              ]}
            >
              <Text variant="title">{code.charAt(index)}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onChangeText={(text) => onChange(extractCodeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.brand },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
