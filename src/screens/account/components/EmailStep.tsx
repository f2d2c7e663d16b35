import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, Footnote, FormTextField, StackScreen } from '@/components/ui';
import { createEmailSchema } from '@/domain/entitlement/signIn';
import { useRequestSignInCode } from '@/hooks/queries/useAccount';
import type { SignInChallenge } from '@/services/api';

import { getApiErrorText } from '../apiErrorText';
import { LegalLinks } from './LegalLinks';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  defaultEmail: string;
  isSessionExpired: boolean;
  /** Returns true when it continued with a code that was sent already. */
  tryResume(email: string): boolean;
  onCodeSent(challenge: SignInChallenge): void;
}

export function EmailStep(props: EmailStepProps) {
  const { defaultEmail, isSessionExpired, tryResume, onCodeSent } = props;
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: defaultEmail },
    resolver: zodResolver(
      z.object({ email: createEmailSchema(t('account.errors.invalid_request')) }),
    ),
  });
  const submit = handleSubmit(({ email }) => {
    // The code step avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    if (!requestCode.isPending && !tryResume(email)) {
      requestCode.mutate(email, {
        onSuccess: onCodeSent,
        onError: (error) => setError('email', { message: getApiErrorText(error, t) }),
      });
    }
  });
  const headingKey = isSessionExpired ? 'account.signIn.expired' : 'account.signIn.email';

  return (
    <StackScreen
      leadingButton="close"
      footer={
        <Button label={t('account.signIn.send')} isBusy={requestCode.isPending} onPress={submit} />
      }
    >
      <StepHeading
        icon="email-outline"
        title={t(`${headingKey}.title`)}
        message={t(`${headingKey}.message`)}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('account.signIn.emailLabel')}
        hint={t('account.signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!isSessionExpired}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Footnote icon="shield-check-outline" text={t('account.signIn.privacy')} />
      <LegalLinks />
    </StackScreen>
  );
}
