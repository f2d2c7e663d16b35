import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow, SectionHeader, Text } from '@/components/ui';
import { isUnsuccessfulOutcome } from '@/domain/cycle/progress';
import type { CycleDetail } from '@/domain/cycle/types';
import { listMilestones } from '@/domain/milestone/milestones';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

/** After an unsuccessful outcome the list is a plain record, with no flags and no cards. */
export function MilestoneList({ cycle }: { cycle: CycleDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const milestones = listMilestones(cycle, useToday());
  const isRecord = isUnsuccessfulOutcome(cycle.outcome);
  if (isRecord && milestones.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t(isRecord ? 'mood.milestones.recordTitle' : 'mood.milestones.title')}
      />
      {(isRecord || milestones.length === 0) && (
        <Text variant="caption" tone="neutral">
          {t(isRecord ? 'mood.milestones.recordMessage' : 'mood.milestones.empty')}
        </Text>
      )}
      {milestones.length > 0 && (
        <ListCard>
          {milestones.map(({ kind, date, cycleDay }) => {
            const title = t(`mood.milestones.kinds.${kind}`);
            const subtitle = t('mood.milestones.subtitle', {
              date: formatDate(date),
              day: cycleDay,
            });
            return isRecord ? (
              <ListRow key={kind} title={title} subtitle={subtitle} />
            ) : (
              <ListRow
                key={kind}
                title={title}
                subtitle={subtitle}
                icon="flag-outline"
                tone="accent"
                trailing={<Icon name="share-variant-outline" tone="brand" />}
                onPress={() => navigation.navigate('MilestoneCard', { cycleId: cycle.id, kind })}
              />
            );
          })}
        </ListCard>
      )}
    </>
  );
}
