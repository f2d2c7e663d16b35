import { useTranslation } from 'react-i18next';

import { CycleSwitcher } from '@/components/cycle/CycleSwitcher';
import { TodayMoodCard } from '@/components/mood/TodayMoodCard';
import { Banner, Column, QueryState, SectionHeader, StackScreen } from '@/components/ui';
import { useSelectedCycle } from '@/hooks/queries/useCycles';
import { useMoodEntry } from '@/hooks/queries/useMoodEntries';
import { useToday } from '@/hooks/useClock';

import { MilestoneList } from './components/MilestoneList';
import { MoodCalendar } from './components/MoodCalendar';
import { MoodTrend } from './components/MoodTrend';

function CycleSections() {
  const { t } = useTranslation();
  return (
    <QueryState query={useSelectedCycle()}>
      {(cycle) =>
        cycle ? (
          <>
            <Column>
              <SectionHeader title={t('mood.trend.title')} />
              <CycleSwitcher />
            </Column>
            <MoodTrend cycle={cycle} />
            <MilestoneList cycle={cycle} />
          </>
        ) : (
          <Banner
            icon="flag-outline"
            tone="accent"
            title={t('mood.milestones.title')}
            message={t('mood.milestones.noCycle')}
          />
        )
      }
    </QueryState>
  );
}

export function MoodScreen() {
  const { t } = useTranslation();
  const todayQuery = useMoodEntry(useToday());
  return (
    <StackScreen title={t('mood.title')}>
      <QueryState query={todayQuery}>
        {() => (
          <>
            <TodayMoodCard />
            <MoodCalendar />
            <CycleSections />
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
