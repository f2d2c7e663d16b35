import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, StackScreen, Text } from '@/components/ui';
import { SIGN_IN_CODE_LENGTH } from '@/domain/entitlement/signIn';
import { getMinutesBetween } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';
import { useRequestSignInCode, useSignIn } from '@/hooks/queries/useAccount';
import { ApiError, type SignInChallenge } from '@/services/api';
import { useServices } from '@/services/appServices';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';

import { getApiErrorText } from '../apiErrorText';
import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

export interface SentCode {
  challenge: SignInChallenge;
  resendAt: Instant;
}

interface ResendButtonProps {
  resendAt: Instant;
  isBusy: boolean;
  onPress(): void;
}

/** Reads the clock on each tick, because timers stop while the user is in the mail app. */
function ResendButton({ resendAt, isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  const secondCount = Math.round(getMinutesBetween(now, resendAt) * 60);
  const isWaiting = secondCount > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(clock.getNow()), 1000);
      return () => clearInterval(timer);
    }
  }, [clock, isWaiting]);

  return isWaiting ? (
    <Text variant="caption" tone="neutral" isCentered style={styles.countdown}>
      {t('account.signIn.resendIn', { count: secondCount })}
    </Text>
  ) : (
    <Button variant="text" label={t('account.signIn.resend')} isBusy={isBusy} onPress={onPress} />
  );
}

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent(challenge: SignInChallenge): void;
  onBack(): void;
}

export function CodeStep({ sentCode, onCodeSent, onBack }: CodeStepProps) {
  const { challenge, resendAt } = sentCode;
  const { t } = useTranslation();
  const signIn = useSignIn(challenge);
  const requestCode = useRequestSignInCode();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();

  function showError(error: Error): void {
    setErrorText(getApiErrorText(error, t));
    // A refused code is cleared for the next one. After any other failure it can be sent again.
    if (error instanceof ApiError && error.status === 400) {
      setCode('');
    }
  }

  function submitCode(digits: string): void {
    if (digits.length < SIGN_IN_CODE_LENGTH) {
      setErrorText(t('account.errors.incompleteCode'));
    } else {
      setErrorText(undefined);
      signIn.mutate(digits, { onError: showError });
    }
  }

  function changeCode(digits: string): void {
    if (signIn.isPending || digits === code) {
      return;
    }
    setCode(digits);
    setErrorText(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function resendCode(): void {
    requestCode.mutate(challenge.email, {
      onError: showError,
      onSuccess(nextChallenge) {
        setCode('');
        setErrorText(undefined);
        showToast({ message: t('account.signIn.resent') });
        onCodeSent(nextChallenge);
      },
    });
  }

  return (
    <StackScreen
      onLeadingPress={onBack}
      footer={
        <Button
          label={t('account.signIn.title')}
          isBusy={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading
        icon="email-check-outline"
        title={t('account.signIn.code.title')}
        message={t('account.signIn.code.message', { email: challenge.email })}
      />
      <CodeInput
        code={code}
        hint={t('account.signIn.codeHint', { minutes: challenge.expiresInSeconds / 60 })}
        error={errorText}
        onChange={changeCode}
      />
      <ResendButton
        key={challenge.requestId}
        resendAt={resendAt}
        isBusy={requestCode.isPending}
        onPress={resendCode}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.lg } });
