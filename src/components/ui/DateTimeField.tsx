import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/time/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/appServices';
import { SPACING } from '@/theme';

import { IconButton } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_PICKER_TIME = '08:00';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** A `LocalDate` in date mode, a `TimeOfDay` in time mode. */
  value: string | null;
  onChange(value: string): void;
  /** Adds a button that empties the field. */
  onClear?(): void;
  placeholder?: string;
  /** Where the picker opens while `value` is null. */
  initialValue?: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

/** Shows a date or a time, and opens the native picker for it. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, label, value, onChange, onClear, minDate, maxDate } = props;
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const fieldStyles = useFieldStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDate = mode === 'date';

  function formatValue(): string {
    if (value === null) {
      return props.placeholder ?? t(isDate ? 'common.chooseDate' : 'common.chooseTime');
    }
    const isCurrentYear = value.slice(0, 4) === today.slice(0, 4);
    return isDate ? formatDate(value, isCurrentYear ? 'medium' : 'withYear') : formatTime(value);
  }

  return (
    <Field label={label} isOptional={props.isOptional} hint={props.hint} error={props.error}>
      <View style={[fieldStyles.box, props.error !== undefined && fieldStyles.invalidBox]}>
        <Touchable
          aria-label={`${label}, ${formatValue()}`}
          style={styles.value}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        >
          <Icon name={isDate ? 'calendar-blank-outline' : 'clock-outline'} size={20} tone="brand" />
          <Text tone={value === null ? 'neutral' : undefined} style={fieldStyles.shrink}>
            {formatValue()}
          </Text>
        </Touchable>
        {onClear && value !== null && (
          <IconButton icon="close" label={t('common.clear', { label })} onPress={onClear} />
        )}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ?? props.initialValue ?? (isDate ? today : DEFAULT_PICKER_TIME)}
          minDate={minDate}
          maxDate={maxDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedValue) => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
});
