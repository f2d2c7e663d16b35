import { useTranslation } from 'react-i18next';

import { getZoneCity } from '@/domain/cycle/triggerShot';
import type { TriggerShot } from '@/domain/cycle/types';
import type { Instant } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

export function useTriggerTimeText() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { zone: currentZone } = useClock();

  function formatInstant(instant: Instant, zone = currentZone): string {
    const { date, time } = toLocalDateTime(instant, zone);
    return t('cycle.trigger.when', { date: formatDate(date, 'medium'), time: formatTime(time) });
  }

  /** The time as it was entered, or undefined while the phone's clock reads the same. */
  function formatOriginalTime({ dueAt, zone }: TriggerShot): string | undefined {
    const when = formatInstant(dueAt, zone);
    return when === formatInstant(dueAt)
      ? undefined
      : t('cycle.trigger.otherZone', { when, zone: getZoneCity(zone) });
  }

  return { formatInstant, formatOriginalTime };
}
