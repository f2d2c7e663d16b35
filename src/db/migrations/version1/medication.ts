const UNIT_CHECK = "CHECK (unit IN ('IU', 'mg', 'mcg', 'ml', 'units', 'tablet', 'other'))";

export const MEDICATION_SCHEMA = [
  `CREATE TABLE medication (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL REFERENCES cycle (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    route TEXT NOT NULL CHECK (route IN ('injection', 'oral', 'vaginal', 'patch', 'nasal')),
    notes TEXT,
    enteredOn TEXT NOT NULL,
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    stoppedAt TEXT,
    supply TEXT,
    CHECK (active = (stoppedAt IS NULL))
  )`,
  'CREATE INDEX medicationByCycle ON medication (cycleId)',
  `CREATE TABLE medicationSchedule (
    id TEXT PRIMARY KEY NOT NULL,
    medicationId TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
    doseAmount REAL NOT NULL CHECK (doseAmount > 0),
    unit TEXT NOT NULL ${UNIT_CHECK},
    frequency TEXT NOT NULL CHECK (frequency IN ('daily', 'every_other_day', 'weekdays', 'once')),
    weekdays TEXT NOT NULL,
    times TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT CHECK (endDate >= startDate),
    anchorDate TEXT NOT NULL,
    UNIQUE (medicationId, startDate)
  )`,
  `CREATE TABLE doseLog (
    id TEXT PRIMARY KEY NOT NULL,
    medicationId TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
    scheduledDate TEXT NOT NULL,
    scheduledTime TEXT NOT NULL,
    scheduledAt TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('taken', 'skipped')),
    takenAt TEXT,
    takenAtLocal TEXT,
    confirmedTwice INTEGER NOT NULL CHECK (confirmedTwice IN (0, 1)),
    doseAmount REAL NOT NULL CHECK (doseAmount > 0),
    unit TEXT NOT NULL ${UNIT_CHECK},
    injectionSite TEXT,
    UNIQUE (medicationId, scheduledDate, scheduledTime),
    CHECK (status <> 'taken' OR confirmedTwice = 1),
    CHECK ((status = 'taken') = (takenAt IS NOT NULL)),
    CHECK ((takenAt IS NULL) = (takenAtLocal IS NULL))
  )`,
  'CREATE INDEX doseLogByTakenAt ON doseLog (takenAt)',
];
