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

export function Text({ variant = 'body', tone, color, isCentered, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const textColor = color ?? (tone ? tones[tone].foreground : colors.text);
  // Large variants scale less, so that a heading does not fill the screen at 200% text size.
  const maxScale = TEXT_VARIANTS[variant].fontSize > 24 ? 1.4 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[TEXT_VARIANTS[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
