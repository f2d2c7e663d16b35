import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addMinutes } from '@/domain/time/instant';
import { useAccount } from '@/hooks/queries/useAccount';
import { useStepBack } from '@/hooks/useStepBack';
import type { ScreenProps } from '@/navigation/types';
import type { SignInChallenge } from '@/services/api';
import { useServices } from '@/services/appServices';
import { useSessionStore } from '@/store/accountStore';
import { showToast } from '@/store/toastStore';

import { CodeStep, type SentCode } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const isSignedIn = useAccount() !== null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSignedIn && isFocused) {
      showToast({ message: t('account.signIn.done') });
      navigation.goBack();
    }
  }, [isSignedIn, isFocused, navigation, t]);

  // The system's back button and gesture do what the header's does.
  useStepBack(step === 'code' && !isSignedIn, () => setStep('email'));

  function showCodeStep(challenge: SignInChallenge): void {
    const resendAt = addMinutes(clock.getNow(), challenge.resendAfterSeconds / 60);
    setSentCode({ challenge, resendAt });
    setStep('code');
  }

  /** The server refuses a second code this soon, and the first one is still valid. */
  function resumeCodeStep(email: string): boolean {
    const canResume = sentCode?.challenge.email === email && clock.getNow() < sentCode.resendAt;
    if (canResume) {
      setStep('code');
    }
    return canResume;
  }

  return step === 'code' && sentCode ? (
    <CodeStep sentCode={sentCode} onCodeSent={showCodeStep} onBack={() => setStep('email')} />
  ) : (
    <EmailStep
      defaultEmail={sentCode?.challenge.email ?? expiredEmail ?? ''}
      isSessionExpired={expiredEmail !== null}
      tryResume={resumeCodeStep}
      onCodeSent={showCodeStep}
    />
  );
}
