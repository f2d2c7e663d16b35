export const JOURNAL_SCHEMA = [
  `CREATE TABLE moodEntry (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL UNIQUE,
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    tags TEXT NOT NULL,
    note TEXT CHECK (length(note) <= 500)
  )`,
  `CREATE TABLE milestoneCard (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL REFERENCES cycle (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    message TEXT CHECK (length(message) <= 80),
    cardStyle TEXT NOT NULL,
    UNIQUE (cycleId, kind)
  )`,
];
