import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '@/theme';

import { renderAccountRoutes } from './routes/account';
import { renderCycleRoutes } from './routes/cycle';
import { renderEmbryoRoutes } from './routes/embryo';
import { renderInsightRoutes } from './routes/insight';
import { renderMeRoutes } from './routes/me';
import { renderMedicationRoutes } from './routes/medication';
import { renderMoodRoutes } from './routes/mood';
import { renderReminderRoutes } from './routes/reminder';
import { renderResultRoutes } from './routes/result';
import { renderScanRoutes } from './routes/scan';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const SCREEN_OPTIONS = { headerShown: false };

interface RootNavigatorProps {
  hasProfile: boolean;
  /** Rendered beside the screens, with access to navigation. */
  children: ReactNode;
}

export function RootNavigator({ hasProfile, children }: RootNavigatorProps) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { page: background, brand: primary, card, border, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, primary, card, border, text },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={hasProfile ? 'Tabs' : 'Onboarding'}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderAccountRoutes()}
        {renderCycleRoutes()}
        {renderEmbryoRoutes()}
        {renderInsightRoutes()}
        {renderMeRoutes()}
        {renderMedicationRoutes()}
        {renderMoodRoutes()}
        {renderReminderRoutes()}
        {renderResultRoutes()}
        {renderScanRoutes()}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
