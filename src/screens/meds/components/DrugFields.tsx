import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ROUTE_ICONS } from '@/components/dose/routeIcons';
import { Chip, ChipRow, ChipSelect, Column, Field, FormTextField } from '@/components/ui';
import {
  normalizeMedicationName,
  suggestMedications,
  type MedicationSuggestion,
} from '@/domain/medication/catalog';
import { getCourseStatus } from '@/domain/medication/course';
import { DOSE_UNITS, ROUTES } from '@/domain/medication/types';
import { useCycleMedications } from '@/hooks/queries/useMedications';
import { useToday } from '@/hooks/useClock';

import type { MedicationFormValues } from '../medicationForm';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Suggestions are for a new medication only, so that they never change a prescribed unit. */
export function NameField({ cycleId, isNew }: { cycleId: string; isNew: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue, setFocus, formState } = useFormContext<MedicationFormValues>();
  const name = useWatch({ control, name: 'name' });
  const [chosenName, setChosenName] = useState('');
  const records = useCycleMedications(cycleId).data ?? [];
  const suggestions = isNew && name !== chosenName ? suggestMedications(name) : [];
  const isDuplicate =
    isNew &&
    !formState.isSubmitSuccessful &&
    records.some(
      (record) =>
        normalizeMedicationName(record.name) === normalizeMedicationName(name) &&
        getCourseStatus(record, today) === 'active',
    );

  function applySuggestion(suggestion: MedicationSuggestion) {
    setChosenName(suggestion.name);
    setValue('name', suggestion.name, SET_OPTIONS);
    setValue('prescription.unit', suggestion.unit, SET_OPTIONS);
    setValue('route', suggestion.route, SET_OPTIONS);
    setFocus('prescription.doseAmount');
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="name"
        label={t('medication.form.name')}
        placeholder={t('medication.form.namePlaceholder')}
        hint={isDuplicate ? t('medication.form.duplicateName') : undefined}
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('prescription.doseAmount')}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              icon={ROUTE_ICONS[suggestion.route]}
              label={suggestion.name}
              spokenLabel={t('medication.form.suggestion', { name: suggestion.name })}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}

export function DoseFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<MedicationFormValues>();
  const { field, fieldState } = useController({ control, name: 'prescription.unit' });
  const unit = DOSE_UNITS.find((value) => value === field.value);
  const hint =
    unit === 'units' || unit === 'other' ? t(`medication.form.unitHints.${unit}`) : undefined;
  return (
    <>
      <FormTextField
        control={control}
        name="prescription.doseAmount"
        label={t('medication.form.amount')}
        suffix={unit && unit !== 'other' ? t(`dose.units.${unit}`) : undefined}
        isDecimal
      />
      <Field label={t('medication.form.unit')} hint={hint} error={fieldState.error?.message}>
        <ChipSelect
          options={DOSE_UNITS.map((value) => ({ value, label: t(`dose.units.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </>
  );
}

export function RouteField() {
  const { t } = useTranslation();
  const { control } = useFormContext<MedicationFormValues>();
  const { field, fieldState } = useController({ control, name: 'route' });
  return (
    <Field label={t('medication.form.route')} error={fieldState.error?.message}>
      <ChipSelect
        options={ROUTES.map((value) => ({ value, label: t(`medication.routes.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
