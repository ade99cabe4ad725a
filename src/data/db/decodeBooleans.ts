import type { SqlRow } from './SqlConnection';

/** Returns `row` with 0 and 1 in `columns` as booleans, and the rest as it is. */
export function decodeBooleans(
  row: SqlRow,
  columns: readonly string[],
): Record<string, unknown> {
  const decoded: Record<string, unknown> = { ...row };
  for (const column of columns) {
    if (row[column] === 0 || row[column] === 1) {
      decoded[column] = row[column] === 1;
    }
  }
  return decoded;
}
