import { useState, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { isAmbiguousDecimal } from '@/domain/locale/decimal';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/theme';

import { Field, useFieldStyles, type FieldProps } from './Field';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit shown at the end of the box. */
  suffix?: string;
  /** Shows the decimal keypad, and how an ambiguous number such as `1,200` is read. */
  isDecimal?: boolean;
  ref?: Ref<TextInput>;
}

export function useAmbiguousNumberHint(text: string): string | undefined {
  const { t } = useTranslation();
  const { parseNumber, formatNumberInput } = useFormatter();
  const value = isAmbiguousDecimal(text) ? parseNumber(text) : null;
  return value === null
    ? undefined
    : t('common.number.understoodAs', { value: formatNumberInput(value) });
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  suffix,
  isDecimal,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const numberHint = useAmbiguousNumberHint(isDecimal ? (inputProps.value ?? '') : '');
  return (
    <Field label={label} isOptional={isOptional} hint={numberHint ?? hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          inputMode={isDecimal ? 'decimal' : undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text tone="neutral" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form, which focuses the first invalid one on submit. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
