import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/queries/useAccount';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import { useClock } from '@/hooks/useClock';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useAccountServices } from '@/services/account';
import { useServices } from '@/services/appServices';
import { useSessionStore } from '@/store/accountStore';

/** Keeps the entitlement current, and opens sign-in when the server refuses the session. */
export function AccountEffects() {
  const navigation = useNavigation();
  const { appLifecycle, billing, crashReporter, networkStatus } = useServices();
  const { session, subscription } = useAccountServices();
  const accountId = useAccount()?.id;
  const { isVip, expiresAt } = useEntitlement();
  const { now } = useClock();
  const isSessionExpired = useSessionStore(({ expiredEmail }) => expiredEmail !== null);
  const [isOnline, setIsOnline] = useState(true);
  const [isVisible, setIsVisible] = useState(true);
  const isRenewalDue = isVip && expiresAt !== null && expiresAt <= now;

  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);
  useEffect(
    () => appLifecycle.subscribe((state) => setIsVisible(state !== 'background')),
    [appLifecycle],
  );
  useEffect(() => billing.subscribe(subscription.refresh), [billing, subscription]);
  useEffect(() => {
    session.removeOrphanedToken().catch(crashReporter.reportError);
  }, [session, crashReporter]);

  useForegroundEffect(subscription.refresh);
  useEffect(() => {
    void subscription.refresh();
  }, [subscription, accountId, isOnline, isRenewalDue]);

  useEffect(() => {
    if (accountId !== undefined && isOnline && isVisible) {
      return subscription.subscribeToServer(accountId);
    }
  }, [subscription, accountId, isOnline, isVisible]);

  useEffect(() => {
    if (isSessionExpired) {
      navigation.navigate('SignIn');
    }
  }, [isSessionExpired, navigation]);

  return null;
}
