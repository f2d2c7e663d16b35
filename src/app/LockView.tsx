import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui';
import { createStyles } from '@/theme';

export function LockView({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  // Android's back button would otherwise close the screens under the lock.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          title={t('me.lock.title')}
          message={t('me.lock.message')}
          action={{ label: t('me.lock.unlock'), onPress: onUnlock }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
