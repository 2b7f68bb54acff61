const SYNCED_TABLES = [
  "firearms",
  "ammoLots",
  "ammoAdjustments",
  "sessions",
  "maintenanceEvents",
  "reminderRules",
  "preferences",
];

export const SYNC_MIGRATION = `
  ${SYNCED_TABLES.map((table) => `ALTER TABLE ${table} ADD isDirty INTEGER NOT NULL DEFAULT 1;`).join("\n")}

  CREATE TABLE syncState (
    lastPulledVersion INTEGER NOT NULL,
    lastSyncAt INTEGER,
    lastFullSyncAt INTEGER,
    skippedRecordCount INTEGER NOT NULL
  ) STRICT;
  INSERT INTO syncState VALUES (0, NULL, NULL, 0);
`;
