/** The database was written by a later release than this one. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `user_version must be at most ${supportedVersion}, received ${storedVersion}`,
    );
  }
}

/** The rows of one match are invalid. The rest of the database is usable. */
export class InvalidMatchError extends Error {
  constructor(matchId: string, cause: unknown) {
    super(`Match ${matchId} has invalid rows: ${cause}`);
  }
}

// Drivers expose result codes differently, but all include SQLite's message.

export function isCorruptionError(error: unknown): boolean {
  return /image is malformed|malformed database|not a database/i.test(
    String(error),
  );
}

export function isDiskFullError(error: unknown): boolean {
  return /disk is full/i.test(String(error));
}
