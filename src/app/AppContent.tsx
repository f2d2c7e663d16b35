import { useTranslation } from 'react-i18next';

import { ErrorPage } from '@/components/ErrorPage';
import { RootToastHost } from '@/components/ui';
import { NewerDatabaseError, useStartup } from '@/hooks/queries/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';

import { AccountEffects } from './AccountEffects';
import { LaunchView } from './LaunchView';
import { PrivacyGate } from './PrivacyGate';
import { ReminderEffects } from './ReminderEffects';

/** Shows the screens once storage is open. */
export function AppContent() {
  const { t } = useTranslation();
  const startup = useStartup();

  if (startup.isPending) {
    return <LaunchView />;
  }
  if (startup.isError) {
    const isNewer = startup.error instanceof NewerDatabaseError;
    return (
      <ErrorPage
        title={t('common.startupFailed.title')}
        message={t(`common.startupFailed.${isNewer ? 'newerVersionMessage' : 'message'}`)}
        onRetry={startup.refetch}
      />
    );
  }
  return (
    <PrivacyGate>
      <RootNavigator hasProfile={startup.data.hasProfile}>
        <ReminderEffects />
        <AccountEffects />
      </RootNavigator>
      <RootToastHost />
    </PrivacyGate>
  );
}
