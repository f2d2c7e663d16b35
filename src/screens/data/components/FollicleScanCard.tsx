import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useResultText } from '@/components/result/useResultText';
import { Card, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import {
  countFollicles,
  countSideFollicles,
  getSizeBand,
  SIDES,
  type Side,
} from '@/domain/result/follicles';
import type { FollicleScan } from '@/domain/result/types';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, RADII, SPACING } from '@/theme';
import { useSizeBandColors } from '@/theme/sizeBandColors';

import { joinDetails, useVisitText } from '../useVisitText';

const MIN_BUBBLE_DIAMETER = 24;
const MAX_BUBBLE_DIAMETER = 41;
const BUBBLE_DIAMETER_PER_MM = 2.2;

function FollicleBubble({ sizeMm }: { sizeMm: number }) {
  const { formatNumber } = useFormatter();
  const { foreground, background } = useSizeBandColors()[getSizeBand(sizeMm)];
  const styles = useStyles();
  const diameter = Math.min(
    Math.max(sizeMm * BUBBLE_DIAMETER_PER_MM, MIN_BUBBLE_DIAMETER),
    MAX_BUBBLE_DIAMETER,
  );
  const bubbleStyle = { minWidth: diameter, minHeight: diameter, backgroundColor: background };
  return (
    <View style={[styles.bubble, bubbleStyle]}>
      <Text variant="label" color={foreground}>
        {formatNumber(sizeMm)}
      </Text>
    </View>
  );
}

function OvaryPanel({ scan, side }: { scan: FollicleScan; side: Side }) {
  const { t } = useTranslation();
  const { foreground, background } = useSizeBandColors().under10;
  const styles = useStyles();
  const sizesMm = [...scan[`${side}SizesMm`]].sort((first, second) => second - first);
  const smallCount = scan[`${side}SmallCount`];
  return (
    <Column gap="sm" isFlexible style={styles.panel}>
      <Text variant="captionStrong">
        {joinDetails(t(`result.follicles.side.${side}`), String(countSideFollicles(scan, side)))}
      </Text>
      <Row gap="xs" style={styles.bubbles}>
        {sizesMm.map((sizeMm, index) => (
          <FollicleBubble key={index} sizeMm={sizeMm} />
        ))}
        {smallCount > 0 && (
          <View style={[styles.bubble, styles.smallCount, { backgroundColor: background }]}>
            <Text variant="label" color={foreground}>
              {t('result.follicles.smallCount', { count: smallCount })}
            </Text>
          </View>
        )}
      </Row>
    </Column>
  );
}

export function FollicleScanCard({ cycle, scan }: { cycle: CycleDetail; scan: FollicleScan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMillimetres } = useResultText();
  const { formatVisitDate, formatVisitDay } = useVisitText();
  const styles = useStyles();
  const count = countFollicles(scan);
  const subtitle = joinDetails(
    formatVisitDay(cycle, scan.scannedOn),
    scan.endometriumMm !== null &&
      t('result.follicles.lining', { size: formatMillimetres(scan.endometriumMm) }),
  );
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('EditFollicleScan', { cycleId: cycle.id, scanId: scan.id })
      }
    >
      <Card>
        <Row>
          <Column isFlexible>
            <Text variant="bodyStrong">
              {joinDetails(
                formatVisitDate(scan.scannedOn),
                count > 0 && t('result.follicles.count', { count }),
              )}
            </Text>
            {subtitle !== '' && (
              <Text variant="caption" tone="neutral">
                {subtitle}
              </Text>
            )}
          </Column>
          <Icon name="chevron-right" />
        </Row>
        {count > 0 && (
          <Row gap="sm" style={styles.panels}>
            {SIDES.map((side) => (
              <OvaryPanel key={side} scan={scan} side={side} />
            ))}
          </Row>
        )}
        {scan.note !== null && <Text variant="caption">{scan.note}</Text>}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panels: { alignItems: 'stretch' },
  panel: { padding: SPACING.md, borderRadius: RADII.button, backgroundColor: colors.page },
  bubbles: { flexWrap: 'wrap' },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.pill,
  },
  smallCount: { minHeight: MIN_BUBBLE_DIAMETER, paddingHorizontal: SPACING.sm },
}));
