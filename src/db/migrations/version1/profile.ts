export const PROFILE_SCHEMA = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY NOT NULL,
    nickname TEXT NOT NULL CHECK (length(nickname) BETWEEN 1 AND 20),
    birthYear INTEGER NOT NULL,
    heightCm REAL CHECK (heightCm > 0),
    weightKg REAL CHECK (weightKg > 0),
    clinic TEXT,
    clinicPhone TEXT,
    reminderLeadMin INTEGER NOT NULL CHECK (reminderLeadMin BETWEEN 0 AND 60),
    quietStart TEXT,
    quietEnd TEXT,
    showsNamesInReminders INTEGER NOT NULL CHECK (showsNamesInReminders IN (0, 1)),
    locale TEXT NOT NULL,
    CHECK ((quietStart IS NULL) = (quietEnd IS NULL))
  )`,
  `CREATE TRIGGER profileSingleRow BEFORE INSERT ON profile WHEN EXISTS (SELECT 1 FROM profile)
   BEGIN SELECT RAISE(ABORT, 'profile already has a row'); END`,
];
