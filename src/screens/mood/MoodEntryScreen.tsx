import { QueryState, StackScreen } from '@/components/ui';
import { useMoodEntry } from '@/hooks/queries/useMoodEntries';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { MoodEntryForm } from './components/MoodEntryForm';

export function MoodEntryScreen({ route }: ScreenProps<'MoodEntry'>) {
  const { formatDate } = useFormatter();
  const { date } = route.params;
  const query = useMoodEntry(date);
  const title = formatDate(date, 'long');
  return query.data === undefined ? (
    <StackScreen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </StackScreen>
  ) : (
    <MoodEntryForm title={title} date={date} storedEntry={query.data} />
  );
}
