import type { IconName } from '@/components/ui';
import { getStageKey } from '@/domain/cycle/protocols';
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
      [name, formatter.formatNumber(amount), i18n.t(`cycle.triggerUnits.${unit}`)].join(' '),
    )
    .join(' + ');
}
