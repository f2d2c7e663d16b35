import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, TendrilMark, Text } from '@/components/ui';
import type { Entitlement } from '@/domain/entitlement/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { VipFeature } from '@/navigation/routes/account';
import { useServices } from '@/services/appServices';
import { GRADIENTS, RADII, SPACING } from '@/theme';

function useStatusText({ status, expiresAt }: Entitlement): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today, zone } = useClock();
  const endDate = expiresAt && toLocalDateTime(expiresAt, zone).date;
  // A grace period runs past the expiry, so a date is shown only where it agrees with the status.
  if (status === 'active') {
    return endDate && endDate >= today
      ? t('account.paywall.status.paidUntil', { date: formatDate(endDate, 'withYear') })
      : t('account.paywall.status.active');
  }
  if (status === 'lapsed') {
    return endDate && endDate <= today
      ? t('account.paywall.status.endedOn', { date: formatDate(endDate, 'withYear') })
      : t('account.paywall.status.ended');
  }
  return null;
}

interface PaywallHeaderProps {
  entitlement: Entitlement;
  feature?: VipFeature;
}

export function PaywallHeader({ entitlement, feature }: PaywallHeaderProps) {
  const { t } = useTranslation();
  const { GradientView } = useServices();
  const statusText = useStatusText(entitlement);
  const { stops, foreground } = GRADIENTS.gold;
  return (
    <GradientView colors={stops} style={styles.card}>
      <View style={styles.mark}>
        <TendrilMark size={150} color={foreground} />
      </View>
      <Column gap="md" style={styles.content}>
        <Row>
          <View style={styles.tile}>
            <View style={styles.tileFill} />
            <Icon name="crown" size={26} color={foreground} />
          </View>
          <Text variant="bodyStrong" color={foreground}>
            {t('account.vip.name')}
          </Text>
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title" color={foreground}>
            {t(`account.paywall.title.${entitlement.isVip ? 'active' : (feature ?? 'general')}`)}
          </Text>
          {statusText !== null && <Text color={foreground}>{statusText}</Text>}
        </Column>
      </Column>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero, overflow: 'hidden' },
  content: { padding: 20 },
  mark: { position: 'absolute', right: -SPACING.lg, bottom: -SPACING.lg, opacity: 0.1 },
  tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  tileFill: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.button,
    backgroundColor: GRADIENTS.brand.foreground,
    opacity: 0.45,
  },
});
