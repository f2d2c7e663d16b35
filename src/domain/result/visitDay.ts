import { getActualStart, getCycleDay, getStageDay } from '@/domain/cycle/progress';
import type { CycleDetail } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/time/types';

export interface VisitDay {
  kind: 'stimulation' | 'cycle';
  day: number;
}

/** Counts in stimulation days up to the trigger, and otherwise in cycle days. Null before day 1. */
export function getVisitDay(
  cycle: CycleDetail,
  date: LocalDate,
  today: LocalDate,
): VisitDay | null {
  const stimulationStart = getActualStart(cycle, 'stimulation', today);
  const stimulationEnd = getActualStart(cycle, 'trigger', today) ?? cycle.endedOn ?? today;
  if (stimulationStart !== null && stimulationStart <= date && date <= stimulationEnd) {
    return { kind: 'stimulation', day: getStageDay({ plannedStart: stimulationStart }, date) };
  }
  const day = getCycleDay(cycle, date);
  return day >= 1 ? { kind: 'cycle', day } : null;
}
