import { useTranslation } from 'react-i18next';

import { isShortfallNear, type SupplyForecast } from '@/domain/medication/supply';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

/** Returns a function that words a forecast, and says whether it needs attention. */
export function useSupplyText() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  return function describeForecast(forecast: SupplyForecast) {
    if (forecast.status !== 'short') {
      const text = t(`medication.supply.forecast.${forecast.status}`);
      return { text, needsAttention: forecast.status === 'otherUnit' };
    }
    const { lastCoveredDate, shortfallDate } = forecast;
    const text = t(`medication.supply.forecast.${lastCoveredDate ? 'lastDay' : 'runsOut'}`, {
      date: formatRelativeDate(lastCoveredDate ?? shortfallDate, today),
    });
    return { text, needsAttention: isShortfallNear(shortfallDate, today) };
  };
}
