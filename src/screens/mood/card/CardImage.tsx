import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { CardStyle, Milestone } from '@/domain/milestone/types';
import { useServices } from '@/services/appServices';

import { CardArtwork } from './CardArtwork';
import { CARD_DESIGNS, CARD_HEIGHT, CARD_WIDTH } from './cardDesigns';

/** A longer message is set smaller, so that the longest one fits every design. */
const SHORT_MESSAGE_LENGTH = 40;

function createCardStyles(cardStyle: CardStyle, messageLength: number, scale: number) {
  const design = CARD_DESIGNS[cardStyle];
  const { textBox, titleSize, textAlign, textColor: color } = design;
  const messageSize = messageLength > SHORT_MESSAGE_LENGTH ? 14 : 17;
  const createFont = (size: number, lineHeightRatio: number) => ({
    color,
    textAlign,
    fontSize: size * scale,
    lineHeight: size * lineHeightRatio * scale,
  });
  return StyleSheet.create({
    card: { width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale },
    textBox: {
      height: textBox.height * scale,
      justifyContent: design.justifyContent,
      gap: 8 * scale,
      marginTop: textBox.top * scale,
      marginHorizontal: textBox.inset * scale,
    },
    day: {
      ...createFont(12, 1.4),
      fontWeight: '600',
      letterSpacing: 2 * scale,
      textTransform: 'uppercase',
    },
    title: { ...createFont(titleSize, 1.15), ...design.titleFont },
    message: createFont(messageSize, 1.35),
  });
}

interface CardImageProps {
  milestone: Pick<Milestone, 'kind' | 'cycleDay'>;
  message: string;
  cardStyle: CardStyle;
  scale: number;
}

/** The shared image. It ignores the theme and the phone's text size. */
export function CardImage({ milestone, message, cardStyle, scale }: CardImageProps) {
  const { t } = useTranslation();
  const { GradientView } = useServices();
  const styles = createCardStyles(cardStyle, message.length, scale);
  return (
    <GradientView colors={CARD_DESIGNS[cardStyle].gradient} style={styles.card}>
      <CardArtwork cardStyle={cardStyle} />
      <View accessible style={styles.textBox}>
        <Text allowFontScaling={false} style={styles.day}>
          {t('mood.card.cycleDay', { day: milestone.cycleDay })}
        </Text>
        <Text allowFontScaling={false} style={styles.title}>
          {t(`mood.milestones.kinds.${milestone.kind}`)}
        </Text>
        {message !== '' && (
          <Text allowFontScaling={false} style={styles.message}>
            {message}
          </Text>
        )}
      </View>
    </GradientView>
  );
}
