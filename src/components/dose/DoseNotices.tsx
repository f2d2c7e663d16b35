import { useTranslation } from 'react-i18next';

import { Banner, Footnote } from '@/components/ui';
import { getDoseStatus } from '@/domain/medication/doses';
import type { ScheduledDose } from '@/domain/medication/types';
import { getMinutesBetween } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';
import { useCallClinic } from '@/hooks/useCallClinic';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import { COUNTDOWN_MINUTES } from './useDoseText';

/** Warns that a dose is logged more than `toleranceMinutes` before its time. */
export function EarlyNotice(props: { dueAt: Instant; toleranceMinutes: number }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const remainingMinutes = Math.ceil(getMinutesBetween(useClock().now, props.dueAt));
  if (remainingMinutes <= props.toleranceMinutes) {
    return null;
  }
  return (
    <Banner
      icon="clock-alert-outline"
      title={t('dose.sheet.early.title', { duration: formatDuration(remainingMinutes) })}
      message={t('dose.sheet.early.message')}
    />
  );
}

export function AskClinicNotice({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const { hasPhone, callClinic } = useCallClinic();
  return (
    <Banner
      icon="phone-alert-outline"
      title={title}
      message={message}
      actions={hasPhone ? [{ label: t('dose.sheet.missed.call'), onPress: callClinic }] : undefined}
    />
  );
}

export function DoseNotices({ dose }: { dose: ScheduledDose }) {
  const { t } = useTranslation();
  const { now, today } = useClock();
  const status = getDoseStatus(dose, now);
  const { notes } = dose.medication;
  const site = dose.log?.injectionSite;
  return (
    <>
      {status === 'missed' && (
        <AskClinicNotice
          title={t('dose.sheet.missed.title')}
          message={t('dose.sheet.missed.message')}
        />
      )}
      {status === 'upcoming' && dose.date <= today && (
        <EarlyNotice dueAt={dose.dueAt} toleranceMinutes={COUNTDOWN_MINUTES} />
      )}
      {notes !== null && (
        <Banner
          icon="note-text-outline"
          tone="neutral"
          title={t('dose.sheet.note')}
          message={notes}
        />
      )}
      {site && <Footnote icon="target" text={t(`dose.site.names.${site}`)} />}
      {status === 'upcoming' && dose.date > today && (
        <Footnote icon="calendar-blank-outline" text={t('dose.sheet.futureDose')} />
      )}
    </>
  );
}
