export const EMBRYO_SCHEMA = [
  `CREATE TABLE eggCount (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL UNIQUE REFERENCES cycle (id) ON DELETE CASCADE,
    retrieved INTEGER CHECK (retrieved BETWEEN 0 AND 99),
    mature INTEGER CHECK (mature BETWEEN 0 AND 99),
    fertilised INTEGER CHECK (fertilised BETWEEN 0 AND 99),
    blastocysts INTEGER CHECK (blastocysts BETWEEN 0 AND 99)
  )`,
  `CREATE TABLE embryo (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL REFERENCES cycle (id) ON DELETE CASCADE,
    number INTEGER NOT NULL CHECK (number > 0),
    day INTEGER NOT NULL CHECK (day BETWEEN 1 AND 7),
    grade TEXT,
    pgtResult TEXT NOT NULL
      CHECK (pgtResult IN ('not_tested', 'pending', 'euploid', 'mosaic', 'aneuploid', 'no_result')),
    status TEXT NOT NULL CHECK (status IN ('frozen', 'transferred', 'not_continued')),
    transferCycleId TEXT REFERENCES cycle (id) ON DELETE SET NULL,
    CHECK (transferCycleId IS NULL OR status = 'transferred')
  )`,
  'CREATE INDEX embryoByCycle ON embryo (cycleId, number)',
  'CREATE INDEX embryoByTransferCycle ON embryo (transferCycleId)',
  // A due date rests on the transferred embryo, so that embryo outlives the cycle that it came from.
  `CREATE TRIGGER keepTransferredEmbryo BEFORE DELETE ON cycle BEGIN
    UPDATE embryo SET cycleId = transferCycleId
    WHERE cycleId = OLD.id AND transferCycleId <> OLD.id;
  END`,
];
