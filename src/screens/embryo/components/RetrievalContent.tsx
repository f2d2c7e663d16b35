import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Text } from '@/components/ui';
import { listReportedCounts } from '@/domain/embryo/eggCounts';
import type { EmbryoOverview } from '@/hooks/queries/useEmbryos';

import { EggFunnel } from './EggFunnel';
import { EmbryoList } from './EmbryoList';

export function RetrievalContent({ cycle, counts, cycleEmbryos }: EmbryoOverview) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cycleId = cycle.id;
  const reportedCounts = listReportedCounts(counts);
  const hasCounts = reportedCounts.length > 0;
  // No blastocyst is no loss when embryos were transferred or frozen at an earlier day.
  const hasNoEmbryo =
    reportedCounts.some(({ count }) => count === 0) &&
    cycleEmbryos.every(({ status }) => status === 'not_continued');

  return (
    <>
      {hasNoEmbryo && (
        <Banner
          icon="heart-outline"
          tone="accent"
          title={t('embryo.counts.zero.title')}
          message={t('embryo.counts.zero.message')}
        />
      )}
      <Card>
        <Text role="heading" variant="subheading">
          {t('embryo.counts.title')}
        </Text>
        <EggFunnel counts={counts} />
        {!hasNoEmbryo && (
          <Text variant="caption" tone="neutral">
            {t('embryo.counts.narrowingNote')}
          </Text>
        )}
        <Button
          variant={hasCounts ? 'neutral' : 'primary'}
          label={t(hasCounts ? 'embryo.counts.edit' : 'embryo.counts.add')}
          onPress={() => navigation.navigate('EditEggCounts', { cycleId })}
        />
      </Card>
      {(cycleEmbryos.length > 0 || !hasNoEmbryo) && (
        <EmbryoList
          title={t('embryo.list.title')}
          emptyMessage={t('embryo.list.empty')}
          embryos={cycleEmbryos}
          describeEmbryo={({ status }) => t(`embryo.statuses.${status}`)}
          onPress={({ id }) => navigation.navigate('EditEmbryo', { cycleId, embryoId: id })}
        />
      )}
    </>
  );
}
