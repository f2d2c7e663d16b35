import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Column, ListCard, SheetHeading, type IconName } from '@/components/ui';
import { getDefaultTakenAt } from '@/domain/medication/takenTime';
import type { Instant } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { readClock, useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/appServices';
import type { Tone } from '@/theme';

import { GuardedButtons } from './GuardedButtons';
import { TakenTimeRow } from './TakenTimeRow';

export interface SheetContent {
  body: ReactNode;
  footer?: ReactNode;
}

/** Skipping or undoing: offered at step 1, and asked about before it runs. */
export interface SecondaryAction {
  icon: IconName;
  label: string;
  question: string;
  message: string;
  confirmLabel: string;
  run(): void;
}

/** A dose or a trigger shot. */
export interface TwoStepSubject {
  icon: IconName;
  tone?: Tone;
  /** The drugs and their amounts. */
  title: string;
  /** Replaces `title` at step 2, while the amount is being corrected. */
  confirmedTitle?: string;
  message: string;
  dueAt: Instant;
  takenAt: Instant | null;
  canBeLogged: boolean;
  /** Shown at step 1. */
  notices?: ReactNode;
  /** Shown at step 2, below the time. */
  extraRows?: ReactNode[];
  /** Takes the position of step 2 while one of `extraRows` is being edited. */
  picker?: SheetContent;
  hasInvalidInput?: boolean;
  isSaving: boolean;
  secondaryAction?: SecondaryAction;
  onConfirm(takenAt: Instant): void;
}

type Step =
  | { name: 'review' }
  | { name: 'confirm'; takenAt: Instant }
  | { name: 'secondary'; action: SecondaryAction };

/** Returns the sheet's content for the current step. A new `openCount` returns to step 1. */
export function useTwoStepContent(
  subject: TwoStepSubject | null,
  openCount: number,
  onClose: () => void,
): SheetContent | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const { today, zone } = useClock();
  const [state, setState] = useState<{ openCount: number; step: Step } | null>(null);
  const step: Step = state?.openCount === openCount ? state.step : { name: 'review' };
  const setStep = (nextStep: Step) => setState({ openCount, step: nextStep });

  if (!subject) {
    return null;
  }
  const { icon, tone, dueAt, secondaryAction, isSaving } = subject;

  if (step.name === 'secondary') {
    const { action } = step;
    return {
      body: (
        <SheetHeading
          icon={action.icon}
          tone="neutral"
          title={action.question}
          message={action.message}
        />
      ),
      footer: (
        <GuardedButtons
          confirmLabel={action.confirmLabel}
          isBusy={isSaving}
          onConfirm={action.run}
          onCancel={onClose}
        />
      ),
    };
  }

  if (subject.picker) {
    return subject.picker;
  }

  if (step.name === 'confirm') {
    const { date, time } = toLocalDateTime(step.takenAt, zone);
    const isInFuture = step.takenAt > clock.getNow();
    const question = t(date === today ? 'dose.sheet.question' : 'dose.sheet.questionWithDate', {
      title: subject.confirmedTitle ?? subject.title,
      date: formatDate(date, 'medium'),
      time: formatTime(time),
    });
    return {
      body: (
        <>
          <SheetHeading
            icon={icon}
            tone={tone}
            overline={t('dose.sheet.step', { step: 2 })}
            title={question}
          />
          <ListCard>
            <TakenTimeRow
              dueAt={dueAt}
              takenAt={step.takenAt}
              isInvalid={isInFuture}
              onChange={(takenAt) => setStep({ name: 'confirm', takenAt })}
            />
            {subject.extraRows}
          </ListCard>
        </>
      ),
      footer: (
        <GuardedButtons
          confirmLabel={t('dose.sheet.confirm')}
          isBusy={isSaving}
          isDisabled={isInFuture || subject.hasInvalidInput}
          onConfirm={() => subject.onConfirm(step.takenAt)}
          onCancel={onClose}
        />
      ),
    };
  }

  const isOpenDose = subject.canBeLogged && subject.takenAt === null;
  return {
    body: (
      <>
        <SheetHeading
          icon={icon}
          tone={tone}
          overline={isOpenDose ? t('dose.sheet.step', { step: 1 }) : undefined}
          title={subject.title}
          message={subject.message}
        />
        {subject.notices}
      </>
    ),
    footer: (
      <Column gap="md">
        {subject.canBeLogged && (
          <Button
            variant={isOpenDose ? 'primary' : 'tinted'}
            label={t(isOpenDose ? 'dose.sheet.tookIt' : 'dose.sheet.correct')}
            onPress={() => {
              const takenAt = subject.takenAt ?? getDefaultTakenAt(dueAt, readClock(clock));
              setStep({ name: 'confirm', takenAt });
            }}
          />
        )}
        <ButtonRow>
          {secondaryAction && (
            <Button
              variant="neutral"
              label={secondaryAction.label}
              onPress={() => setStep({ name: 'secondary', action: secondaryAction })}
            />
          )}
          <Button
            variant="neutral"
            label={t(isOpenDose ? 'common.notNow' : 'common.done')}
            onPress={onClose}
          />
        </ButtonRow>
      </Column>
    ),
  };
}
