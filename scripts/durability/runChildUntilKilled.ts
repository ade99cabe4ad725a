import { spawn } from 'node:child_process';
import { once } from 'node:events';

const CHILD_TIMEOUT_MS = 60_000;

/**
 * Starts `scriptPath` on `runDirectory` and sends SIGKILL `killDelayMs` after
 * it reports that it is ready. Rejects if the child ends for any other reason.
 */
export async function runChildUntilKilled(
  scriptPath: string,
  runDirectory: string,
  killDelayMs: number,
): Promise<void> {
  const child = spawn(process.execPath, [scriptPath, runDirectory], {
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: CHILD_TIMEOUT_MS,
  });
  child.stdout.once('data', () => {
    setTimeout(() => child.kill('SIGKILL'), killDelayMs);
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (signal !== 'SIGKILL') {
    throw new Error(
      `The child must end by SIGKILL, received exit code ${exitCode} and signal ${signal}`,
    );
  }
}
