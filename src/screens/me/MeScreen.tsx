import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '@/components/account/AccountRow';
import { VipCard } from '@/components/account/VipCard';
import { Banner, Footnote, ListCard, ListRow, TabScreen } from '@/components/ui';
import { useProfile } from '@/hooks/queries/useProfile';
import { useServices } from '@/services/appServices';
import { APP_LOCK_SETTING } from '@/store/privacySettings';
import { useSetting } from '@/store/settingsStore';

import { AppearanceRow } from './components/AppearanceRow';
import { ExportRow } from './components/ExportRow';
import { ProfileCard } from './components/ProfileCard';
import { RemindersRow } from './components/RemindersRow';

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const profileQuery = useProfile();
  const [isAppLockEnabled] = useSetting(APP_LOCK_SETTING);
  const profile = profileQuery.data ?? null;

  // Export, restore and deletion stay reachable when the profile cannot be read.
  return (
    <TabScreen title={t('common.tabs.me')}>
      {profileQuery.isError ? (
        <Banner
          icon="alert-circle-outline"
          title={t('me.profile.loadFailed')}
          actions={[{ label: t('common.retry'), onPress: profileQuery.refetch }]}
        />
      ) : (
        profile && <ProfileCard profile={profile} />
      )}
      <VipCard />
      <ListCard>
        <ListRow
          icon="emoticon-outline"
          title={t('me.mood.title')}
          subtitle={t('me.mood.subtitle')}
          onPress={() => navigation.navigate('Mood')}
        />
      </ListCard>
      <ListCard>
        <RemindersRow profile={profile} />
        <ListRow
          icon="lock-outline"
          title={t('me.privacy.title')}
          subtitle={t(isAppLockEnabled ? 'me.privacy.summaryWithLock' : 'me.privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <AppearanceRow />
        <AccountRow />
      </ListCard>
      <ListCard>
        <ExportRow title={t('me.export.title')} />
        <ListRow
          icon="tray-arrow-down"
          tone="accent"
          title={t('me.restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('me.deleteAll.title')}
          onPress={() => navigation.navigate('DeleteAll')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="information-outline"
          tone="neutral"
          title={t('me.about.title')}
          subtitle={t('me.about.version', { version: appInfo.version })}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <Footnote icon="shield-check-outline" text={t('me.footnote')} />
    </TabScreen>
  );
}
