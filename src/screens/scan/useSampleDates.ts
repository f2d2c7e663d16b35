import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/time/types';
import { showToast } from '@/store/toastStore';

import type { ReviewValues } from './reviewForm';

/** Edits the dates of the surrounding review form, whose rows usually share one sample date. */
export function useSampleDates() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<ReviewValues>();

  function listRowIndexes(date: LocalDate | null): number[] {
    return getValues('rows').flatMap(({ sampledOn }, index) => (sampledOn === date ? index : []));
  }

  function setDate(rowIndex: number, date: LocalDate): void {
    setValue(`rows.${rowIndex}.sampledOn`, date, { shouldValidate: true });
  }

  function replaceDate(previousDate: LocalDate | null, date: LocalDate): void {
    listRowIndexes(previousDate).forEach((rowIndex) => setDate(rowIndex, date));
  }

  return {
    fillMissingDates: (date: LocalDate) => replaceDate(null, date),
    /** Also fills every undated row, and offers `date` to the rows that shared the previous one. */
    changeRowDate(rowIndex: number, date: LocalDate): void {
      const previousDate = getValues(`rows.${rowIndex}.sampledOn`);
      setDate(rowIndex, date);
      replaceDate(null, date);
      const count = previousDate === date ? 0 : listRowIndexes(previousDate).length;
      if (count > 0) {
        showToast({
          message: t('scan.review.sharedDate', { count }),
          action: {
            label: t('scan.review.changeSharedDate', { count }),
            onPress: () => replaceDate(previousDate, date),
          },
        });
      }
    },
  };
}
