import { AccountScreen } from '@/screens/account/AccountScreen';
import { LegalScreen } from '@/screens/account/LegalScreen';
import { PaywallScreen } from '@/screens/account/PaywallScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';

import { Stack } from '../stack';

export type VipFeature = 'scan' | 'cycles' | 'cardStyles';

export type AccountParamList = {
  Paywall: { feature?: VipFeature };
  SignIn: undefined;
  Account: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function renderAccountRoutes() {
  return (
    <>
      <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </>
  );
}
