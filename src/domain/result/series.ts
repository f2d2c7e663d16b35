import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate, TimeOfDay } from '@/domain/time/types';

import type { HormoneResult, Measurement } from './types';
import { convertHormoneValue, MARKERS } from './units';

const MINUTES_PER_DAY = 1440;

export interface HormonePoint {
  result: HormoneResult;
  /** Days from the start of the series' first date, with the time of day as the fraction. */
  x: number;
  /** The value in the series' unit. */
  y: number;
}

/** The results of one test, earliest first, in the unit of the earliest. */
export interface HormoneSeries extends Pick<Measurement, 'marker' | 'label' | 'unit'> {
  key: string;
  points: HormonePoint[];
}

export interface ValueChange {
  percent: number;
  dayCount: number;
}

/** Results of marker `other` share a series when label and unit match, in any letter case. */
export function getSeriesKey({ marker, label, unit }: Measurement): string {
  return marker === 'other' ? JSON.stringify([label, unit]).toLowerCase() : marker;
}

function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

function getDayFraction(time: TimeOfDay): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) / MINUTES_PER_DAY;
}

function createPoints(
  results: readonly HormoneResult[],
  firstDate: LocalDate,
  unit: string,
): HormonePoint[] {
  return [...groupBy(results, ({ sampledOn }) => sampledOn)].flatMap(([date, dayResults]) => {
    // Samples of a day with a missing time are spread over that day, so that none hides another.
    const hasAllTimes = dayResults.every(({ sampledTime }) => sampledTime !== null);
    return dayResults.map((result, index) => ({
      result,
      x:
        getDaysBetween(firstDate, date) +
        (hasAllTimes && result.sampledTime !== null
          ? getDayFraction(result.sampledTime)
          : (index + 1) / (dayResults.length + 1)),
      y: convertHormoneValue(result, unit),
    }));
  });
}

/** `results` must be in sample order. The series are returned in the order of `MARKERS`. */
export function buildHormoneSeries(results: readonly HormoneResult[]): HormoneSeries[] {
  return [...groupBy(results, getSeriesKey)]
    .map(([key, seriesResults]) => {
      const { marker, label, unit, sampledOn } = seriesResults[0];
      return { key, marker, label, unit, points: createPoints(seriesResults, sampledOn, unit) };
    })
    .sort((first, second) => MARKERS.indexOf(first.marker) - MARKERS.indexOf(second.marker));
}

/** Returns each sample date once, at the mean position of its points. */
export function listDatePositions({ points }: HormoneSeries): { date: LocalDate; x: number }[] {
  return [...groupBy(points, ({ result }) => result.sampledOn)].map(([date, dayPoints]) => ({
    date,
    x: dayPoints.reduce((sum, { x }) => sum + x, 0) / dayPoints.length,
  }));
}

/** Returns null when either value is only a bound, or when the earlier one is 0. */
export function getValueChange(earlier: HormonePoint, later: HormonePoint): ValueChange | null {
  if (earlier.result.comparator || later.result.comparator || earlier.y === 0) {
    return null;
  }
  return {
    percent: Math.round((later.y / earlier.y - 1) * 100),
    dayCount: getDaysBetween(earlier.result.sampledOn, later.result.sampledOn),
  };
}
