import { getCycleDay } from '@/domain/cycle/progress';
import { listMilestones } from '@/domain/milestone/milestones';
import type { FollicleScan, HormoneResult } from '@/domain/result/types';
import { addDays, getDaysBetween, listDates } from '@/domain/time/calendar';
import type { LocalDate } from '@/domain/time/types';

import { getStimulation, listMedicationTotals, type CycleReport } from './report';

/** Enough for a usual stimulation, from baseline to retrieval, to read as one table. */
export const BLOCK_COLUMN_COUNT = 15;
const EVENT_KINDS = ['trigger_done', 'retrieval_done', 'transfer_day'] as const;

/** One day, or a run of days with the same doses and nothing else. */
export interface FlowColumn {
  start: LocalDate;
  end: LocalDate;
  cycleDay: number;
  /** Counts from 1, up to and including the day of the trigger. */
  stimulationDay: number | null;
  events: (typeof EVENT_KINDS)[number][];
  /** The amounts taken on each day of the column, by `MedicationTotal.key`. */
  amountsByMedication: Record<string, number[]>;
  results: HormoneResult[];
  scans: FollicleScan[];
}

function listDayColumns(report: CycleReport, today: LocalDate): FlowColumn[] {
  const stimulation = getStimulation(report, today);
  const columnsByDate = new Map<LocalDate, FlowColumn>();

  function getColumn(date: LocalDate): FlowColumn {
    const column = columnsByDate.get(date) ?? {
      start: date,
      end: date,
      cycleDay: getCycleDay(report.cycle, date),
      stimulationDay: null,
      events: [],
      amountsByMedication: {},
      results: [],
      scans: [],
    };
    columnsByDate.set(date, column);
    return column;
  }

  for (const { key, logs } of listMedicationTotals(report.medications)) {
    for (const { scheduledDate, doseAmount } of logs) {
      (getColumn(scheduledDate).amountsByMedication[key] ??= []).push(doseAmount);
    }
  }
  report.results.forEach((result) => getColumn(result.sampledOn).results.push(result));
  report.scans.forEach((scan) => getColumn(scan.scannedOn).scans.push(scan));
  if (columnsByDate.size === 0) {
    return [];
  }
  const milestones = listMilestones(report.cycle, today);
  for (const kind of EVENT_KINDS) {
    const milestone = milestones.find((item) => item.kind === kind);
    if (milestone) {
      getColumn(milestone.date).events.push(kind);
    }
  }
  if (stimulation) {
    const triggerDate = milestones.find(({ kind }) => kind === 'trigger_done')?.date;
    for (const date of listDates(stimulation.start, triggerDate ?? stimulation.end)) {
      getColumn(date).stimulationDay = getDaysBetween(stimulation.start, date) + 1;
    }
  }
  return [...columnsByDate.keys()].sort().map(getColumn);
}

function hasOnlyDoses({ cycleDay, stimulationDay, events, results, scans }: FlowColumn): boolean {
  return cycleDay >= 1 && stimulationDay === null && [...events, ...results, ...scans].length === 0;
}

function isRepetition(previous: FlowColumn, column: FlowColumn): boolean {
  return (
    addDays(previous.end, 1) === column.start &&
    hasOnlyDoses(previous) &&
    hasOnlyDoses(column) &&
    JSON.stringify(previous.amountsByMedication) === JSON.stringify(column.amountsByMedication)
  );
}

/**
 * Returns a column for each stimulation day and each other day with a record, in date order.
 * Outside stimulation, consecutive days with the same doses share a column.
 */
export function listFlowColumns(report: CycleReport, today: LocalDate): FlowColumn[] {
  const columns: FlowColumn[] = [];
  for (const column of listDayColumns(report, today)) {
    const previous = columns[columns.length - 1];
    if (previous && isRepetition(previous, column)) {
      previous.end = column.end;
    } else {
      columns.push(column);
    }
  }
  return columns;
}

export function splitIntoBlocks<Column>(columns: readonly Column[]): Column[][] {
  return Array.from({ length: Math.ceil(columns.length / BLOCK_COLUMN_COUNT) }, (_, index) =>
    columns.slice(index * BLOCK_COLUMN_COUNT, (index + 1) * BLOCK_COLUMN_COUNT),
  );
}
