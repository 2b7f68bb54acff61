// Synced records arrive in any order, so no foreign key runs between them.
export const CORE_LOG_MIGRATION = `
  CREATE TABLE firearms (
    id TEXT PRIMARY KEY,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    caliber TEXT NOT NULL,
    additionalCalibers TEXT NOT NULL,
    type TEXT NOT NULL,
    nickname TEXT,
    serial TEXT,
    acquiredOn TEXT,
    startingRounds INTEGER NOT NULL CHECK (startingRounds >= 0),
    notes TEXT NOT NULL,
    purchasePrice INTEGER,
    currentValue INTEGER,
    disposition TEXT,
    dispositionOn TEXT,
    dispositionNote TEXT NOT NULL DEFAULT '',
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;

  CREATE TABLE ammoLots (
    id TEXT PRIMARY KEY,
    caliber TEXT NOT NULL,
    brand TEXT NOT NULL,
    load TEXT,
    grain INTEGER,
    receivedOn TEXT NOT NULL,
    notes TEXT NOT NULL,
    lowStockThreshold INTEGER,
    firstReceiptId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;

  CREATE TABLE ammoAdjustments (
    id TEXT PRIMARY KEY,
    lotId TEXT NOT NULL,
    delta INTEGER NOT NULL,
    reason TEXT NOT NULL,
    at INTEGER NOT NULL,
    sessionId TEXT,
    receivedOn TEXT,
    totalCost INTEGER,
    countedQuantity INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;
  CREATE INDEX ammoAdjustmentsByLot
    ON ammoAdjustments (lotId, deletedAt, reason, at, delta, totalCost);
  CREATE INDEX ammoAdjustmentsBySession ON ammoAdjustments (sessionId);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    location TEXT,
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;
  CREATE INDEX sessionsByStart ON sessions (deletedAt, startedAt, id);

  -- Every write of a session replaces its lines, and a deleted session has none. The copies of the
  -- session's timestamps therefore cannot go stale, and they let an index answer each round count.
  CREATE TABLE sessionLines (
    sessionId TEXT NOT NULL,
    lineIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    firearmId TEXT NOT NULL,
    lotId TEXT,
    caliber TEXT NOT NULL,
    rounds INTEGER NOT NULL CHECK (rounds > 0),
    sessionStartedAt INTEGER NOT NULL,
    sessionCreatedAt INTEGER NOT NULL,
    PRIMARY KEY (sessionId, lineIndex)
  ) STRICT;
  CREATE INDEX sessionLinesByFirearm
    ON sessionLines (firearmId, sessionStartedAt, sessionCreatedAt, rounds);
  CREATE INDEX sessionLinesByLot ON sessionLines (lotId, sessionStartedAt, rounds);
  CREATE INDEX sessionLinesByStart ON sessionLines (sessionStartedAt, rounds);
`;
