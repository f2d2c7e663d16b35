import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

type ProfileFieldValues = Record<'nickname' | 'birthYear' | 'clinic' | 'clinicPhone', string>;

/** Requires a `FormProvider` whose schema includes `createProfileFieldSchemas`. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProfileFieldValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t('onboarding.fields.nickname')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('birthYear')}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('onboarding.fields.birthYear')}
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('clinic')}
      />
      <FormTextField
        control={control}
        name="clinic"
        label={t('onboarding.fields.clinic')}
        isOptional
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('clinicPhone')}
      />
      <FormTextField
        control={control}
        name="clinicPhone"
        label={t('onboarding.fields.clinicPhone')}
        hint={t('onboarding.fields.clinicPhoneHint')}
        isOptional
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
