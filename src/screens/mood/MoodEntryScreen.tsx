import { QueryScreen } from '@/components/ui';
import { useMoodEntry } from '@/hooks/queries/useMoodEntries';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { MoodEntryForm } from './components/MoodEntryForm';

export function MoodEntryScreen({ route }: ScreenProps<'MoodEntry'>) {
  const { formatDate } = useFormatter();
  const { date } = route.params;
  const title = formatDate(date, 'long');
  return (
    <QueryScreen query={useMoodEntry(date)} title={title}>
      {(entry) => <MoodEntryForm title={title} date={date} storedEntry={entry} />}
    </QueryScreen>
  );
}
