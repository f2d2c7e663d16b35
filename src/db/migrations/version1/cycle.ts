export const CYCLE_SCHEMA = [
  `CREATE TABLE cycle (
    id TEXT PRIMARY KEY NOT NULL,
    protocol TEXT NOT NULL CHECK (protocol IN
      ('long', 'short', 'antagonist', 'mild_stimulation', 'natural', 'frozen_transfer')),
    startDate TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'cancelled')),
    outcome TEXT NOT NULL CHECK (outcome IN
      ('pending', 'positive', 'negative', 'loss', 'freeze_all', 'cancelled')),
    currentStageIndex INTEGER NOT NULL CHECK (currentStageIndex >= 0),
    createdAt TEXT NOT NULL,
    endedAt TEXT,
    endedOn TEXT,
    previousStageDates TEXT,
    CHECK ((status = 'active') = (endedAt IS NULL)),
    CHECK ((endedAt IS NULL) = (endedOn IS NULL))
  )`,
  'CREATE INDEX cycleByStatus ON cycle (status)',
  `CREATE TABLE stage (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL REFERENCES cycle (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('baseline', 'downregulation', 'stimulation', 'trigger',
      'retrieval', 'transfer', 'luteal', 'pregnancy_test')),
    "order" INTEGER NOT NULL CHECK ("order" >= 0),
    plannedStart TEXT NOT NULL,
    plannedEnd TEXT CHECK (plannedEnd >= plannedStart),
    status TEXT NOT NULL CHECK (status IN ('upcoming', 'current', 'done', 'skipped')),
    UNIQUE (cycleId, "order"),
    UNIQUE (cycleId, type)
  )`,
  `CREATE TABLE task (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL REFERENCES cycle (id) ON DELETE CASCADE,
    stageId TEXT REFERENCES stage (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    type TEXT NOT NULL CHECK (type IN ('visit', 'ultrasound', 'bloodwork', 'other')),
    dueDate TEXT NOT NULL,
    dueTime TEXT,
    auto INTEGER NOT NULL CHECK (auto IN (0, 1)),
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    doneAt TEXT,
    autoKey TEXT,
    isEdited INTEGER NOT NULL CHECK (isEdited IN (0, 1)),
    isDeleted INTEGER NOT NULL CHECK (isDeleted IN (0, 1)),
    CHECK (done = (doneAt IS NOT NULL)),
    CHECK (auto = (autoKey IS NOT NULL)),
    UNIQUE (cycleId, autoKey)
  )`,
  'CREATE INDEX taskByDate ON task (cycleId, dueDate)',
  'CREATE INDEX taskByStage ON task (stageId)',
  `CREATE TABLE triggerShot (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL UNIQUE REFERENCES cycle (id) ON DELETE CASCADE,
    dueAt TEXT NOT NULL,
    zone TEXT NOT NULL,
    drugs TEXT NOT NULL,
    takenAt TEXT,
    confirmedTwice INTEGER NOT NULL,
    hasReviewedMedications INTEGER NOT NULL CHECK (hasReviewedMedications IN (0, 1)),
    CHECK (confirmedTwice = (takenAt IS NOT NULL))
  )`,
];
