import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, ChipSelect, Column, DateTimeField, Field } from '@/components/ui';
import { FREQUENCIES, MAX_DAILY_DOSE_COUNT } from '@/domain/medication/types';
import { findMovedReminderTime } from '@/domain/reminder/quietHours';
import { addDays } from '@/domain/time/calendar';
import type { TimeOfDay } from '@/domain/time/types';
import { useProfile } from '@/hooks/queries/useProfile';
import { useClock, useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import type { MedicationFormValues } from '../medicationForm';
import { useScheduleText } from '../useScheduleText';

const MAX_START_OFFSET_DAYS = 365;

function WeekdayField() {
  const { t } = useTranslation();
  const { listWeekdays } = useScheduleText();
  const { control } = useFormContext<MedicationFormValues>();
  const { field, fieldState } = useController({ control, name: 'prescription.weekdays' });
  return (
    <Field label={t('medication.form.weekdays')} error={fieldState.error?.message}>
      <ChipRow>
        {listWeekdays().map(({ value, name, shortName }) => {
          const otherWeekdays = field.value.filter((weekday) => weekday !== value);
          const isSelected = field.value.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              label={shortName}
              spokenLabel={name}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? otherWeekdays : [...otherWeekdays, value])}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}

function TimeFields({ maxCount }: { maxCount: number }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { today, zone } = useClock();
  const profile = useProfile().data;
  const { control } = useFormContext<MedicationFormValues>();
  const route = useWatch({ control, name: 'route' });
  const { field, formState } = useController({ control, name: 'prescription.times' });
  const times = field.value;

  function getQuietHoursHint(time: TimeOfDay | null): string | undefined {
    // Injections notify on time, also in quiet hours.
    const movedTime =
      time && profile && route !== 'injection' && findMovedReminderTime(today, time, profile, zone);
    return movedTime ? t('medication.form.quietHours', { time: formatTime(movedTime) }) : undefined;
  }

  return (
    <Column gap="sm">
      {times.map((time, index) => (
        <DateTimeField
          key={index}
          mode="time"
          label={t(times.length > 1 ? 'medication.form.numberedTime' : 'medication.form.time', {
            number: index + 1,
          })}
          value={time}
          hint={getQuietHoursHint(time)}
          error={formState.errors.prescription?.times?.[index]?.message}
          onChange={(value) =>
            field.onChange(times.map((other, at) => (at === index ? value : other)))
          }
          onClear={
            times.length > 1
              ? () => field.onChange(times.filter((_, at) => at !== index))
              : undefined
          }
        />
      ))}
      <ChipRow>
        {times.length < maxCount && times.at(-1) !== null && (
          <Chip
            icon="plus"
            label={t('medication.form.addTime')}
            onPress={() => field.onChange([...times, null])}
          />
        )}
        {times.length > 1 && times.at(-1) === null && (
          <Chip
            icon="minus"
            label={t('medication.form.removeTime', { number: times.length })}
            onPress={() => field.onChange(times.slice(0, -1))}
          />
        )}
      </ChipRow>
    </Column>
  );
}

export function ScheduleFields({ isStartEditable }: { isStartEditable: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, getValues, setValue } = useFormContext<MedicationFormValues>();
  const frequency = useController({ control, name: 'prescription.frequency' }).field;
  const startDate = useController({ control, name: 'prescription.startDate' }).field;
  const endDate = useController({ control, name: 'prescription.endDate' });
  const isOnce = frequency.value === 'once';

  function changeFrequency(value: (typeof FREQUENCIES)[number]) {
    if (value === 'once') {
      setValue('prescription.times', getValues('prescription.times').slice(0, 1));
      endDate.field.onChange(null);
    }
    frequency.onChange(value);
  }

  return (
    <>
      <Field label={t('medication.form.frequency')}>
        <ChipSelect
          options={FREQUENCIES.map((value) => ({
            value,
            label: t(`medication.frequencies.${value}`),
          }))}
          value={frequency.value}
          onChange={changeFrequency}
        />
      </Field>
      {frequency.value === 'weekdays' && <WeekdayField />}
      <TimeFields maxCount={isOnce ? 1 : MAX_DAILY_DOSE_COUNT} />
      {isStartEditable && (
        <DateTimeField
          mode="date"
          label={t(isOnce ? 'medication.form.onceDate' : 'medication.form.startDate')}
          value={startDate.value}
          minDate={addDays(today, -MAX_START_OFFSET_DAYS)}
          maxDate={addDays(today, MAX_START_OFFSET_DAYS)}
          onChange={startDate.onChange}
        />
      )}
      {!isOnce && (
        <DateTimeField
          mode="date"
          label={t('medication.form.endDate')}
          isOptional
          placeholder={t('medication.form.noEndDate')}
          value={endDate.field.value}
          initialValue={startDate.value > today ? startDate.value : today}
          error={endDate.fieldState.error?.message}
          onChange={endDate.field.onChange}
          onClear={() => endDate.field.onChange(null)}
        />
      )}
    </>
  );
}
