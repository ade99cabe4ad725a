export const CREATE_TABLES = [
  `CREATE TABLE formats (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    isPreset INTEGER NOT NULL,
    halfLengthMin INTEGER NOT NULL,
    clockStopsForStoppage INTEGER NOT NULL,
    subLimit INTEGER,
    rollingSubs INTEGER NOT NULL,
    tieBreak TEXT NOT NULL,
    etHalfMin INTEGER NOT NULL,
    goldenGoal INTEGER NOT NULL,
    extraTimeSubstitutionCount INTEGER NOT NULL,
    shootoutKickCount INTEGER NOT NULL,
    sinBinEnabled INTEGER NOT NULL,
    sinBinMin INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE matches (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    formatSnapshot TEXT NOT NULL,
    homeName TEXT NOT NULL,
    awayName TEXT NOT NULL,
    status TEXT NOT NULL,
    currentPeriod TEXT NOT NULL,
    winner TEXT,
    shootoutFirstTeam TEXT NOT NULL,
    CHECK ((status = 'finished') = (winner IS NOT NULL))
  ) STRICT`,

  `CREATE UNIQUE INDEX matches_unfinished
    ON matches ((status <> 'finished')) WHERE status <> 'finished'`,

  `CREATE INDEX matches_history
    ON matches (createdAt, id) WHERE status = 'finished'`,

  `CREATE TABLE period_runs (
    matchId TEXT NOT NULL REFERENCES matches (id) ON DELETE CASCADE,
    period TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    PRIMARY KEY (matchId, period)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE events (
    id TEXT NOT NULL UNIQUE,
    matchId TEXT NOT NULL REFERENCES matches (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    type TEXT NOT NULL,
    team TEXT CHECK (team IN ('home', 'away')),
    player TEXT,
    playerIn TEXT,
    period TEXT NOT NULL,
    matchMinute INTEGER NOT NULL,
    at INTEGER NOT NULL,
    scored INTEGER,
    note TEXT,
    correctionMs INTEGER,
    PRIMARY KEY (matchId, seq)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE sin_bins (
    eventId TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    player TEXT,
    team TEXT NOT NULL,
    endsAt INTEGER NOT NULL,
    notificationId TEXT,
    returned INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE rosters (
    matchId TEXT NOT NULL REFERENCES matches (id) ON DELETE CASCADE,
    team TEXT NOT NULL,
    players TEXT NOT NULL,
    PRIMARY KEY (matchId, team)
  ) STRICT`,
];
