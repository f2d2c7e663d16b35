import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_VARIANTS, useTheme, type TextVariant, type Tone } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `neutral` is secondary text. Without a tone, the main text colour is used. */
  tone?: Tone;
  /** For text on a gradient or a solid fill. */
  color?: string;
  isCentered?: boolean;
}

/** Headings scale less than body text, so they keep their order of size and do not fill the screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.4,
  display: 1.4,
  title: 1.4,
  heading: 1.65,
  subheading: 1.8,
};

/** On a 360 dp phone: centred text spans a sheet, and other text can have a control beside it. */
const CENTERED_LINE_WIDTH = 320;
const ROW_LINE_WIDTH = 250;
const LETTER_WIDTH_EM = 0.56;
const LONG_WORD_PATTERN = /[a-z]{14,}/gi;

/** Lowers the variant's limit until a long word, such as a drug's name, fits on one line. */
function getMaxFontScale(variant: TextVariant, content: ReactNode, lineWidth: number): number {
  const longWords = (typeof content === 'string' && content.match(LONG_WORD_PATTERN)) || [];
  const letterWidth = TEXT_VARIANTS[variant].fontSize * LETTER_WIDTH_EM;
  const fittingScales = longWords.map(({ length }) => lineWidth / (length * letterWidth));
  return Math.max(1, Math.min(MAX_FONT_SCALES[variant] ?? 2, ...fittingScales));
}

export function Text({ variant = 'body', tone, color, isCentered, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const textColor = color ?? (tone ? tones[tone].foreground : colors.text);
  const lineWidth = isCentered ? CENTERED_LINE_WIDTH : ROW_LINE_WIDTH;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant, props.children, lineWidth)}
      style={[TEXT_VARIANTS[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
