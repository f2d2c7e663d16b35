import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContent } from './app/AppContent';
import { ErrorBoundary } from './components/ErrorBoundary';
import { createQueryClient } from './hooks/queries/queryClient';
import { ClockProvider } from './hooks/useClock';
import { FormatterProvider } from './hooks/useFormatter';
import { RestartContext, useRestartApp } from './hooks/useRestartApp';
import { i18n } from './i18n';
import { ServicesContext, useServices, type AppServices } from './services/appServices';
import { resetStores } from './store/createStore';
import { createStyles, ThemeProvider } from './theme';

/** Owns all in-memory state, which a restart discards by remounting it. */
function AppRun() {
  const { crashReporter } = useServices();
  const restartApp = useRestartApp();
  const styles = useStyles();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ErrorBoundary onError={crashReporter.reportError} onRetry={restartApp}>
        <QueryClientProvider client={queryClient}>
          <ClockProvider>
            <FormatterProvider>
              <AppContent />
            </FormatterProvider>
          </ClockProvider>
        </QueryClientProvider>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: AppServices }) {
  const [restartCount, setRestartCount] = useState(0);
  const restartApp = useCallback(() => {
    resetStores();
    setRestartCount((count) => count + 1);
  }, []);

  return (
    <ServicesContext value={services}>
      <RestartContext value={restartApp}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <AppRun key={restartCount} />
            </ThemeProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </RestartContext>
    </ServicesContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
