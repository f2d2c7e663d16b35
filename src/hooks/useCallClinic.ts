import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { parsePhoneNumber } from '@/domain/profile/fields';
import { showToast } from '@/store/toastStore';

import { useProfile } from './queries/useProfile';

interface ClinicCall {
  hasPhone: boolean;
  /** Opens the dialler, or Edit profile when no number is stored. */
  callClinic(): Promise<void>;
}

export function useCallClinic(): ClinicCall {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = useProfile().data?.clinicPhone ?? '';
  const dialString = parsePhoneNumber(phone);
  return {
    hasPhone: dialString !== null,
    async callClinic() {
      if (dialString === null) {
        navigation.navigate('EditProfile');
        showToast({ message: t('cycle.call.noPhone') });
        return;
      }
      try {
        await Linking.openURL(`tel:${dialString}`);
      } catch {
        showToast({ message: t('cycle.call.failed', { phone }), isError: true });
      }
    },
  };
}
