import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { Button, ButtonRow, Sheet } from '@/components/ui';
import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../nativeViews';

// The native picker works in UTC, so neither DST nor Hermes's stale offset can shift a value.
function getNativeProps({ mode, value, minDate, maxDate }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: minDate ? new Date(`${minDate}T00:00:00Z`) : undefined,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:59Z`) : undefined,
  };
}

function formatValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => props.onConfirm(formatValue(date, props.mode)),
      onDismiss: props.onCancel,
    }),
  );
  // Opened once: the declarative component would reset the dialog on each render.
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet
      isVisible
      title={props.title}
      onClose={props.onCancel}
      footer={
        <ButtonRow>
          <Button variant="neutral" label={t('common.cancel')} onPress={props.onCancel} />
          <Button label={t('common.done')} onPress={() => props.onConfirm(value)} />
        </ButtonRow>
      }
    >
      <NativePicker
        {...getNativeProps({ ...props, value })}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.brand}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(formatValue(date, props.mode))}
      />
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
