import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, DateTimeField } from '@/components/ui';
import { getZoneCity, isAfterMidnight } from '@/domain/cycle/triggerShot';
import type { TriggerShot } from '@/domain/cycle/types';
import { addDays } from '@/domain/time/calendar';
import { toInstant } from '@/domain/time/zone';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import type { TriggerValues } from '../triggerForm';
import { useTriggerTimeText } from '../useTriggerTimeText';

const INITIAL_PICKER_TIME = '21:00';

export function TriggerTimeFields({ shot }: { shot: TriggerShot | null }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { now, zone } = useClock();
  const { formatOriginalTime } = useTriggerTimeText();
  const { control } = useFormContext<TriggerValues>();
  const dateController = useController({ control, name: 'date' });
  const timeController = useController({ control, name: 'time' });
  const date = dateController.field.value;
  const time = timeController.field.value;
  const originalTime = shot && formatOriginalTime(shot);
  return (
    <>
      {originalTime ? <Banner icon="earth" tone="info" title={originalTime} /> : null}
      <DateTimeField
        mode="date"
        label={t('cycle.trigger.date')}
        value={date}
        onChange={dateController.field.onChange}
        error={dateController.fieldState.error?.message}
      />
      <DateTimeField
        mode="time"
        label={t('cycle.trigger.time')}
        hint={t('cycle.trigger.zoneHint', { zone: getZoneCity(zone) })}
        value={time}
        initialValue={INITIAL_PICKER_TIME}
        onChange={timeController.field.onChange}
        error={timeController.fieldState.error?.message}
      />
      {time !== null && isAfterMidnight(time) && (
        <Banner
          icon="weather-night"
          title={t('cycle.trigger.nightTitle')}
          message={t('cycle.trigger.nightMessage', {
            evening: formatDate(addDays(date, -1), 'weekday'),
            morning: formatDate(date, 'weekday'),
          })}
        />
      )}
      {time !== null && !shot?.takenAt && toInstant(date, time, zone) < now && (
        <Banner
          icon="clock-alert-outline"
          title={t('cycle.trigger.pastTitle')}
          message={t('cycle.trigger.pastMessage')}
        />
      )}
    </>
  );
}
