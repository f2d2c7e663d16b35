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

export function Text({ variant = 'body', tone, color, isCentered, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const textColor = color ?? (tone ? tones[tone].foreground : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_VARIANTS[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
