// partKey is the part name in lower case: SQLite's own case folding covers only ASCII.
export const MAINTENANCE_MIGRATION = `
  CREATE TABLE maintenanceEvents (
    id TEXT PRIMARY KEY,
    firearmId TEXT NOT NULL,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    performedAt INTEGER NOT NULL,
    part TEXT,
    partKey TEXT,
    cost INTEGER,
    notes TEXT NOT NULL,
    skippedReminderIds TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;
  CREATE INDEX maintenanceEventsByFirearm
    ON maintenanceEvents (firearmId, deletedAt, kind, performedAt);

  CREATE TABLE reminderRules (
    id TEXT PRIMARY KEY,
    firearmId TEXT NOT NULL,
    title TEXT NOT NULL,
    kind TEXT NOT NULL,
    part TEXT,
    partKey TEXT,
    everyRounds INTEGER,
    everyDays INTEGER,
    source TEXT NOT NULL,
    catalogId TEXT,
    active INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;
  CREATE INDEX reminderRulesByFirearm ON reminderRules (firearmId);

  CREATE TABLE preferences (
    id TEXT PRIMARY KEY,
    currency TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;
`;
