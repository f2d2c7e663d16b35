import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSupplyText } from '@/components/dose/useSupplyText';
import { Badge, Card, Column, IconTile, Text } from '@/components/ui';
import { forecastSupply } from '@/domain/medication/supply';
import type { MedicationRecord } from '@/domain/medication/types';
import { useClock } from '@/hooks/useClock';

export function SupplySummary({ record }: { record: MedicationRecord }) {
  const { name, logs, supply } = record;
  const { t } = useTranslation();
  const { describeForecast, formatRemaining } = useSupplyText();
  const clock = useClock();
  if (!supply) {
    return (
      <Card style={styles.centered}>
        <IconTile name="package-variant" size={56} />
        <Text role="heading" variant="heading" isCentered>
          {t('medication.supply.untracked')}
        </Text>
        <Text tone="neutral" isCentered>
          {t('medication.supply.intro', { name })}
        </Text>
      </Card>
    );
  }
  const { text, needsAttention } = describeForecast(forecastSupply(record, supply, clock));
  const tone = needsAttention ? 'warning' : 'brand';
  return (
    <Card style={styles.centered}>
      <IconTile name="package-variant" size={56} tone={tone} />
      <Column>
        <Text tone="neutral" isCentered>
          {name}
        </Text>
        <Text variant="display" isCentered>
          {formatRemaining(logs, supply)}
        </Text>
      </Column>
      <View>
        <Badge label={text} tone={tone} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
