import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { StepHeading } from '@/components/cycle/StepHeading';
import { CrashReportsRow } from '@/components/privacy/CrashReportsRow';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { createProfileFieldSchemas } from '@/components/profile/profileFieldSchemas';
import { Button, ListCard, StackScreen } from '@/components/ui';
import { useCreateProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';
import type { ScreenProps } from '@/navigation/types';

export function OnboardingProfileScreen({ navigation }: ScreenProps<'OnboardingProfile'>) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const createProfile = useSingleSubmit(useCreateProfile());
  const form = useForm({
    resolver: zodResolver(z.object(createProfileFieldSchemas(t, useToday()))),
    defaultValues: { nickname: '', birthYear: '', clinic: '', clinicPhone: '' },
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  // Today sits under New Cycle, so that backing out of it opens the app.
  function openNewCycle(): void {
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'NewCycle' }] });
  }

  const submitForm = form.handleSubmit((fields) =>
    createProfile.submit({ ...fields, locale: locale.languageTag }, () =>
      leaveScreen(openNewCycle),
    ),
  );

  return (
    <StackScreen
      footer={
        <Button
          label={t('common.continue')}
          isBusy={createProfile.isSubmitted}
          onPress={submitForm}
        />
      }
    >
      <StepHeading
        title={t('onboarding.profile.title')}
        message={t('onboarding.profile.message')}
      />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <ListCard>
        <CrashReportsRow />
      </ListCard>
      {discardSheet}
    </StackScreen>
  );
}
