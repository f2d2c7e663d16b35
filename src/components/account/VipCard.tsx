import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import { useServices } from '@/services/appServices';
import { GRADIENTS, RADII, SPACING } from '@/theme';

/** Shows the subscription's status and opens the paywall. */
export function VipCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { GradientView } = useServices();
  const { status } = useEntitlement();
  const { stops, foreground } = GRADIENTS.brand;
  return (
    <Touchable onPress={() => navigation.navigate('Paywall', {})}>
      <GradientView colors={stops} style={styles.card}>
        <Row style={styles.content}>
          <View style={styles.disc}>
            <Icon name="crown" color={GRADIENTS.gold.foreground} />
          </View>
          <Column isFlexible>
            <Text variant="bodyStrong" color={foreground}>
              {t('account.vip.name')}
            </Text>
            <Text variant="caption" color={foreground}>
              {t(`account.vip.summary.${status}`)}
            </Text>
          </Column>
          <Icon name="chevron-right" color={foreground} />
        </Row>
      </GradientView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  content: { padding: SPACING.lg },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: GRADIENTS.gold.stops[1],
  },
});
