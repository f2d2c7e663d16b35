import type { IconName } from '@/components/ui';
import { getStageKey } from '@/domain/cycle/protocols';
import type { StageDateError } from '@/domain/cycle/transitions';
import type { Protocol, StageType, TaskType, TriggerShot } from '@/domain/cycle/types';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';

export const TASK_ICONS: Record<TaskType, IconName> = {
  visit: 'hospital-building',
  ultrasound: 'waveform',
  bloodwork: 'test-tube',
  other: 'calendar-check-outline',
};

export function getStageName(protocol: Protocol, type: StageType): string {
  return i18n.t(`cycle.stages.${getStageKey(protocol, type)}`);
}

/** Returns text such as "Ovitrelle 250 mcg + Buserelin 0.5 ml". */
export function formatTriggerDrugs(shot: Pick<TriggerShot, 'drugs'>, formatter: Formatter): string {
  return shot.drugs
    .map(({ name, amount, unit }) =>
      i18n.t('dose.title', {
        name,
        amount: i18n.t(`dose.amount.${unit}`, {
          amount: formatter.formatNumber(amount),
          count: amount,
        }),
      }),
    )
    .join(' + ');
}

export function formatStageDateError(
  error: StageDateError,
  protocol: Protocol,
  formatter: Formatter,
): string {
  return 'stage' in error
    ? i18n.t(`cycle.stageDate.errors.${error.reason}`, {
        stage: getStageName(protocol, error.stage.type),
        date: formatter.formatDate(error.stage.plannedStart),
      })
    : i18n.t(`cycle.stageDate.errors.${error.reason}`);
}
