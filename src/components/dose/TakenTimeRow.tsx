import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Divider, FieldError, ListRow } from '@/components/ui';
import { resolveTakenTime } from '@/domain/medication/takenTime';
import { addDays } from '@/domain/time/calendar';
import type { Instant } from '@/domain/time/types';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';
import { readClock, useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/appServices';
import { SPACING } from '@/theme';

interface TakenTimeRowProps {
  dueAt: Instant;
  takenAt: Instant;
  /** True while `takenAt` is in the future, which blocks the confirmation. */
  isInvalid: boolean;
  onChange(takenAt: Instant): void;
}

/** Edits when a dose was taken. The day is offered whenever it could be another than today. */
export function TakenTimeRow({ dueAt, takenAt, isInvalid, onChange }: TakenTimeRowProps) {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useServices();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { today, zone } = useClock();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const [isDayChosen, setIsDayChosen] = useState(false);
  const { date, time } = toLocalDateTime(takenAt, zone);
  const dueDate = toLocalDateTime(dueAt, zone).date;

  function applyPickedValue(value: string) {
    setPickerMode(null);
    if (pickerMode === 'date') {
      setIsDayChosen(true);
      onChange(toInstant(value, time, zone));
      return;
    }
    const resolvedAt = isDayChosen ? null : resolveTakenTime(dueAt, value, readClock(clock));
    onChange(resolvedAt ?? toInstant(date, value, zone));
  }

  return (
    <Column>
      {(dueDate !== today || date !== today) && (
        <>
          <ListRow
            icon="calendar-blank-outline"
            title={t('dose.sheet.dayTaken')}
            trailing={
              <Chip
                label={formatRelativeDate(date, today)}
                spokenLabel={`${t('dose.sheet.dayTaken')}, ${formatRelativeDate(date, today)}`}
                isSelected
                onPress={() => setPickerMode('date')}
              />
            }
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="clock-outline"
        title={t('dose.sheet.timeTaken')}
        trailing={
          <Chip
            label={formatTime(time)}
            spokenLabel={`${t('dose.sheet.timeTaken')}, ${formatTime(time)}`}
            isSelected
            onPress={() => setPickerMode('time')}
          />
        }
      />
      {isInvalid && (
        <Column style={styles.error}>
          <FieldError message={t('dose.sheet.futureTime')} />
        </Column>
      )}
      {pickerMode === 'time' && (
        <DateTimePicker
          mode="time"
          title={t('dose.sheet.timeTaken')}
          value={time}
          onConfirm={applyPickedValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
      {pickerMode === 'date' && (
        <DateTimePicker
          mode="date"
          title={t('dose.sheet.dayTaken')}
          value={date}
          minDate={addDays(dueDate, -1)}
          maxDate={today}
          onConfirm={applyPickedValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: SPACING.md } });
