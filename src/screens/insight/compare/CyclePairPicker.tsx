import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, OptionCard, Row, Sheet, Text, Touchable } from '@/components/ui';
import type { Cycle } from '@/domain/cycle/types';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, RADII, SPACING } from '@/theme';

import { SeriesKey } from './SeriesKey';
import { useCycleName } from './useCycleName';

/** The picker stays above the scrolling content, so it must leave room for that. */
const MAX_FONT_SCALE = 1.4;

export type CyclePair = readonly [Cycle, Cycle];

interface CyclePairPickerProps {
  cycles: readonly Cycle[];
  pair: CyclePair;
  onChange(pair: CyclePair): void;
}

/** Choosing the cycle that is on the other side swaps the two. */
function replaceCycle([first, second]: CyclePair, index: number, cycle: Cycle): CyclePair {
  return index === 0
    ? [cycle, cycle.id === second.id ? first : second]
    : [cycle.id === first.id ? second : first, cycle];
}

/** Chooses the two cycles, and heads the two columns and the charts' lines. */
export function CyclePairPicker({ cycles, pair, onChange }: CyclePairPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const getCycleName = useCycleName();
  const styles = useStyles();
  const [sheet, setSheet] = useState({ isVisible: false, index: 0 });
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });
  return (
    <>
      <View style={styles.buttons}>
        {pair.map((cycle, index) => (
          <Touchable
            key={index}
            aria-label={t('insight.compare.cycleButton', { cycle: getCycleName(cycle) })}
            onPress={() => setSheet({ isVisible: true, index })}
            style={styles.button}
          >
            <Row style={styles.keyRow}>
              <SeriesKey index={index} />
              <Icon name="chevron-down" size={20} />
            </Row>
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`cycle.protocols.${cycle.protocol}`)}
            </Text>
            <Text variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDate(cycle.startDate, 'withYear')}
            </Text>
          </Touchable>
        ))}
      </View>
      <Sheet isVisible={sheet.isVisible} title={t('insight.compare.choose')} onClose={closeSheet}>
        <Column role="radiogroup" gap="sm">
          {cycles.map((cycle) => (
            <OptionCard
              key={cycle.id}
              title={t(`cycle.protocols.${cycle.protocol}`)}
              subtitle={formatDate(cycle.startDate, 'withYear')}
              isSelected={cycle.id === pair[sheet.index]?.id}
              onPress={() => {
                onChange(replaceCycle(pair, sheet.index, cycle));
                closeSheet();
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  button: {
    flex: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  keyRow: { justifyContent: 'space-between' },
}));
