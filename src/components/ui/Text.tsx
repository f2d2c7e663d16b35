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

const MAX_HEADING_GROWTH = 14;

/** Headings grow by a fixed amount, so they keep their order of size and do not fill the screen. */
function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_VARIANTS[variant];
  return fontSize > TEXT_VARIANTS.body.fontSize ? 1 + MAX_HEADING_GROWTH / fontSize : 2;
}

export function Text({ variant = 'body', tone, color, isCentered, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const textColor = color ?? (tone ? tones[tone].foreground : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_VARIANTS[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
