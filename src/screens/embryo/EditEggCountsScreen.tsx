import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, QueryScreen, StackScreen, Text } from '@/components/ui';
import { COUNT_STEPS, type EggCounts } from '@/domain/embryo/types';
import { useEmbryoOverview, useSaveEggCounts } from '@/hooks/queries/useEmbryos';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import type { ScreenProps } from '@/navigation/types';

import { createEggCountsFormSchema } from './eggCountsFormSchema';

function EggCountsForm({ cycleId, counts }: { cycleId: string; counts: EggCounts }) {
  const { t } = useTranslation();
  const { submit, isSubmitted } = useSingleSubmit(useSaveEggCounts());
  const form = useForm({
    resolver: zodResolver(createEggCountsFormSchema(t, useFormatter())),
    defaultValues: {
      retrieved: String(counts.retrieved ?? ''),
      mature: String(counts.mature ?? ''),
      fertilised: String(counts.fertilised ?? ''),
      blastocysts: String(counts.blastocysts ?? ''),
    },
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit((values) =>
    submit({ ...values, cycleId }, () => leaveScreen()),
  );

  return (
    <StackScreen
      title={t('embryo.counts.editTitle')}
      footer={<Button label={t('common.save')} isBusy={isSubmitted} onPress={submitForm} />}
    >
      <Text tone="neutral">{t('embryo.counts.intro')}</Text>
      {COUNT_STEPS.map((step) => (
        <FormTextField
          key={step}
          control={form.control}
          name={step}
          label={t(`embryo.counts.steps.${step}`)}
          hint={t(`embryo.counts.hints.${step}`)}
          inputMode="numeric"
        />
      ))}
      {discardSheet}
    </StackScreen>
  );
}

export function EditEggCountsScreen({ route }: ScreenProps<'EditEggCounts'>) {
  const { cycleId } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen query={useEmbryoOverview(cycleId)} title={t('embryo.counts.editTitle')}>
      {({ counts }) => <EggCountsForm cycleId={cycleId} counts={counts} />}
    </QueryScreen>
  );
}
