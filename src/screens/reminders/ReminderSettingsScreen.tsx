import { useTranslation } from 'react-i18next';

import { ReminderProblemBanner } from '@/components/reminder/ReminderProblemBanner';
import { useReminderProblem } from '@/components/reminder/useReminderProblem';
import {
  Banner,
  Card,
  ChipSelect,
  Field,
  Footnote,
  QueryState,
  SectionHeader,
  StackScreen,
} from '@/components/ui';
import { MAX_REMINDER_LEAD_MINUTES } from '@/domain/profile/types';
import { useProfile, useUpdateProfile } from '@/hooks/queries/useProfile';
import { useFormatter } from '@/hooks/useFormatter';

import { DeliveryCard } from './components/DeliveryCard';
import { NamesCard } from './components/NamesCard';
import { QuietHoursCard } from './components/QuietHoursCard';

const LEAD_MINUTE_CHOICES = [0, 5, 10, 15, 30, MAX_REMINDER_LEAD_MINUTES];

function LeadTimeCard({ value, onChange }: { value: number; onChange(minutes: number): void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  // A restored backup can hold a value between the choices.
  const options = [...new Set([...LEAD_MINUTE_CHOICES, value])].map((minutes) => ({
    value: minutes,
    label: minutes === 0 ? t('reminder.settings.lead.onTime') : formatDuration(minutes),
  }));
  return (
    <Card>
      <Field label={t('reminder.settings.lead.label')} hint={t('reminder.settings.lead.hint')}>
        <ChipSelect options={options} value={value} onChange={onChange} />
      </Field>
    </Card>
  );
}

/** Each change is saved at once, and the reminders follow it. */
export function ReminderSettingsScreen() {
  const { t } = useTranslation();
  const problem = useReminderProblem();
  const { mutate: updateProfile } = useUpdateProfile();
  return (
    <StackScreen title={t('reminder.settings.title')}>
      <QueryState query={useProfile()}>
        {(profile) =>
          profile && (
            <>
              <ReminderProblemBanner />
              {!problem && (
                <Banner
                  icon="bell-check-outline"
                  tone="brand"
                  title={t('reminder.settings.ready.title')}
                  message={t('reminder.settings.ready.message')}
                />
              )}
              <SectionHeader title={t('reminder.settings.timing')} />
              <LeadTimeCard
                value={profile.reminderLeadMin}
                onChange={(reminderLeadMin) => updateProfile({ reminderLeadMin })}
              />
              <QuietHoursCard value={profile} onChange={updateProfile} />
              <SectionHeader title={t('reminder.settings.privacy')} />
              <NamesCard
                value={profile.showsNamesInReminders}
                onChange={(showsNamesInReminders) => updateProfile({ showsNamesInReminders })}
              />
              <SectionHeader title={t('reminder.settings.delivery')} />
              <DeliveryCard />
              <Footnote icon="alarm" text={t('reminder.settings.footnote')} />
            </>
          )
        }
      </QueryState>
    </StackScreen>
  );
}
