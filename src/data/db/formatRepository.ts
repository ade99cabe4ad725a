import type { Format } from '@domain/format/types';
import { defineTable } from './defineTable';
import type { SqlConnection } from './SqlConnection';

type FormatRow = {
  [Column in keyof Format]: Format[Column] extends boolean
    ? number
    : Format[Column];
};

const formatsTable = defineTable<Format>(
  'formats',
  ['id'],
  [
    'name',
    'isPreset',
    'halfLengthMin',
    'clockStopsForStoppage',
    'subLimit',
    'rollingSubs',
    'tieBreak',
    'etHalfMin',
    'goldenGoal',
    'extraTimeSubstitutionCount',
    'shootoutKickCount',
    'sinBinEnabled',
    'sinBinMin',
  ],
);

/** Returns the saved formats in creation order. Presets are not stored. */
export function listFormats(connection: SqlConnection): Format[] {
  return connection
    .executeSql<FormatRow>('SELECT * FROM formats ORDER BY rowid')
    .map(row => ({
      ...row,
      isPreset: row.isPreset === 1,
      clockStopsForStoppage: row.clockStopsForStoppage === 1,
      rollingSubs: row.rollingSubs === 1,
      goldenGoal: row.goldenGoal === 1,
      sinBinEnabled: row.sinBinEnabled === 1,
    }));
}

export const saveFormat = formatsTable.upsertRow;

export function deleteFormat(connection: SqlConnection, id: string): void {
  connection.executeSql('DELETE FROM formats WHERE id = ?', [id]);
}
