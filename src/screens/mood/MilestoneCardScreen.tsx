import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, StackScreen } from '@/components/ui';
import { listMilestones } from '@/domain/milestone/milestones';
import { useMilestoneCard } from '@/hooks/queries/useMilestoneCard';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/types';

import { CardEditor } from './card/CardEditor';

export function MilestoneCardScreen({ route }: ScreenProps<'MilestoneCard'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { cycleId, kind } = route.params;
  const query = useMilestoneCard(cycleId, kind);
  const { cycle, card = null, profile } = query.data ?? {};
  const milestone = cycle && listMilestones(cycle, today).find((item) => item.kind === kind);
  return milestone && profile ? (
    <CardEditor cycleId={cycleId} milestone={milestone} card={card} profile={profile} />
  ) : (
    <StackScreen title={t('mood.card.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            title={t('mood.card.unavailableTitle')}
            message={t('mood.card.unavailableMessage')}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
