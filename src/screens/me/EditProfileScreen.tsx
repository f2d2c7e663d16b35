import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button, FormTextField, QueryScreen, StackScreen } from '@/components/ui';
import type { Profile } from '@/domain/profile/types';
import { useProfile, useUpdateProfile } from '@/hooks/queries/useProfile';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useSingleSubmit } from '@/hooks/useSingleSubmit';

import { createProfileFormSchema } from './profileFormSchema';

function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { submit, isSubmitted } = useSingleSubmit(useUpdateProfile());
  const formatMeasurement = (value: number | null) =>
    value === null ? '' : formatter.formatNumberInput(value);
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(t, useToday(), formatter)),
    defaultValues: {
      nickname: profile.nickname,
      birthYear: String(profile.birthYear),
      clinic: profile.clinic ?? '',
      clinicPhone: profile.clinicPhone ?? '',
      heightCm: formatMeasurement(profile.heightCm),
      weightKg: formatMeasurement(profile.weightKg),
    },
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const saveProfile = form.handleSubmit((changes) => submit(changes, () => leaveScreen()));

  return (
    <StackScreen
      title={t('me.profile.title')}
      footer={<Button label={t('common.save')} isBusy={isSubmitted} onPress={saveProfile} />}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="heightCm"
        label={t('me.profile.height')}
        suffix={t('me.profile.centimetres')}
        isOptional
        isDecimal
      />
      <FormTextField
        control={form.control}
        name="weightKg"
        label={t('me.profile.weight')}
        suffix={t('me.profile.kilograms')}
        isOptional
        isDecimal
      />
      {discardSheet}
    </StackScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useProfile()} title={t('me.profile.title')}>
      {(profile) => profile && <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}
