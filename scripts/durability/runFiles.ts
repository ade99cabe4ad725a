import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The files that the parent and the child of one run share. */
export interface RunFiles {
  databasePath: string;
  /** A JSON array of the steps that the child applies. */
  stepsPath: string;
  /** Its size in bytes is the number of steps that the child has acknowledged. */
  acknowledgementsPath: string;
}

export function getRunFiles(runDirectory: string): RunFiles {
  return {
    databasePath: join(runDirectory, 'whistlemark.sqlite'),
    stepsPath: join(runDirectory, 'steps.json'),
    acknowledgementsPath: join(runDirectory, 'acknowledgements'),
  };
}

export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(join(tmpdir(), 'whistlemark-durability-'));
  try {
    return await operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
