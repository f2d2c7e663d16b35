import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoCycleState } from '@/components/cycle/NoCycleState';
import { Button, EmptyState, QueryState } from '@/components/ui';
import { useCycles } from '@/hooks/queries/useCycles';

export function NoActiveCycleState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryState query={useCycles()}>
      {(cycles) => (
        <>
          {cycles.length === 0 ? (
            <NoCycleState />
          ) : (
            <EmptyState
              title={t('today.noActiveCycle.title')}
              message={t('today.noActiveCycle.message')}
              action={{
                label: t('cycle.empty.start'),
                onPress: () => navigation.navigate('NewCycle'),
              }}
            />
          )}
          <Button
            variant="text"
            icon="emoticon-outline"
            label={t('today.noActiveCycle.mood')}
            onPress={() => navigation.navigate('Mood')}
          />
        </>
      )}
    </QueryState>
  );
}
