import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getMinutesBetween } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';
import { useCallClinic } from '@/hooks/useCallClinic';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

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
