export { GRADIENTS, type Tone } from './colors';
export { MIN_TOUCH_SIZE, RADII, SPACING, TEXT_VARIANTS, type TextVariant } from './scales';
export { createStyles, THEME_MODE_SETTING, ThemeProvider, useTheme } from './ThemeProvider';
