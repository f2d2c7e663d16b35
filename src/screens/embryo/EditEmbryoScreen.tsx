import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import {
  Button,
  ChipSelect,
  Field,
  FormTextField,
  QueryScreen,
  StackScreen,
} from '@/components/ui';
import {
  EMBRYO_DAYS,
  EMBRYO_STATUSES,
  embryoSchema,
  MAX_GRADE_LENGTH,
  PGT_RESULTS,
  type Embryo,
} from '@/domain/embryo/types';
import { useDeleteEmbryo, useEmbryoOverview, useSaveEmbryo } from '@/hooks/queries/useEmbryos';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import type { ScreenProps } from '@/navigation/types';

interface EmbryoFormProps {
  cycleId: string;
  initialEmbryo: Embryo | undefined;
  defaultStatus: Embryo['status'];
}

function EmbryoForm({ cycleId, initialEmbryo, defaultStatus }: EmbryoFormProps) {
  const { t } = useTranslation();
  // Kept in state, so that the form does not change while it leaves after a delete.
  const [embryo] = useState(initialEmbryo);
  const { submit, isSubmitted } = useSingleSubmit(useSaveEmbryo());
  const deleteEmbryo = useDeleteEmbryo();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      embryoSchema.pick({ status: true, pgtResult: true }).extend({
        // The due date rests on the day, so it has no default.
        day: embryoSchema.shape.day
          .nullable()
          .pipe(z.literal(EMBRYO_DAYS, t('embryo.form.dayRequired'))),
        grade: z.string().transform((text) => text.trim() || null),
      }),
    ),
    defaultValues: {
      day: embryo?.day ?? null,
      status: embryo?.status ?? defaultStatus,
      grade: embryo?.grade ?? '',
      pgtResult: embryo?.pgtResult ?? 'not_tested',
    },
  });
  const { field: day } = useController({ control, name: 'day' });
  const { field: status } = useController({ control, name: 'status' });
  const { field: pgtResult } = useController({ control, name: 'pgtResult' });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((fields) =>
    submit({ cycleId, embryoId: embryo?.id, fields }, () => leaveScreen()),
  );
  const name = embryo ? t('embryo.name', { number: embryo.number }) : t('embryo.form.newTitle');

  return (
    <StackScreen
      title={name}
      footer={<Button label={t('common.save')} isBusy={isSubmitted} onPress={submitForm} />}
    >
      <Field
        label={t('embryo.form.day')}
        hint={t('embryo.form.dayHint')}
        error={formState.errors.day?.message}
      >
        <ChipSelect
          options={EMBRYO_DAYS.map((value) => ({ value, label: t('embryo.day', { day: value }) }))}
          value={day.value}
          onChange={day.onChange}
        />
      </Field>
      <Field label={t('embryo.form.status')}>
        <ChipSelect
          options={EMBRYO_STATUSES.map((value) => ({
            value,
            label: t(`embryo.statuses.${value}`),
          }))}
          value={status.value}
          onChange={status.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="grade"
        label={t('embryo.form.grade')}
        hint={t('embryo.form.gradeHint')}
        isOptional
        maxLength={MAX_GRADE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field label={t('embryo.form.pgtResult')}>
        <ChipSelect
          options={PGT_RESULTS.map((value) => ({ value, label: t(`embryo.pgtResults.${value}`) }))}
          value={pgtResult.value}
          onChange={pgtResult.onChange}
        />
      </Field>
      {embryo && (
        <DeleteRecordButton
          label={t('embryo.form.delete')}
          confirmationTitle={t('embryo.form.deleteTitle', { name })}
          confirmationMessage={t('embryo.form.deleteMessage')}
          onDelete={() => deleteEmbryo.mutate(embryo.id, { onSuccess: () => leaveScreen() })}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}

export function EditEmbryoScreen({ route }: ScreenProps<'EditEmbryo'>) {
  const { cycleId, embryoId } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen query={useEmbryoOverview(cycleId)} title={t('embryo.title')}>
      {({ cycle, cycleEmbryos, frozenEmbryos }) => (
        <EmbryoForm
          cycleId={cycleId}
          initialEmbryo={[...cycleEmbryos, ...frozenEmbryos].find(({ id }) => id === embryoId)}
          defaultStatus={cycle.protocol === 'frozen_transfer' ? 'transferred' : 'frozen'}
        />
      )}
    </QueryScreen>
  );
}
