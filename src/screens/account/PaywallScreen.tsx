import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner, Button, StackScreen, Text } from '@/components/ui';
import { useAccount } from '@/hooks/queries/useAccount';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/appServices';
import { showToast } from '@/store/toastStore';

import { FreeFeatureCard, VipBenefitCard } from './components/BenefitCards';
import { LegalLinks } from './components/LegalLinks';
import { PaywallHeader } from './components/PaywallHeader';
import { PurchaseControls } from './components/PurchaseControls';

/** Above this, pinned controls would leave a small phone no room for the rest. */
const MAX_PINNED_FONT_SCALE = 1.4;

function SubscriberControls() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const openSettings = () =>
    billing
      .openSubscriptionSettings()
      .catch(() => showToast({ message: t('account.paywall.manageFailed'), isError: true }));
  return (
    <>
      <Button
        variant="tinted"
        icon="open-in-new"
        label={t('account.paywall.manage')}
        onPress={openSettings}
      />
      <LegalLinks />
    </>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { feature } = route.params;
  const { t } = useTranslation();
  const { billing } = useServices();
  const entitlement = useEntitlement();
  const account = useAccount();
  const { fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [wasVipOnOpen] = useState(entitlement.isVip);
  const isFeatureUnlocked = feature !== undefined && entitlement.isVip && !wasVipOnOpen;

  useEffect(() => {
    if (isFeatureUnlocked && isFocused) {
      showToast({ message: t('account.paywall.unlocked') });
      navigation.goBack();
    }
  }, [isFeatureUnlocked, isFocused, navigation, t]);

  const controls = entitlement.isVip ? <SubscriberControls /> : <PurchaseControls />;
  const areControlsPinned = fontScale <= MAX_PINNED_FONT_SCALE;

  return (
    <StackScreen leadingButton="close" footer={areControlsPinned && controls}>
      <PaywallHeader entitlement={entitlement} feature={feature} />
      {entitlement.isVip && !account && (
        <Banner
          icon="account-outline"
          tone="brand"
          title={t('account.paywall.signIn.title')}
          message={t('account.paywall.signIn.message')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <VipBenefitCard firstFeature={feature} />
      {!areControlsPinned && controls}
      {!entitlement.isVip && <FreeFeatureCard />}
      <Text variant="caption" tone="neutral" isCentered>
        {t(`account.paywall.renewalTerms.${billing.store}`)}
      </Text>
    </StackScreen>
  );
}
