import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import type { Mood } from '@/domain/mood/types';
import { RADII, useTheme } from '@/theme';
import { DARK_MOOD_COLORS, LIGHT_MOOD_COLORS } from '@/theme/moodColors';

const MOOD_ICONS: Record<Mood, IconName> = {
  1: 'emoticon-cry-outline',
  2: 'emoticon-sad-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};

export function useMoodColors() {
  return useTheme().isDark ? DARK_MOOD_COLORS : LIGHT_MOOD_COLORS;
}

/** Decorative: the surrounding control or text names the mood. */
export function MoodFace({ mood, size }: { mood: Mood; size: number }) {
  const { foreground, background } = useMoodColors()[mood];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={MOOD_ICONS[mood]} size={Math.round(size * 0.72)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
