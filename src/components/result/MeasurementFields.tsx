import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { Column, FieldError, FormTextField, Icon, Text } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/Field';
import { useAmbiguousNumberHint } from '@/components/ui/TextField';
import { splitComparator } from '@/domain/result/measurementDraft';
import { MAX_LABEL_LENGTH, MAX_UNIT_LENGTH } from '@/domain/result/types';
import { getUnits } from '@/domain/result/units';
import { createStyles, MIN_TOUCH_SIZE, SPACING, useTheme } from '@/theme';

import type { MeasurementFormValues } from './measurementForm';
import { OptionPicker } from './OptionPicker';
import { useResultText } from './useResultText';

const EXACT_SIGN = '=';
const MAX_VALUE_TEXT_LENGTH = 16;
const MAX_FONT_SCALE = 2;
const DIGIT_WIDTH = 10.5;
const MIN_VISIBLE_DIGIT_COUNT = 4;
const COMPARATOR_OPTIONS = [
  { value: null, name: 'exact' },
  { value: '<', name: 'less' },
  { value: '>', name: 'greater' },
] as const;

/** Fits all of `valueText`: with its last digit cut off, 184250 would read as 18425. */
function getValueBoxWidth(valueText: string, fontScale: number): number {
  const digitCount = Math.max(valueText.length, MIN_VISIBLE_DIGIT_COUNT);
  const textWidth = digitCount * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return MIN_TOUCH_SIZE + 2 * SPACING.sm + textWidth;
}

interface MeasurementFieldsProps {
  rowIndex: number;
  /** One more control on the line of the value and unit. */
  children?: ReactNode;
}

/** The sign, value and unit of one row of the surrounding form, and the name of an `other` test. */
export function MeasurementFields({ rowIndex, children }: MeasurementFieldsProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { getTestName } = useResultText();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { control } = useFormContext<MeasurementFormValues>();
  const path = `rows.${rowIndex}` as const;
  const marker = useWatch({ control, name: `${path}.marker` });
  const label = useWatch({ control, name: `${path}.label` });
  const comparator = useController({ control, name: `${path}.comparator` });
  const value = useController({ control, name: `${path}.valueText` });
  const unit = useController({ control, name: `${path}.unit` });
  const numberHint = useAmbiguousNumberHint(value.field.value);
  const name = getTestName({ marker, label });
  const error = value.fieldState.error?.message ?? unit.fieldState.error?.message;
  const inputProps = {
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.secondaryText,
  } as const;

  function changeValueText(text: string): void {
    const typed = splitComparator(text);
    if (typed.comparator) {
      comparator.field.onChange(typed.comparator);
    }
    value.field.onChange(typed.rest);
  }

  return (
    <Column gap="sm">
      {marker === 'other' && (
        <FormTextField
          control={control}
          name={`${path}.label`}
          label={t('result.measurement.name')}
          placeholder={t('result.measurement.namePlaceholder')}
          maxLength={MAX_LABEL_LENGTH}
          autoCorrect={false}
        />
      )}
      <View style={styles.controls}>
        <View
          style={[
            fieldStyles.box,
            styles.valueBox,
            { flexBasis: getValueBoxWidth(value.field.value, fontScale) },
            isFocused && fieldStyles.focusedBox,
            value.fieldState.invalid && fieldStyles.invalidBox,
          ]}
        >
          <OptionPicker
            title={t('result.measurement.comparatorOf', { name })}
            options={COMPARATOR_OPTIONS.map((option) => ({
              value: option.value,
              label: t(`result.measurement.comparator.${option.name}`),
            }))}
            value={comparator.field.value}
            onChange={comparator.field.onChange}
            style={styles.comparator}
          >
            <Text variant="subheading" tone={comparator.field.value ? 'brand' : 'neutral'}>
              {comparator.field.value ?? EXACT_SIGN}
            </Text>
          </OptionPicker>
          <TextInput
            {...inputProps}
            style={[fieldStyles.input, styles.valueInput]}
            ref={(input) => {
              value.field.ref(input);
              unit.field.ref(input);
            }}
            aria-label={name}
            inputMode="decimal"
            returnKeyType="done"
            maxLength={MAX_VALUE_TEXT_LENGTH}
            value={value.field.value}
            onChangeText={changeValueText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        {marker === 'other' ? (
          <View style={[fieldStyles.box, styles.unitBox]}>
            <TextInput
              {...inputProps}
              style={[fieldStyles.input, styles.unitInput]}
              aria-label={t('result.measurement.unitOf', { name })}
              placeholder={t('result.measurement.unit')}
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={MAX_UNIT_LENGTH}
              value={unit.field.value}
              onChangeText={unit.field.onChange}
            />
          </View>
        ) : (
          <OptionPicker
            title={t('result.measurement.unitOf', { name })}
            options={getUnits(marker).map((item) => ({ value: item, label: item }))}
            value={unit.field.value}
            onChange={unit.field.onChange}
            style={[
              fieldStyles.box,
              styles.unitBox,
              styles.unitPicker,
              unit.fieldState.invalid && fieldStyles.invalidBox,
            ]}
          >
            <Text tone={unit.field.value ? undefined : 'neutral'}>
              {unit.field.value || t('result.measurement.unit')}
            </Text>
            <Icon name="chevron-down" size={18} />
          </OptionPicker>
        )}
        {children}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && numberHint !== undefined && (
        <Text variant="caption" tone="neutral">
          {numberHint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Takes nearly all the spare width, while a control that wraps can still fill its own line.
  valueBox: { flexGrow: 100, flexShrink: 1 },
  valueInput: { paddingHorizontal: SPACING.sm },
  comparator: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  unitBox: { minWidth: 100 },
  unitInput: { flexBasis: 98, width: 98 },
  unitPicker: { justifyContent: 'space-between', paddingLeft: SPACING.md, paddingRight: 6 },
}));
