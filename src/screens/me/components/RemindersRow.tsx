import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Profile } from '@/domain/profile/types';
import { useFormatter } from '@/hooks/useFormatter';

export function RemindersRow({ profile }: { profile: Profile | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime } = useFormatter();

  function formatSummary({ reminderLeadMin, quietStart, quietEnd }: Profile): string {
    const lead =
      reminderLeadMin === 0
        ? t('me.reminders.onTime')
        : t('me.reminders.early', { duration: formatDuration(reminderLeadMin) });
    return quietStart && quietEnd
      ? t('me.reminders.withQuietHours', {
          lead,
          start: formatTime(quietStart),
          end: formatTime(quietEnd),
        })
      : lead;
  }

  return (
    <ListRow
      icon="bell-outline"
      title={t('me.reminders.title')}
      subtitle={profile ? formatSummary(profile) : undefined}
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
