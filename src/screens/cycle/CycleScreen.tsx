import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CycleSwitcher } from '@/components/cycle/CycleSwitcher';
import { NoCycleState } from '@/components/cycle/NoCycleState';
import { Banner, Footnote, QueryState, SCREEN_CONTENT_STYLE, TabScreen } from '@/components/ui';
import { findCurrentStage } from '@/domain/cycle/progress';
import type { CycleDetail } from '@/domain/cycle/types';
import { useSelectedCycle } from '@/hooks/queries/useCycles';
import { useFormatter } from '@/hooks/useFormatter';

import { CycleLinks } from './components/CycleLinks';
import { CycleMenu } from './components/CycleMenu';
import { EndCycleSheet } from './components/EndCycleSheet';
import { OutcomeCard } from './components/OutcomeCard';
import { OutcomeSheet } from './components/OutcomeSheet';
import { StageTimeline } from './components/StageTimeline';
import { TaskSection } from './components/TaskSection';
import { TriggerCard } from './components/TriggerCard';

interface CycleContentProps {
  cycle: CycleDetail;
  onRecordOutcome(): void;
  onEnd(): void;
}

function CycleContent({ cycle, onRecordOutcome, onEnd }: CycleContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const currentStage = findCurrentStage(cycle);
  const isTriggerStage = currentStage?.type === 'trigger';
  return (
    <>
      {cycle.endedOn !== null && (
        <Banner
          icon="archive-outline"
          tone="neutral"
          title={t('cycle.end.archivedTitle', { date: formatDate(cycle.endedOn, 'withYear') })}
          message={t('cycle.end.archivedMessage')}
          actions={[
            { label: t('cycle.menu.start'), onPress: () => navigation.navigate('NewCycle') },
          ]}
        />
      )}
      {cycle.status === 'active' && !currentStage && (
        <OutcomeCard cycle={cycle} onRecordOutcome={onRecordOutcome} onEnd={onEnd} />
      )}
      {isTriggerStage && <TriggerCard cycle={cycle} />}
      <StageTimeline cycle={cycle} onRecordOutcome={onRecordOutcome} />
      {!isTriggerStage && <TriggerCard cycle={cycle} />}
      <TaskSection cycle={cycle} />
      <CycleLinks cycle={cycle} onRecordOutcome={onRecordOutcome} />
      <Footnote icon="information-outline" text={t('guidance.footer')} />
    </>
  );
}

export function CycleScreen() {
  const { t } = useTranslation();
  const selectedCycle = useSelectedCycle();
  const cycle = selectedCycle.data;
  const [openSheet, setOpenSheet] = useState<'outcome' | 'end' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = {
    onRecordOutcome: () => setOpenSheet('outcome'),
    onEnd: () => setOpenSheet('end'),
  };
  return (
    <TabScreen
      title={t('common.tabs.cycle')}
      subtitle={<CycleSwitcher />}
      headerAction={cycle && <CycleMenu cycle={cycle} {...actions} />}
      isScrollable={false}
    >
      {/* The key returns to the top, where a new outcome or the archive notice appears. */}
      <ScrollView
        key={[cycle?.id, cycle?.outcome, cycle?.status].join()}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        <QueryState query={selectedCycle}>
          {() => (cycle ? <CycleContent cycle={cycle} {...actions} /> : <NoCycleState />)}
        </QueryState>
      </ScrollView>
      {cycle && (
        <>
          <OutcomeSheet cycle={cycle} isVisible={openSheet === 'outcome'} onClose={closeSheet} />
          <EndCycleSheet cycle={cycle} isVisible={openSheet === 'end'} onClose={closeSheet} />
        </>
      )}
    </TabScreen>
  );
}
