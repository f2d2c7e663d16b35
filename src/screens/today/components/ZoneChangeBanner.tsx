import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getZoneCity } from '@/domain/cycle/triggerShot';
import { findNextDoseShift } from '@/domain/today/zoneChange';
import { useReminderSource } from '@/hooks/queries/useReminders';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import type { ZoneChange } from '../useZoneChange';

export function ZoneChangeBanner({ previousZone, acknowledge }: ZoneChange) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const clock = useClock();
  const source = useReminderSource().data;
  if (!source) {
    return null;
  }
  const shift = findNextDoseShift(source.medications, previousZone, clock);
  const message = shift?.shiftMinutes
    ? t(`today.zone.${shift.shiftMinutes > 0 ? 'later' : 'earlier'}`, {
        time: formatTime(shift.dose.time),
        duration: formatDuration(Math.abs(shift.shiftMinutes)),
      })
    : t('today.zone.noDose');
  return (
    <Banner
      icon="earth"
      tone="info"
      title={t('today.zone.title', { city: getZoneCity(clock.zone) })}
      message={message}
      actions={[{ label: t('today.zone.dismiss'), onPress: acknowledge }]}
    />
  );
}
