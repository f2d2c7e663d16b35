import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { MoodDetails } from '@/components/mood/MoodDetails';
import { MoodFace } from '@/components/mood/MoodFace';
import { getMoodName } from '@/components/mood/moodLabels';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  QueryState,
  Row,
  SCREEN_CONTENT_STYLE,
  StackScreen,
  Text,
  Touchable,
} from '@/components/ui';
import { getMonthEnd } from '@/domain/mood/calendar';
import type { MoodEntry } from '@/domain/mood/types';
import { useMoodEntries } from '@/hooks/queries/useMoodEntries';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

function EntryCard({ entry, onPress }: { entry: MoodEntry; onPress(): void }) {
  const { formatDate } = useFormatter();
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row>
          <MoodFace mood={entry.mood} size={40} />
          <Column isFlexible>
            <Text variant="bodyStrong">{getMoodName(entry.mood)}</Text>
            <Text variant="caption" tone="neutral">
              {formatDate(entry.date, 'long')}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
        <MoodDetails entry={entry} />
      </Card>
    </Touchable>
  );
}

export function MoodMonthScreen({ navigation, route }: ScreenProps<'MoodMonth'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { monthStart } = route.params;
  const query = useMoodEntries(monthStart, getMonthEnd(monthStart));
  return (
    <StackScreen title={formatDate(monthStart, 'month')} isScrollable={!query.isSuccess}>
      <QueryState query={query}>
        {(entries) => (
          <FlatList
            data={[...entries].reverse()}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
            renderItem={({ item }) => (
              <EntryCard
                entry={item}
                onPress={() => navigation.navigate('MoodEntry', { date: item.date })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                title={t('mood.month.emptyTitle')}
                message={t('mood.month.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
