import { useTranslation } from 'react-i18next';

import { CheckMark, Icon, ListRow } from '@/components/ui';
import { getDoseStatus } from '@/domain/medication/doses';
import type { ScheduledDose } from '@/domain/medication/types';
import { getMinutesBetween } from '@/domain/time/instant';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import { ROUTE_ICONS } from './routeIcons';
import { COUNTDOWN_MINUTES, useDoseText } from './useDoseText';

interface DoseRowProps {
  dose: ScheduledDose;
  /** Names the dose's day, for a row among those of another day. */
  showsDate?: boolean;
  onPress(dose: ScheduledDose): void;
}

export function DoseRow({ dose, showsDate, onPress }: DoseRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatDayAndTime, formatStatus, formatTitle } = useDoseText();
  const { now, today } = useClock();
  const status = getDoseStatus(dose, now);
  const isImminent =
    status === 'due' ||
    (status === 'upcoming' && getMinutesBetween(now, dose.dueAt) <= COUNTDOWN_MINUTES);
  const attentionTone = status === 'missed' ? 'warning' : isImminent ? 'brand' : undefined;

  function renderMark() {
    if (status === 'skipped') {
      return <Icon name="minus-circle" size={32} />;
    }
    return dose.date > today && !dose.log ? null : <CheckMark isChecked={status === 'taken'} />;
  }

  return (
    <ListRow
      icon={ROUTE_ICONS[dose.medication.route]}
      tone={attentionTone ?? (status === 'upcoming' ? 'brand' : 'neutral')}
      title={formatTitle(dose)}
      subtitle={t('dose.rowDetail', {
        time: showsDate ? formatDayAndTime(dose, today) : formatTime(dose.time),
        status: formatStatus(dose, now),
      })}
      subtitleTone={attentionTone}
      trailing={renderMark()}
      onPress={() => onPress(dose)}
    />
  );
}
