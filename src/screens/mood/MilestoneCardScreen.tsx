import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, StackScreen } from '@/components/ui';
import { listMilestones } from '@/domain/milestone/milestones';
import { useMilestoneCard } from '@/hooks/queries/useMilestoneCard';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/types';

import { CardEditor } from './card/CardEditor';

export function MilestoneCardScreen({ route }: ScreenProps<'MilestoneCard'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { cycleId, kind } = route.params;
  const title = t('mood.card.title');
  return (
    <QueryScreen query={useMilestoneCard(cycleId, kind)} title={title}>
      {({ cycle, card, profile }) => {
        const milestone = listMilestones(cycle, today).find((item) => item.kind === kind);
        return milestone && profile ? (
          <CardEditor cycleId={cycleId} milestone={milestone} card={card} profile={profile} />
        ) : (
          <StackScreen title={title}>
            <EmptyState
              title={t('mood.card.unavailableTitle')}
              message={t('mood.card.unavailableMessage')}
            />
          </StackScreen>
        );
      }}
    </QueryScreen>
  );
}
