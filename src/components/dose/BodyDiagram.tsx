import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, Row, SegmentedControl, Text, Touchable } from '@/components/ui';
import { INJECTION_SITES, type InjectionSite } from '@/domain/medication/types';
import { createStyles, MIN_TOUCH_SIZE, RADII, useTheme } from '@/theme';

import { BODY_HEIGHT, BODY_WIDTH, BodyOutline, type BodySide } from './BodyOutline';

const BODY_SIDES = ['front', 'back'] as const;

/** The centre of each site on the outline. */
const SITE_POSITIONS: Record<InjectionSite, { side: BodySide; x: number; y: number }> = {
  left_upper_belly: { side: 'front', x: 108, y: 62 },
  right_upper_belly: { side: 'front', x: 172, y: 62 },
  left_lower_belly: { side: 'front', x: 104, y: 116 },
  right_lower_belly: { side: 'front', x: 176, y: 116 },
  left_thigh: { side: 'front', x: 88, y: 226 },
  right_thigh: { side: 'front', x: 192, y: 226 },
  left_buttock: { side: 'back', x: 88, y: 148 },
  right_buttock: { side: 'back', x: 192, y: 148 },
};

interface BodyDiagramProps {
  selectedSite: InjectionSite | null;
  lastSite: InjectionSite | null;
  onSelect(site: InjectionSite): void;
}

export function BodyDiagram({ selectedSite, lastSite, onSelect }: BodyDiagramProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const initialSite = selectedSite ?? lastSite;
  const [side, setSide] = useState(initialSite ? SITE_POSITIONS[initialSite].side : 'front');

  function renderSite(site: InjectionSite) {
    const { x, y } = SITE_POSITIONS[site];
    const position = { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 };
    const name = t(`dose.site.names.${site}`);
    const isSelected = site === selectedSite;
    const isLast = site === lastSite;
    return (
      <Touchable
        key={site}
        role="radio"
        aria-checked={isSelected}
        aria-label={isLast ? t('dose.site.lastUsed', { site: name }) : name}
        onPress={() => onSelect(site)}
        style={[styles.target, position]}
      >
        <View style={[styles.site, isLast && styles.lastSite, isSelected && styles.selectedSite]}>
          {isSelected ? (
            <Icon name="check" size={20} color={colors.onBrand} />
          ) : (
            <Icon
              name={isLast ? 'history' : 'plus'}
              size={20}
              tone={isLast ? 'warning' : 'brand'}
            />
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <SegmentedControl<BodySide>
        options={BODY_SIDES.map((value) => ({ value, label: t(`dose.site.${value}`) }))}
        value={side}
        onChange={setSide}
      />
      <Row style={styles.sideLabels}>
        <Text variant="label" tone="neutral">
          {t('dose.site.left')}
        </Text>
        <Text variant="label" tone="neutral">
          {t('dose.site.right')}
        </Text>
      </Row>
      <View role="radiogroup" aria-label={t('dose.site.title')} style={styles.figure}>
        <BodyOutline side={side} />
        {INJECTION_SITES.filter((site) => SITE_POSITIONS[site].side === side).map(renderSite)}
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  figure: { width: BODY_WIDTH, height: BODY_HEIGHT, alignSelf: 'center' },
  sideLabels: { width: BODY_WIDTH, alignSelf: 'center', justifyContent: 'space-between' },
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  site: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
  lastSite: { borderColor: tones.warning.foreground, backgroundColor: tones.warning.background },
  selectedSite: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
