import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { isCardStyleLocked } from '@/domain/milestone/card';
import { CARD_STYLES, type CardStyle } from '@/domain/milestone/types';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import { useServices } from '@/services/appServices';
import { createStyles, GRADIENTS, RADII } from '@/theme';

import { CardArtwork } from './CardArtwork';
import { CARD_DESIGNS, CARD_HEIGHT, CARD_WIDTH } from './cardDesigns';

interface StylePickerProps {
  value: CardStyle;
  onChange(cardStyle: CardStyle): void;
}

export function StylePicker({ value, onChange }: StylePickerProps) {
  const { t } = useTranslation();
  const { GradientView } = useServices();
  const { isVip } = useEntitlement();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('mood.card.style')} style={styles.options}>
      {CARD_STYLES.map((cardStyle) => {
        const name = t(`mood.card.styles.${cardStyle}`);
        const isLocked = isCardStyleLocked(cardStyle, isVip);
        return (
          <Touchable
            key={cardStyle}
            role="radio"
            aria-label={isLocked ? t('mood.card.lockedStyle', { style: name }) : name}
            aria-checked={cardStyle === value}
            onPress={() => onChange(cardStyle)}
            style={[styles.option, cardStyle === value && styles.selectedOption]}
          >
            <View style={styles.thumbnail}>
              <GradientView colors={CARD_DESIGNS[cardStyle].gradient} style={styles.gradient}>
                <CardArtwork cardStyle={cardStyle} />
              </GradientView>
            </View>
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="crown" size={13} color={GRADIENTS.gold.foreground} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: 'row', marginHorizontal: -4 },
  option: {
    flex: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.control + 2,
    borderColor: colors.page,
  },
  selectedOption: { borderColor: colors.brand },
  thumbnail: { overflow: 'hidden', borderRadius: RADII.control - 2 },
  gradient: { aspectRatio: CARD_WIDTH / CARD_HEIGHT },
  lock: {
    position: 'absolute',
    top: -3,
    right: -1,
    padding: 3,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.page,
    backgroundColor: GRADIENTS.gold.stops[1],
  },
}));
