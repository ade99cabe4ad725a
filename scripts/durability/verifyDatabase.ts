import { isDeepStrictEqual } from 'node:util';
import { prepareDatabase } from '@data/db/prepareDatabase';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';
import { dumpTables } from '@test/dumpTables';
import { applyStep } from '@test/reliability/applyStep';
import type { Step } from '@test/reliability/Step';
import { createSnapshot } from '@test/reliability/createSnapshot';
import { assertIntegrity } from './assertIntegrity';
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
    prepareDatabase(sqlConnection);
    assertIntegrity(sqlConnection);
    // Read first, because a launch stores a new clock sample.
    const tables = dumpTables(sqlConnection);
    return createSnapshot(createMatchDriver(services), tables);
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
        `The file differs from the state before step ${acknowledgedStepCount} (${interruptedStep.name}) in [${differencesBefore}] and from the state after it in [${differencesAfter}]`,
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
