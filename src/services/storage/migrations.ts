/** Entry n takes the database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE appState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    onboarded INTEGER NOT NULL,
    activePlaceId TEXT,
    locationOff INTEGER NOT NULL,
    unseenSummaryId TEXT
  );
  CREATE TABLE alertSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    dailySummary INTEGER NOT NULL,
    summaryTime TEXT NOT NULL,
    highUv INTEGER NOT NULL,
    highUvThreshold INTEGER NOT NULL CHECK (highUvThreshold BETWEEN 3 AND 11),
    highUvMarks TEXT NOT NULL
  );
  CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    key TEXT NOT NULL,
    name TEXT NOT NULL,
    region TEXT NOT NULL,
    country TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    timezone TEXT NOT NULL,
    isCurrent INTEGER NOT NULL,
    isSaved INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    lastCheckedAt INTEGER NOT NULL
  );
  CREATE TABLE forecastCache (
    placeId TEXT PRIMARY KEY NOT NULL REFERENCES places ON DELETE CASCADE,
    fetchedAt INTEGER NOT NULL,
    hourly TEXT NOT NULL,
    daily TEXT NOT NULL,
    source TEXT NOT NULL
  );
  CREATE TABLE uvHistory (
    id TEXT NOT NULL,
    placeId TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
    date TEXT NOT NULL,
    uvMax REAL NOT NULL,
    uvAtCheck REAL NOT NULL,
    checkedAt INTEGER NOT NULL,
    PRIMARY KEY (placeId, date)
  ) WITHOUT ROWID;
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    placeId TEXT NOT NULL,
    placeName TEXT NOT NULL,
    timezone TEXT NOT NULL,
    followsLocation INTEGER NOT NULL,
    mode TEXT NOT NULL,
    skinType INTEGER NOT NULL,
    spf INTEGER NOT NULL,
    beach INTEGER NOT NULL,
    state TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    countedTo INTEGER NOT NULL,
    pausedAt INTEGER,
    pausedMs INTEGER NOT NULL,
    doseJ REAL NOT NULL,
    limitJ REAL NOT NULL,
    nextDayJ REAL NOT NULL,
    lapseJ REAL NOT NULL,
    appliedAt INTEGER,
    reapplications INTEGER NOT NULL
  );
  CREATE INDEX sessionsByStart ON sessions (startedAt);
  CREATE INDEX sessionsByEnd ON sessions (endedAt);
  CREATE UNIQUE INDEX oneActiveSession ON sessions (endedAt IS NULL) WHERE endedAt IS NULL;
  CREATE TABLE reapplications (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    at INTEGER NOT NULL
  );
  CREATE INDEX reapplicationsBySession ON reapplications (sessionId);
  `,
];
