import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TendrilMark } from '@/components/ui';
import { createStyles, useTheme } from '@/theme';

/** Matches the native launch screen. */
export function LaunchView() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="img" aria-label={t('common.appName')} style={styles.page}>
      <TendrilMark size={120} color={colors.brand} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
