/** The database was written by a later release than this one. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `user_version must be at most ${supportedVersion}, received ${storedVersion}`,
    );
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
