import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { createMatchDriver } from '@test/createMatchDriver';
import { injectErrors } from './errors/injectErrors';
import { createOnTimePlan } from './onTimeSteps';
import { parseOptions, USAGE } from './parseOptions';
import { replayMatch } from './replayMatch';
import { replaySchema } from './replaySchema';
import { EVENT_ERROR_KINDS } from './Step';
import type { InputErrorKind } from './Step';

function readInput(): { lines: string[]; errorSeed: number | null } {
  try {
    const { path, errorSeed } = parseOptions(process.argv.slice(2));
    return { lines: readFileSync(path, 'utf8').split('\n'), errorSeed };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

const input = readInput();
const driver = createMatchDriver();
const inputErrors: InputErrorKind[] = [];
let eventCount = 0;

function replayLine(line: string, lineNumber: number): string[] {
  try {
    const replay = replaySchema.parse(JSON.parse(line));
    const plan =
      input.errorSeed === null
        ? createOnTimePlan(replay)
        : injectErrors(replay, input.errorSeed);
    inputErrors.push(...plan.steps.flatMap(step => step.correctedError ?? []));
    eventCount += replay.periods.flatMap(period => period.events).length;
    return replayMatch(driver, replay, plan).map(
      text => `${replay.id}: ${text}`,
    );
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    return [`line ${lineNumber}: ${reason}`];
  }
}

const results = input.lines
  .map(line => line.trim())
  .flatMap((line, index) => (line ? [replayLine(line, index + 1)] : []));
const failures = results.filter(mismatches => mismatches.length > 0);

failures.flat().forEach(mismatch => console.log(mismatch));
if (input.errorSeed !== null) {
  const eventErrors = inputErrors.filter(kind =>
    EVENT_ERROR_KINDS.some(other => other === kind),
  );
  console.log(`${eventErrors.length} of ${eventCount} events affected`);
  console.log(`${inputErrors.length} errors injected`);
}
console.log(
  `${results.length - failures.length} passed, ${failures.length} failed`,
);
process.exitCode = failures.length > 0 || results.length === 0 ? 1 : 0;
