import type { z } from 'zod';

import type { StoredRecord, TableSchema } from '@/domain/backup/types';
import { cycleSchema, stageSchema, taskSchema, triggerShotSchema } from '@/domain/cycle/types';
import { eggCountSchema, embryoSchema } from '@/domain/embryo/types';
import {
  doseLogSchema,
  medicationScheduleSchema,
  medicationSchema,
} from '@/domain/medication/types';
import { milestoneCardSchema } from '@/domain/milestone/types';
import { moodEntrySchema } from '@/domain/mood/types';
import { profileSchema } from '@/domain/profile/types';
import { follicleScanSchema, hormoneResultSchema } from '@/domain/result/types';

import { cycleTable, stageTable, taskTable, triggerShotTable } from './cycleTables';
import { eggCountTable, embryoTable } from './embryoRepository';
import { doseLogTable, medicationScheduleTable, medicationTable } from './medicationRepository';
import { milestoneCardTable } from './milestoneRepository';
import { moodEntryTable } from './moodRepository';
import { profileTable } from './profileRepository';
import { follicleScanTable, hormoneResultTable } from './resultRepository';
import type { Table } from './table';

interface BackupTable extends TableSchema {
  table: Table<StoredRecord>;
}

function createBackupTable<Entity extends StoredRecord>(
  table: Table<Entity>,
  schema: z.ZodType<Entity>,
): BackupTable {
  return { name: table.name, table, schema };
}

/** Every table that export, restore and Delete all cover, each after the tables it references. */
export const BACKUP_TABLES: readonly BackupTable[] = [
  createBackupTable(profileTable, profileSchema),
  createBackupTable(cycleTable, cycleSchema),
  createBackupTable(stageTable, stageSchema),
  createBackupTable(taskTable, taskSchema),
  createBackupTable(triggerShotTable, triggerShotSchema),
  createBackupTable(medicationTable, medicationSchema),
  createBackupTable(medicationScheduleTable, medicationScheduleSchema),
  createBackupTable(doseLogTable, doseLogSchema),
  createBackupTable(hormoneResultTable, hormoneResultSchema),
  createBackupTable(follicleScanTable, follicleScanSchema),
  createBackupTable(moodEntryTable, moodEntrySchema),
  createBackupTable(milestoneCardTable, milestoneCardSchema),
  createBackupTable(eggCountTable, eggCountSchema),
  createBackupTable(embryoTable, embryoSchema),
];
