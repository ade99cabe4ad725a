import * as z from 'zod';
import type { MatchResult } from '@domain/match/report/result';
import { ENDINGS } from '@domain/match/rules/outcome';
import type { MatchTeams } from '@domain/match/types';
import { TEAMS } from '@domain/team/teams';
import { kitColorSchema } from './loadMatch';
import type { SqlConnection, SqlRow } from './SqlConnection';

export interface MatchSummary extends MatchTeams {
  id: string;
  /** As stored, so it is not a valid date in a damaged row. */
  createdAt: string;
  formatName: string;
  /** Null if the row is damaged. */
  result: MatchResult | null;
}

export type HistoryCursor = Pick<MatchSummary, 'createdAt' | 'id'>;

// Sorts after any `createdAt`, so the page after it starts at the newest match.
const FIRST_PAGE_CURSOR: HistoryCursor = { createdAt: '\u{10FFFF}', id: '' };

const scoreSchema = z.object({ home: z.int(), away: z.int() });
const resultSchema: z.ZodType<MatchResult> = z.object({
  score: scoreSchema,
  shootoutScore: scoreSchema.nullable(),
  winner: z.enum([...TEAMS, 'draw']).nullable(),
  ending: z.enum(ENDINGS),
  terminationLabel: z.string().nullable(),
});

function decodeSummary(row: SqlRow): MatchSummary {
  const result = resultSchema.safeParse({
    ...row,
    score: { home: row.homeScore, away: row.awayScore },
    shootoutScore:
      row.homeShootoutScore === null
        ? null
        : { home: row.homeShootoutScore, away: row.awayShootoutScore },
  });
  return {
    id: String(row.id),
    createdAt: String(row.createdAt),
    homeName: String(row.homeName),
    awayName: String(row.awayName),
    kitColors: {
      home: kitColorSchema.safeParse(row.homeKitColor).data ?? 'white',
      away: kitColorSchema.safeParse(row.awayKitColor).data ?? 'black',
    },
    formatName: String(row.formatName ?? ''),
    result: result.data ?? null,
  };
}

/** Returns up to `limit` finished matches older than `cursor`, newest first. */
export function listMatches(
  connection: SqlConnection,
  limit: number,
  cursor: HistoryCursor = FIRST_PAGE_CURSOR,
): MatchSummary[] {
  // Keyset pagination: the cost of a page does not depend on its offset.
  return connection
    .executeSql(
      `SELECT id, createdAt, homeName, awayName, homeKitColor, awayKitColor,
          formatName, winner, ending, terminationLabel, homeScore, awayScore,
          homeShootoutScore, awayShootoutScore
        FROM matches WHERE status = 'finished' AND (createdAt, id) < (?, ?)
        ORDER BY createdAt DESC, id DESC LIMIT ?`,
      [cursor.createdAt, cursor.id, limit],
    )
    .map(decodeSummary);
}
