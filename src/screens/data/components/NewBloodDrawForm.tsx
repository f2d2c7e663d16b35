import { StackActions, useNavigation } from '@react-navigation/native';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MeasurementFields } from '@/components/result/MeasurementFields';
import { useHormoneRecheckItems, useRecheckedSave } from '@/components/result/useRecheckedSave';
import { Banner, Button, Card, Field, StackScreen, Text } from '@/components/ui';
import { createBlankDraft } from '@/domain/result/measurementDraft';
import { getBaseUnit, KNOWN_MARKERS, type Marker } from '@/domain/result/units';
import { useCreateHormoneResults } from '@/hooks/queries/useResults';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScanProblem } from '@/navigation/routes/result';
import { revealResults } from '@/store/dataViewStore';
import { showToast } from '@/store/toastStore';

import { useBloodDrawForm } from '../bloodDrawForm';
import { SampleTimeFields } from './SampleTimeFields';

interface NewBloodDrawFormProps {
  cycleId: string;
  latestUnits: Partial<Record<Marker, string>>;
  scanProblem: ScanProblem | undefined;
}

function ScanProblemBanner({ problem, onRetry }: { problem: ScanProblem; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon={problem === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
      title={t(`result.scanProblem.${problem}`)}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}

export function NewBloodDrawForm({ cycleId, latestUnits, scanProblem }: NewBloodDrawFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useBloodDrawForm({
    sampledOn: useToday(),
    sampledTime: null,
    rows: KNOWN_MARKERS.map((marker) =>
      createBlankDraft(marker, latestUnits[marker] ?? getBaseUnit(marker)),
    ),
  });
  const { fields, append } = useFieldArray({ control: form.control, name: 'rows' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const mutation = useCreateHormoneResults();
  const { requestSave, recheckSheet } = useRecheckedSave({
    mutation,
    listRecheckItems: useHormoneRecheckItems(),
    onSaved(results) {
      revealResults(results);
      showToast({ message: t('result.draw.saved', { count: results.length }) });
      leaveScreen();
    },
  });
  const submit = form.handleSubmit(({ samples }) =>
    requestSave(samples.map((sample) => ({ ...sample, cycleId, source: 'manual' }))),
  );

  return (
    <StackScreen
      title={t('result.draw.addTitle')}
      footer={<Button label={t('common.save')} isBusy={mutation.isPending} onPress={submit} />}
    >
      {scanProblem && (
        <ScanProblemBanner
          problem={scanProblem}
          onRetry={() => navigation.dispatch(StackActions.replace('ScanReport', { cycleId }))}
        />
      )}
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
