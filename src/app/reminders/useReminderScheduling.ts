import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTriggerDrugs } from '@/components/cycle/cycleLabels';
import { useDoseText } from '@/components/dose/useDoseText';
import { decodeSubjectKeys, getSubjectKey } from '@/domain/reminder/payload';
import { planReminders } from '@/domain/reminder/planReminders';
import type { ReminderSource, ReminderSubject } from '@/domain/reminder/types';
import { useReminderSource } from '@/hooks/queries/useReminders';
import { readClock, useClock } from '@/hooks/useClock';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/appServices';
import { refreshReminders, useReminderStore } from '@/store/reminderStore';

import { createNotificationRequests } from './notificationText';
import { createReconciler } from './reconciler';

/** Keeps the system's notifications in line with the data, the date, the zone and the locale. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { notificationScheduler, clock, crashReporter } = useServices();
  const { zone } = useClock();
  const formatter = useFormatter();
  const { formatTitle } = useDoseText();
  const { data: source, isError, refetch } = useReminderSource();
  const refreshCount = useReminderStore((state) => state.refreshCount);
  const pressedPayloads = useReminderStore((state) => state.pressedPayloads);
  const [reconcile] = useState(() => createReconciler(notificationScheduler));

  function formatName(subject: ReminderSubject): string {
    switch (subject.type) {
      case 'dose':
        return formatTitle(subject.dose);
      case 'task':
        return subject.task.title;
      case 'trigger':
        return t('reminder.notification.triggerName', {
          drugs: formatTriggerDrugs(subject.shot, formatter),
        });
    }
  }

  function planRequests(currentSource: ReminderSource, displayedPayloads: string[]) {
    const reading = readClock(clock);
    const deliveredKeys = [...displayedPayloads, ...pressedPayloads].flatMap(decodeSubjectKeys);
    const plan = planReminders(currentSource, reading, new Set(deliveredKeys));
    return {
      requests: createNotificationRequests(plan.reminders, {
        zone: reading.zone,
        formatter,
        formatName: currentSource.showsNames ? formatName : null,
      }),
      openSubjectKeys: new Set(plan.openSubjects.map(getSubjectKey)),
      now: reading.now,
      refreshCount,
    };
  }

  const scheduleReminders = useEffectEvent(async (currentSource: ReminderSource) => {
    try {
      await reconcile((displayedPayloads) => planRequests(currentSource, displayedPayloads));
      useReminderStore.setState({ hasSchedulingFailed: false });
    } catch (error) {
      useReminderStore.setState({ hasSchedulingFailed: true });
      crashReporter.reportError(error instanceof Error ? error : new Error(String(error)));
    }
  });

  const retryFailedRead = useEffectEvent(() => isError && refetch());

  useForegroundEffect(refreshReminders);
  useEffect(() => void retryFailedRead(), [refreshCount]);
  useEffect(() => {
    if (isError) {
      useReminderStore.setState({ hasSchedulingFailed: true });
    } else if (source) {
      void scheduleReminders(source);
    }
  }, [source, isError, zone, formatter, refreshCount, pressedPayloads]);
}
