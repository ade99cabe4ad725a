import type { MatchEvent } from '@domain/match/events/MatchEvent';
import { getMatchResult } from '@domain/match/report/result';
import type { SinBin } from '@domain/match/rules/sinBins';
import type { PeriodRun } from '@domain/match/timeline/buildTimeline';
import type { MatchState } from '@domain/match/types';
import { TEAMS } from '@domain/team/teams';
import { defineTable } from './defineTable';
import type { Table } from './defineTable';
import type { SqlConnection } from './SqlConnection';

const MATCH_COLUMNS = [
  'createdAt',
  'formatSnapshot',
  'homeName',
  'awayName',
  'homeKitColor',
  'awayKitColor',
  'shootoutFirstTeam',
  'formatId',
  'formatName',
  'status',
  'currentPeriod',
  'winner',
  'ending',
  'terminationLabel',
  'homeScore',
  'awayScore',
  'homeShootoutScore',
  'awayShootoutScore',
] as const;

type MatchRow = Record<'id' | (typeof MATCH_COLUMNS)[number], unknown>;
type RosterRow = Record<'matchId' | 'team' | 'players', unknown>;

const matchesTable = defineTable<MatchRow>(
  'matches',
  ['id'],
  [...MATCH_COLUMNS],
);
const rostersTable = defineTable<RosterRow>(
  'rosters',
  ['matchId', 'team'],
  ['players'],
  { replacesRows: true },
);
const periodRunsTable = defineTable<PeriodRun>(
  'period_runs',
  ['matchId', 'period'],
  ['startedAt', 'endedAt'],
  { replacesRows: true },
);
const eventsTable = defineTable<MatchEvent>(
  'events',
  ['matchId', 'seq'],
  [
    'id',
    'type',
    'team',
    'player',
    'playerIn',
    'period',
    'matchMinute',
    'isInBreak',
    'isMinuteManual',
    'at',
    'goalType',
    'scored',
    'note',
    'correctionMs',
    'isAbandoned',
  ],
);
const sinBinsTable = defineTable<SinBin>(
  'sin_bins',
  ['eventId'],
  ['player', 'team', 'endsAt', 'notificationId', 'returned'],
  { replacesRows: true },
);

// The result columns are null until full time, so a goal writes only its event.
function getMatchRow(state: MatchState): MatchRow {
  const { record } = state;
  const result = getMatchResult(state);
  return {
    id: record.id,
    createdAt: record.createdAt,
    formatSnapshot: record.formatSnapshot,
    homeName: record.homeName,
    awayName: record.awayName,
    homeKitColor: record.kitColors.home,
    awayKitColor: record.kitColors.away,
    shootoutFirstTeam: record.shootoutFirstTeam,
    formatId: record.formatSnapshot.id,
    formatName: record.formatSnapshot.name,
    status: state.status,
    currentPeriod: state.currentPeriod,
    winner: state.winner,
    ending: state.ending,
    terminationLabel: result?.terminationLabel,
    homeScore: result?.score.home,
    awayScore: result?.score.away,
    homeShootoutScore: result?.shootoutScore?.home,
    awayShootoutScore: result?.shootoutScore?.away,
  };
}

function getRosterRows({ record }: MatchState): RosterRow[] {
  return TEAMS.map(team => ({
    matchId: record.id,
    team,
    players: record.rosters[team],
  }));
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
  function syncTable<Row>(
    table: Table<Row>,
    getRows: (state: MatchState) => readonly Row[],
  ): void {
    table.syncRows(
      connection,
      previous ? getRows(previous) : [],
      getRows(next),
    );
  }

  syncTable(matchesTable, state => [getMatchRow(state)]);
  syncTable(rostersTable, getRosterRows);
  syncTable(periodRunsTable, state => state.periodRuns);
  syncTable(eventsTable, state => state.record.events);
  syncTable(sinBinsTable, state => state.sinBins);
}
