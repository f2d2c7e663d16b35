import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getStageName } from '@/components/cycle/cycleLabels';
import { StageDoneSheet } from '@/components/cycle/StageDoneSheet';
import { Banner } from '@/components/ui';
import type { CycleDetail, Stage } from '@/domain/cycle/types';
import type { AgendaItem } from '@/domain/today/agenda';
import { findDueStage, isTriggerTimeDue } from '@/domain/today/stageSummary';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetting, type Setting } from '@/store/settingsStore';

/** The date of the last "Not yet" for each stage id. The question returns on the next day. */
const POSTPONED_STAGES_SETTING: Setting<Record<string, string>> = {
  key: 'postponedStageQuestions',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

function NextStageQuestion({ cycle }: { cycle: CycleDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [postponedDates, setPostponedDates] = useSetting(POSTPONED_STAGES_SETTING);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const stage = findDueStage(cycle, today);

  function getQuestionText({ type, plannedStart }: Stage) {
    if (type === 'trigger' && cycle.triggerShot?.takenAt) {
      return {
        title: t('today.stage.triggerQuestion'),
        message: t('today.stage.triggerQuestionDetail'),
      };
    }
    return {
      title: t('today.stage.question'),
      message: t(
        `today.stage.${plannedStart === today ? 'questionDetailToday' : 'questionDetail'}`,
        {
          stage: getStageName(cycle.protocol, type),
          date: formatDate(plannedStart, 'medium'),
        },
      ),
    };
  }

  return (
    <>
      {stage && postponedDates[stage.id] !== today && (
        <Banner
          icon="flag-outline"
          tone="brand"
          {...getQuestionText(stage)}
          actions={[
            {
              label: t('today.stage.notYet'),
              onPress: () => setPostponedDates({ ...postponedDates, [stage.id]: today }),
            },
            { label: t('today.stage.hasBegun'), onPress: () => setIsSheetVisible(true) },
          ]}
        />
      )}
      <StageDoneSheet
        cycle={cycle}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

interface CyclePromptsProps {
  cycle: CycleDetail;
  onOpenItem(item: AgendaItem): void;
}

/** What the app needs to hear from the user to keep this cycle's plan and reminders right. */
export function CyclePrompts({ cycle, onOpenItem }: CyclePromptsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const shot = cycle.triggerShot;
  return (
    <>
      {isTriggerTimeDue(cycle, today) && (
        <Banner
          icon="timer-outline"
          tone="accent"
          title={t('today.trigger.timeNeeded.title')}
          message={t('today.trigger.timeNeeded.message')}
          onPress={() => navigation.navigate('EditTrigger', { cycleId: cycle.id })}
        />
      )}
      {shot?.takenAt && !shot.hasReviewedMedications && (
        <Banner
          icon="pill"
          tone="accent"
          title={t('today.trigger.review.title')}
          message={t('today.trigger.review.message')}
          onPress={() => onOpenItem({ type: 'trigger', shot })}
        />
      )}
      <NextStageQuestion cycle={cycle} />
    </>
  );
}
