import type { PerTeam, TeamNames } from '@domain/match/types';
import type { SqlConnection } from './SqlConnection';

export interface MatchSummary extends TeamNames {
  id: string;
  createdAt: string;
  formatName: string;
  score: PerTeam<number>;
  /** Null if no kick was taken. */
  shootoutScore: PerTeam<number> | null;
}

export type HistoryCursor = Pick<MatchSummary, 'createdAt' | 'id'>;

interface SummaryRow extends Omit<MatchSummary, 'score' | 'shootoutScore'> {
  totals: string;
}

// Sorts after every ISO date, so the page after it starts at the newest match.
const FIRST_PAGE_CURSOR: HistoryCursor = { createdAt: '~', id: '' };

// Keyset pagination: the cost of a page does not depend on its offset.
const LIST_MATCHES_SQL = `
  SELECT id, createdAt, homeName, awayName,
    formatSnapshot ->> 'name' AS formatName,
    (SELECT json_object(
        'score', json_object(
          'home', count(*) FILTER (WHERE type = 'goal' AND team = 'home'),
          'away', count(*) FILTER (WHERE type = 'goal' AND team = 'away')),
        'shootoutScore', iif(count(scored) = 0, NULL, json_object(
          'home', count(*) FILTER (WHERE scored AND team = 'home'),
          'away', count(*) FILTER (WHERE scored AND team = 'away'))))
      FROM events
      WHERE matchId = matches.id AND type IN ('goal', 'penalty')) AS totals
  FROM matches
  WHERE status = 'finished' AND (createdAt, id) < (?, ?)
  ORDER BY createdAt DESC, id DESC
  LIMIT ?`;

/** Returns up to `limit` finished matches older than `cursor`, newest first. */
export function listMatches(
  connection: SqlConnection,
  limit: number,
  cursor: HistoryCursor = FIRST_PAGE_CURSOR,
): MatchSummary[] {
  return connection
    .executeSql<SummaryRow>(LIST_MATCHES_SQL, [
      cursor.createdAt,
      cursor.id,
      limit,
    ])
    .map(({ totals, ...match }) => ({ ...match, ...JSON.parse(totals) }));
}

/** Returns the newest finished match's format id, or null if there is none. */
export function getLastFinishedFormatId(
  connection: SqlConnection,
): string | null {
  const [row] = connection.executeSql<{ formatId: string }>(
    `SELECT formatSnapshot ->> 'id' AS formatId FROM matches
      WHERE status = 'finished' ORDER BY createdAt DESC, id DESC LIMIT 1`,
  );
  return row?.formatId ?? null;
}
