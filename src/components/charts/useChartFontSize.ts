import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/theme';

/** Above this, the value labels would take a third of a small phone's chart. */
const MAX_FONT_SCALE = 1.6;

/** The size of a chart's labels. SVG text does not follow the phone's text size by itself. */
export function useChartFontSize(): number {
  return TEXT_VARIANTS.label.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
