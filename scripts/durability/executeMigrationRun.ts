import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { prepareDatabase } from '@data/db/prepareDatabase';
import type { SqlConnection } from '@data/db/SqlConnection';
import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import { dumpDatabase } from '@test/dumpTables';
import { assertIntegrity } from './assertIntegrity';
import { createVersion1File } from './createVersion1File';
import { runChildUntilKilled } from './runChildUntilKilled';
import { getRunFiles, runInTemporaryDirectory } from './runFiles';

// 2,710 matches exceed SQLite's page cache, so uncommitted pages reach the log.
const COPY_COUNT = 300;

interface MigrationReference {
  version1Path: string;
  version1Dump: string;
  migratedDump: string;
  durationMs: number;
}

function serializeDatabase(connection: SqlConnection): string {
  return JSON.stringify(dumpDatabase(connection));
}

/** Writes a version 1 file to `directory`, and migrates a copy uninterrupted. */
export function prepareMigrationReference(
  directory: string,
): MigrationReference {
  const version1Path = join(directory, 'version1.sqlite');
  const { databasePath } = getRunFiles(directory);
  createVersion1File(version1Path, COPY_COUNT);
  copyFileSync(version1Path, databasePath);
  const connection = createNodeSqlConnection(databasePath);
  const version1Dump = serializeDatabase(connection);
  const startedAtMs = performance.now();
  prepareDatabase(connection);
  const durationMs = performance.now() - startedAtMs;
  const migratedDump = serializeDatabase(connection);
  connection.close();
  return { version1Path, version1Dump, migratedDump, durationMs };
}

/**
 * Kills a child that migrates a copy of the version 1 file. Throws unless the
 * copy is unchanged or fully migrated, and the next open completes it. Returns
 * true if SIGKILL arrived before the commit.
 */
export function executeMigrationRun(
  scriptPath: string,
  reference: MigrationReference,
): Promise<boolean> {
  return runInTemporaryDirectory(async runDirectory => {
    const { databasePath } = getRunFiles(runDirectory);
    copyFileSync(reference.version1Path, databasePath);
    await runChildUntilKilled(
      scriptPath,
      runDirectory,
      Math.random() * reference.durationMs,
    );
    const connection = createNodeSqlConnection(databasePath);
    try {
      assertIntegrity(connection);
      const isInterrupted =
        serializeDatabase(connection) === reference.version1Dump;
      if (isInterrupted) {
        prepareDatabase(connection);
      }
      if (serializeDatabase(connection) !== reference.migratedDump) {
        throw new Error(
          `The file differs from an uninterrupted migration, with isInterrupted ${isInterrupted}`,
        );
      }
      return isInterrupted;
    } finally {
      connection.close();
    }
  });
}
