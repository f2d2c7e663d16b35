import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from '@/domain/result/types';
import type { Quantity } from '@/domain/result/units';
import { useFormatter } from '@/hooks/useFormatter';

const STORED_FRACTION_DIGITS = 6;

type BoundedQuantity = Quantity & Pick<Measurement, 'comparator'>;

/** Keeps about three significant digits, since a conversion factor has no more. */
function getConvertedFractionDigits(value: number): number {
  return value > 0 ? Math.max(0, 2 - Math.floor(Math.log10(value))) : 0;
}

/** Text for hormone results and follicle sizes. */
export function useResultText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return useMemo(() => {
    function formatValue({ comparator, value }: BoundedQuantity): string {
      return `${comparator ?? ''}${formatNumber(value, STORED_FRACTION_DIGITS)}`;
    }
    return {
      formatValue,
      formatQuantity: (quantity: BoundedQuantity) =>
        `${formatValue(quantity)}\u00a0${quantity.unit}`.trim(),
      formatConvertedQuantity: ({ comparator, value, unit }: BoundedQuantity) =>
        `${comparator ?? ''}${formatNumber(value, getConvertedFractionDigits(value))}\u00a0${unit}`,
      formatMillimetres: (sizeMm: number) =>
        t('result.follicles.millimetres', { size: formatNumber(sizeMm) }),
      getTestName: (
        { marker, label }: Pick<Measurement, 'marker' | 'label'>,
        style: 'short' | 'name' | 'full' = 'full',
      ) => (marker === 'other' && label ? label : t(`result.marker.${marker}.${style}`)),
    };
  }, [t, formatNumber]);
}
