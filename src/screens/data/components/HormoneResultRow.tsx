import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useResultText } from '@/components/result/useResultText';
import { Divider, ValueRow } from '@/components/ui';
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
      <ValueRow
        title={formatVisitDate(result.sampledOn, result.sampledTime)}
        subtitle={subtitle || undefined}
        onPress={() =>
          navigation.navigate('EditBloodDraw', { cycleId: cycle.id, resultId: result.id })
        }
        value={formatQuantity(result)}
        valueDetail={alternate ? formatConvertedQuantity({ ...result, ...alternate }) : undefined}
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
}));
