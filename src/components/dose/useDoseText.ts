import { useTranslation } from 'react-i18next';

import { getDoseStatus } from '@/domain/medication/doses';
import type { Quantity, ScheduledDose } from '@/domain/medication/types';
import { getMinutesBetween } from '@/domain/time/instant';
import type { Instant, LocalDate, LocalDateTime } from '@/domain/time/types';
import { useFormatter } from '@/hooks/useFormatter';

/** An upcoming dose shows a countdown from this many minutes before it. */
export const COUNTDOWN_MINUTES = 120;
const DUE_NOW_MINUTES = 15;

export function useDoseText() {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber, formatRelativeDate, formatTime } =
    useFormatter();

  /** Returns text such as "225 IU" or "2 tablets". */
  function formatAmount({ doseAmount, unit }: Quantity): string {
    return t(`dose.amount.${unit}`, { amount: formatNumber(doseAmount), count: doseAmount });
  }

  function formatTitle(dose: Quantity & { medication: { name: string } }): string {
    return t('dose.title', { name: dose.medication.name, amount: formatAmount(dose) });
  }

  function formatDayAndTime({ date, time }: LocalDateTime, today: LocalDate): string {
    return t('dose.dayAndTime', { day: formatRelativeDate(date, today), time: formatTime(time) });
  }

  function formatStatus(dose: ScheduledDose, now: Instant): string {
    const takenAt = dose.log?.takenAtLocal;
    if (takenAt) {
      const values = { date: formatDate(takenAt.date), time: formatTime(takenAt.time) };
      return t(takenAt.date === dose.date ? 'dose.status.taken' : 'dose.status.takenOn', values);
    }
    const status = getDoseStatus(dose, now);
    const remainingMinutes = Math.ceil(getMinutesBetween(now, dose.dueAt));
    const duration = formatDuration(Math.abs(remainingMinutes));
    if (status === 'upcoming' && remainingMinutes <= COUNTDOWN_MINUTES) {
      return t('dose.status.dueIn', { duration });
    }
    if (status === 'due' && -remainingMinutes >= DUE_NOW_MINUTES) {
      return t('dose.status.overdue', { duration });
    }
    return t(`dose.status.${status}`);
  }

  return { formatAmount, formatTitle, formatDayAndTime, formatStatus };
}
