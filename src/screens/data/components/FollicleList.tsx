import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, Footnote, SCREEN_CONTENT_STYLE } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import { useFollicleScans } from '@/hooks/queries/useResults';

import { FollicleChartCard } from './FollicleChartCard';
import { FollicleScanCard } from './FollicleScanCard';
import { ListQueryState } from './ListQueryState';

const INITIAL_CARD_COUNT = 2;

export function FollicleList({ cycle }: { cycle: CycleDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListQueryState
      query={useFollicleScans(cycle.id)}
      emptyState={
        <EmptyState
          icon="chart-bubble"
          title={t('result.follicles.empty.title')}
          message={t('result.follicles.empty.message')}
          action={{
            label: t('result.add.follicles'),
            onPress: () => navigation.navigate('EditFollicleScan', { cycleId: cycle.id }),
          }}
        />
      }
    >
      {(scans) => (
        <FlatList
          data={[...scans].reverse()}
          initialNumToRender={INITIAL_CARD_COUNT}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          ListHeaderComponent={<FollicleChartCard scans={scans} />}
          renderItem={({ item }) => <FollicleScanCard cycle={cycle} scan={item} />}
          ListFooterComponent={<Footnote icon="information-outline" text={t('result.footnote')} />}
        />
      )}
    </ListQueryState>
  );
}
