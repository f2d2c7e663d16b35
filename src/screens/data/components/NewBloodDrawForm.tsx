import type { ReactNode } from 'react';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MeasurementFields } from '@/components/result/MeasurementFields';
import { useSaveNewResults } from '@/components/result/useSaveNewResults';
import { Button, Card, Field, QueryScreen, StackScreen, Text } from '@/components/ui';
import { createBlankDraft } from '@/domain/result/measurementDraft';
import { getBaseUnit, KNOWN_MARKERS, type Marker } from '@/domain/result/units';
import { useLatestUnits } from '@/hooks/queries/useResults';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { useBloodDrawForm } from '../bloodDrawForm';
import { SampleTimeFields } from './SampleTimeFields';

interface NewBloodDrawFormProps {
  cycleId: string;
  /** Shown above the fields. */
  renderNotice?(isDirty: boolean): ReactNode;
}

interface LoadedFormProps extends NewBloodDrawFormProps {
  latestUnits: Partial<Record<Marker, string>>;
}

function LoadedForm({ cycleId, latestUnits, renderNotice }: LoadedFormProps) {
  const { t } = useTranslation();
  const form = useBloodDrawForm({
    sampledOn: useToday(),
    sampledTime: null,
    rows: KNOWN_MARKERS.map((marker) =>
      createBlankDraft(marker, latestUnits[marker] ?? getBaseUnit(marker)),
    ),
  });
  const { fields, append } = useFieldArray({ control: form.control, name: 'rows' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const { isSaving, requestSave, recheckSheet } = useSaveNewResults(leaveScreen);
  const submit = form.handleSubmit(({ samples }) =>
    requestSave(samples.map((sample) => ({ ...sample, cycleId, source: 'manual' }))),
  );

  return (
    <StackScreen
      title={t('result.draw.addTitle')}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submit} />}
    >
      {renderNotice?.(form.formState.isDirty)}
      <FormProvider {...form}>
        <SampleTimeFields />
        <Card>
          <Text variant="caption" tone="neutral">
            {t('result.draw.intro')}
          </Text>
          {fields.map(
            ({ id, marker }, index) =>
              marker !== 'other' && (
                <Field key={id} label={t(`result.marker.${marker}.full`)}>
                  <MeasurementFields rowIndex={index} />
                </Field>
              ),
          )}
        </Card>
        {fields.map(
          ({ id, marker }, index) =>
            marker === 'other' && (
              <Card key={id}>
                <MeasurementFields rowIndex={index} />
              </Card>
            ),
        )}
      </FormProvider>
      <Button
        variant="tinted"
        icon="plus"
        label={t('result.draw.addOther')}
        onPress={() =>
          append(createBlankDraft('other'), { focusName: `rows.${fields.length}.label` })
        }
      />
      {recheckSheet}
      {discardSheet}
    </StackScreen>
  );
}

/** Takes a whole blood draw in one save, with each marker in the unit of its latest result. */
export function NewBloodDrawForm(props: NewBloodDrawFormProps) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('result.draw.addTitle')} query={useLatestUnits()}>
      {(latestUnits) => <LoadedForm {...props} latestUnits={latestUnits} />}
    </QueryScreen>
  );
}
