import type { Mood } from '@/domain/mood/types';
import { i18n } from '@/i18n';

const MOOD_KEYS = { 1: 'awful', 2: 'low', 3: 'okay', 4: 'good', 5: 'great' } as const;

export function getMoodName(mood: Mood): string {
  return i18n.t(`mood.levels.${MOOD_KEYS[mood]}`);
}
