import { getActualStart } from '@/domain/cycle/progress';
import type { CycleDetail, StageType } from '@/domain/cycle/types';
import { addDays, getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { MOODS, type Mood, type MoodEntry } from './types';

const MIN_BAND_WIDTH = 16;
const BAND_PADDING = 4;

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

interface TrendLayout {
  bands: { x: number; width: number }[];
  points: { x: number; mood: Mood }[];
}

/** Shares `width` among the stages by their length. A one-day stage still gets room for a label. */
export function layoutTrend(stages: readonly StageMoods[], width: number): TrendLayout {
  const countDays = ({ start, end }: StageMoods) => getDaysBetween(start, end) + 1;
  const totalDayCount = stages.reduce((sum, stage) => sum + countDays(stage), 0);
  const sharedWidth = Math.max(0, width - stages.length * MIN_BAND_WIDTH);
  const layout: TrendLayout = { bands: [], points: [] };
  let x = 0;
  for (const stage of stages) {
    const bandWidth = MIN_BAND_WIDTH + (sharedWidth * countDays(stage)) / totalDayCount;
    const dayWidth = (bandWidth - 2 * BAND_PADDING) / countDays(stage);
    layout.bands.push({ x, width: bandWidth });
    for (const { date, mood } of stage.entries) {
      const offset = BAND_PADDING + (getDaysBetween(stage.start, date) + 0.5) * dayWidth;
      layout.points.push({ x: x + offset, mood });
    }
    x += bandWidth;
  }
  return layout;
}
