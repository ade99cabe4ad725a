import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeClock } from '@test/createFakeClock';
import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import { loadFixture } from '@test/loadFixture';
import { buildBundle, PLATFORMS } from './buildBundle';
import type { Platform } from './buildBundle';
import { LAUNCH_TIME_MS, runScenario } from './runScenario';

/** Builds and runs the bundle of `platform`, and returns every error. */
async function testPlatform(platform: Platform): Promise<unknown[]> {
  const directory = mkdtempSync(join(tmpdir(), 'whistlemark-'));
  const databasePath = join(directory, 'whistlemark.sqlite');
  const connection = createNodeSqlConnection(databasePath);
  const errors: unknown[] = [];
  const recordError = (error: unknown): number => errors.push(error);
  // Node emits it when a microtask throws or a rejection is unhandled.
  process.on('uncaughtException', recordError);
  try {
    loadFixture(connection, 'schemaVersion1');
    const device = {
      bundle: buildBundle(platform),
      clock: createFakeClock(LAUNCH_TIME_MS),
      databasePath,
      pendingAlerts: new Map(),
      clipboardText: '',
    };
    await runScenario(device, connection);
  } catch (error) {
    recordError(error);
  } finally {
    process.off('uncaughtException', recordError);
    connection.close();
    rmSync(directory, { recursive: true });
  }
  return errors;
}

async function main(): Promise<void> {
  let failedCount = 0;
  for (const platform of PLATFORMS) {
    const errors = await testPlatform(platform);
    console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${platform}`);
    errors.forEach(error => console.log(error));
    failedCount += errors.length === 0 ? 0 : 1;
  }
  console.log(
    `${PLATFORMS.length - failedCount} passed, ${failedCount} failed`,
  );
  process.exitCode = failedCount === 0 ? 0 : 1;
}

main();
