import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTriggerDrugs } from '@/components/cycle/cycleLabels';
import { Footnote, SheetHeading } from '@/components/ui';
import { canLogTriggerShot, TRIGGER_TOLERANCE_MINUTES } from '@/domain/cycle/triggerShot';
import type { TriggerShot } from '@/domain/cycle/types';
import { getCourseStatus } from '@/domain/medication/course';
import { getMinutesBetween } from '@/domain/time/instant';
import { toLocalDateTime } from '@/domain/time/zone';
import { useCycle } from '@/hooks/queries/useCycles';
import { useCycleMedications } from '@/hooks/queries/useMedications';
import {
  useConfirmTriggerShot,
  useMarkMedicationsReviewed,
  useUndoTriggerShot,
} from '@/hooks/queries/useTriggerShot';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';

import { AskClinicNotice, EarlyNotice } from './DoseNotices';
import { StepSheet } from './StepSheet';
import { useDoseText } from './useDoseText';
import { useSheetSubject } from './useSheetSubject';
import { useStopMedicationsContent } from './useStopMedicationsContent';
import { useTwoStepContent, type TwoStepSubject } from './useTwoStepContent';

interface ConfirmTriggerSheetProps {
  /** Null hides the sheet. */
  cycleId: string | null;
  onClose(): void;
}

interface TriggerSheetProps extends ConfirmTriggerSheetProps {
  cycleId: string;
  isVisible: boolean;
  openCount: number;
  onHidden(): void;
}

function useTriggerSubject(
  shot: TriggerShot | null,
  hasMedicationsToReview: boolean,
  onClose: () => void,
): TwoStepSubject | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDayAndTime } = useDoseText();
  const clock = useClock();
  const { now, today, zone } = clock;
  const confirmShot = useConfirmTriggerShot();
  const undoShot = useUndoTriggerShot();
  const markReviewed = useMarkMedicationsReviewed();
  if (!shot) {
    return null;
  }
  const { id, dueAt, takenAt } = shot;
  const title = formatTriggerDrugs(shot, formatter);
  const due = toLocalDateTime(dueAt, zone);
  const delayMinutes = getMinutesBetween(dueAt, now);
  const canBeLogged = canLogTriggerShot(shot, clock);
  const lines = [t('dose.trigger.planned', { when: formatDayAndTime(due, today) })];
  if (takenAt) {
    const when = formatDayAndTime(toLocalDateTime(takenAt, zone), today);
    lines.push(t('dose.trigger.taken', { when }));
  }

  function renderNotice() {
    if (!canBeLogged) {
      return <Footnote icon="calendar-blank-outline" text={t('dose.sheet.futureDose')} />;
    }
    return delayMinutes >= TRIGGER_TOLERANCE_MINUTES ? (
      <AskClinicNotice
        title={t('dose.trigger.late.title')}
        message={t('dose.trigger.late.message')}
      />
    ) : (
      <EarlyNotice dueAt={dueAt} toleranceMinutes={TRIGGER_TOLERANCE_MINUTES} />
    );
  }

  function finish() {
    // Otherwise the sheet stays open, and goes on to the question about medications.
    if (!hasMedicationsToReview) {
      markReviewed.mutate(id);
      onClose();
      showToast({ message: t('dose.trigger.logged') });
    }
  }

  const undoAction: TwoStepSubject['secondaryAction'] = {
    icon: 'undo-variant',
    label: t('dose.sheet.undo.label'),
    question: t('dose.sheet.undo.title', { title }),
    message: t('dose.sheet.undo.message'),
    confirmLabel: t('common.undo'),
    run: () => undoShot.mutate(id, { onSuccess: onClose }),
  };
  return {
    icon: 'timer-outline',
    tone: 'accent',
    title,
    message: lines.join('\n'),
    dueAt,
    takenAt,
    canBeLogged,
    notices: takenAt ? undefined : renderNotice(),
    isSaving: confirmShot.isPending || undoShot.isPending,
    secondaryAction: takenAt ? undoAction : undefined,
    onConfirm: (confirmedAt) =>
      confirmShot.mutate(
        { triggerShotId: id, takenAt: confirmedAt, confirmedTwice: true },
        { onSuccess: finish },
      ),
  };
}

function TriggerSheet({ cycleId, isVisible, openCount, onClose, onHidden }: TriggerSheetProps) {
  const { t } = useTranslation();
  const { today } = useClock();
  const query = useCycle(cycleId);
  const shot = query.data?.triggerShot ?? null;
  const medications = (useCycleMedications(cycleId).data ?? []).filter(
    (record) => getCourseStatus(record, today) === 'active',
  );
  const hasMedicationsToReview = medications.length > 0 && !shot?.hasReviewedMedications;
  const subject = useTriggerSubject(shot, hasMedicationsToReview, onClose);
  const stepContent = useTwoStepContent(subject, openCount, onClose);
  const stopContent = useStopMedicationsContent(medications, shot?.id, onClose);

  // Once shown, the question stays until the sheet has left, although its answer is already saved.
  const [reviewedOpenCount, setReviewedOpenCount] = useState<number | null>(null);
  if (shot?.takenAt && hasMedicationsToReview && reviewedOpenCount !== openCount) {
    setReviewedOpenCount(openCount);
  }
  const content = reviewedOpenCount === openCount ? stopContent : stepContent;

  return (
    <StepSheet
      isVisible={isVisible}
      title={t('dose.trigger.title')}
      content={content}
      query={query}
      onClose={onClose}
      onHidden={onHidden}
    >
      <SheetHeading icon="timer-outline" tone="neutral" title={t('dose.trigger.gone')} />
    </StepSheet>
  );
}

/** Logs a cycle's trigger shot in two steps, then asks which medications the clinic said to stop. */
export function ConfirmTriggerSheet({ cycleId, onClose }: ConfirmTriggerSheetProps) {
  const { subject, openCount, clearSubject } = useSheetSubject(cycleId, cycleId);
  return subject === null ? null : (
    <TriggerSheet
      cycleId={subject}
      isVisible={cycleId !== null}
      openCount={openCount}
      onClose={onClose}
      onHidden={clearSubject}
    />
  );
}
