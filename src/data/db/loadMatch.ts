import * as z from 'zod';
import { formatSchema } from '@domain/format/rulesSchema';
import { deriveMatchState } from '@domain/match/deriveMatchState';
import { alignEventFields } from '@domain/match/events/alignEventFields';
import { matchEventSchema } from '@domain/match/events/MatchEvent';
import { isOnTimeline } from '@domain/match/timeline/positions';
import type { MatchRecord, MatchState } from '@domain/match/types';
import { KIT_COLORS } from '@domain/team/kitColors';
import { mapTeams, TEAMS } from '@domain/team/teams';
import { decodeBooleans } from './decodeBooleans';
import type { SqlConnection, SqlRow } from './SqlConnection';

const BOOLEAN_EVENT_COLUMNS = [
  'isInBreak',
  'isMinuteManual',
  'scored',
  'isAbandoned',
];

export const kitColorSchema = z.enum(KIT_COLORS);
export const playersSchema = z.array(z.string());

const recordSchema: z.ZodType<MatchRecord> = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  homeName: z.string(),
  awayName: z.string(),
  kitColors: z.object(mapTeams(() => kitColorSchema)),
  rosters: z.object(mapTeams(() => playersSchema)),
  formatSnapshot: formatSchema,
  shootoutFirstTeam: z.enum(TEAMS),
  events: z.array(matchEventSchema.transform(alignEventFields)),
  returnedEventIds: z.array(z.string()),
});

function decodeMatch(
  matchRow: SqlRow,
  rosterRows: SqlRow[],
  eventRows: SqlRow[],
): MatchState {
  return deriveMatchState(
    recordSchema.parse({
      ...matchRow,
      kitColors: { home: matchRow.homeKitColor, away: matchRow.awayKitColor },
      rosters: mapTeams(team =>
        JSON.parse(
          String(rosterRows.find(row => row.team === team)?.players ?? '[]'),
        ),
      ),
      formatSnapshot: JSON.parse(String(matchRow.formatSnapshot)),
      events: eventRows.map(row => decodeBooleans(row, BOOLEAN_EVENT_COLUMNS)),
      returnedEventIds: eventRows
        .filter(row => row.returned)
        .map(row => row.id),
    }),
  );
}

/** False for an event in an unstarted period, or if only one status is `finished`. */
function isMatchConsistent(state: MatchState, matchRow: SqlRow): boolean {
  return (
    state.record.events.every(event => isOnTimeline(state, event)) &&
    (state.status === 'finished') === (matchRow.status === 'finished')
  );
}

/** Reads a match, or returns null if its rows are invalid. A failed read throws. */
export function loadMatch(
  connection: SqlConnection,
  id: string,
): MatchState | null {
  const [matchRow = {}] = connection.executeSql(
    'SELECT * FROM matches WHERE id = ?',
    [id],
  );
  const rosterRows = connection.executeSql(
    'SELECT * FROM rosters WHERE matchId = ?',
    [id],
  );
  const eventRows = connection.executeSql(
    `SELECT events.*, returned FROM events LEFT JOIN sin_bins ON eventId = id
      WHERE matchId = ? ORDER BY seq`,
    [id],
  );
  try {
    const state = decodeMatch(matchRow, rosterRows, eventRows);
    return isMatchConsistent(state, matchRow) ? state : null;
  } catch {
    return null;
  }
}
