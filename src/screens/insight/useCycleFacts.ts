import { useTranslation } from 'react-i18next';

import { COUNT_STEPS } from '@/domain/embryo/types';
import { countEmbryos, getStimulation, type CycleReport } from '@/domain/insight/report';
import { useToday } from '@/hooks/useClock';

export interface Fact {
  label: string;
  /** Null when the cycle has no record of it. */
  value: string | null;
}

/** The labelled values that the comparison and the summary share. */
export function useCycleFacts() {
  const { t } = useTranslation();
  const today = useToday();

  function listOverviewFacts(report: CycleReport): Fact[] {
    const stimulation = getStimulation(report, today);
    const { outcome } = report.cycle;
    return [
      {
        label: t('insight.facts.stimulation'),
        value:
          stimulation &&
          t(stimulation.isOngoing ? 'insight.facts.daysSoFar' : 'insight.facts.days', {
            count: stimulation.dayCount,
          }),
      },
      {
        label: t('insight.facts.outcome'),
        value: outcome === 'pending' ? null : t(`cycle.outcomes.${outcome}`),
      },
    ];
  }

  function listEmbryoFacts(report: CycleReport): Fact[] {
    const { frozen, transferred } = countEmbryos(report);
    return [
      ...COUNT_STEPS.map((step) => ({
        label: t(`embryo.counts.steps.${step}`),
        count: report.eggCounts[step],
      })),
      { label: t('insight.facts.transferred'), count: transferred },
      { label: t('insight.facts.frozen'), count: frozen },
    ].map(({ label, count }) => ({ label, value: count === null ? null : String(count) }));
  }

  return { listOverviewFacts, listEmbryoFacts };
}
