import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { createMatchDriver } from '@test/createMatchDriver';
import { replayMatch } from './replayMatch';
import { replaySchema } from './replaySchema';

const [path] = parseArgs({ allowPositionals: true }).positionals;
if (path === undefined) {
  console.error('Usage: npm run replay -- FILE');
  process.exit(2);
}

const driver = createMatchDriver();

function replayLine(line: string, lineNumber: number): string[] {
  try {
    const replay = replaySchema.parse(JSON.parse(line));
    return replayMatch(driver, replay).map(text => `${replay.id}: ${text}`);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    return [`line ${lineNumber}: ${reason}`];
  }
}

const results = readFileSync(path, 'utf8')
  .split('\n')
  .map(line => line.trim())
  .flatMap((line, index) => (line ? [replayLine(line, index + 1)] : []));
const failures = results.filter(mismatches => mismatches.length > 0);

failures.flat().forEach(mismatch => console.log(mismatch));
console.log(
  `${results.length - failures.length} passed, ${failures.length} failed`,
);
process.exitCode = failures.length > 0 || results.length === 0 ? 1 : 0;
