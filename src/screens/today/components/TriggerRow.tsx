import { useTranslation } from 'react-i18next';

import { useDoseText } from '@/components/dose/useDoseText';
import { CheckMark, ListRow } from '@/components/ui';
import { getTriggerPhase, getZoneCity } from '@/domain/cycle/triggerShot';
import type { TriggerShot } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

/** Returns the shot's time in the zone it was entered in, when that differs from the phone's. */
export function useOriginalTriggerTime({ dueAt, zone }: TriggerShot): string | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { time } = toLocalDateTime(dueAt, zone);
  return time === toLocalDateTime(dueAt, useClock().zone).time
    ? null
    : t('today.trigger.originalTime', { time: formatTime(time), city: getZoneCity(zone) });
}

interface TriggerRowProps {
  shot: TriggerShot;
  /** The day of the list. A shot from another day names its own. */
  listDate: LocalDate;
  onPress(): void;
}

export function TriggerRow({ shot, listDate, onPress }: TriggerRowProps) {
  const { t } = useTranslation();
  const { now, zone, today } = useClock();
  const { formatTime } = useFormatter();
  const { formatDayAndTime } = useDoseText();
  const originalTime = useOriginalTriggerTime(shot);
  const due = toLocalDateTime(shot.dueAt, zone);
  const isTaken = shot.takenAt !== null;
  const isDue = getTriggerPhase(shot, now) === 'due';
  const isLate = !isTaken && !isDue && now > shot.dueAt;

  function formatStatus(): string {
    if (shot.takenAt) {
      const time = formatTime(toLocalDateTime(shot.takenAt, zone).time);
      return t('today.trigger.status.taken', { time });
    }
    if (isLate || isDue) {
      return t(`today.trigger.status.${isLate ? 'late' : 'due'}`);
    }
    return originalTime ?? t('today.trigger.status.planned');
  }

  return (
    <ListRow
      icon="timer-outline"
      tone={isTaken ? 'neutral' : 'accent'}
      title={t('today.trigger.name')}
      subtitle={t('today.rowDetail', {
        when: due.date === listDate ? formatTime(due.time) : formatDayAndTime(due, today),
        status: formatStatus(),
      })}
      subtitleTone={isLate ? 'danger' : isDue ? 'accent' : undefined}
      trailing={due.date > today && !isTaken ? null : <CheckMark isChecked={isTaken} />}
      onPress={onPress}
    />
  );
}
