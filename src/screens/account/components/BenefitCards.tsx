import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListCard, ListRow, Row, Text, type IconName } from '@/components/ui';
import type { VipFeature } from '@/navigation/routes/account';

const BENEFITS: readonly { feature: VipFeature; icon: IconName }[] = [
  { feature: 'scan', icon: 'line-scan' },
  { feature: 'cycles', icon: 'infinity' },
  { feature: 'cardStyles', icon: 'palette-outline' },
];
const FREE_FEATURES = ['reminders', 'charts', 'records'] as const;

export function VipBenefitCard({ firstFeature }: { firstFeature?: VipFeature }) {
  const { t } = useTranslation();
  const benefits = [
    ...BENEFITS.filter(({ feature }) => feature === firstFeature),
    ...BENEFITS.filter(({ feature }) => feature !== firstFeature),
  ];
  return (
    <ListCard>
      {benefits.map(({ feature, icon }) => (
        <ListRow
          key={feature}
          icon={icon}
          tone="gold"
          title={t(`account.paywall.benefits.${feature}.title`)}
          subtitle={t(`account.paywall.benefits.${feature}.detail`)}
        />
      ))}
    </ListCard>
  );
}

export function FreeFeatureCard() {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Text role="heading" variant="bodyStrong">
        {t('account.paywall.free.title')}
      </Text>
      {FREE_FEATURES.map((feature) => (
        <Row key={feature} gap="sm">
          <Icon name="check" size={20} tone="brand" />
          <Text variant="caption" tone="neutral" style={styles.label}>
            {t(`account.paywall.free.${feature}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
