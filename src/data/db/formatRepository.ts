import { DEFAULT_RULES } from '@domain/format/presets';
import { formatSchema, rulesSchema } from '@domain/format/rulesSchema';
import type { Format } from '@domain/format/rulesSchema';
import { decodeBooleans } from './decodeBooleans';
import { defineTable } from './defineTable';
import type { SqlConnection } from './SqlConnection';

const RULE_COLUMNS = rulesSchema.keyof().options;
const BOOLEAN_COLUMNS = [
  'isPreset',
  ...RULE_COLUMNS.filter(column => typeof DEFAULT_RULES[column] === 'boolean'),
];

const formatsTable = defineTable<Format>(
  'formats',
  ['id'],
  ['name', 'isPreset', ...RULE_COLUMNS],
);

/** Returns the valid saved formats in creation order. Presets are not stored. */
export function listFormats(connection: SqlConnection): Format[] {
  return connection
    .executeSql('SELECT * FROM formats ORDER BY rowid')
    .flatMap(
      row =>
        formatSchema.safeParse(decodeBooleans(row, BOOLEAN_COLUMNS)).data ?? [],
    );
}

/** Inserts `format`, or updates the one with its id. */
export function saveFormat(connection: SqlConnection, format: Format): void {
  const formats = listFormats(connection);
  if (!formats.some(({ name }) => name === format.name)) {
    // An invalid row is not listed, so the user could never free its name.
    connection.executeSql('DELETE FROM formats WHERE name = ?', [format.name]);
  }
  const stored = formats.filter(({ id }) => id === format.id);
  formatsTable.syncRows(connection, stored, [format]);
}

export function deleteFormat(connection: SqlConnection, id: string): void {
  connection.executeSql('DELETE FROM formats WHERE id = ?', [id]);
}
