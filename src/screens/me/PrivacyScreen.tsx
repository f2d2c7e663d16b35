import { useTranslation } from 'react-i18next';

import { CrashReportsRow } from '@/components/privacy/CrashReportsRow';
import { ScanConsentRow } from '@/components/scan/ScanConsentRow';
import { Footnote, ListCard, ListRow, SectionHeader, StackScreen } from '@/components/ui';
import { useProfile } from '@/hooks/queries/useProfile';
import type { ScreenProps } from '@/navigation/types';

import { AppLockRow } from './components/AppLockRow';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const reminderStyle = profile?.showsNamesInReminders ? 'named' : 'discreet';
  return (
    <StackScreen title={t('me.privacy.title')}>
      <SectionHeader title={t('me.privacy.onPhoneHeading')} />
      <ListCard>
        <AppLockRow />
        <ListRow
          icon="bell-outline"
          title={t('me.privacy.reminderText.title')}
          subtitle={profile ? t(`me.privacy.reminderText.${reminderStyle}`) : undefined}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      </ListCard>
      <SectionHeader title={t('me.privacy.sentHeading')} />
      <ListCard>
        <CrashReportsRow />
        <ScanConsentRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon="file-document-outline"
          tone="neutral"
          title={t('account.legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </ListCard>
      <Footnote icon="shield-check-outline" text={t('me.privacy.footnote')} />
    </StackScreen>
  );
}
