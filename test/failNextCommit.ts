import type { SqlConnection } from '@data/db/SqlConnection';
import { failNextStatement } from './failNextStatement';

/** Makes the next COMMIT on `connection` throw `message` without running. */
export function failNextCommit(
  connection: SqlConnection,
  message?: string,
): void {
  failNextStatement(connection, sql => sql === 'COMMIT', message);
}
