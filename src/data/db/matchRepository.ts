import type { TeamNames } from '@domain/team/teams';
import { clockSampleSchema } from '../clock/clockSample';
import type { ClockSample } from '../clock/clockSample';
import { parseJsonColumn } from './parseJsonColumn';
import type { SqlConnection } from './SqlConnection';

export interface MatchIdentity extends TeamNames {
  id: string;
}

// An unfinished match is current even if its `clockSample` has been lost.
const CURRENT_MATCH_CONDITION = `rowid IN (
  SELECT rowid FROM matches INDEXED BY matches_current
    WHERE clockSample IS NOT NULL
  UNION ALL SELECT rowid FROM matches INDEXED BY matches_unfinished
    WHERE status <> 'finished')`;

/**
 * Returns the match that kicked off last, unless it was deleted. It is the
 * only one that has a `clockSample`, and the only one that can be changed.
 */
export function findCurrentMatch(
  connection: SqlConnection,
): { identity: MatchIdentity; clockSample: ClockSample | null } | null {
  const [row] = connection.executeSql<MatchIdentity & { clockSample: unknown }>(
    `SELECT id, homeName, awayName, clockSample FROM matches
      WHERE ${CURRENT_MATCH_CONDITION} ORDER BY status = 'finished'`,
  );
  if (!row) {
    return null;
  }
  const { clockSample, ...identity } = row;
  return {
    identity,
    clockSample: parseJsonColumn(clockSampleSchema, clockSample),
  };
}

/**
 * Makes the current match read-only. If it is unfinished, which only a damaged
 * one can be at a kick-off, it moves to History with its rows intact.
 */
export function archiveCurrentMatch(connection: SqlConnection): void {
  connection.executeSql(
    `UPDATE matches SET clockSample = NULL, status = 'finished'
      WHERE ${CURRENT_MATCH_CONDITION}`,
  );
}

export function saveClockSample(
  connection: SqlConnection,
  matchId: string,
  sample: ClockSample,
): void {
  connection.executeSql('UPDATE matches SET clockSample = ? WHERE id = ?', [
    JSON.stringify(sample),
    matchId,
  ]);
}

/** Deletes a match and, by cascade, its rows in every other table. */
export function deleteMatch(connection: SqlConnection, id: string): void {
  connection.executeSql('DELETE FROM matches WHERE id = ?', [id]);
}
