import type { Mood } from '@/domain/mood/types';

type MoodColors = Record<Mood, { foreground: string; background: string }>;

export const LIGHT_MOOD_COLORS: MoodColors = {
  1: { foreground: '#8B4789', background: '#F3E6F3' },
  2: { foreground: '#9E4419', background: '#FBE6DA' },
  3: { foreground: '#7D5D12', background: '#F6EDD5' },
  4: { foreground: '#146157', background: '#DCF2EE' },
  5: { foreground: '#256341', background: '#D9EDD3' },
};

export const DARK_MOOD_COLORS: MoodColors = {
  1: { foreground: '#D29BD0', background: '#382639' },
  2: { foreground: '#E8986C', background: '#3D281D' },
  3: { foreground: '#D9B15C', background: '#372F1A' },
  4: { foreground: '#4FC4B5', background: '#153532' },
  5: { foreground: '#7CCB83', background: '#1E3722' },
};
