import { useTranslation } from 'react-i18next';

import { Button, Footnote, QueryState, StackScreen } from '@/components/ui';
import { findStage } from '@/domain/cycle/progress';
import { isEmbryoPossible } from '@/domain/embryo/eggCounts';
import { useEmbryoOverview } from '@/hooks/queries/useEmbryos';
import type { ScreenProps } from '@/navigation/types';

import { FrozenTransferContent } from './components/FrozenTransferContent';
import { RetrievalContent } from './components/RetrievalContent';

export function EmbryosScreen({ navigation, route }: ScreenProps<'Embryos'>) {
  const { cycleId } = route.params;
  const { t } = useTranslation();
  return (
    <StackScreen title={t('embryo.title')}>
      <QueryState query={useEmbryoOverview(cycleId)}>
        {(overview) => (
          <>
            {findStage(overview.cycle, 'retrieval') ? (
              <RetrievalContent {...overview} />
            ) : (
              <FrozenTransferContent {...overview} />
            )}
            {isEmbryoPossible(overview.counts) && (
              <>
                <Button
                  variant="tinted"
                  icon="plus"
                  label={t('embryo.list.add')}
                  onPress={() => navigation.navigate('EditEmbryo', { cycleId })}
                />
                <Footnote icon="information-outline" text={t('embryo.footnote')} />
              </>
            )}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
