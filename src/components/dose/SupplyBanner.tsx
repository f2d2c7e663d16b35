import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { forecastSupply, isShortfallNear } from '@/domain/medication/supply';
import { useSuppliedMedications } from '@/hooks/queries/useSupplies';
import { useClock } from '@/hooks/useClock';

import { useSupplyText } from './useSupplyText';

/** Warns of each medication that is about to run out. Renders nothing otherwise. */
export function SupplyBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeForecast } = useSupplyText();
  const clock = useClock();
  const records = useSuppliedMedications().data;
  const shortages = useMemo(
    () =>
      (records ?? []).flatMap((record) => {
        const forecast = record.supply && forecastSupply(record, record.supply, clock);
        return forecast?.status === 'short' && isShortfallNear(forecast.shortfallDate, clock.today)
          ? [{ record, forecast }]
          : [];
      }),
    [records, clock],
  );
  return shortages.map(({ record, forecast }) => (
    <Banner
      key={record.id}
      icon="package-variant"
      title={t('medication.supply.warning', { name: record.name })}
      message={describeForecast(forecast).text}
      onPress={() => navigation.navigate('Supply', { medicationId: record.id })}
    />
  ));
}
