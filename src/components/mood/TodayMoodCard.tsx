import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';
import { useMoodEntry, useSaveMoodEntry } from '@/hooks/queries/useMoodEntries';
import { useToday } from '@/hooks/useClock';

import { MoodDetails } from './MoodDetails';
import { MoodPicker } from './MoodPicker';

/** One press on a face saves today's mood, and keeps the entry's tags and note. */
export function TodayMoodCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const entry = useMoodEntry(today).data;
  const saveEntry = useSaveMoodEntry();
  const hasDetails = entry && (entry.tags.length > 0 || entry.note !== null);
  return (
    <Card>
      <MoodPicker
        question={t('mood.question')}
        value={saveEntry.isPending ? saveEntry.variables.mood : (entry?.mood ?? null)}
        onChange={(mood) => saveEntry.mutate({ date: today, mood })}
      />
      {entry && (
        <>
          <MoodDetails entry={entry} maxLineCount={3} />
          <Button
            variant="tinted"
            icon="pencil-outline"
            label={t(hasDetails ? 'mood.today.edit' : 'mood.today.addDetails')}
            onPress={() => navigation.navigate('MoodEntry', { date: today })}
          />
        </>
      )}
    </Card>
  );
}
