import { openSync, readFileSync, writeSync } from 'node:fs';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';
import { applyStep } from '@test/reliability/applyStep';
import type { Step } from '@test/reliability/Step';
import { getStep } from './getStep';
import { getRunFiles } from './runFiles';

// Ends a child whose parent exited without sending SIGKILL.
const MAX_STEP_COUNT = 500_000;

const [runDirectory] = process.argv.slice(2);
if (runDirectory === undefined) {
  throw new Error('The first argument must be the run directory');
}
const files = getRunFiles(runDirectory);
const steps: Step[] = JSON.parse(readFileSync(files.stepsPath, 'utf8'));
const acknowledgementsFd = openSync(files.acknowledgementsPath, 'w');

function acknowledgeStep(stepIndex: number): void {
  writeSync(acknowledgementsFd, '.', stepIndex);
}

// Precedes the open, so that SIGKILL can also interrupt the migration.
writeSync(process.stdout.fd, 'ready\n');
const driver = createMatchDriver(createTestServices(files.databasePath));

for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
  // A change counts as acknowledged from the moment that a screen could show it.
  // A clock sample is published before it is stored, and no screen shows it.
  const step = getStep(steps, stepIndex);
  const unsubscribe = driver.store.subscribe(() => {
    if (step.name !== 'shiftWallTime') {
      acknowledgeStep(stepIndex);
    }
  });
  if (applyStep(driver, step) === 'failed') {
    const { failedWrite, fatalError } = driver.store.getState();
    throw failedWrite?.error ?? fatalError;
  }
  unsubscribe();
  acknowledgeStep(stepIndex);
}
