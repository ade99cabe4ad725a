const EXTEND_FORMATS = [
  'periodCount INTEGER NOT NULL DEFAULT 2',
  'breakMin INTEGER NOT NULL DEFAULT 15',
  'quarterBreakMin INTEGER NOT NULL DEFAULT 2',
  "clockDisplay TEXT NOT NULL DEFAULT 'period'",
  'substitutionWindowLimit INTEGER',
  'extraTimePeriodCount INTEGER NOT NULL DEFAULT 2',
  'sinBinUsesPlayingTime INTEGER NOT NULL DEFAULT 0',
  'sinBinCountsAsYellow INTEGER NOT NULL DEFAULT 0',
].map(column => `ALTER TABLE formats ADD COLUMN ${column}`);

const EXTEND_EVENTS = [
  ...[
    'isInBreak INTEGER NOT NULL DEFAULT 0',
    'isMinuteManual INTEGER NOT NULL DEFAULT 0',
    'goalType TEXT',
    'isAbandoned INTEGER',
  ].map(column => `ALTER TABLE events ADD COLUMN ${column}`),

  "UPDATE events SET isAbandoned = 0 WHERE type = 'matchTermination'",
];

// The CHECK changes, because an abandoned match has no winner. A row keeps its
// rowid, which is the order of kick-off.
const REBUILD_MATCHES = [
  `CREATE TABLE new_matches (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    formatSnapshot TEXT NOT NULL,
    homeName TEXT NOT NULL,
    awayName TEXT NOT NULL,
    status TEXT NOT NULL,
    currentPeriod TEXT NOT NULL,
    winner TEXT,
    shootoutFirstTeam TEXT NOT NULL,
    homeKitColor TEXT NOT NULL DEFAULT 'green',
    awayKitColor TEXT NOT NULL DEFAULT 'blue',
    formatId TEXT,
    formatName TEXT,
    ending TEXT,
    terminationLabel TEXT,
    homeScore INTEGER,
    awayScore INTEGER,
    homeShootoutScore INTEGER,
    awayShootoutScore INTEGER,
    clockSample TEXT,
    CHECK (status = 'finished' OR winner IS NULL)
  ) STRICT`,

  `INSERT INTO new_matches (rowid, id, createdAt, formatSnapshot, homeName,
      awayName, status, currentPeriod, winner, shootoutFirstTeam)
    SELECT rowid, * FROM matches`,

  'DROP TABLE matches',

  'ALTER TABLE new_matches RENAME TO matches',

  `CREATE UNIQUE INDEX matches_unfinished
    ON matches ((status <> 'finished')) WHERE status <> 'finished'`,

  `CREATE INDEX matches_history
    ON matches (createdAt, id) WHERE status = 'finished'`,

  `CREATE UNIQUE INDEX matches_current
    ON matches ((clockSample IS NOT NULL)) WHERE clockSample IS NOT NULL`,

  'CREATE INDEX matches_format ON matches (formatId)',
];

// These apply version 1's rules to its rows. The app writes all later ones.
const FILL_DERIVED_COLUMNS = [
  `UPDATE matches
    SET formatId = formatSnapshot ->> 'id', formatName = formatSnapshot ->> 'name'
    WHERE json_valid(formatSnapshot)`,

  `UPDATE matches
    SET (homeScore, awayScore, homeShootoutScore, awayShootoutScore, ending) = (
      SELECT
        count(*) FILTER (WHERE type = 'goal' AND team = 'home'),
        count(*) FILTER (WHERE type = 'goal' AND team = 'away'),
        sum(scored AND team = 'home') FILTER (WHERE type = 'penalty'),
        sum(scored AND team = 'away') FILTER (WHERE type = 'penalty'),
        CASE
          WHEN max(type = 'matchTermination') THEN 'endedEarly'
          WHEN currentPeriod = 'PENS' THEN 'shootout'
          WHEN currentPeriod NOT IN ('ET1', 'ET2') THEN 'regulation'
          WHEN winner <> 'draw' AND formatSnapshot ->> 'goldenGoal' THEN 'goldenGoal'
          ELSE 'extraTime'
        END
      FROM events WHERE matchId = matches.id)
    WHERE status = 'finished' AND json_valid(formatSnapshot)`,

  `UPDATE matches
    SET terminationLabel = (
      SELECT CASE
        WHEN period = 'HT' AND currentPeriod = 'ET1' THEN 'ET HT'
        WHEN period IN ('HT', 'Break', 'PENS') THEN period
        WHEN matchMinute > lastMinute
          THEN lastMinute || '+' || (matchMinute - lastMinute) || ''''
        ELSE matchMinute || ''''
      END
      FROM (
        SELECT period, matchMinute,
          (formatSnapshot ->> 'halfLengthMin') * iif(period = '1H', 1, 2)
            + (formatSnapshot ->> 'etHalfMin')
              * CASE period WHEN 'ET1' THEN 1 WHEN 'ET2' THEN 2 ELSE 0 END
            AS lastMinute
        FROM events WHERE matchId = matches.id AND type = 'matchTermination'))
    WHERE ending = 'endedEarly'`,

  // This sample makes monotonic time resume at the wall time, as version 1 did.
  `UPDATE matches
    SET clockSample = '{"monotonicEpochMs":0,"wallTimeMs":0,"uptimeMs":0}'
    WHERE rowid = (
      SELECT rowid FROM matches ORDER BY status = 'finished', rowid DESC LIMIT 1)`,
];

const CONVERT_BREAKS = `UPDATE events
  SET isInBreak = 1, period = coalesce((
    SELECT period FROM events AS earlier
    WHERE matchId = events.matchId AND seq < events.seq AND type = 'periodEnd'
    ORDER BY seq DESC LIMIT 1), '1H')
  WHERE period IN ('HT', 'Break')`;

// `endsAt` becomes nullable, for a countdown that is paused.
const REBUILD_SIN_BINS = [
  `CREATE TABLE new_sin_bins (
    eventId TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    player TEXT,
    team TEXT NOT NULL,
    endsAt INTEGER,
    notificationId TEXT,
    returned INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'INSERT INTO new_sin_bins SELECT * FROM sin_bins',
  'DROP TABLE sin_bins',
  'ALTER TABLE new_sin_bins RENAME TO sin_bins',
];

export const ADD_CORRECTIONS = [
  ...EXTEND_FORMATS,
  ...EXTEND_EVENTS,
  ...REBUILD_MATCHES,
  ...FILL_DERIVED_COLUMNS,
  CONVERT_BREAKS,
  ...REBUILD_SIN_BINS,
  `CREATE TABLE preferences (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT`,
];
