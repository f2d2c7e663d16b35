import { getActualStart } from '@/domain/cycle/progress';
import type { CycleDetail, StageType } from '@/domain/cycle/types';
import { addDays } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { MOODS, type Mood, type MoodEntry } from './types';

/** The entries of one stage, from `start` to `end`, both included. */
export interface StageMoods {
  type: StageType;
  start: LocalDate;
  end: LocalDate;
  entries: MoodEntry[];
  /** The mean, rounded to the nearest mood. Null without entries. */
  averageMood: Mood | null;
}

export function getTrendEnd(cycle: CycleDetail, today: LocalDate): LocalDate {
  return cycle.endedOn ?? today;
}

function getAverageMood(entries: readonly MoodEntry[]): Mood | null {
  const average = entries.reduce((sum, { mood }) => sum + mood, 0) / entries.length;
  return MOODS.find((mood) => mood === Math.round(average)) ?? null;
}

/** Splits `entries` among the stages that have begun. A stage runs until the next one begins. */
export function groupMoodsByStage(
  cycle: CycleDetail,
  entries: readonly MoodEntry[],
  today: LocalDate,
): StageMoods[] {
  const trendEnd = getTrendEnd(cycle, today);
  const begunStages = cycle.stages.filter(({ type }) => getActualStart(cycle, type, trendEnd));
  return begunStages
    .map(({ type, plannedStart: start }, index) => {
      const nextStage = begunStages[index + 1];
      const end = nextStage ? addDays(nextStage.plannedStart, -1) : trendEnd;
      const stageEntries = entries.filter(({ date }) => date >= start && date <= end);
      return { type, start, end, entries: stageEntries, averageMood: getAverageMood(stageEntries) };
    })
    .filter(({ start, end }) => start <= end);
}
