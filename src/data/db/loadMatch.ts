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
import { InvalidMatchError } from './errors';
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
  const state = deriveMatchState(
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
  const strayEvent = state.record.events.find(
    event => !isOnTimeline(state, event),
  );
  if (strayEvent) {
    throw new RangeError(
      `event ${strayEvent.id} is in ${strayEvent.period}, which has not started`,
    );
  }
  if ((state.status === 'finished') !== (matchRow.status === 'finished')) {
    throw new RangeError(
      `the events give status ${state.status}, stored ${matchRow.status}`,
    );
  }
  return state;
}

/** Reads a match. Throws `InvalidMatchError` if its rows are invalid. */
export function loadMatch(connection: SqlConnection, id: string): MatchState {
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
    return decodeMatch(matchRow, rosterRows, eventRows);
  } catch (error) {
    throw new InvalidMatchError(id, error);
  }
}

/** As `loadMatch`, but returns null for invalid rows. A failed read throws. */
export function loadMatchIfValid(
  connection: SqlConnection,
  id: string,
): MatchState | null {
  try {
    return loadMatch(connection, id);
  } catch (error) {
    if (error instanceof InvalidMatchError) {
      return null;
    }
    throw error;
  }
}
