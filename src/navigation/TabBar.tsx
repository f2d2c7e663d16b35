import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { refreshTab } from '@/hooks/queries/queryScopes';
import { createStyles, RADII, SPACING } from '@/theme';

const TABS = [
  { name: 'Today', labelKey: 'common.tabs.today', icon: 'white-balance-sunny' },
  { name: 'Cycle', labelKey: 'common.tabs.cycle', icon: 'timeline-check-outline' },
  { name: 'Meds', labelKey: 'common.tabs.meds', icon: 'pill' },
  { name: 'Data', labelKey: 'common.tabs.data', icon: 'chart-line' },
  { name: 'Me', labelKey: 'common.tabs.me', icon: 'account-circle-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isActive = state.routeNames[state.index] === name;
        const tone = isActive ? 'brand' : 'neutral';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            // The reads start while the finger is still down, so the tab rarely waits for them.
            onPressIn={() => refreshTab(queryClient, name)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={icon} tone={tone} />
            </View>
            <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4} numberOfLines={1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  activeIndicator: { backgroundColor: tones.brand.background },
}));
