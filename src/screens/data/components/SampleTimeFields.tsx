import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, FieldPair } from '@/components/ui';
import { useToday } from '@/hooks/useClock';

import type { BloodDrawValues } from '../bloodDrawForm';

export function SampleTimeFields() {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = useFormContext<BloodDrawValues>();
  const { field: date } = useController({ control, name: 'sampledOn' });
  const { field: time } = useController({ control, name: 'sampledTime' });
  return (
    <FieldPair>
      <DateTimeField
        mode="date"
        label={t('result.draw.date')}
        maxDate={today}
        value={date.value}
        onChange={date.onChange}
      />
      <DateTimeField
        mode="time"
        label={t('result.draw.time')}
        isOptional
        placeholder={t('result.draw.timePlaceholder')}
        value={time.value}
        onChange={time.onChange}
        onClear={() => time.onChange(null)}
      />
    </FieldPair>
  );
}
