// Neither table syncs. A removed photo keeps its row, so that a restore cannot bring it back.
export const DEVICE_DATA_MIGRATION = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    sessionId TEXT,
    firearmId TEXT,
    localPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt INTEGER NOT NULL,
    deletedAt INTEGER,
    CHECK ((sessionId IS NULL) <> (firearmId IS NULL))
  ) STRICT;
  CREATE INDEX photosBySession ON photos (sessionId);
  CREATE INDEX photosByFirearm ON photos (firearmId);

  CREATE TABLE deviceSettings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
`;
