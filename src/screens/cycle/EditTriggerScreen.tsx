import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { Banner, Button, FieldError, QueryScreen, StackScreen, Text } from '@/components/ui';
import { resolveTriggerTime } from '@/domain/cycle/triggerShot';
import type { CycleDetail } from '@/domain/cycle/types';
import { useCycle } from '@/hooks/queries/useCycles';
import { useDeleteTriggerShot, useSaveTriggerShot } from '@/hooks/queries/useTriggerShot';
import { useClock } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toastStore';

import { TriggerDrugFields } from './components/TriggerDrugFields';
import { TriggerTimeFields } from './components/TriggerTimeFields';
import { createTriggerSchema, getTriggerDefaults } from './triggerForm';
import { useTriggerTimeText } from './useTriggerTimeText';

function TriggerForm({ cycle }: { cycle: CycleDetail }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const clock = useClock();
  const { formatInstant } = useTriggerTimeText();
  const saveTriggerShot = useSingleSubmit(useSaveTriggerShot());
  const deleteTriggerShot = useDeleteTriggerShot();
  // Held in state, so that the screen does not change while it leaves after a save or a delete.
  const [shot] = useState(cycle.triggerShot);
  const form = useForm({
    resolver: zodResolver(createTriggerSchema(t, formatter, cycle, clock)),
    defaultValues: getTriggerDefaults(cycle, formatter, clock),
  });
  const { isDirty, errors } = form.formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(({ drugs, ...enteredTime }) => {
    const timing = resolveTriggerTime(enteredTime, clock.zone, shot);
    saveTriggerShot.submit({ ...timing, cycleId: cycle.id, drugs }, () => {
      leaveScreen();
      showToast({ message: t('cycle.trigger.saved', { when: formatInstant(timing.dueAt) }) });
    });
  });

  return (
    <StackScreen
      title={t('cycle.trigger.title')}
      footer={
        <>
          {Object.keys(errors).length > 0 && <FieldError message={t('cycle.trigger.formError')} />}
          <Button
            label={t('common.save')}
            isBusy={saveTriggerShot.isSubmitted}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text tone="neutral">{t('cycle.trigger.intro')}</Text>
      <FormProvider {...form}>
        <TriggerTimeFields shot={shot} />
        <Banner
          icon="alarm"
          tone="accent"
          title={t('cycle.trigger.alarmTitle')}
          message={t('cycle.trigger.alarmMessage')}
        />
        <TriggerDrugFields />
      </FormProvider>
      <Banner
        icon="airplane"
        tone="neutral"
        title={t('cycle.trigger.travelTitle')}
        message={t('cycle.trigger.travelMessage')}
      />
      {shot && (
        <DeleteRecordButton
          label={t('cycle.trigger.remove')}
          confirmationTitle={t('cycle.trigger.removeTitle')}
          confirmationMessage={t('cycle.trigger.removeMessage')}
          onDelete={() => deleteTriggerShot.mutate(shot.id, { onSuccess: () => leaveScreen() })}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}

export function EditTriggerScreen({ route }: ScreenProps<'EditTrigger'>) {
  const { t } = useTranslation();
  const { zone } = useClock();
  const query = useCycle(route.params.cycleId);
  // The fields hold wall-clock values, which a zone change would turn into another instant.
  return (
    <QueryScreen query={query} title={t('cycle.trigger.title')}>
      {(cycle) => <TriggerForm key={zone} cycle={cycle} />}
    </QueryScreen>
  );
}
