import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import type { Step } from '@test/reliability/applyStep';
import { stepArbitrary } from '@test/reliability/stepArbitraries';
import { runChildUntilKilled } from './runChildUntilKilled';
import { getRunFiles } from './runFiles';
import { verifyDatabase } from './verifyDatabase';
import type { Verification } from './verifyDatabase';

const STEP_COUNT = 1000;
const MAX_KILL_DELAY_MS = 300;

/**
 * Kick-off times strictly increase. Two matches with equal times are ordered by
 * their random ids, which differ between the child and the reference run.
 */
function generateSteps(seed: number): Step[] {
  return fc
    .sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })
    .flatMap((step): Step[] => {
      switch (step.kind) {
        case 'startMatch':
          return [{ kind: 'advanceClock', durationMs: 1 }, step];
        case 'advanceClock':
          return [{ ...step, durationMs: Math.abs(step.durationMs) }];
        default:
          return [step];
      }
    });
}

/** Plays the steps of `seed` in a child, kills it, and verifies its database. */
export async function executeRun(seed: number): Promise<Verification> {
  const runDirectory = mkdtempSync(join(tmpdir(), 'whistlemark-durability-'));
  try {
    const files = getRunFiles(runDirectory);
    const steps = generateSteps(seed);
    writeFileSync(files.stepsPath, JSON.stringify(steps));
    await runChildUntilKilled(runDirectory, randomInt(MAX_KILL_DELAY_MS));
    const acknowledgedStepCount = statSync(files.acknowledgementsPath).size;
    return verifyDatabase(files.databasePath, steps, acknowledgedStepCount);
  } finally {
    rmSync(runDirectory, { recursive: true });
  }
}
