import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { MOODS, type Mood } from '@/domain/mood/types';
import { createStyles, RADII, SPACING } from '@/theme';

import { MoodFace } from './MoodFace';
import { getMoodName } from './moodLabels';

interface MoodPickerProps {
  question: string;
  value: Mood | null;
  onChange(mood: Mood): void;
}

export function MoodPicker({ question, value, onChange }: MoodPickerProps) {
  const styles = useStyles();
  return (
    <>
      <Text role="heading" variant="subheading">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {MOODS.map((mood) => (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={mood === value}
            onPress={() => onChange(mood)}
            style={styles.option}
          >
            <View style={[styles.ring, mood === value && styles.selectedRing]}>
              <MoodFace mood={mood} size={48} />
            </View>
            <Text
              variant={mood === value ? 'captionStrong' : 'caption'}
              tone={mood === value ? 'brand' : 'neutral'}
              maxFontSizeMultiplier={1.5}
            >
              {getMoodName(mood)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  option: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2.5, borderRadius: RADII.pill, borderColor: colors.card },
  selectedRing: { borderColor: colors.brand },
}));
