import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  ChipRow,
  ChipSelect,
  Field,
  FormTextField,
  Text,
} from '@/components/ui';
import { TRIGGER_DRUG_SUGGESTIONS } from '@/domain/cycle/triggerShot';
import { MAX_TRIGGER_DRUG_COUNT, TRIGGER_UNITS } from '@/domain/cycle/types';

import { EMPTY_DRUG, type TriggerValues } from '../triggerForm';

function DrugCard({ index, onRemove }: { index: number; onRemove(): void }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<TriggerValues>();
  const name = useController({ control, name: `drugs.${index}.name` }).field;
  const unit = useController({ control, name: `drugs.${index}.unit` });
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t(index === 0 ? 'cycle.trigger.firstDrug' : 'cycle.trigger.secondDrug')}
      </Text>
      <FormTextField
        control={control}
        name={name.name}
        label={t('cycle.trigger.drugName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`drugs.${index}.amount`)}
      />
      {name.value === '' && (
        <ChipRow>
          {TRIGGER_DRUG_SUGGESTIONS.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              onPress={() => {
                name.onChange(suggestion.name);
                unit.field.onChange(suggestion.unit);
              }}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name={`drugs.${index}.amount`}
        label={t('cycle.trigger.amount')}
        suffix={unit.field.value ? t(`dose.units.${unit.field.value}`) : undefined}
        isDecimal
        returnKeyType="done"
      />
      <Field label={t('cycle.trigger.unit')} error={unit.fieldState.error?.message}>
        <ChipSelect
          options={TRIGGER_UNITS.map((value) => ({ value, label: t(`dose.units.${value}`) }))}
          value={unit.field.value}
          onChange={unit.field.onChange}
        />
      </Field>
      {index > 0 && (
        <Button variant="dangerText" label={t('cycle.trigger.removeDrug')} onPress={onRemove} />
      )}
    </Card>
  );
}

export function TriggerDrugFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<TriggerValues>({ name: 'drugs' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <DrugCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_TRIGGER_DRUG_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('cycle.trigger.addDrug')}
          onPress={() => append(EMPTY_DRUG)}
        />
      )}
    </>
  );
}
