import type { SizeBand } from '@/domain/result/follicles';

import { useTheme } from './ThemeProvider';

/** `foreground` is readable on `background`. */
type SizeBandColors = Record<SizeBand, { foreground: string; background: string }>;

export const LIGHT_BAND_COLORS: SizeBandColors = {
  under10: { foreground: '#07303A', background: '#BFE1E5' },
  from10: { foreground: '#07303A', background: '#6CB6C4' },
  from14: { foreground: '#FFFFFF', background: '#0E5F72' },
  from18: { foreground: '#FFFFFF', background: '#7550B0' },
};

export const DARK_BAND_COLORS: SizeBandColors = {
  under10: { foreground: '#E6E8EA', background: '#1F5360' },
  from10: { foreground: '#04181D', background: '#4597A8' },
  from14: { foreground: '#07303A', background: '#A9DADF' },
  from18: { foreground: '#241437', background: '#BF9EE8' },
};

export function useSizeBandColors(): SizeBandColors {
  return useTheme().isDark ? DARK_BAND_COLORS : LIGHT_BAND_COLORS;
}
