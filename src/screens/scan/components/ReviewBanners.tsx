import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { ReviewRow } from '@/domain/scan/review';

import type { ReviewValues } from '../reviewForm';
import { useSampleDates } from '../useSampleDates';
import { SampleDatePicker } from './SampleDatePicker';

export function MissingDateBanner() {
  const { t } = useTranslation();
  const { control } = useFormContext<ReviewValues>();
  const { fillMissingDates } = useSampleDates();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rows = useWatch({ control, name: 'rows' });
  const count = rows.filter(({ sampledOn }) => sampledOn === null).length;
  // A single undated row is flagged, and has its own date button.
  if (count < 2) {
    return null;
  }
  return (
    <>
      <Banner
        icon="calendar-blank-outline"
        title={t('scan.review.missingDates', { count })}
        message={t('scan.review.fillMissingDates')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SampleDatePicker
          title={t('scan.review.sampleDate')}
          date={null}
          onPick={fillMissingDates}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface DuplicatesBannerProps {
  isDuplicate(row: ReviewRow): boolean;
  onRemove(rowIndexes: number[]): void;
}

export function DuplicatesBanner({ isDuplicate, onRemove }: DuplicatesBannerProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ReviewValues>();
  const rows = useWatch({ control, name: 'rows' });
  const rowIndexes = rows.flatMap((row, index) => (isDuplicate(row) ? index : []));
  const count = rowIndexes.length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      icon="content-duplicate"
      tone="info"
      title={t('scan.review.duplicates', { count })}
      actions={[
        {
          label: t('scan.review.removeDuplicates', { count }),
          onPress: () => onRemove(rowIndexes),
        },
      ]}
    />
  );
}
