import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useAccount } from '@/hooks/queries/useAccount';

/** A row for a `ListCard` that opens the account, or sign-in when there is none. */
export function AccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <ListRow
      icon="account-outline"
      title={t(account ? 'account.title' : 'account.signIn.title')}
      subtitle={account?.email ?? t('account.signIn.summary')}
      onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
    />
  );
}
