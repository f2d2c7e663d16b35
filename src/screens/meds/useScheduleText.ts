import { useTranslation } from 'react-i18next';

import type { SchedulePeriod } from '@/domain/medication/types';
import { addDays, getWeekday, getWeekStart, listDates } from '@/domain/time/calendar';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

export function useScheduleText() {
  const { t } = useTranslation();
  const { firstWeekday, formatDate, formatTime } = useFormatter();
  const weekStart = getWeekStart(useToday(), firstWeekday);

  /** Returns the seven weekdays in the order of the phone's region. */
  function listWeekdays() {
    return listDates(weekStart, addDays(weekStart, 6)).map((date) => ({
      value: getWeekday(date),
      shortName: formatDate(date, 'weekdayShort'),
      name: formatDate(date, 'weekday'),
    }));
  }

  /** Returns text such as "Daily at 08:00, 20:00" or "Mon, Thu at 09:00". */
  function formatSchedule({ frequency, weekdays, times }: SchedulePeriod): string {
    const days =
      frequency === 'weekdays'
        ? listWeekdays()
            .filter(({ value }) => weekdays.includes(value))
            .map(({ shortName }) => shortName)
            .join(', ')
        : t(`medication.frequencies.${frequency}`);
    return t('medication.schedule', { days, times: times.map(formatTime).join(', ') });
  }

  return { listWeekdays, formatSchedule };
}
