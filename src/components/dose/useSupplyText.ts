import { useTranslation } from 'react-i18next';

import {
  getRemainingAmount,
  isShortfallNear,
  type SupplyForecast,
} from '@/domain/medication/supply';
import type { DoseLog, Supply } from '@/domain/medication/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import { useDoseText } from './useDoseText';

export function useSupplyText() {
  const { t } = useTranslation();
  const { formatAmount } = useDoseText();
  const { formatNumber, formatRelativeDate } = useFormatter();
  const today = useToday();

  function describeForecast(forecast: SupplyForecast) {
    if (forecast.status !== 'short') {
      const text = t(`medication.supply.forecast.${forecast.status}`);
      return { text, needsAttention: forecast.status === 'otherUnit' };
    }
    const { lastCoveredDate, shortfallDate } = forecast;
    const text = t(`medication.supply.forecast.${lastCoveredDate ? 'lastDay' : 'runsOut'}`, {
      date: formatRelativeDate(lastCoveredDate ?? shortfallDate, today),
    });
    return { text, needsAttention: isShortfallNear(shortfallDate, today) };
  }

  function formatRemaining(logs: readonly DoseLog[], supply: Supply): string {
    const { unit } = supply;
    const doseAmount = getRemainingAmount(logs, supply);
    const amount = unit === 'other' ? formatNumber(doseAmount) : formatAmount({ doseAmount, unit });
    return t('medication.supply.remaining', { amount });
  }

  return { describeForecast, formatRemaining };
}
