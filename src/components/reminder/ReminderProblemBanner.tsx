import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

import { useReminderProblem } from './useReminderProblem';

const APPEARANCE_BY_TYPE = {
  permissionNotRequested: { icon: 'bell-outline', tone: 'brand' },
  permission: { icon: 'bell-off-outline', tone: 'warning' },
  channel: { icon: 'bell-off-outline', tone: 'warning' },
  scheduling: { icon: 'bell-alert-outline', tone: 'danger' },
  exactAlarm: { icon: 'clock-alert-outline', tone: 'warning' },
} as const;

export function ReminderProblemBanner() {
  const { t } = useTranslation();
  const problem = useReminderProblem();
  return (
    problem && (
      <Banner
        {...APPEARANCE_BY_TYPE[problem.type]}
        title={t(`reminder.problems.${problem.type}.title`)}
        message={t(`reminder.problems.${problem.type}.message`)}
        onPress={problem.resolve}
      />
    )
  );
}
