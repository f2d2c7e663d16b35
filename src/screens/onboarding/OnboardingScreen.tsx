import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, Column, ListRow, SCREEN_CONTENT_STYLE, TendrilMark, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/appServices';
import { createStyles, GRADIENTS, RADII, SPACING } from '@/theme';

const MAX_MARK_SIZE = 128;
const BENEFITS = [
  { key: 'stages', icon: 'timeline-check-outline' },
  { key: 'doses', icon: 'bell-ring-outline' },
  { key: 'privacy', icon: 'shield-lock-outline' },
] as const;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { GradientView } = useServices();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const { stops, foreground } = GRADIENTS.brand;
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}>
        <GradientView colors={stops} style={styles.hero}>
          <TendrilMark size={Math.min(MAX_MARK_SIZE, height / 7)} color={foreground} />
          <Text role="heading" variant="display" color={foreground} isCentered>
            {t('onboarding.welcome.title')}
          </Text>
          <Text color={foreground} isCentered>
            {t('onboarding.welcome.message')}
          </Text>
        </GradientView>
        <Column style={styles.benefits}>
          {BENEFITS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`onboarding.welcome.${key}.title`)}
              subtitle={t(`onboarding.welcome.${key}.message`)}
            />
          ))}
        </Column>
        <Column gap="xs">
          <Button
            label={t('onboarding.welcome.start')}
            onPress={() => navigation.navigate('OnboardingProfile')}
          />
          <Button
            variant="text"
            label={t('onboarding.welcome.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.hero,
  },
  benefits: { paddingHorizontal: SPACING.xs },
}));
