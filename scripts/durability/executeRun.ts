import { randomInt } from 'node:crypto';
import { statSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import type { Step } from '@test/reliability/Step';
import { stepSequenceArbitrary } from '@test/reliability/stepArbitraries';
import { runChildUntilKilled } from './runChildUntilKilled';
import { getRunFiles, runInTemporaryDirectory } from './runFiles';
import { verifyDatabase } from './verifyDatabase';
import type { Verification } from './verifyDatabase';

const SEQUENCE_COUNT = 10;
const MAX_KILL_DELAY_MS = 300;

/** Plays the steps of `seed` in a child, kills it, and verifies its database. */
export function executeRun(
  scriptPath: string,
  seed: number,
): Promise<Verification> {
  return runInTemporaryDirectory(async runDirectory => {
    const files = getRunFiles(runDirectory);
    const steps: Step[] = fc
      .sample(stepSequenceArbitrary, {
        seed,
        numRuns: SEQUENCE_COUNT,
        unbiased: true,
      })
      .flat();
    writeFileSync(files.stepsPath, JSON.stringify(steps));
    await runChildUntilKilled(
      scriptPath,
      runDirectory,
      randomInt(MAX_KILL_DELAY_MS),
    );
    const acknowledgedStepCount = statSync(files.acknowledgementsPath).size;
    return verifyDatabase(files.databasePath, steps, acknowledgedStepCount);
  });
}
