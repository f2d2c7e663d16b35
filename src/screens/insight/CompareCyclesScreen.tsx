import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  QueryScreen,
  SCREEN_CONTENT_STYLE,
  StackScreen,
} from '@/components/ui';
import type { Cycle } from '@/domain/cycle/types';
import { findDefaultCounterpart } from '@/domain/insight/comparison';
import { useCycleReportPair } from '@/hooks/queries/useCycleReports';
import { useCycles } from '@/hooks/queries/useCycles';
import { useSelectedCycleStore } from '@/store/selectedCycleStore';

import { ComparisonContent } from './compare/ComparisonContent';
import { CyclePairPicker, type CyclePair } from './compare/CyclePairPicker';

function PairComparison({ cycles, initialPair }: { cycles: Cycle[]; initialPair: CyclePair }) {
  const { t } = useTranslation();
  const [pair, setPair] = useState(initialPair);
  const query = useCycleReportPair(pair[0].id, pair[1].id);
  return (
    <StackScreen title={t('insight.compare.title')} isScrollable={false}>
      <CyclePairPicker cycles={cycles} pair={pair} onChange={setPair} />
      {query.isSuccess ? (
        <ComparisonContent reports={query.data} />
      ) : (
        <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
          {query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}
        </ScrollView>
      )}
    </StackScreen>
  );
}

export function CompareCyclesScreen() {
  const { t } = useTranslation();
  const selectedId = useSelectedCycleStore((state) => state.cycleId);
  const title = t('insight.compare.title');
  return (
    <QueryScreen query={useCycles()} title={title}>
      {(cycles) => {
        const cycle = cycles.find(({ id }) => id === selectedId) ?? cycles[0];
        const counterpart = cycle && findDefaultCounterpart(cycles, cycle);
        return cycle && counterpart ? (
          <PairComparison cycles={cycles} initialPair={[cycle, counterpart]} />
        ) : (
          <StackScreen title={title}>
            <EmptyState
              icon="compare-horizontal"
              title={t('insight.compare.emptyTitle')}
              message={t('insight.compare.emptyMessage')}
            />
          </StackScreen>
        );
      }}
    </QueryScreen>
  );
}
