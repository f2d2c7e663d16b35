import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useResultText } from '@/components/result/useResultText';
import { Column, Divider, ListRow, Text } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import type { HormoneResult } from '@/domain/result/types';
import { getAlternateQuantity } from '@/domain/result/units';
import { createStyles, RADII, SPACING } from '@/theme';

import { joinDetails, useVisitText } from '../useVisitText';

interface HormoneResultRowProps {
  cycle: CycleDetail;
  result: HormoneResult;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list whose rows together look like a card. */
export function HormoneResultRow({ cycle, result, isFirst, isLast }: HormoneResultRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity, formatConvertedQuantity } = useResultText();
  const { formatVisitDate, formatVisitDay } = useVisitText();
  const styles = useStyles();
  const alternate = getAlternateQuantity(result);
  const subtitle = joinDetails(
    formatVisitDay(cycle, result.sampledOn),
    result.source === 'ocr' && t('result.hormones.fromPhoto'),
  );
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      <ListRow
        title={formatVisitDate(result.sampledOn, result.sampledTime)}
        subtitle={subtitle || undefined}
        onPress={() =>
          navigation.navigate('EditBloodDraw', { cycleId: cycle.id, resultId: result.id })
        }
        trailing={
          <Column style={styles.values}>
            <Text variant="bodyStrong" style={styles.value}>
              {formatQuantity(result)}
            </Text>
            {alternate && (
              <Text variant="caption" tone="neutral" style={styles.value}>
                {formatConvertedQuantity({ ...result, ...alternate })}
              </Text>
            )}
          </Column>
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  values: { maxWidth: '50%' },
  value: { textAlign: 'right' },
}));
