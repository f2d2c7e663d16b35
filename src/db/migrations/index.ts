import { CYCLE_SCHEMA } from './version1/cycle';
import { EMBRYO_SCHEMA } from './version1/embryo';
import { JOURNAL_SCHEMA } from './version1/journal';
import { MEDICATION_SCHEMA } from './version1/medication';
import { PROFILE_SCHEMA } from './version1/profile';
import { RESULT_SCHEMA } from './version1/result';

/** SQL statements, in the syntax of SQLite 3.9, which Android 7 ships. */
export type Migration = readonly string[];

/** Migration N brings `user_version` from N - 1 to N. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...PROFILE_SCHEMA,
    ...CYCLE_SCHEMA,
    ...MEDICATION_SCHEMA,
    ...RESULT_SCHEMA,
    ...JOURNAL_SCHEMA,
    ...EMBRYO_SCHEMA,
  ],
];
