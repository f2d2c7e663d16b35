import { useRef } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useResultText } from '@/components/result/useResultText';
import {
  Card,
  ChipRow,
  FieldError,
  FieldPair,
  FormTextField,
  Icon,
  SectionHeader,
  Text,
  TextField,
  Touchable,
} from '@/components/ui';
import { getSizeBand, type Side } from '@/domain/result/follicles';
import { endsWithSizeSeparator } from '@/domain/result/follicleSizes';
import { useFormatter } from '@/hooks/useFormatter';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme';
import { useSizeBandColors } from '@/theme/sizeBandColors';

import { useTypedSizeParser, type FollicleScanValues } from '../follicleScanForm';

/** Long enough for a pasted list of every size on one side. */
const MAX_SIZE_TEXT_LENGTH = 400;
const MAX_COUNT_TEXT_LENGTH = 3;

function SizeChip({ sizeMm, onRemove }: { sizeMm: number; onRemove(): void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatMillimetres } = useResultText();
  const { foreground, background } = useSizeBandColors()[getSizeBand(sizeMm)];
  return (
    <Touchable
      aria-label={t('result.follicleForm.removeSize', { size: formatMillimetres(sizeMm) })}
      onPress={onRemove}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, { backgroundColor: background }]}>
        <Text variant="bodyStrong" color={foreground}>
          {formatNumber(sizeMm)}
        </Text>
        <Icon name="close" size={16} color={foreground} />
      </View>
    </Touchable>
  );
}

interface OvaryFieldsProps {
  side: Side;
  /** Scrolls the form to `offset`. */
  onScrollTo(offset: number): void;
}

/** The sizes and the count of small follicles on one side. */
export function OvaryFields({ side, onScrollTo }: OvaryFieldsProps) {
  const { t } = useTranslation();
  const { parseNumber } = useFormatter();
  const cardOffset = useRef(0);
  const parseTypedSizes = useTypedSizeParser();
  const { control, getValues, setError, clearErrors } = useFormContext<FollicleScanValues>();
  const { field: sizes } = useController({ control, name: `${side}.sizesMm` });
  const { field: sizeText, fieldState } = useController({ control, name: `${side}.sizeText` });
  const smallCountText = useWatch({ control, name: `${side}.smallCountText` });
  const count = sizes.value.length + Math.floor(parseNumber(smallCountText) ?? 0);

  function addTypedSizes(): void {
    const outcome = parseTypedSizes(getValues(side));
    if (typeof outcome === 'string') {
      setError(sizeText.name, { message: outcome });
    } else {
      sizes.onChange(outcome);
      sizeText.onChange('');
    }
  }

  function addAndRevealSizes(): void {
    addTypedSizes();
    // The keyboard leaves only the input in view, which would hide the new chip or the error.
    onScrollTo(cardOffset.current);
  }

  function changeSizeText(text: string): void {
    clearErrors(sizeText.name);
    sizeText.onChange(text);
    if (endsWithSizeSeparator(text)) {
      addAndRevealSizes();
    }
  }

  return (
    <Card
      gap="sm"
      onLayout={({ nativeEvent }) => {
        cardOffset.current = nativeEvent.layout.y;
      }}
    >
      <SectionHeader
        title={t(`result.follicleForm.ovary.${side}`)}
        detail={count > 0 ? t('result.follicles.count', { count }) : undefined}
      />
      <FieldPair>
        {/* iOS's decimal pad has no return key: `returnKeyType` puts one in a bar above it. */}
        <TextField
          ref={sizeText.ref}
          label={t(`result.follicleForm.sizeLabel.${side}`)}
          suffix={t('result.follicleForm.unit')}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          maxLength={MAX_SIZE_TEXT_LENGTH}
          value={sizeText.value}
          onChangeText={changeSizeText}
          onSubmitEditing={addAndRevealSizes}
          onEndEditing={addTypedSizes}
        />
        <FormTextField
          control={control}
          name={`${side}.smallCountText`}
          label={t(`result.follicleForm.smallLabel.${side}`)}
          placeholder={t('result.follicleForm.countPlaceholder')}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={MAX_COUNT_TEXT_LENGTH}
        />
      </FieldPair>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      {/* Below the input, so that new chips never push it under the keyboard. */}
      {sizes.value.length > 0 && (
        <ChipRow>
          {sizes.value.map((sizeMm, index) => (
            <SizeChip
              key={index}
              sizeMm={sizeMm}
              onRemove={() => sizes.onChange(sizes.value.filter((_, other) => other !== index))}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chipTarget: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
