import { useTranslation } from 'react-i18next';

import type { CycleDetail } from '@/domain/cycle/types';
import { getVisitDay } from '@/domain/result/visitDay';
import type { LocalDate, TimeOfDay } from '@/domain/time/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Text that says when a sample or scan was taken. */
export function useVisitText() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  return {
    formatVisitDate(date: LocalDate, time: TimeOfDay | null = null): string {
      const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
      const dateText = formatDate(date, isCurrentYear ? 'short' : 'withYear');
      return time === null ? dateText : `${dateText}, ${formatTime(time)}`;
    },
    formatVisitDay(cycle: CycleDetail, date: LocalDate): string | null {
      const visitDay = getVisitDay(cycle, date, today);
      return visitDay && t(`result.day.${visitDay.kind}`, { day: visitDay.day });
    },
  };
}
