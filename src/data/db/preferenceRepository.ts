import type * as z from 'zod';
import { parseJsonColumn } from './parseJsonColumn';
import type { SqlConnection } from './SqlConnection';

type PreferenceName = 'keepsScreenOn' | 'setupDraft';

/** Returns null if the preference is not stored or does not fit `schema`. */
export function loadPreference<Value>(
  connection: SqlConnection,
  name: PreferenceName,
  schema: z.ZodType<Value>,
): Value | null {
  const [row] = connection.executeSql(
    'SELECT value FROM preferences WHERE name = ?',
    [name],
  );
  return row ? parseJsonColumn(schema, row.value) : null;
}

/** Stores `value` as JSON, in one statement. Null deletes the preference. */
export function savePreference(
  connection: SqlConnection,
  name: PreferenceName,
  value: unknown,
): void {
  if (value === null) {
    connection.executeSql('DELETE FROM preferences WHERE name = ?', [name]);
  } else {
    connection.executeSql('REPLACE INTO preferences VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
