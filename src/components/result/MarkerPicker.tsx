import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { matchUnit } from '@/domain/result/measurementDraft';
import { MARKERS, type Marker } from '@/domain/result/units';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import type { MeasurementFormValues } from './measurementForm';
import { OptionPicker } from './OptionPicker';

/** The heading of a row whose test can be changed. */
export function MarkerPicker({ rowIndex }: { rowIndex: number }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<MeasurementFormValues>();
  const { field } = useController({ control, name: `rows.${rowIndex}.marker` });

  function changeMarker(marker: Marker): void {
    const unitPath = `rows.${rowIndex}.unit` as const;
    setValue(unitPath, matchUnit(marker, getValues(unitPath)));
    field.onChange(marker);
  }

  return (
    <OptionPicker
      title={t('result.measurement.test')}
      options={MARKERS.map((value) => ({ value, label: t(`result.marker.${value}.full`) }))}
      value={field.value}
      onChange={changeMarker}
      style={styles.button}
    >
      <Text variant="bodyStrong" style={styles.label}>
        {t(`result.marker.${field.value}.full`)}
      </Text>
      <Icon name="chevron-down" size={20} />
    </OptionPicker>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
