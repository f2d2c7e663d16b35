export const RESULT_SCHEMA = [
  `CREATE TABLE hormoneResult (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL REFERENCES cycle (id) ON DELETE CASCADE,
    marker TEXT NOT NULL CHECK (marker IN ('E2', 'LH', 'FSH', 'P4', 'HCG', 'AMH', 'other')),
    label TEXT,
    comparator TEXT CHECK (comparator IN ('<', '>')),
    value REAL NOT NULL CHECK (value > 0 OR (value = 0 AND marker = 'HCG')),
    unit TEXT NOT NULL,
    sampledOn TEXT NOT NULL,
    sampledTime TEXT,
    source TEXT NOT NULL CHECK (source IN ('manual', 'ocr')),
    CHECK ((marker = 'other') = (label IS NOT NULL))
  )`,
  'CREATE INDEX hormoneResultByCycle ON hormoneResult (cycleId, sampledOn, sampledTime)',
  'CREATE INDEX hormoneResultByMarker ON hormoneResult (marker, sampledOn)',
  `CREATE TABLE follicleScan (
    id TEXT PRIMARY KEY NOT NULL,
    cycleId TEXT NOT NULL REFERENCES cycle (id) ON DELETE CASCADE,
    scannedOn TEXT NOT NULL,
    leftSizesMm TEXT NOT NULL,
    rightSizesMm TEXT NOT NULL,
    leftSmallCount INTEGER NOT NULL CHECK (leftSmallCount BETWEEN 0 AND 40),
    rightSmallCount INTEGER NOT NULL CHECK (rightSmallCount BETWEEN 0 AND 40),
    endometriumMm REAL CHECK (endometriumMm > 0),
    note TEXT
  )`,
  'CREATE INDEX follicleScanByCycle ON follicleScan (cycleId, scannedOn)',
];
