import { isDeepStrictEqual } from 'node:util';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';
import { applyStep } from '@test/reliability/applyStep';
import type { Step } from '@test/reliability/applyStep';
import { createSnapshot } from '@test/reliability/createSnapshot';
import { getStep } from './getStep';

type Snapshot = ReturnType<typeof createSnapshot>;

export interface Verification {
  acknowledgedWriteCount: number;
  /** True if SIGKILL arrived between a commit and its acknowledgement. */
  hasUnacknowledgedWrite: boolean;
}

/** Reopens the file as the app does. Throws if SQLite finds it inconsistent. */
function loadSnapshot(databasePath: string): Snapshot {
  const services = createTestServices(databasePath);
  const { sqlConnection } = services;
  try {
    const driver = createMatchDriver(services);
    const violations = [
      ...sqlConnection.executeSql('PRAGMA integrity_check'),
      ...sqlConnection.executeSql('PRAGMA foreign_key_check'),
    ].filter(row => row.integrity_check !== 'ok');
    if (violations.length > 0) {
      throw new Error(`SQLite reports ${JSON.stringify(violations)}`);
    }
    return createSnapshot(driver);
  } finally {
    sqlConnection.close();
  }
}

/**
 * Throws unless the file equals an uninterrupted in-memory run of either the
 * acknowledged steps or those and the whole step that SIGKILL interrupted.
 */
export function verifyDatabase(
  databasePath: string,
  steps: readonly Step[],
  acknowledgedStepCount: number,
): Verification {
  const actual = loadSnapshot(databasePath);
  const reference = createMatchDriver();

  function listDifferences(): string[] {
    return Object.entries(createSnapshot(reference))
      .filter(([name, expected]) => !isDeepStrictEqual(actual[name], expected))
      .map(([name]) => name);
  }

  try {
    let acknowledgedWriteCount = 0;
    for (let stepIndex = 0; stepIndex < acknowledgedStepCount; stepIndex += 1) {
      if (applyStep(reference, getStep(steps, stepIndex)) === 'committed') {
        acknowledgedWriteCount += 1;
      }
    }
    const differencesBefore = listDifferences();
    const interruptedStep = getStep(steps, acknowledgedStepCount);
    applyStep(reference, interruptedStep);
    const differencesAfter = listDifferences();
    if (differencesBefore.length > 0 && differencesAfter.length > 0) {
      throw new Error(
        `The file differs from the state before step ${acknowledgedStepCount} (${interruptedStep.kind}) in [${differencesBefore}] and from the state after it in [${differencesAfter}]`,
      );
    }
    return {
      acknowledgedWriteCount,
      hasUnacknowledgedWrite: differencesBefore.length > 0,
    };
  } finally {
    reference.services.sqlConnection.close();
  }
}
