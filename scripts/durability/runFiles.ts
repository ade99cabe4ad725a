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
