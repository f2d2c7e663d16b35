import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { Button, ButtonRow, Sheet } from '@/components/ui';
import { useClock } from '@/hooks/useClock';
import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../nativeViews';
import { fromNativeValue, toNativeProps } from './pickerValue';

function AndroidPicker(props: DateTimePickerProps) {
  const { zone } = useClock();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeProps(props, zone),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => props.onConfirm(fromNativeValue(date, props.mode, zone)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  // Opened once: the declarative component would reset the dialog on each render.
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const { zone } = useClock();
  const [value, setValue] = useState(props.value);
  const cancelPicker = useEffectEvent(props.onCancel);

  // Closed before the app lock removes all sheets: iOS cannot dismiss two stacked ones at once.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => cancelPicker());
    return () => subscription.remove();
  }, []);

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
        {...toNativeProps({ ...props, value }, zone)}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.brand}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(fromNativeValue(date, props.mode, zone))}
      />
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
