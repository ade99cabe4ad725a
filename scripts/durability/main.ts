import { parseArgs } from 'node:util';
import { bundleNodeModule } from '../bundleNodeModule';
import {
  executeMigrationRun,
  prepareMigrationReference,
} from './executeMigrationRun';
import { executeRun } from './executeRun';
import { runInTemporaryDirectory } from './runFiles';

const CONCURRENT_RUN_COUNT = 2;
/** One run in this many is killed while it migrates a version 1 file. */
const MIGRATION_RUN_INTERVAL = 20;

function parseRunCount(): number {
  const { values } = parseArgs({
    options: { 'run-count': { type: 'string', default: '1000' } },
  });
  const text = values['run-count'];
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--run-count must be a positive integer, received ${text}`);
  }
  return Number(text);
}

async function main(sharedDirectory: string): Promise<void> {
  const runCount = parseRunCount();
  const childPath = await bundleNodeModule(
    `${__dirname}/child.ts`,
    sharedDirectory,
  );
  const migrationChildPath = await bundleNodeModule(
    `${__dirname}/migrationChild.ts`,
    sharedDirectory,
  );
  const migrationReference = prepareMigrationReference(sharedDirectory);
  let startedCount = 0;
  let failedCount = 0;
  let interruptedMigrationCount = 0;
  let acknowledgedWriteCount = 0;
  let unacknowledgedWriteCount = 0;

  async function executeRemainingRuns(): Promise<void> {
    while (startedCount < runCount) {
      startedCount += 1;
      const runNumber = startedCount;
      try {
        if (runNumber % MIGRATION_RUN_INTERVAL === 1) {
          const isInterrupted = await executeMigrationRun(
            migrationChildPath,
            migrationReference,
          );
          interruptedMigrationCount += Number(isInterrupted);
          continue;
        }
        const verification = await executeRun(childPath, runNumber);
        acknowledgedWriteCount += verification.acknowledgedWriteCount;
        unacknowledgedWriteCount += Number(verification.hasUnacknowledgedWrite);
      } catch (error) {
        failedCount += 1;
        console.log(`run ${runNumber}: ${error}`);
      }
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_RUN_COUNT }, executeRemainingRuns),
  );
  console.log(`Acknowledged writes verified: ${acknowledgedWriteCount}`);
  console.log(
    `Runs killed between a commit and its acknowledgement: ${unacknowledgedWriteCount}`,
  );
  console.log(
    `Migrations killed before their commit: ${interruptedMigrationCount} of ${Math.ceil(runCount / MIGRATION_RUN_INTERVAL)}`,
  );
  console.log(`${runCount - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runInTemporaryDirectory(main).catch((error: Error) => {
  console.error(error.message);
  console.error('Usage: npm run test:durability -- [--run-count N]');
  process.exitCode = 2;
});
