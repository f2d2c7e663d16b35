import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useResultText } from '@/components/result/useResultText';
import { ChipSelect, Column, EmptyState, Footnote, SCREEN_CONTENT_STYLE } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import { buildHormoneSeries, type HormoneSeries } from '@/domain/result/series';
import type { HormoneResult } from '@/domain/result/types';
import { useHormoneResults } from '@/hooks/queries/useResults';
import { useDataViewStore } from '@/store/dataViewStore';
import { SPACING } from '@/theme';

import { joinDetails } from '../useVisitText';
import { HormoneChartCard } from './HormoneChartCard';
import { HormoneResultRow } from './HormoneResultRow';
import { ListQueryState } from './ListQueryState';

const INITIAL_ROW_COUNT = 6;

function SeriesList({ cycle, results }: { cycle: CycleDetail; results: HormoneResult[] }) {
  const { t } = useTranslation();
  const { getTestName } = useResultText();
  const seriesKey = useDataViewStore((state) => state.seriesKey);
  const allSeries = useMemo(() => buildHormoneSeries(results), [results]);
  const series = allSeries.find(({ key }) => key === seriesKey) ?? allSeries[0];
  if (!series) {
    return null;
  }

  function getChipLabel(item: HormoneSeries): string {
    const name = getTestName(item, 'short');
    const isNameShared = allSeries.some(
      (other) => other !== item && getTestName(other, 'short').toLowerCase() === name.toLowerCase(),
    );
    return joinDetails(name, isNameShared && item.unit);
  }

  return (
    <FlatList
      data={series.points.map(({ result }) => result).reverse()}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <ChipSelect
            options={allSeries.map((item) => ({ value: item.key, label: getChipLabel(item) }))}
            value={series.key}
            onChange={(key) => useDataViewStore.setState({ seriesKey: key })}
          />
          <HormoneChartCard series={series} />
        </Column>
      }
      renderItem={({ item, index }) => (
        <HormoneResultRow
          cycle={cycle}
          result={item}
          isFirst={index === 0}
          isLast={index === series.points.length - 1}
        />
      )}
      ListFooterComponent={<Footnote icon="information-outline" text={t('result.footnote')} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

export function HormoneList({ cycle, onAdd }: { cycle: CycleDetail; onAdd(): void }) {
  const { t } = useTranslation();
  return (
    <ListQueryState
      query={useHormoneResults(cycle.id)}
      emptyState={
        <EmptyState
          icon="chart-timeline-variant"
          title={t('result.hormones.empty.title')}
          message={t('result.hormones.empty.message')}
          action={{ label: t('result.add.title'), onPress: onAdd }}
        />
      }
    >
      {(results) => <SeriesList cycle={cycle} results={results} />}
    </ListQueryState>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
});
