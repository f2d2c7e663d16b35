import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  StackScreen,
  TendrilMark,
  Text,
  type IconName,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/appServices';
import { GRADIENTS, RADII, SPACING } from '@/theme';

function StatementCard({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <Card>
      <Row>
        <IconTile name={icon} />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
        </Column>
      </Row>
      <Text tone="neutral">{text}</Text>
    </Card>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { appInfo, GradientView } = useServices();
  return (
    <StackScreen title={t('me.about.title')}>
      <Column gap="xs" style={styles.identity}>
        <GradientView colors={GRADIENTS.brand.stops} style={styles.appIcon}>
          <TendrilMark size={60} color={GRADIENTS.brand.foreground} />
        </GradientView>
        <Text variant="heading">{t('common.appName')}</Text>
        <Text selectable variant="caption" tone="neutral">
          {t('me.about.versionWithBuild', { ...appInfo })}
        </Text>
      </Column>
      <StatementCard
        icon="hospital-box-outline"
        title={t('me.about.safetyTitle')}
        text={t('me.about.safety')}
      />
      <StatementCard
        icon="shield-check-outline"
        title={t('me.about.privacyTitle')}
        text={t('me.about.privacy')}
      />
      <ListCard>
        <ListRow
          title={t('account.legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title={t('account.legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </ListCard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
  appIcon: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.card,
  },
});
