import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useScanConsent } from '@/components/scan/useScanConsent';
import { LoadingState, StackScreen } from '@/components/ui';
import { useAccount } from '@/hooks/queries/useAccount';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import { useReportReading } from '@/hooks/queries/useReportReading';
import type { ScreenProps } from '@/navigation/types';

import { ConsentStep } from './components/ConsentStep';
import { ManualFallback } from './components/ManualFallback';
import { ReadingStep } from './components/ReadingStep';
import { RequirementStep } from './components/RequirementStep';
import { ReviewStep } from './components/ReviewStep';
import { SourceStep } from './components/SourceStep';
import { useConnectionCheck } from './useConnectionCheck';

/** Checks VIP, connection, sign-in and consent in that order, then picks, reads and reviews. */
export function ScanReportScreen({ navigation, route }: ScreenProps<'ScanReport'>) {
  const { cycleId } = route.params;
  const { t } = useTranslation();
  const { isVip } = useEntitlement();
  const account = useAccount();
  const [hasConsent, setConsent] = useScanConsent();
  const { isOnline, recheckConnection } = useConnectionCheck(isVip);
  const { state, pickAndRead, retryReading, cancelReading } = useReportReading();
  const problem = state.status === 'failed' ? state.problem : null;
  const needsPaywall = (state.status === 'idle' && !isVip) || problem === 'notVip';
  const openManualForm = () => navigation.replace('EditBloodDraw', { cycleId });

  useEffect(() => {
    if (needsPaywall) {
      navigation.navigate('Paywall', { feature: 'scan' });
    }
  }, [needsPaywall, navigation]);

  // Input is never replaced by an earlier step, even if VIP or the session ends meanwhile.
  if (state.status === 'read') {
    return <ReviewStep cycleId={cycleId} photo={state.photo} reportRows={state.rows} />;
  }
  if (state.status === 'reading') {
    return <ReadingStep photo={state.photo} onCancel={cancelReading} />;
  }
  if (problem === 'offline' || problem === 'unavailable' || problem === 'rateLimited') {
    return <ManualFallback cycleId={cycleId} problem={problem} onRetry={retryReading} />;
  }
  if (!isVip) {
    return (
      <RequirementStep
        requirement="vip"
        onContinue={() => navigation.navigate('Paywall', { feature: 'scan' })}
        onEnterByHand={openManualForm}
      />
    );
  }
  if (isOnline === null) {
    return (
      <StackScreen title={t('scan.title')}>
        <LoadingState />
      </StackScreen>
    );
  }
  if (!isOnline) {
    return <ManualFallback cycleId={cycleId} problem="offline" onRetry={recheckConnection} />;
  }
  if (!account) {
    return (
      <RequirementStep
        requirement="signIn"
        onContinue={() => navigation.navigate('SignIn')}
        onEnterByHand={openManualForm}
      />
    );
  }
  if (!hasConsent) {
    return <ConsentStep onAgree={() => setConsent(true)} onEnterByHand={openManualForm} />;
  }
  return (
    <SourceStep
      problem={state.status === 'idle' ? state.pickProblem : (problem ?? undefined)}
      onPick={pickAndRead}
      onRetry={retryReading}
      onEnterByHand={openManualForm}
    />
  );
}
