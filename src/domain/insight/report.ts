import { findStage, getActualStart } from '@/domain/cycle/progress';
import type { CycleDetail } from '@/domain/cycle/types';
import type { EggCounts, Embryo } from '@/domain/embryo/types';
import type { DoseLog, DoseUnit, MedicationRecord, Route } from '@/domain/medication/types';
import { getTriggerDate } from '@/domain/milestone/milestones';
import { listSizes } from '@/domain/result/follicles';
import type { FollicleScan, HormoneResult } from '@/domain/result/types';
import { addDays, getDaysBetween } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

/** All that a comparison or a summary reads about one cycle. Results and scans are in date order. */
export interface CycleReport {
  cycle: CycleDetail;
  medications: MedicationRecord[];
  results: HormoneResult[];
  scans: FollicleScan[];
  eggCounts: EggCounts;
  embryos: Embryo[];
}

/** The taken doses of one medication, by one route, in one unit. */
export interface MedicationTotal {
  /** The same for a name in any letter case or spacing, so that it matches across cycles. */
  key: string;
  name: string;
  route: Route;
  unit: DoseUnit;
  totalAmount: number;
  /** Earliest first. */
  logs: DoseLog[];
}

export interface Stimulation {
  start: LocalDate;
  end: LocalDate;
  dayCount: number;
  isOngoing: boolean;
}

export function normalizeMedicationName(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, '');
}

function getLogOrder({ scheduledDate, scheduledTime }: DoseLog): string {
  return `${scheduledDate} ${scheduledTime}`;
}

/** Different routes or units are never added. The totals are in the order of their first dose. */
export function listMedicationTotals(medications: readonly MedicationRecord[]): MedicationTotal[] {
  const takenDoses = medications
    .flatMap(({ name, route, logs }) =>
      logs.map((log) => ({ name, route, log, order: getLogOrder(log) })),
    )
    .filter(({ log }) => log.status === 'taken')
    .sort(
      (first, second) => Number(first.order > second.order) - Number(first.order < second.order),
    );
  const totalsByKey = new Map<string, MedicationTotal>();
  for (const { name, route, log } of takenDoses) {
    const key = `${route}:${log.unit}:${normalizeMedicationName(name)}`;
    const total = totalsByKey.get(key) ?? {
      key,
      name,
      route,
      unit: log.unit,
      totalAmount: 0,
      logs: [],
    };
    // Rounding removes the binary error of sums such as 0.1 + 0.2.
    total.totalAmount = Number((total.totalAmount + log.doseAmount).toPrecision(12));
    total.logs.push(log);
    totalsByKey.set(key, total);
  }
  return [...totalsByKey.values()];
}

function findLastInjectionDate(medications: readonly MedicationRecord[]): LocalDate | undefined {
  return medications
    .flatMap(({ route, logs }) => (route === 'injection' ? logs : []))
    .flatMap(({ status, scheduledDate }) => (status === 'taken' ? [scheduledDate] : []))
    .sort()
    .pop();
}

/**
 * Stimulation runs to the day before the trigger. In a cycle that stopped without one, it runs to
 * the last injection taken. Null when it has not begun, or when its end is unknown.
 */
export function getStimulation(
  { cycle, medications }: Pick<CycleReport, 'cycle' | 'medications'>,
  today: LocalDate,
): Stimulation | null {
  const start = getActualStart(cycle, 'stimulation', today);
  const triggerDate = getTriggerDate(cycle) ?? getActualStart(cycle, 'trigger', today);
  const isOngoing =
    triggerDate === null &&
    (['stimulation', 'trigger'] as const).some(
      (type) => findStage(cycle, type)?.status === 'current',
    );
  const openEnd = isOngoing ? today : findLastInjectionDate(medications);
  const end = triggerDate ? addDays(triggerDate, -1) : openEnd;
  return start && end && start <= end
    ? { start, end, dayCount: getDaysBetween(start, end) + 1, isOngoing }
    : null;
}

/** The largest measured follicle, or null when none was measured. */
export function getLeadFollicleSize(scan: FollicleScan): number | null {
  const sizes = listSizes(scan);
  return sizes.length > 0 ? Math.max(...sizes) : null;
}

/** Counts the embryos of this cycle that are frozen now, and those transferred in it. */
export function countEmbryos({ cycle, embryos }: Pick<CycleReport, 'cycle' | 'embryos'>) {
  const countOrNull = (isCounted: (embryo: Embryo) => boolean) =>
    embryos.length > 0 ? embryos.filter(isCounted).length : null;
  return {
    frozen: countOrNull(({ cycleId, status }) => cycleId === cycle.id && status === 'frozen'),
    transferred: countOrNull(({ transferCycleId }) => transferCycleId === cycle.id),
  };
}
