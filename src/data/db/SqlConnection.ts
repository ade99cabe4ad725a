/** Booleans are stored as 0 or 1: SQLite drivers disagree on binding them. */
export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** A synchronous connection to one SQLite database. */
export interface SqlConnection {
  /**
   * Runs exactly one statement and returns its rows. Throws the driver's error
   * on failure, including a failure to open the database; a later call tries
   * to open it again.
   */
  executeSql<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Row[];
}
