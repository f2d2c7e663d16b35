import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef } from 'react';
import { FormProvider, useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, type LayoutChangeEvent } from 'react-native';

import {
  Button,
  Card,
  Column,
  FormTextField,
  SCREEN_CONTENT_STYLE,
  StackScreen,
} from '@/components/ui';
import { getCourseStatus } from '@/domain/medication/course';
import { draftRevision } from '@/domain/medication/draft';
import type { MedicationRecord } from '@/domain/medication/types';
import { useCreateMedication, useUpdateMedication } from '@/hooks/queries/useMedications';
import { useClock } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';

import {
  createMedicationFormSchema,
  getInitialValues,
  type MedicationFormOutput,
  type MedicationFormValues,
} from '../medicationForm';
import { ChangeSummary } from './ChangeSummary';
import { DoseFields, NameField, RouteField } from './DrugFields';
import { MedicationActions } from './MedicationActions';
import { InactiveNotice, MedicationLinks, PeriodList } from './MedicationOverview';
import { ScheduleFields } from './ScheduleFields';
import { SchedulePreview } from './SchedulePreview';

type SectionName = 'drug' | 'schedule' | 'preview';

function getFirstInvalidSection(errors: FieldErrors<MedicationFormValues>): SectionName {
  const { name, route, prescription } = errors;
  if (name || route || prescription?.doseAmount || prescription?.unit) {
    return 'drug';
  }
  return prescription ? 'schedule' : 'preview';
}

interface MedicationFormProps {
  cycleId: string;
  /** Null adds a medication. */
  record: MedicationRecord | null;
}

export function MedicationForm({ cycleId, record }: MedicationFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const clock = useClock();
  const creation = useSingleSubmit(useCreateMedication());
  const update = useSingleSubmit(useUpdateMedication());
  const schema = useMemo(() => createMedicationFormSchema(t, formatter), [t, formatter]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getInitialValues(record, clock.today, formatter),
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const isRestarting = useWatch({ control: form.control, name: 'isRestarting' });
  const scrollView = useRef<ScrollView>(null);
  const sectionOffsets = useRef({ drug: 0, schedule: 0, preview: 0 });
  const isActive = record === null || getCourseStatus(record, clock.today) === 'active';
  const isScheduleEditable = isActive || isRestarting;

  function trackSection(section: SectionName) {
    return (event: LayoutChangeEvent) => {
      sectionOffsets.current[section] = event.nativeEvent.layout.y;
    };
  }

  function scrollToSection(section: SectionName) {
    scrollView.current?.scrollTo({ y: sectionOffsets.current[section] - SPACING.sm });
  }

  function save({ name, route, notes, prescription, effectiveDate }: MedicationFormOutput) {
    const draft =
      record && isScheduleEditable && draftRevision(record, prescription, effectiveDate, clock);
    if (draft && draft.error) {
      // The effective date's field already shows the error.
      scrollToSection('preview');
      return;
    }
    Keyboard.dismiss();
    const details = { name, route, notes };
    const finish = () => {
      showToast({ message: t('medication.form.saved', { name }) });
      leaveScreen();
    };
    if (record) {
      const revision = draft ? { prescription, effectiveDate: draft.effectiveDate } : null;
      update.submit({ id: record.id, details, revision }, finish);
    } else {
      creation.submit({ cycleId, details, prescription }, finish);
    }
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t(record ? 'medication.form.editTitle' : 'medication.form.addTitle')}
        isScrollable={false}
        footer={
          <>
            {record && isScheduleEditable && <ChangeSummary schema={schema} record={record} />}
            <Button
              label={t('common.save')}
              isBusy={creation.isSubmitted || update.isSubmitted}
              onPress={form.handleSubmit(save, (errors) =>
                scrollToSection(getFirstInvalidSection(errors)),
              )}
            />
          </>
        }
      >
        <ScrollView
          ref={scrollView}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
        >
          {record && !isScheduleEditable && <InactiveNotice record={record} />}
          {record && <MedicationLinks record={record} isActive={isActive} />}
          <Card gap="lg" onLayout={trackSection('drug')}>
            <NameField cycleId={cycleId} isNew={record === null} />
            {isScheduleEditable && <DoseFields />}
            <RouteField />
          </Card>
          {isScheduleEditable && (
            <Card gap="lg" onLayout={trackSection('schedule')}>
              <ScheduleFields isStartEditable={!record || (isActive && record.logs.length === 0)} />
            </Card>
          )}
          <Column gap="lg" onLayout={trackSection('preview')}>
            {isScheduleEditable && <SchedulePreview schema={schema} record={record} />}
            <FormTextField
              control={form.control}
              name="notes"
              label={t('medication.form.notes')}
              placeholder={t('medication.form.notesPlaceholder')}
              isOptional
              multiline
            />
          </Column>
          {record && <PeriodList periods={record.periods} isActive={isActive} />}
          {record && <MedicationActions record={record} isActive={isActive} onDone={leaveScreen} />}
        </ScrollView>
        {discardSheet}
      </StackScreen>
    </FormProvider>
  );
}
