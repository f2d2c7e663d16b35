import { findStage, getActualStart } from '@/domain/cycle/progress';
import { hasRetrieval } from '@/domain/cycle/protocols';
import type { Cycle } from '@/domain/cycle/types';
import type { Comparator } from '@/domain/result/types';
import { convertHormoneValue, getBaseUnit } from '@/domain/result/units';
import { getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { getLeadFollicleSize, listMedicationTotals, type CycleReport } from './report';

export interface DayValue {
  /** Counts from 1, as `Comparison.dayKind` says. */
  day: number;
  value: number;
  comparator: Comparator | null;
}

/** Each list has one item per report, in the order of the reports. */
export interface Comparison {
  /** `cycle` when a compared protocol has no stimulation. */
  dayKind: 'stimulation' | 'cycle';
  /** The unit of the first report's first E2 result. */
  estradiolUnit: string;
  estradiol: DayValue[][];
  leadFollicle: DayValue[][];
}

/** The latest other cycle, preferring one that also has, or also lacks, a retrieval. */
export function findDefaultCounterpart(cycles: readonly Cycle[], cycle: Cycle): Cycle | undefined {
  const otherCycles = cycles.filter(({ id }) => id !== cycle.id);
  return (
    otherCycles.find(({ protocol }) => hasRetrieval(protocol) === hasRetrieval(cycle.protocol)) ??
    otherCycles[0]
  );
}

/** Keeps the values from day 1 to the retrieval, after which they no longer show the response. */
function toDayValues(
  values: readonly { date: LocalDate; value: number | null; comparator: Comparator | null }[],
  { cycle }: CycleReport,
  dayKind: Comparison['dayKind'],
  today: LocalDate,
): DayValue[] {
  const start = dayKind === 'cycle' ? cycle.startDate : getActualStart(cycle, 'stimulation', today);
  const end = getActualStart(cycle, 'retrieval', today) ?? today;
  return values.flatMap(({ date, value, comparator }) =>
    start !== null && value !== null && date >= start && date <= end
      ? [{ day: getDaysBetween(start, date) + 1, value, comparator }]
      : [],
  );
}

export function compareCycles(reports: readonly CycleReport[], today: LocalDate): Comparison {
  const dayKind = reports.every(({ cycle }) => findStage(cycle, 'stimulation'))
    ? 'stimulation'
    : 'cycle';
  const listEstradiol = ({ results }: CycleReport) =>
    results.filter(({ marker }) => marker === 'E2');
  const estradiolUnit = reports.flatMap(listEstradiol)[0]?.unit ?? getBaseUnit('E2');
  return {
    dayKind,
    estradiolUnit,
    estradiol: reports.map((report) => {
      const values = listEstradiol(report).map((result) => ({
        date: result.sampledOn,
        value: convertHormoneValue(result, estradiolUnit),
        comparator: result.comparator,
      }));
      return toDayValues(values, report, dayKind, today);
    }),
    leadFollicle: reports.map((report) => {
      const values = report.scans.map((scan) => ({
        date: scan.scannedOn,
        value: getLeadFollicleSize(scan),
        comparator: null,
      }));
      return toDayValues(values, report, dayKind, today);
    }),
  };
}

/** Lists each medication taken in any report, with its total in each: null where none was taken. */
export function alignMedicationTotals(reports: readonly Pick<CycleReport, 'medications'>[]) {
  const totalsByReport = reports.map(({ medications }) => listMedicationTotals(medications));
  const allTotals = totalsByReport.flat();
  return allTotals
    .filter((total) => total === allTotals.find(({ key }) => key === total.key))
    .map(({ key, name, route, unit }) => ({
      name,
      route,
      unit,
      amounts: totalsByReport.map(
        (totals) => totals.find((total) => total.key === key)?.totalAmount ?? null,
      ),
    }));
}

/** The last day on which every cycle has a value, and otherwise the last on which any has. */
export function findDefaultDay(valuesByCycle: readonly DayValue[][]): number | undefined {
  const days = valuesByCycle
    .flat()
    .map(({ day }) => day)
    .sort((first, second) => second - first);
  const isShared = (day: number) =>
    valuesByCycle.every((values) => values.some((value) => value.day === day));
  return days.find(isShared) ?? days[0];
}
