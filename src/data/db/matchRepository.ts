import { mapTeams, TEAMS } from '@domain/match/teams';
import type {
  MatchEvent,
  MatchRecord,
  MatchState,
  PeriodRun,
  SinBin,
  Team,
} from '@domain/match/types';
import { defineTable } from './defineTable';
import type { SqlConnection } from './SqlConnection';

type MatchRow = Omit<MatchRecord, 'events' | 'rosters' | 'returnedEventIds'> &
  Pick<MatchState, 'status' | 'currentPeriod' | 'winner'>;

interface RosterRow {
  matchId: string;
  team: Team;
  players: readonly string[];
}

/** `Row` as SQLite returns it, with `Column` still encoded as `Stored`. */
type Encoded<Row, Column extends keyof Row, Stored> = Omit<Row, Column> &
  Record<Column, Stored>;

const matchesTable = defineTable<MatchRow>(
  'matches',
  ['id'],
  [
    'createdAt',
    'formatSnapshot',
    'homeName',
    'awayName',
    'status',
    'currentPeriod',
    'winner',
    'shootoutFirstTeam',
  ],
);
const rostersTable = defineTable<RosterRow>(
  'rosters',
  ['matchId', 'team'],
  ['players'],
);
const periodRunsTable = defineTable<PeriodRun>(
  'period_runs',
  ['matchId', 'period'],
  ['startedAt', 'endedAt'],
);
const eventsTable = defineTable<MatchEvent>(
  'events',
  ['id'],
  [
    'matchId',
    'seq',
    'type',
    'team',
    'player',
    'playerIn',
    'period',
    'matchMinute',
    'at',
    'scored',
    'note',
    'correctionMs',
  ],
);
const sinBinsTable = defineTable<SinBin>(
  'sin_bins',
  ['eventId'],
  ['player', 'team', 'endsAt', 'notificationId', 'returned'],
);

function getMatchRows(state: MatchState | null): MatchRow[] {
  if (!state) {
    return [];
  }
  const { record, status, currentPeriod, winner } = state;
  return [{ status, currentPeriod, winner, ...record }];
}

/**
 * Writes the rows that differ between two states of one match. `previous` is
 * null for a new match. The caller provides the transaction.
 */
export function saveMatchChanges(
  connection: SqlConnection,
  previous: MatchState | null,
  next: MatchState,
): void {
  const { id: matchId, rosters, events } = next.record;
  matchesTable.syncRows(connection, getMatchRows(previous), getMatchRows(next));
  if (!previous) {
    for (const team of TEAMS) {
      const players = rosters[team];
      rostersTable.upsertRow(connection, { matchId, team, players });
    }
  }
  periodRunsTable.syncRows(
    connection,
    previous?.periodRuns ?? [],
    next.periodRuns,
  );
  eventsTable.syncRows(connection, previous?.record.events ?? [], events);
  sinBinsTable.syncRows(connection, previous?.sinBins ?? [], next.sinBins);
}

export function loadMatch(connection: SqlConnection, id: string): MatchRecord {
  const [match] = connection.executeSql<
    Encoded<MatchRow, 'formatSnapshot', string>
  >('SELECT * FROM matches WHERE id = ?', [id]);
  if (!match) {
    throw new Error(`matches has no row with id ${id}`);
  }
  const rosterRows = connection.executeSql<
    Encoded<RosterRow, 'players', string>
  >('SELECT * FROM rosters WHERE matchId = ?', [id]);
  const eventRows = connection.executeSql<
    Encoded<MatchEvent, 'scored', number | null>
  >('SELECT * FROM events WHERE matchId = ? ORDER BY seq', [id]);
  const returnedRows = connection.executeSql<{ eventId: string }>(
    `SELECT eventId FROM events JOIN sin_bins ON eventId = id
      WHERE matchId = ? AND type = 'sinBin' AND returned ORDER BY seq`,
    [id],
  );
  return {
    id,
    createdAt: match.createdAt,
    homeName: match.homeName,
    awayName: match.awayName,
    shootoutFirstTeam: match.shootoutFirstTeam,
    formatSnapshot: JSON.parse(match.formatSnapshot),
    rosters: mapTeams(team =>
      JSON.parse(rosterRows.find(row => row.team === team)?.players ?? '[]'),
    ),
    events: eventRows.map(row => ({
      ...row,
      scored: row.scored === null ? null : row.scored === 1,
    })),
    returnedEventIds: returnedRows.map(row => row.eventId),
  };
}

/** Returns the unfinished match. The schema allows at most one. */
export function loadLiveMatch(connection: SqlConnection): MatchRecord | null {
  const [row] = connection.executeSql<{ id: string }>(
    `SELECT id FROM matches INDEXED BY matches_unfinished
      WHERE status <> 'finished'`,
  );
  return row ? loadMatch(connection, row.id) : null;
}

/** Deletes a match and, by cascade, its rows in every other table. */
export function deleteMatch(connection: SqlConnection, id: string): void {
  connection.executeSql('DELETE FROM matches WHERE id = ?', [id]);
}
