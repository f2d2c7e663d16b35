import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { VipCard } from '@/components/account/VipCard';
import {
  Banner,
  ConfirmationSheet,
  EmptyState,
  Footnote,
  ListCard,
  ListRow,
  StackScreen,
} from '@/components/ui';
import { toLocalDateTime } from '@/domain/time/zone';
import { useAccount, useDeleteAccount, useSignOut } from '@/hooks/queries/useAccount';
import { useEntitlement, useEntitlementCheck } from '@/hooks/queries/useEntitlement';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toastStore';
import { useTheme } from '@/theme';

import { getApiErrorText } from './apiErrorText';
import { Notice } from './components/Notice';

function UnreachableServerBanner() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { zone } = useClock();
  const { lastCheckedAt } = useEntitlement();
  const check = useEntitlementCheck();
  if (check.data !== false) {
    return null;
  }
  const lastCheck = lastCheckedAt && toLocalDateTime(lastCheckedAt, zone);
  return (
    <Banner
      icon="cloud-off-outline"
      tone="neutral"
      title={t('account.unreachable.title')}
      message={
        lastCheck
          ? t('account.unreachable.lastChecked', {
              date: formatDate(lastCheck.date),
              time: formatTime(lastCheck.time),
            })
          : t('account.unreachable.message')
      }
      actions={[
        { label: t(check.isFetching ? 'common.loading' : 'common.retry'), onPress: check.refetch },
      ]}
    />
  );
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAccount();
  const { status } = useEntitlement();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);

  function leaveScreen(message: string): void {
    showToast({ message });
    navigation.goBack();
  }

  if (!account) {
    return (
      <StackScreen title={t('account.title')}>
        <EmptyState
          icon="account-outline"
          title={t('account.signedOut.title')}
          message={t('account.signedOut.message')}
          action={{
            label: t('account.signIn.title'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('account.title')}>
      <ListCard>
        <ListRow icon="email-outline" title={account.email} subtitle={t('account.signedIn')} />
      </ListCard>
      <VipCard />
      {deleteAccount.isError ? (
        <Notice
          icon="alert-circle-outline"
          title={t('account.delete.failed')}
          message={getApiErrorText(deleteAccount.error, t)}
        />
      ) : (
        <UnreachableServerBanner />
      )}
      <ListCard>
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('account.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          title={t(`account.delete.${deleteAccount.isPending ? 'inProgress' : 'action'}`)}
          trailing={
            deleteAccount.isPending ? (
              <ActivityIndicator aria-hidden color={colors.danger} />
            ) : undefined
          }
          onPress={deleteAccount.isPending ? undefined : () => setOpenSheet('delete')}
        />
      </ListCard>
      <Footnote icon="shield-check-outline" text={t('account.storedData')} />
      <ConfirmationSheet
        isVisible={openSheet === 'signOut'}
        icon="logout"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onClose={() => setOpenSheet(null)}
        onConfirm={() =>
          signOut.mutate(undefined, {
            onSuccess: () => leaveScreen(t('account.signOut.done')),
            onError: () => showToast({ message: t('account.errors.unknown'), isError: true }),
          })
        }
      />
      <ConfirmationSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        icon="account-remove-outline"
        title={t('account.delete.title')}
        message={t('account.delete.message')}
        confirmLabel={t('common.delete')}
        onClose={() => setOpenSheet(null)}
        onConfirm={() =>
          deleteAccount.mutate(undefined, {
            onSuccess: () => leaveScreen(t('account.delete.done')),
          })
        }
      >
        {status !== 'free' && (
          <Banner
            icon="crown-outline"
            title={t('account.delete.subscription.title')}
            message={t('account.delete.subscription.message')}
          />
        )}
      </ConfirmationSheet>
    </StackScreen>
  );
}
